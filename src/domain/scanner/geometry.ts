export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Corners clockwise from the top left, as fractions of the photo's width and height. */
export type Quad = [Point, Point, Point, Point];

/** Row-major. */
type Matrix3 = [number, number, number, number, number, number, number, number, number];

export const FULL_QUAD: Quad = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

/** The focal length of a phone's main camera (26 mm equivalent), as a fraction of the photo's longer side. */
export const FOCAL_LENGTH_RATIO = 0.75;

const MIN_CORNER_CROSS_PRODUCT = 0.005;

function computeCrossProducts(quad: Quad): number[] {
  return quad.map((corner, index) => {
    const next = quad[(index + 1) % 4]!;
    const previous = quad[(index + 3) % 4]!;
    return (next.x - corner.x) * (previous.y - corner.y) - (next.y - corner.y) * (previous.x - corner.x);
  });
}

/** Whether `quad` is convex, clockwise and not degenerate. */
export function isValidQuad(quad: Quad): boolean {
  return computeCrossProducts(quad).every(product => product >= MIN_CORNER_CROSS_PRODUCT);
}

export function computeArea(quad: Quad): number {
  return computeCrossProducts(quad).reduce((sum, product) => sum + product) / 4;
}

/** Clamps `point` to the photo. Returns `quad` itself if the move would make it invalid. */
export function moveCorner(quad: Quad, cornerIndex: number, point: Point): Quad {
  const clampedPoint = { x: Math.min(1, Math.max(0, point.x)), y: Math.min(1, Math.max(0, point.y)) };
  const movedQuad = quad.map((corner, index) => (index === cornerIndex ? clampedPoint : corner)) as Quad;
  return isValidQuad(movedQuad) ? movedQuad : quad;
}

/** Returns the corners in the order that turns the page clockwise `quarterTurnCount` times. */
export function rotateQuad(quad: Quad, quarterTurnCount: number): Quad {
  return quad.map((_corner, index) => quad[(index + 4 - quarterTurnCount) % 4]) as Quad;
}

/** Returns the projective transform from the unit square to a valid quad. */
export function computeHomography([topLeft, topRight, bottomRight, bottomLeft]: Quad): Matrix3 {
  const rightEdge = { x: topRight.x - bottomRight.x, y: topRight.y - bottomRight.y };
  const bottomEdge = { x: bottomLeft.x - bottomRight.x, y: bottomLeft.y - bottomRight.y };
  const skew = { x: topLeft.x - topRight.x - bottomEdge.x, y: topLeft.y - topRight.y - bottomEdge.y };
  const determinant = rightEdge.x * bottomEdge.y - rightEdge.y * bottomEdge.x;
  const perspectiveX = (skew.x * bottomEdge.y - skew.y * bottomEdge.x) / determinant;
  const perspectiveY = (rightEdge.x * skew.y - rightEdge.y * skew.x) / determinant;
  const createRow = (axis: keyof Point): [number, number, number] => [
    topRight[axis] * (1 + perspectiveX) - topLeft[axis],
    bottomLeft[axis] * (1 + perspectiveY) - topLeft[axis],
    topLeft[axis],
  ];
  return [...createRow('x'), ...createRow('y'), perspectiveX, perspectiveY, 1];
}

/** Returns the proportions of the real page: its edges are projected back through a pinhole camera at `zoom`. */
export function estimatePageSize(quad: Quad, photo: Size, zoom: number): Size {
  const matrix = computeHomography(quad);
  const focalLength = FOCAL_LENGTH_RATIO * zoom * Math.max(photo.width, photo.height);
  const measureAxis = (x: number, y: number, depth: number): number =>
    Math.hypot((x - depth / 2) * photo.width, (y - depth / 2) * photo.height, depth * focalLength);
  return { width: measureAxis(matrix[0], matrix[3], matrix[6]), height: measureAxis(matrix[1], matrix[4], matrix[7]) };
}

/** Scales `size` to the largest whole size within `maxWidth` by `maxHeight`. */
export function fitSize({ width, height }: Size, maxWidth: number, maxHeight = maxWidth): Size {
  const scale = Math.min(maxWidth / width, maxHeight / height);
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

export function invertMatrix(matrix: Matrix3): Matrix3 {
  const getCell = (row: number, column: number): number => matrix[(row % 3) * 3 + (column % 3)]!;
  const getCofactor = (row: number, column: number): number =>
    getCell(row + 1, column + 1) * getCell(row + 2, column + 2) -
    getCell(row + 1, column + 2) * getCell(row + 2, column + 1);
  const determinant = matrix[0] * getCofactor(0, 0) + matrix[1] * getCofactor(0, 1) + matrix[2] * getCofactor(0, 2);
  return matrix.map((_cell, index) => getCofactor(index % 3, Math.floor(index / 3)) / determinant) as Matrix3;
}
