import MemoryStick from 'lucide-react-native/icons/memory-stick';
import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { useFormatter, useTranslator } from '../../components/hooks/useLocalization';
import { useTheme } from '../../components/theme/theme';
import type { MemoryUsage } from '../../services/tools/deviceInfo';
import { FigureLayout } from '../components/FigureLayout';
import { PendingCard } from '../components/states';
import { createRayPath, createTicksPath, Drawing } from '../graphics/Drawing';
import { SECOND_MS, useWidgetQuery } from '../refresh/hooks';
import type { WidgetQuery } from '../refresh/queryCache';
import type { WidgetDefinition } from '../types';

const TICK_COUNT = 25;
const SWEEP_TURNS = 0.72;
const HIGH_FRACTION = 0.85;

const QUERY: WidgetQuery<MemoryUsage> = {
  key: 'memory',
  intervalMs: 30 * SECOND_MS,
  loadData: ({ services }) => services.deviceInfo.getMemoryUsage(),
};

function createScalePath(fraction: number): string {
  const tickCount = 1 + Math.round(fraction * (TICK_COUNT - 1));
  return createTicksPath(37, 47, tickCount, SWEEP_TURNS / (TICK_COUNT - 1), -SWEEP_TURNS / 2);
}

function MemoryWidget(): ReactElement {
  const t = useTranslator('widgets');
  const { colors } = useTheme();
  const { formatFileSize } = useFormatter();
  const query = useWidgetQuery(QUERY);
  if (!query.data) return <PendingCard {...query} />;

  const { availableBytes, totalBytes } = query.data;
  const usedFraction = 1 - availableBytes / totalBytes;
  return (
    <FigureLayout
      title={t('memory.title')}
      value={formatFileSize(totalBytes - availableBytes)}
      caption={t('ofTotal', { total: formatFileSize(totalBytes) })}
      renderGraphic={size => (
        <Drawing size={size}>
          <G transform="translate(0 6)">
            <Path d={createScalePath(1)} stroke={colors.track} strokeWidth={3.6} />
            <Path
              d={createScalePath(usedFraction)}
              stroke={usedFraction >= HIGH_FRACTION ? colors.warning : colors.cyan}
              strokeWidth={3.8}
            />
            <Path d={createRayPath(0, 28, (usedFraction - 0.5) * SWEEP_TURNS)} stroke={colors.white} strokeWidth={4} />
            <Circle r={6} fill={colors.white} />
          </G>
        </Drawing>
      )}
      onPress={query.refreshData}
    />
  );
}

export const memory: WidgetDefinition = { icon: MemoryStick, color: 'violet', Content: MemoryWidget };
