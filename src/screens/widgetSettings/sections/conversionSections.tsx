import { useState, type ReactElement } from 'react';
import { useDispatch } from 'react-redux';
import { CurrencySheet } from '../../../components/CurrencySheet';
import { useFormatter, useTranslator } from '../../../components/hooks/useLocalization';
import { useNumberLocale } from '../../../components/hooks/useNumberLocale';
import { useSelectorWith } from '../../../components/hooks/useSelectorWith';
import { ListRow, ListSection } from '../../../components/List';
import { getCurrencyName } from '../../../domain/currencies';
import { capitalizeText } from '../../../domain/text';
import { UNIT_CATEGORIES, UNIT_IDS, UNITS } from '../../../domain/units/definitions';
import { getUnitName, getUnitSymbol } from '../../../domain/units/names';
import { getCurrencyPair, getUnitPair } from '../../../domain/widgets/conversionPairs';
import type { UnitPair } from '../../../store/converter/slice';
import { selectWidgetRecord, widgetRecordChanged } from '../../../store/widgets/slice';
import { SelectionRow } from '../components/SelectionRow';
import type { SectionProps } from '../sectionProps';

const SIDES = ['from', 'to'] as const;

export function UnitConverterSection({ itemId, config, onChange }: SectionProps<'unitConverter'>): ReactElement {
  const t = useTranslator('converter');
  const tUnits = useTranslator('units');
  const tWidgets = useTranslator('widgets');
  const { language } = useFormatter();
  const { pair, changePair } = useDisplayedPair(itemId, getUnitPair(config), onChange);
  const { dimension } = UNITS[pair.from];
  const categories = UNIT_CATEGORIES.filter(({ id }) => id !== 'cooking');
  const options = UNIT_IDS.filter(unitId => UNITS[unitId].dimension === dimension).map(unitId => ({
    value: unitId,
    label: capitalizeText(getUnitName(unitId, language)),
    abbreviation: getUnitSymbol(unitId, language),
  }));
  return (
    <ListSection>
      <SelectionRow
        title={tWidgets('unitConverter.category')}
        options={categories.map(({ id }) => ({ value: id, label: tUnits(`category.${id}`), abbreviation: '' }))}
        value={dimension}
        onChange={categoryId => {
          const [from, to] = categories.find(({ id }) => id === categoryId)?.unitIds ?? [];
          if (categoryId !== dimension) changePair({ from, to });
        }}
      />
      {SIDES.map(side => (
        <SelectionRow
          key={side}
          title={t(side)}
          options={options}
          value={pair[side]}
          onChange={unitId => changePair({ [side]: unitId })}
        />
      ))}
    </ListSection>
  );
}

export function ExchangeRateSection({ itemId, config, onChange }: SectionProps<'exchangeRate'>): ReactElement {
  const t = useTranslator('converter');
  const { language, region } = useNumberLocale();
  const { pair, changePair } = useDisplayedPair(itemId, getCurrencyPair(config, region), onChange);
  const [editedSide, setEditedSide] = useState<'from' | 'to' | null>(null);
  return (
    <>
      <ListSection footer={t('attribution')}>
        {SIDES.map(side => (
          <ListRow
            key={side}
            title={t(side)}
            subtitle={capitalizeText(getCurrencyName(pair[side], language))}
            value={pair[side]}
            onPress={() => setEditedSide(side)}
          />
        ))}
      </ListSection>
      {editedSide && (
        <CurrencySheet
          title={t(editedSide)}
          selectedCode={pair[editedSide]}
          onSelect={code => changePair({ [editedSide]: code })}
          onClose={() => setEditedSide(null)}
        />
      )}
    </>
  );
}

/** Returns the pair in the direction that the widget shows. A change stores that direction in the configuration. */
function useDisplayedPair<Unit extends string>(
  itemId: string,
  [first, second]: [Unit, Unit],
  onChange: (pair: UnitPair) => void,
): { pair: Record<keyof UnitPair, Unit>; changePair: (changes: Partial<UnitPair>) => void } {
  const dispatch = useDispatch();
  const isSwapped = useSelectorWith(selectWidgetRecord, itemId)?.isSwapped;
  const pair = isSwapped ? { from: second, to: first } : { from: first, to: second };
  return {
    pair,
    changePair(changes) {
      if (isSwapped) dispatch(widgetRecordChanged({ itemId, isSwapped: false }));
      const nextPair = { ...pair, ...changes };
      onChange(nextPair.from === nextPair.to ? { from: pair.to, to: pair.from } : nextPair);
    },
  };
}
