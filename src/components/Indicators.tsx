import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { clampNumber } from '../domain/numbers';
import { Icon } from './Icon';
import { ACCENTS, type AccentName } from './theme/theme';

const SWITCH_TRAVEL_DISTANCE = 20;

/** The picture of a switch. The row that contains it is the control. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? SWITCH_TRAVEL_DISTANCE : 0, { duration: 150 }) }],
  }));
  return (
    <View className={`h-7 w-12 rounded-full p-0.5 ${isOn ? 'bg-primary' : 'bg-track'}`}>
      <Animated.View style={thumbStyle}>
        <View className="h-6 w-6 rounded-full bg-white" />
      </Animated.View>
    </View>
  );
}

/** The picture of a checkbox or radio button. The row that contains it is the control. */
export function CheckIndicator({ isChecked }: { isChecked: boolean }): ReactElement {
  return (
    <View
      className={`h-6 w-6 items-center justify-center rounded-full border-[1.5px] ${isChecked ? 'border-primary bg-primary' : 'border-muted bg-transparent'}`}
    >
      {isChecked && <Icon icon={Check} color="white" size={15} />}
    </View>
  );
}

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  color?: AccentName;
}

export function ProgressBar({ label, progress, color = 'primary' }: ProgressBarProps): ReactElement {
  const percent = Math.round(clampNumber(progress || 0, 0, 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-track"
    >
      <View className="h-full rounded-full" style={{ width: `${percent}%`, backgroundColor: ACCENTS[color] }} />
    </View>
  );
}
