import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { HomeGeometry } from '../../../domain/layout/geometry';

const COLOR = '#090B22';
const DRAWER_OPACITY = 0.84;
const SUBDUED_OPACITY = 0.5;

interface ScrimProps {
  geometry: HomeGeometry;
  isEditing: boolean;
  drawerProgress: SharedValue<number>;
}

/** Darkens the background: all of it for the drawer, edit mode and minimal mode, its lower part for the ribbon and chat. */
export function Scrim({ geometry: { mode, width, height }, isEditing, drawerProgress }: ScrimProps): ReactElement {
  const isSubdued = isEditing || mode === 'minimal';
  const restingOpacity = useDerivedValue(() => withTiming(isSubdued ? SUBDUED_OPACITY : 0));
  const style = useAnimatedStyle(() => ({
    opacity: Math.max(restingOpacity.get(), drawerProgress.get() * DRAWER_OPACITY),
  }));
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      {(mode === 'wave' || mode === 'conversation') && (
        <Svg width={width} height={height}>
          <Defs>
            <LinearGradient id="homeScrim" x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0.38" stopColor={COLOR} stopOpacity={0} />
              <Stop offset="0.7" stopColor={COLOR} stopOpacity={0.74} />
            </LinearGradient>
          </Defs>
          <Rect width={width} height={height} fill="url(#homeScrim)" />
        </Svg>
      )}
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: COLOR }, style]} />
    </View>
  );
}
