import { createStage, STAGE_HEIGHT } from '../stage';
import type { SceneDefinition } from '../types';
import { encodeProperty } from './geometry';
import { FRAME_COUNT, FRAME_RATE } from './motion';

/** Returns a Lottie document of one shape layer. It has no masks, mattes or effects, which need offscreen buffers. */
export function buildAnimation({ drawShapes }: SceneDefinition, stageWidth: number): object {
  const frameRange = { ip: 0, op: FRAME_COUNT };
  const layer = {
    ty: 4,
    ind: 1,
    nm: 'scene',
    st: 0,
    ...frameRange,
    ks: { p: encodeProperty([stageWidth / 2, 0]), o: encodeProperty(100) },
    shapes: drawShapes(createStage(stageWidth)).flat().reverse(),
  };
  return { v: '5.7.0', fr: FRAME_RATE, ...frameRange, w: stageWidth, h: STAGE_HEIGHT, assets: [], layers: [layer] };
}
