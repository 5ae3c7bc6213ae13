import { getAreaFrame, getFrameCenter, type HomeGeometry } from '../domain/layout/geometry';
import { DOCK_PAGE, type HomeItem } from '../domain/layout/schemas';
import type { SceneId } from '../store/background/sceneIds';
import { getCoverLayout } from './coverLayout';
import scrimPercentages from './scrimPercentages.json';
import { getStageWidth, STAGE_HEIGHT } from './stage';

/**
 * Returns the opacity of the black overlay that gives the icon labels of every page a contrast of 4.5.
 * `npm run generate:scene-stills` measures `scrimPercentages` for horizontal bands of each scene's first frame.
 */
export function getScrimOpacity(sceneId: SceneId, geometry: HomeGeometry, items: readonly HomeItem[]): number {
  const percentages = scrimPercentages[sceneId];
  const stageSize = { width: getStageWidth(geometry.width / geometry.height), height: STAGE_HEIGHT };
  const { top, height } = getCoverLayout(stageSize, geometry);
  const requiredPercentages = items
    .filter(item => item.type !== 'widget' && item.page !== DOCK_PAGE)
    .map(item => {
      const labelY = getFrameCenter(getAreaFrame(geometry, item)).y + geometry.iconSize / 2;
      return percentages[Math.floor(((labelY - top) / height) * percentages.length)] ?? 0;
    });
  return Math.max(0, ...requiredPercentages) / 100;
}
