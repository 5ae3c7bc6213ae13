import { useEffect, useState, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useAssistantEntry } from '../../../components/hooks/useAssistantEntry';
import { useIsAnimationEnabled } from '../../../components/hooks/useIsAnimationEnabled';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useServices } from '../../../components/hooks/useRuntime';
import { ClockCaption } from './Clock';

export const HINT_HEIGHT = 48;
const DISPLAY_DURATION_MS = 8_000;
const FADE_DURATION_MS = 300;

/** An example request that runs on tap. */
export function RotatingHint({ isPaused }: { isPaused: boolean }): ReactElement {
  const t = useTranslator('home');
  const { clock } = useServices();
  const { submitRequest } = useAssistantEntry();
  const isRotating = useIsAnimationEnabled() && !isPaused;
  const [index, setIndex] = useState(0);
  const opacity = useSharedValue(1);
  const style = useAnimatedStyle(() => ({ opacity: withTiming(opacity.get(), { duration: FADE_DURATION_MS }) }));
  const phrases = Object.values(t('hints', { returnObjects: true }));
  const phrase = phrases[index % phrases.length]!;

  useEffect(() => {
    opacity.set(1);
    if (!isRotating) return;
    const cancelFade = clock.scheduleTimeout(() => opacity.set(0), DISPLAY_DURATION_MS - FADE_DURATION_MS);
    const cancelAdvance = clock.scheduleTimeout(() => setIndex(index + 1), DISPLAY_DURATION_MS);
    return () => {
      cancelFade();
      cancelAdvance();
    };
  }, [clock, index, isRotating, opacity]);

  return (
    <Pressable
      role="button"
      testID="home-hint"
      className="max-w-full justify-center px-2 active:opacity-60"
      style={{ height: HINT_HEIGHT }}
      onPress={() => {
        submitRequest(phrase);
        setIndex(index + 1);
      }}
    >
      <Animated.View style={style}>
        <ClockCaption variant="footnote" weight="medium">
          {t('tryHint', { phrase })}
        </ClockCaption>
      </Animated.View>
    </Pressable>
  );
}
