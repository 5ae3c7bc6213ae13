import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { ResultOption } from '../../domain/assistantResult';
import { AppIcon } from '../AppIcon';
import { Avatar } from '../Avatar';
import { FileIcon } from '../FileIcon';
import { HighlightedText } from '../HighlightedText';
import { CheckIndicator } from '../Indicators';
import { Text } from '../Text';

const ICON_SIZE = 38;

export function OptionSummary({
  option: { label, detail, highlightRanges, icon },
}: {
  option: ResultOption;
}): ReactElement {
  return (
    <View className="shrink grow flex-row items-center gap-2.5">
      {icon?.type === 'app' && <AppIcon appId={icon.reference} size={ICON_SIZE} />}
      {icon?.type === 'file' && <FileIcon fileName={icon.reference} size={ICON_SIZE} />}
      {icon?.type === 'person' && <Avatar name={icon.reference} size={ICON_SIZE} />}
      <View className="flex-1">
        <HighlightedText
          text={label}
          ranges={highlightRanges}
          weight={highlightRanges ? 'regular' : 'semibold'}
          numberOfLines={2}
        />
        {detail ? (
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

interface OptionRowProps {
  option: ResultOption;
  /** Makes the row a radio button. */
  isSelected?: boolean;
  onPress: () => void;
}

export function OptionRow({ option, isSelected, onPress }: OptionRowProps): ReactElement {
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-2 rounded-xl bg-background px-3 py-2.5 active:opacity-70"
    >
      <OptionSummary option={option} />
      {isSelected !== undefined && <CheckIndicator isChecked={isSelected} />}
    </Pressable>
  );
}
