import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CalculationCardProps } from '../../../domain/calculationCards';
import { Chip } from '../../Chip';
import { CopyButton } from '../../CopyButton';
import { Text, type TextProps } from '../../Text';

/** Selects the largest variant in which `characterCount` digits fit one line of a card on a 360 dp screen. */
function selectResultVariant(characterCount: number): TextProps['variant'] {
  if (characterCount <= 10) return 'result';
  if (characterCount <= 14) return 'title';
  return characterCount <= 19 ? 'headline' : 'body';
}

export function CalculationBody({
  expression,
  result,
  unit,
  chips,
  clipboardText,
  footnote,
}: CalculationCardProps): ReactElement {
  const value = (
    <Text selectable testID="calculation-result" variant={selectResultVariant(result.length)} weight="semibold">
      {result}
      {unit && <Text variant="header" weight="medium" tone="muted" className="tracking-normal">{` ${unit}`}</Text>}
    </Text>
  );
  const hasChips = chips.length > 0;
  return (
    <View className="gap-1">
      <Text selectable tone="muted">
        {expression}
      </Text>
      {hasChips && value}
      <View className="flex-row flex-wrap items-end">
        {hasChips ? (
          <View className="flex-1 flex-row flex-wrap gap-2">
            {chips.map(label => (
              <Chip key={label} label={label} />
            ))}
          </View>
        ) : (
          value
        )}
        <CopyButton text={clipboardText} className="-my-2 -mr-3 ml-auto" />
      </View>
      {footnote !== undefined && (
        <Text variant="caption" tone="muted" className="mt-1">
          {footnote}
        </Text>
      )}
    </View>
  );
}
