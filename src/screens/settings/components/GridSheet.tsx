import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { SectionHeading } from '../../../components/List';
import { Sheet } from '../../../components/overlays/Sheet';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import { COLUMN_COUNTS, ROW_COUNTS } from '../../../domain/layout/schemas';
import { appearanceChanged, selectGridSize } from '../../../store/layout/slice';
import { PhonePreview, PreviewIcons } from './PhonePreview';
import type { SettingSheetProps } from './SheetRow';

const DIMENSIONS = [
  ['columnCount', COLUMN_COUNTS],
  ['rowCount', ROW_COUNTS],
] as const;

export function GridSheet({ onClose }: SettingSheetProps): ReactElement {
  const t = useTranslator('settings');
  const dispatch = useDispatch();
  const gridSize = useSelector(selectGridSize);
  const { columnCount, rowCount } = gridSize;
  const centers = Array.from({ length: columnCount * rowCount }, (_, index): [number, number] => [
    6 + (88 * ((index % columnCount) + 0.5)) / columnCount,
    10 + (160 * (Math.floor(index / columnCount) + 0.5)) / rowCount,
  ]);
  return (
    <Sheet title={t('grid.title')} onClose={onClose}>
      <View className="flex-row items-center gap-4">
        <PhonePreview width={100}>
          <PreviewIcons centers={centers} radius={29 / columnCount} />
        </PhonePreview>
        <View className="flex-1 gap-4">
          {DIMENSIONS.map(([name, counts]) => (
            <View key={name} className="gap-2">
              <SectionHeading title={t(`grid.${name}`)} />
              <SegmentedControl
                label={t(`grid.${name}`)}
                options={counts.map(value => ({ value, label: String(value) }))}
                value={gridSize[name]}
                onChange={count => dispatch(appearanceChanged({ [name]: count }))}
              />
            </View>
          ))}
        </View>
      </View>
      <Text variant="caption" tone="muted" className="px-1">
        {t('grid.footer')}
      </Text>
    </Sheet>
  );
}
