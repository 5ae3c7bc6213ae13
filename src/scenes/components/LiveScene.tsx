import { useCallback, useEffect, useMemo, type ReactElement } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { useServices } from '../../components/hooks/useRuntime';
import type { SceneId } from '../../store/background/sceneIds';
import { getCoverLayout } from '../coverLayout';
import { buildAnimation } from '../lottie/animation';
import { loadScene } from '../registry';
import { STAGE_HEIGHT } from '../stage';
import type { Size } from '../types';
import { ShaderLayer } from './ShaderLayer';
import { useLoopProgress } from './useLoopProgress';

const FADE_OPTIONS = { duration: 400 };
/** Android reports a cached animation as loaded while its view is being created, when the event can be lost. */
const LOAD_TIMEOUT_MS = 2_000;

export interface LiveSceneProps {
  sceneId: SceneId;
  stageWidth: number;
  frame: Size;
  isRunning: boolean;
}

/** The shader and Lottie layers of a scene. They fade in together once the animation has loaded. */
export function LiveScene({ sceneId, stageWidth, frame, isRunning }: LiveSceneProps): ReactElement {
  const { LottiePlayer } = useServices();
  const scene = loadScene(sceneId);
  const animation = useMemo(() => buildAnimation(scene, stageWidth), [scene, stageWidth]);
  const progress = useLoopProgress(isRunning);
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const startFade = useCallback(() => opacity.set(withTiming(1, FADE_OPTIONS)), [opacity]);
  useEffect(() => opacity.set(withDelay(LOAD_TIMEOUT_MS, withTiming(1, FADE_OPTIONS))), [opacity]);
  const layout = getCoverLayout({ width: stageWidth, height: STAGE_HEIGHT }, frame);

  return (
    <Animated.View testID="live-scene" style={[{ position: 'absolute', ...layout }, fadeStyle]}>
      {scene.shader && (
        <ShaderLayer shader={scene.shader} progress={progress} width={layout.width} height={layout.height} />
      )}
      <LottiePlayer animation={animation} progress={progress} onLoad={startFade} />
    </Animated.View>
  );
}
