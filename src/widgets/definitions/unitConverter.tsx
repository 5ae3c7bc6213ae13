import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTranslator } from '../../components/hooks/useLocalization';
import { useNumberLocale } from '../../components/hooks/useNumberLocale';
import { capitalizeText } from '../../domain/text';
import { isBelowAbsoluteZero } from '../../domain/units/absoluteZero';
import { convertUnit } from '../../domain/units/conversion';
import type { UnitId } from '../../domain/units/definitions';
import { formatQuantity } from '../../domain/units/format';
import { getUnitName } from '../../domain/units/names';
import { getUnitPair } from '../../domain/widgets/conversionPairs';
import { widgetRecordsBinding } from '../../store/widgets/slice';
import { ConversionLayout, useConversionInput, type Quantity } from '../components/ConversionLayout';
import { useWidgetConfig } from '../context';
import type { WidgetDefinition } from '../types';

const TICK_SPACING = 6;

function renderRuler(width: number): ReactElement {
  const ticks = Array.from(
    { length: width / TICK_SPACING },
    (_, index) => `M${1 + index * TICK_SPACING} ${index % 5 === 0 ? '1v18' : '6v8'}`,
  );
  return (
    <Svg aria-hidden width={width} height={20}>
      <Path d={ticks.join('')} stroke="#C4C3FF" strokeOpacity={0.7} strokeWidth={1.5} strokeLinecap="round" />
    </Svg>
  );
}

function UnitConverter(): ReactElement {
  const t = useTranslator('widgets');
  const locale = useNumberLocale();
  const { amount, from, to } = useConversionInput(...getUnitPair(useWidgetConfig('unitConverter')));
  const result = isBelowAbsoluteZero(amount, from) ? null : convertUnit(amount, from, to);
  const describeQuantity = (value: string | null, unitId: UnitId): Quantity => ({
    text: value === null ? '–' : formatQuantity(value, unitId, locale),
    unitName: capitalizeText(getUnitName(unitId, locale.language)),
  });
  return (
    <ConversionLayout
      renderDivider={renderRuler}
      source={describeQuantity(amount, from)}
      result={describeQuantity(result, to)}
      warning={result === null ? { text: t('unitConverter.outOfRange'), shortText: '?' } : undefined}
    />
  );
}

export const unitConverter: WidgetDefinition = {
  icon: Ruler,
  color: 'violet',
  binding: widgetRecordsBinding,
  Content: UnitConverter,
};
