import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from '../../components/ErrorBoundary';
import { useIsAnimationEnabled } from '../../components/hooks/useIsAnimationEnabled';
import { useServices } from '../../components/hooks/useRuntime';
import type { SceneId } from '../../store/background/sceneIds';
import { getStageWidth, PORTRAIT_STAGE_WIDTH } from '../stage';
import type { Size } from '../types';
import { BackgroundFrame } from './BackgroundFrame';
import { loadLiveScene } from './registry';
import { SceneStill } from './SceneStill';

/** Keeps building the animation out of start-up, screen transitions and quick browsing. */
const START_DELAY_MS = 300;

/** Fills its parent with the scene's still, and adds the live layers once animation is allowed. */
export function SceneView({ sceneId, isPaused = false }: { sceneId: SceneId; isPaused?: boolean }): ReactElement {
  const { clock } = useServices();
  const isRunning = useIsAnimationEnabled() && !isPaused;
  const [startedSceneId, setStartedSceneId] = useState<SceneId | null>(null);

  useEffect(() => {
    if (isRunning) return clock.scheduleTimeout(() => setStartedSceneId(sceneId), START_DELAY_MS);
  }, [clock, isRunning, sceneId]);

  function renderLiveScene(frame: Size): ReactElement | null {
    const stageWidth = getStageWidth(frame.width / frame.height);
    // The still is a portrait image, so a wider window needs the live layers even for one frame.
    if (startedSceneId !== sceneId && stageWidth === PORTRAIT_STAGE_WIDTH) return null;
    const LiveScene = loadLiveScene();
    return (
      <ErrorBoundary key={`${sceneId}-${stageWidth}`} renderFallback={() => null}>
        <LiveScene sceneId={sceneId} stageWidth={stageWidth} frame={frame} isRunning={isRunning} />
      </ErrorBoundary>
    );
  }

  return (
    <BackgroundFrame testID={`scene-${sceneId}`}>
      {frame => (
        <>
          <SceneStill sceneId={sceneId} />
          {frame && renderLiveScene(frame)}
        </>
      )}
    </BackgroundFrame>
  );
}
