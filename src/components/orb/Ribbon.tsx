import { Canvas, Fill, Shader, Skia } from '@shopify/react-native-skia';
import { useEffect, useMemo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useDerivedValue, useFrameCallback, useSharedValue } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { selectPhase } from '../../assistant/slice';
import { useIsAnimationEnabled } from '../hooks/useIsAnimationEnabled';
import { useTranslator } from '../hooks/useLocalization';
import { TIME_PERIOD } from './shader';
import { useVoiceLevel } from './useVoiceLevel';

const IDLE_FRAME_INTERVAL_MS = 30;

const SOURCE = `
uniform float2 canvasSize;
uniform float time;
uniform float level;
uniform float alert;

float drawBand(float2 point, float amplitude, float frequency, float speed, float phase) {
  float pixel = 2.0 / canvasSize.y;
  float front = amplitude * sin(point.x * frequency + time * speed + phase);
  float back = amplitude * 0.7 * sin(point.x * (frequency + 1.3) + time * (speed + 0.3) + phase + 0.7);
  float gap = max(min(front, back) - point.y, point.y - max(front, back));
  float shade = 1.0 - 0.75 * clamp((point.y - front) / (back - front + 0.0001), 0.0, 1.0);
  float fill = (1.0 - smoothstep(-pixel, pixel, gap)) * shade * 0.62;
  float edge = exp(-abs(point.y - front) / (1.1 * pixel)) * 0.75;
  float glow = exp(-max(gap, 0.0) * 6.0) * (0.13 + 0.1 * level);
  return fill + edge + glow;
}

half4 main(float2 position) {
  float2 point = float2(position.x / canvasSize.x, position.y / canvasSize.y * 2.0 - 1.0);
  float envelope = sin(point.x * 3.14159);
  float amplitude = (0.06 + 0.94 * envelope * envelope) * (0.5 + 0.4 * level);
  float3 color = float3(0.06, 0.36, 1.0) * drawBand(point, amplitude, 8.0, 0.9, 0.3);
  color += float3(0.60, 0.28, 1.0) * drawBand(point, amplitude * 0.9, 10.5, -0.7, 2.4);
  color += float3(0.25, 0.85, 1.0) * drawBand(point, amplitude * 0.7, 13.0, 1.2, 3.0);
  color *= (1.0 - smoothstep(0.8, 1.0, abs(point.y))) * (0.3 + 0.7 * envelope);
  color = min(color, 1.0);
  color = mix(color, color.b * float3(1.0, 0.45 + 0.35 * color.g, 0.1), alert);
  return half4(color, max(color.r, color.b));
}`;

interface RibbonButtonProps {
  width: number;
  height: number;
  isPaused?: boolean;
  onPress: () => void;
}

/** The assistant's control in wave mode. Its amplitude follows the voice level. */
export function RibbonButton({ width, height, isPaused = false, onPress }: RibbonButtonProps): ReactElement {
  const t = useTranslator('assistant');
  const phase = useSelector(selectPhase);
  const isAnimated = useIsAnimationEnabled() && !isPaused;
  const shader = useMemo(() => Skia.RuntimeEffect.Make(SOURCE), []);
  const level = useVoiceLevel(phase, isAnimated);
  const time = useSharedValue(0);
  const drawnAt = useSharedValue(0);
  const isIdle = phase === 'idle';

  const frameCallback = useFrameCallback(({ timestamp }) => {
    const elapsedMs = Math.min(timestamp - drawnAt.get(), 100);
    if (isIdle && elapsedMs < IDLE_FRAME_INTERVAL_MS) return;
    drawnAt.set(timestamp);
    time.set((time.get() + (elapsedMs / 1000) * (isIdle ? 0.8 : 3 + 4 * level.get())) % TIME_PERIOD);
  }, false);
  useEffect(() => frameCallback.setActive(isAnimated), [frameCallback, isAnimated]);

  const uniforms = useDerivedValue(() => ({
    canvasSize: [width, height],
    time: time.get(),
    level: level.get(),
    alert: Number(phase === 'error'),
  }));
  if (!shader) throw new Error('the ribbon shader does not compile');

  return (
    <Pressable
      role="button"
      aria-label={t(`orbLabel.${phase}`)}
      onPress={() => onPress()}
      className="active:opacity-70"
    >
      <View aria-hidden testID={`ribbon-${phase}`} className="pointer-events-none">
        <Canvas style={{ width, height }}>
          <Fill>
            <Shader source={shader} uniforms={uniforms} />
          </Fill>
        </Canvas>
      </View>
    </Pressable>
  );
}
