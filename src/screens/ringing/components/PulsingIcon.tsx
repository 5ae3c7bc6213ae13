import type { LucideIcon } from 'lucide-react-native';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';
import { useIsAnimationEnabled } from '../../../components/hooks/useIsAnimationEnabled';
import { Icon } from '../../../components/Icon';
import { ACCENTS } from '../../../components/theme/theme';

const SIZE = 200;

export function PulsingIcon({ icon }: { icon: LucideIcon }): ReactElement {
  const isAnimated = useIsAnimationEnabled();
  const scale = useSharedValue(1);
  useEffect(
    () => scale.set(isAnimated ? withRepeat(withTiming(1.12, { duration: 600 }), -1, true) : 1),
    [isAnimated, scale],
  );
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <View aria-hidden>
      <Animated.View style={pulseStyle}>
        <Svg width={SIZE} height={SIZE} viewBox="-50 -50 100 100">
          <Defs>
            <LinearGradient id="ringing-fill" x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={ACCENTS.cyan} />
              <Stop offset="0.45" stopColor={ACCENTS.primary} />
              <Stop offset="1" stopColor={ACCENTS.violet} />
            </LinearGradient>
          </Defs>
          <Circle r={50} fill="url(#ringing-fill)" opacity={0.14} />
          <Circle r={40} fill="url(#ringing-fill)" opacity={0.22} />
          <Circle r={29} fill="url(#ringing-fill)" />
        </Svg>
      </Animated.View>
      <View className="absolute inset-0 items-center justify-center">
        <Icon icon={icon} color="white" size={52} />
      </View>
    </View>
  );
}
