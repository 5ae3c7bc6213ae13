import fc from 'fast-check';
import { computeGeometry } from '../domain/layout/geometry';
import { DEFAULT_LAYOUT } from '../domain/layout/schemas';
import { SCENE_IDS } from '../store/background/sceneIds';
import { DEFAULT_FRAMING } from '../store/background/slice';
import { getCoverLayout, panFraming, zoomFraming } from './coverLayout';
import { getDrawInterval } from './framePacing';
import { buildAnimation } from './lottie/animation';
import { loadScene } from './registry';
import { getScrimOpacity } from './scrim';
import { getStageWidth } from './stage';

const isAscending = values => values.every((value, index) => index === 0 || value > values[index - 1]);

/** Lists what lottie-android would reject, or draw differently from the browser's player. */
function listDefects(animation) {
  const defects = new Set();
  JSON.stringify(animation, (key, value) => {
    if (typeof value === 'number' && !Number.isFinite(value)) defects.add(`${key} is not finite`);
    if (value?.ty && Object.keys(value)[0] !== 'ty') defects.add('ty is not the first key');
    if (value?.a === 1) {
      const times = value.k.map(keyframe => keyframe.t);
      if (!isAscending(times)) defects.add('keyframe times do not ascend');
      if (times[0] > 0) defects.add('keyframes start after frame 0');
    }
    if (key === 'g' && !isAscending(value.k.k.slice(0, value.p * 4).filter((_, index) => index % 4 === 0))) {
      defects.add('gradient offsets do not ascend');
    }
    return value;
  });
  return [...defects];
}

test.each(SCENE_IDS)('%s builds a valid, reproducible Lottie document at each aspect ratio', sceneId => {
  const buildScene = aspectRatio => buildAnimation(loadScene(sceneId), getStageWidth(aspectRatio));
  expect([0.45, 1, 2.4].flatMap(aspectRatio => listDefects(buildScene(aspectRatio)))).toEqual([]);
  expect(JSON.stringify(buildScene(0.45))).toBe(JSON.stringify(buildScene(0.56)));
});

test('a scene is dimmed only when an icon label lies over a bright band', () => {
  const geometry = computeGeometry({ width: 390, height: 844, topInset: 40, bottomInset: 20 }, DEFAULT_LAYOUT);
  const getOpacity = (type, y) => getScrimOpacity('moonrise', geometry, [{ type, page: 1, x: 2, y, w: 1, h: 1 }]);
  expect(getOpacity('app', 3)).toBeGreaterThan(0.3);
  expect([getOpacity('app', 0), getOpacity('widget', 3)]).toEqual([0, 0]);
});

test('a photo covers the frame after any drag and pinch', () => {
  const size = fc.record({ width: fc.integer({ min: 1, max: 8192 }), height: fc.integer({ min: 1, max: 8192 }) });
  const delta = fc.integer({ min: -5000, max: 5000 });
  fc.assert(
    fc.property(
      size,
      size,
      delta,
      delta,
      fc.double({ min: 0.1, max: 9, noNaN: true }),
      (photo, frame, deltaX, deltaY, scaleChange) => {
        const framing = panFraming(photo, frame, zoomFraming(DEFAULT_FRAMING, scaleChange), deltaX, deltaY);
        const { left, top, width, height } = getCoverLayout(photo, frame, framing);
        expect(Math.max(left, top, frame.width - left - width, frame.height - top - height)).toBeLessThan(0.001);
      },
    ),
    { seed: 8 },
  );
});

test('a photo follows the finger', () => {
  const [photo, frame] = [
    { width: 1600, height: 1200 },
    { width: 300, height: 600 },
  ];
  expect(getCoverLayout(photo, frame, panFraming(photo, frame, DEFAULT_FRAMING, 50, 80)).left).toBe(-200);
});

test.each([60, 90, 120])('a %i Hz display draws 30 scene frames per second', refreshRate => {
  const frameMs = 1000 / refreshRate;
  expect(refreshRate / Math.ceil(getDrawInterval(frameMs) / frameMs)).toBe(30);
});

test('drawing backs off while the display misses frames', () => {
  expect(getDrawInterval(40)).toBeGreaterThan(200);
  expect(getDrawInterval(400)).toBe(500);
});
