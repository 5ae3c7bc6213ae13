import { Children, isValidElement, useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Ellipse } from 'react-native-svg';
import { useIsAnimationEnabled } from '../hooks/useIsAnimationEnabled';

const REVOLUTION_DURATION_MS = 150_000;
const RING_COLOR = '#BFD9FF';

interface Orbit {
  radiusX: number;
  radiusY: number;
  /** In revolutions. */
  rotation: SharedValue<number>;
  /** From 0 at the center to 1 on the ring. */
  expansion: SharedValue<number>;
}

interface SatelliteProps {
  orbit: Orbit;
  phase: number;
  size: number;
  children: ReactNode;
}

function Satellite({ orbit, phase, size, children }: SatelliteProps): ReactElement {
  const { radiusX, radiusY, rotation, expansion } = orbit;
  const style = useAnimatedStyle(() => {
    const angle = 2 * Math.PI * (rotation.get() + phase);
    return {
      transform: [
        { translateX: Math.sin(angle) * radiusX * expansion.get() },
        { translateY: -Math.cos(angle) * radiusY * expansion.get() },
        { scale: expansion.get() },
      ],
    };
  });
  return <Animated.View style={[{ position: 'absolute', width: size, height: size }, style]}>{children}</Animated.View>;
}

interface OrbitRingProps {
  width: number;
  height: number;
  satelliteSize: number;
  isPaused?: boolean;
  children: ReactNode;
}

/** Revolves `children` around the center of its parent, on the ellipse that fits `width` and `height`. */
export function OrbitRing({ width, height, satelliteSize, isPaused = false, children }: OrbitRingProps): ReactElement {
  const isAnimated = useIsAnimationEnabled() && !isPaused;
  const rotation = useSharedValue(0);
  const expansion = useSharedValue(isAnimated ? 0.2 : 1);
  const orbit = { radiusX: (width - satelliteSize) / 2, radiusY: (height - satelliteSize) / 2, rotation, expansion };
  const satellites = Children.toArray(children).filter(isValidElement);
  const ellipse = { cx: width / 2, cy: height / 2, rx: orbit.radiusX, ry: orbit.radiusY, fill: 'none' };

  useEffect(() => expansion.set(withSpring(1, { duration: 700, dampingRatio: 0.7 })), [expansion]);
  useEffect(() => {
    if (!isAnimated) return;
    const timing = { duration: REVOLUTION_DURATION_MS, easing: Easing.linear };
    rotation.set(withRepeat(withTiming(rotation.get() + 1, timing), -1));
    return () => cancelAnimation(rotation);
  }, [isAnimated, rotation]);

  return (
    <>
      <View aria-hidden className="pointer-events-none absolute">
        <Svg width={width} height={height}>
          <Ellipse {...ellipse} stroke="#0B0D26" strokeOpacity={0.3} strokeWidth={satelliteSize} />
          <Ellipse {...ellipse} stroke={RING_COLOR} strokeOpacity={0.4} />
          <Ellipse
            {...ellipse}
            rx={orbit.radiusX * 0.66}
            ry={orbit.radiusY * 0.66}
            stroke={RING_COLOR}
            strokeOpacity={0.45}
            strokeWidth={1.5}
            strokeDasharray="0.1 8"
            strokeLinecap="round"
          />
        </Svg>
      </View>
      {satellites.map((satellite, index) => (
        <Satellite key={satellite.key} orbit={orbit} phase={(index + 0.5) / satellites.length} size={satelliteSize}>
          {satellite}
        </Satellite>
      ))}
    </>
  );
}
