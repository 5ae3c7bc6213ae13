import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useNumberLocale } from '../../../components/hooks/useNumberLocale';
import { SearchableSheet } from '../../../components/overlays/SearchableSheet';
import { FONTS, useTheme } from '../../../components/theme/theme';
import { capitalizeText } from '../../../domain/text';
import type { UnitId } from '../../../domain/units/definitions';
import { getUnitName, getUnitSymbol } from '../../../domain/units/names';
import type { SelectorProps } from './ConversionCard';
import { SheetSelector } from './SheetSelector';

/** A longer list opens in a searchable sheet. */
const MAX_PICKER_OPTION_COUNT = 18;

export function UnitSelector({
  label,
  value,
  unitIds,
  onChange,
}: SelectorProps<UnitId> & { unitIds: readonly UnitId[] }): ReactElement {
  const { colors } = useTheme();
  const { language } = useNumberLocale();
  const getLabel = (unitId: UnitId): string => capitalizeText(getUnitName(unitId, language));

  if (unitIds.length > MAX_PICKER_OPTION_COUNT) {
    const options = unitIds.map(unitId => ({
      value: unitId,
      label: getLabel(unitId),
      abbreviation: getUnitSymbol(unitId, language),
    }));
    return (
      <SheetSelector
        label={label}
        valueLabel={getLabel(value)}
        renderSheet={closeSheet => (
          <SearchableSheet
            title={label}
            options={options}
            selectedValue={value}
            onSelect={onChange}
            onClose={closeSheet}
          />
        )}
      />
    );
  }
  const itemStyle = {
    color: colors.foreground,
    backgroundColor: colors.control,
    fontFamily: FONTS.label,
    fontSize: 15,
  };
  return (
    <View className="overflow-hidden rounded-xl bg-control px-2">
      <Picker
        key={unitIds[0]}
        accessibilityLabel={label}
        mode="dropdown"
        selectedValue={value}
        dropdownIconColor={colors.foreground}
        onValueChange={unitId => onChange(unitId)}
        style={[itemStyle, { minHeight: 52, borderWidth: 0 }]}
      >
        {unitIds.map(unitId => (
          <Picker.Item key={unitId} value={unitId} label={getLabel(unitId)} style={itemStyle} />
        ))}
      </Picker>
    </View>
  );
}
