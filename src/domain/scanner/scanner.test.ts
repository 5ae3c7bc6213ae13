import fc from 'fast-check';
import { computeHomography, estimatePageSize, FULL_QUAD, invertMatrix, moveCorner } from './geometry';
import { detectPage } from './pageDetection';

function transformPoint(matrix, { x, y }) {
  const [mappedX, mappedY, weight] = [0, 3, 6].map(
    offset => matrix[offset] * x + matrix[offset + 1] * y + matrix[offset + 2],
  );
  return { x: mappedX / weight, y: mappedY / weight };
}

const measureDistance = (first, second) => Math.hypot(first.x - second.x, first.y - second.y);
const insetArbitrary = fc.integer({ min: 3, max: 25 }).map(percent => percent / 100);
const quadArbitrary = fc.tuple(
  ...FULL_QUAD.map(({ x, y }) =>
    fc
      .tuple(insetArbitrary, insetArbitrary)
      .map(([insetX, insetY]) => ({ x: Math.abs(x - insetX), y: Math.abs(y - insetY) })),
  ),
);

it('maps any quad onto the unit square', () => {
  fc.assert(
    fc.property(quadArbitrary, quad => {
      const matrix = invertMatrix(computeHomography(quad));
      quad.forEach((corner, index) =>
        expect(measureDistance(transformPoint(matrix, corner), FULL_QUAD[index])).toBeCloseTo(0, 9),
      );
    }),
    { seed: 1 },
  );
});

it.each([
  [0, 1],
  [0.6, 1],
  [-0.4, 2],
])('recovers the proportions of A4 at a tilt of %d radians and zoom %d', (tilt, zoom) => {
  const quad = FULL_QUAD.map(({ x, y }) => {
    const scale = (3000 * zoom) / (400 * zoom + (y - 0.5) * 297 * Math.sin(tilt));
    return { x: 0.5 + ((x - 0.4) * 210 * scale) / 3000, y: 0.5 + ((y - 0.5) * 297 * Math.cos(tilt) * scale) / 4000 };
  });
  const { width, height } = estimatePageSize(quad, { width: 3000, height: 4000 }, zoom);
  expect(width / height).toBeCloseTo(210 / 297, 5);
});

it('keeps a dragged corner inside the photo and the quad convex', () => {
  expect(moveCorner(FULL_QUAD, 0, { x: -1, y: 0.2 })[0]).toEqual({ x: 0, y: 0.2 });
  expect(moveCorner(FULL_QUAD, 0, { x: 0.8, y: 0.8 })).toBe(FULL_QUAD);
});

describe('page detection', () => {
  const size = { width: 120, height: 160 };
  const drawLevels = getLevel =>
    Uint8Array.from({ length: size.width * size.height }, (_, index) =>
      getLevel(
        { x: ((index % size.width) + 0.5) / size.width, y: (Math.floor(index / size.width) + 0.5) / size.height },
        index,
      ),
    );

  it('finds a shaded page with text on a noisy background', () => {
    fc.assert(
      fc.property(quadArbitrary, quad => {
        const matrix = invertMatrix(computeHomography(quad));
        const levels = drawLevels((point, index) => {
          const { x, y } = transformPoint(matrix, point);
          const margin = Math.min(x, y, 1 - x, 1 - y);
          if (margin < 0) return 40 + ((index * 7919) % 50);
          return margin > 0.1 && Math.floor(y * 40) % 4 === 0 ? 30 : 240 - 60 * point.x;
        });
        detectPage(levels, size).forEach((corner, index) =>
          expect(measureDistance(corner, quad[index])).toBeLessThan(0.03),
        );
      }),
      { seed: 2, numRuns: 20 },
    );
  });

  it.each([
    ['a uniform image', () => 200],
    ['a small highlight', ({ x, y }) => (x < 0.1 && y < 0.1 ? 255 : 20)],
    ['a disc', point => (measureDistance(point, { x: 0.5, y: 0.5 }) < 0.4 ? 255 : 20)],
  ])('finds no page in %s', (_description, getLevel) => {
    expect(detectPage(drawLevels(getLevel), size)).toBeNull();
  });
});
