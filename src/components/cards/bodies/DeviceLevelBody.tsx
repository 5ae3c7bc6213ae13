import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormatter } from '../../hooks/useLocalization';
import { IconBadge } from '../../Icon';
import { ProgressBar } from '../../Indicators';
import { Text } from '../../Text';

const LOW_BATTERY_LEVEL = 20;
const GAUGES = {
  battery: { icon: BatteryMedium, color: 'success' },
  charging: { icon: BatteryCharging, color: 'success' },
  volume: { icon: Volume2, color: 'primary' },
} as const;

interface DeviceLevelBodyProps {
  gauge: keyof typeof GAUGES;
  label: string;
  /** In percent. */
  level: number;
}

export function DeviceLevelBody({ gauge, label, level }: DeviceLevelBodyProps): ReactElement {
  const { formatNumber } = useFormatter();
  const color = gauge === 'battery' && level <= LOW_BATTERY_LEVEL ? 'danger' : GAUGES[gauge].color;
  return (
    <View className="gap-2 pb-1">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text tone="muted">{label}</Text>
          <Text variant="result">{formatNumber(level / 100, { style: 'percent' })}</Text>
        </View>
        <IconBadge icon={GAUGES[gauge].icon} color={color} size={44} />
      </View>
      <ProgressBar label={label} progress={level / 100} color={color} />
    </View>
  );
}
