import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { IconButton } from '../../../components/Button';
import { EntryRow } from '../../../components/files/EntryRow';
import { Thumbnail } from '../../../components/files/Thumbnail';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { CheckIndicator } from '../../../components/Indicators';
import { Text } from '../../../components/Text';
import type { ListedEntry } from '../../../store/fileManager/listings';

export interface EntryHandlers {
  /** Defined while the user is selecting. */
  selectedPaths?: ReadonlySet<string>;
  onOpen: (entry: ListedEntry) => void;
  onToggle: (entry: ListedEntry) => void;
  onShowActions: (entry: ListedEntry) => void;
}

type EntryViewProps = EntryHandlers & { entry: ListedEntry };

export function ActionsButton({ entry, onShowActions }: Pick<EntryViewProps, 'entry' | 'onShowActions'>): ReactElement {
  const label = useTranslator('files')('optionsFor', { name: entry.name });
  return (
    <IconButton icon={EllipsisVertical} color="muted" size={20} label={label} onPress={() => onShowActions(entry)} />
  );
}

export function BrowserRow({
  entry,
  showsParent,
  selectedPaths,
  onOpen,
  onToggle,
  onShowActions,
}: EntryViewProps & { showsParent: boolean }): ReactElement {
  return (
    <EntryRow
      entry={entry}
      showsParent={showsParent}
      isSelected={selectedPaths?.has(entry.path)}
      onPress={() => (selectedPaths ? onToggle : onOpen)(entry)}
      onLongPress={() => onToggle(entry)}
    >
      {!selectedPaths && <ActionsButton entry={entry} onShowActions={onShowActions} />}
    </EntryRow>
  );
}

export function MediaTile({
  entry,
  size,
  selectedPaths,
  onOpen,
  onToggle,
}: EntryViewProps & { size: number }): ReactElement {
  const isSelected = selectedPaths?.has(entry.path);
  return (
    <Pressable
      role={selectedPaths ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      testID="file-entry"
      onPress={() => (selectedPaths ? onToggle : onOpen)(entry)}
      onLongPress={() => onToggle(entry)}
      className="gap-1 p-1 pb-2 active:opacity-60"
    >
      <Thumbnail entry={entry} size={size} />
      <Text variant="caption" tone="muted" numberOfLines={1} ellipsizeMode="middle">
        {entry.name}
      </Text>
      {isSelected !== undefined && (
        <View className="absolute left-2.5 top-2.5 rounded-full bg-background p-0.5">
          <CheckIndicator isChecked={isSelected} />
        </View>
      )}
    </Pressable>
  );
}
