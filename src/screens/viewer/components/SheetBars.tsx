import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { CopyButton } from '../../../components/CopyButton';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { ProgressBar } from '../../../components/Indicators';
import { Text } from '../../../components/Text';
import type { ViewerPage } from '../hooks/useViewerPage';
import { Bar } from './Bar';

/** The loading progress, the full value of the selected cell and the tabs of a workbook. */
export function SheetBars({ page: { connection, state } }: { page: ViewerPage }): ReactElement {
  const t = useTranslator('viewer');
  const { indicator, layout, outline = [], progress, selectedCell } = state;
  return (
    <>
      {progress !== undefined && (
        <View className="gap-1.5 border-t border-separator px-4 py-2.5">
          <Text variant="caption" tone="muted">
            {t('loadingRows')}
          </Text>
          <ProgressBar label={t('loadingRows')} progress={progress} />
        </View>
      )}
      {selectedCell && (
        <Bar>
          <Text variant="footnote" tone="link" weight="semibold" className="px-2">
            {selectedCell.reference}
          </Text>
          <ScrollView tabIndex={0} className="max-h-32 flex-1">
            <Text selectable testID="cell-value">
              {selectedCell.text}
            </Text>
          </ScrollView>
          <CopyButton text={selectedCell.text} />
        </Bar>
      )}
      {layout === 'sheets' && outline.length > 1 && (
        <View role="group" aria-label={t('sheets')} className="border-t border-separator">
          <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="gap-2 px-3">
            {outline.map(({ title, position }, sheetIndex) => (
              <Chip
                key={sheetIndex}
                label={title}
                isSelected={sheetIndex === indicator?.sheetIndex}
                onPress={() => connection.postMessage({ type: 'setPosition', position })}
              />
            ))}
          </ScrollView>
        </View>
      )}
    </>
  );
}
