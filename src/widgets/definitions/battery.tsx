import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Leaf from 'lucide-react-native/icons/leaf';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';
import { useDispatch, useSelector } from 'react-redux';
import { useFormatter, useTranslator } from '../../components/hooks/useLocalization';
import { Icon } from '../../components/Icon';
import { useTheme } from '../../components/theme/theme';
import { selectIsBatterySaverOn, settingsChanged } from '../../store/settings/slice';
import { FigureLayout } from '../components/FigureLayout';
import { PendingCard } from '../components/states';
import { Drawing } from '../graphics/Drawing';
import { useWidgetQuery } from '../refresh/hooks';
import { createControlQuery } from '../refresh/queries';
import type { WidgetDefinition } from '../types';

const LOW_LEVEL = 20;
const CELL_HEIGHT = 76;
const QUERY = createControlQuery('battery', service => service.getBattery());

function BatteryWidget(): ReactElement {
  const t = useTranslator('widgets');
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  const isSaverOn = useSelector(selectIsBatterySaverOn);
  const query = useWidgetQuery(QUERY);
  if (!query.data) return <PendingCard {...query} />;

  const { level, isCharging } = query.data;
  const fillColor = level <= LOW_LEVEL && !isCharging ? colors.danger : isSaverOn ? colors.warning : colors.success;
  const fillHeight = Math.max(5, (CELL_HEIGHT * level) / 100);
  const statusIcon = isCharging ? Zap : isSaverOn && Leaf;
  return (
    <FigureLayout
      value={formatNumber(level / 100, { style: 'percent' })}
      caption={t(isSaverOn ? 'battery.saverOn' : isCharging ? 'battery.charging' : 'battery.saverOff')}
      isCaptionEssential={isSaverOn || isCharging}
      captionTone={isSaverOn ? 'caution' : 'muted'}
      renderGraphic={size => (
        <Drawing size={size} center={statusIcon && <Icon icon={statusIcon} size={size * 0.32} />}>
          <Path d="M-8 -47H8" stroke={colors.track} strokeWidth={5} />
          <Rect x={-28} y={-41} width={56} height={89} rx={15} stroke={colors.track} strokeWidth={3} />
          <Rect
            x={-21.5}
            y={41.5 - fillHeight}
            width={43}
            height={fillHeight}
            rx={Math.min(9, fillHeight / 2)}
            fill={fillColor}
          />
        </Drawing>
      )}
      onPress={() => dispatch(settingsChanged({ batterySaver: !isSaverOn }))}
    />
  );
}

export const battery: WidgetDefinition = { icon: BatteryMedium, color: 'success', Content: BatteryWidget };
