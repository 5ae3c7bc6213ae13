import { Canvas, Fill, Shader } from '@shopify/react-native-skia';
import { useEffect, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useDerivedValue, useFrameCallback, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { selectPhase, type AssistantPhase } from '../../assistant/slice';
import { useIsAnimationEnabled } from '../hooks/useIsAnimationEnabled';
import { useTranslator } from '../hooks/useLocalization';
import { CANVAS_SCALE, orbShader, STILL_FRAME_TIME, TIME_PERIOD } from './shader';
import { useVoiceLevel } from './useVoiceLevel';

const FLOW_SPEEDS: Record<AssistantPhase, number> = {
  idle: 0.6,
  listening: 1.6,
  processing: 4.5,
  speaking: 1.8,
  error: 1,
};
/** The idle drift is slow, so it is drawn at 30 frames per second. */
const IDLE_FRAME_INTERVAL_MS = 30;

interface OrbProps {
  /** Diameter of the sphere. The glow extends beyond it. */
  size: number;
  /** Stops the animation of an orb that is covered within its own screen. */
  isPaused?: boolean;
}

/** Shows the assistant's phase. */
export function Orb({ size, isPaused = false }: OrbProps): ReactElement {
  const phase = useSelector(selectPhase);
  const isAnimated = useIsAnimationEnabled() && !isPaused;
  const canvasSize = Math.round(size * CANVAS_SCALE);
  const swell = useVoiceLevel(phase, isAnimated);
  const swirl = useSharedValue(0);
  const alert = useSharedValue(0);
  const time = useSharedValue(STILL_FRAME_TIME);
  const undrawnMs = useSharedValue(0);
  const flowSpeed = FLOW_SPEEDS[phase];

  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    undrawnMs.set(undrawnMs.get() + (timeSincePreviousFrame ?? 0));
    if (phase === 'idle' && undrawnMs.get() < IDLE_FRAME_INTERVAL_MS) return;
    time.set((time.get() + (undrawnMs.get() / 1000) * flowSpeed) % TIME_PERIOD);
    undrawnMs.set(0);
  }, false);

  useEffect(() => {
    const getTarget = (isActive: boolean): number =>
      isAnimated ? withTiming(Number(isActive), { duration: 350 }) : Number(isActive);
    frameCallback.setActive(isAnimated);
    swirl.set(getTarget(phase === 'processing'));
    alert.set(getTarget(phase === 'error'));
  }, [alert, frameCallback, isAnimated, phase, swirl]);

  const uniforms = useDerivedValue(() => ({
    canvasSize,
    time: time.get(),
    swell: swell.get(),
    swirl: swirl.get(),
    alert: alert.get(),
  }));
  const canvasOffset = (size - canvasSize) / 2;

  return (
    <View aria-hidden testID={`orb-${phase}`} style={{ width: size, height: size, pointerEvents: 'none' }}>
      <Canvas
        style={{ position: 'absolute', left: canvasOffset, top: canvasOffset, width: canvasSize, height: canvasSize }}
      >
        <Fill>
          <Shader source={orbShader} uniforms={uniforms} />
        </Fill>
      </Canvas>
    </View>
  );
}

export function OrbButton({ onPress, ...orbProps }: OrbProps & { onPress: () => void }): ReactElement {
  const t = useTranslator('assistant');
  const phase = useSelector(selectPhase);
  return (
    <Pressable
      role="button"
      aria-label={t(`orbLabel.${phase}`)}
      onPress={() => onPress()}
      className="scale-100 rounded-full active:scale-95"
    >
      <Orb {...orbProps} />
    </Pressable>
  );
}
