import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { HighlightRange } from '../../domain/names/highlightRanges';
import type { DirectoryEntry } from '../../services/files/fileSystem';
import { HighlightedText } from '../HighlightedText';
import { CheckIndicator } from '../Indicators';
import { Text } from '../Text';
import { Thumbnail } from './Thumbnail';
import { useEntryText } from './useEntryText';

interface EntryRowProps {
  entry: DirectoryEntry & { highlightRanges?: HighlightRange[] };
  showsParent?: boolean;
  /** Makes the row a checkbox. */
  isSelected?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
  /** A button at the end of the row. */
  children?: ReactNode;
}

export function EntryRow({
  entry,
  showsParent,
  isSelected,
  onPress,
  onLongPress,
  children,
}: EntryRowProps): ReactElement {
  const { describeEntry, describeParent } = useEntryText();
  return (
    <View className="flex-row items-center">
      <Pressable
        role={isSelected === undefined ? 'button' : 'checkbox'}
        aria-checked={isSelected}
        testID="file-entry"
        onPress={onPress}
        onLongPress={onLongPress}
        className={`min-h-16 flex-1 flex-row items-center gap-3 py-2 pl-4 active:opacity-60 ${children ? 'pr-0' : 'pr-4'}`}
      >
        {isSelected !== undefined && <CheckIndicator isChecked={isSelected} />}
        <Thumbnail entry={entry} size={42} />
        <View className="flex-1">
          <HighlightedText
            text={entry.name}
            ranges={entry.highlightRanges}
            weight="medium"
            numberOfLines={1}
            ellipsizeMode="middle"
          />
          <Text variant="caption" tone="muted" numberOfLines={showsParent ? 2 : 1}>
            {showsParent ? `${describeEntry(entry)} · ${describeParent(entry.path)}` : describeEntry(entry)}
          </Text>
        </View>
      </Pressable>
      {children}
    </View>
  );
}
