import LottieView, { type AnimationObject } from 'lottie-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import type { LottiePlayerProps } from '../../services/scenes';

const AnimatedLottieView = Animated.createAnimatedComponent(LottieView);

/** Memoized because `LottieView` serializes its source on every render. */
export const LottiePlayer = memo(function LottiePlayer({
  animation,
  progress,
  onLoad,
}: LottiePlayerProps): ReactElement {
  const animatedProps = useAnimatedProps(() => ({ progress: progress.get() }));
  return (
    <AnimatedLottieView
      source={animation as AnimationObject}
      animatedProps={animatedProps}
      resizeMode="cover"
      renderMode="HARDWARE"
      onAnimationLoaded={onLoad}
      style={StyleSheet.absoluteFill}
    />
  );
});
