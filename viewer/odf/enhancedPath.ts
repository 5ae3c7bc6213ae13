export interface Subpath {
  /** SVG path data. */
  data: string;
  isFilled: boolean;
  isStroked: boolean;
}

const OPERAND_COUNTS = new Map(
  Object.entries({ M: 2, L: 2, C: 6, Q: 4, X: 2, Y: 2, T: 6, U: 6, A: 8, B: 8, W: 8, V: 8, G: 4 }),
);
const FULL_TURN = 2 * Math.PI;
const RADIANS_PER_DEGREE = Math.PI / 180;

interface Ellipse {
  centerX: number;
  centerY: number;
  radiusX: number;
  radiusY: number;
}

function normalizeSweep(angle: number): number {
  return ((angle % FULL_TURN) + FULL_TURN) % FULL_TURN || FULL_TURN;
}

/** Converts a `draw:enhanced-path` to SVG. `getOperand` evaluates a number, `?f0` or `$0`. */
export function convertEnhancedPath(path: string, getOperand: (token: string) => number): Subpath[] {
  const subpaths: Subpath[] = [];
  let subpath: Subpath = { data: '', isFilled: true, isStroked: true };
  let [currentX, currentY] = [0, 0];

  function addSegment(command: string, ...operands: number[]): void {
    subpath.data += `${subpath.data === '' ? 'M' : command}${operands.join(' ')}`;
    [currentX = currentX, currentY = currentY] = operands.slice(-2);
  }

  /** Angles run clockwise. The arc is drawn in halves, since SVG cannot draw a whole ellipse with one. */
  function addArc(
    { centerX, centerY, radiusX, radiusY }: Ellipse,
    startAngle: number,
    sweep: number,
    startsNew: boolean,
  ): void {
    const getPoint = (angle: number): number[] => [
      centerX + radiusX * Math.cos(angle),
      centerY + radiusY * Math.sin(angle),
    ];
    addSegment(startsNew ? 'M' : 'L', ...getPoint(startAngle));
    for (const part of [0.5, 1])
      addSegment('A', radiusX, radiusY, 0, 0, Number(sweep > 0), ...getPoint(startAngle + sweep * part));
  }

  function addCenteredArc(
    command: string,
    [centerX = 0, centerY = 0, radiusX = 0, radiusY = 0, ...degrees]: number[],
  ): void {
    // Shapes imported from Microsoft Office give angles in 16.16 fixed point.
    const [start = 0, end = 0] = degrees.map(
      angle => (Math.abs(angle) > 720 ? angle / 65_536 : angle) * RADIANS_PER_DEGREE,
    );
    addArc({ centerX, centerY, radiusX, radiusY }, start, normalizeSweep(end - start), command === 'U');
  }

  function addBoundedArc(command: string, [left = 0, top = 0, right = 0, bottom = 0, ...points]: number[]): void {
    const [radiusX, radiusY] = [Math.abs(right - left) / 2, Math.abs(bottom - top) / 2];
    const [centerX, centerY] = [(left + right) / 2, (top + bottom) / 2];
    const getAngle = ([x = 0, y = 0]: number[]): number => Math.atan2((y - centerY) * radiusX, (x - centerX) * radiusY);
    const [start, end] = [getAngle(points), getAngle(points.slice(2))];
    const sweep = 'WV'.includes(command) ? normalizeSweep(end - start) : -normalizeSweep(start - end);
    addArc({ centerX, centerY, radiusX, radiusY }, start, sweep, 'BV'.includes(command));
  }

  function addRelativeArc([radiusX = 0, radiusY = 0, startDegrees = 0, sweepDegrees = 0]: number[]): void {
    const start = startDegrees * RADIANS_PER_DEGREE;
    const [centerX, centerY] = [currentX - radiusX * Math.cos(start), currentY - radiusY * Math.sin(start)];
    addArc({ centerX, centerY, radiusX, radiusY }, start, sweepDegrees * RADIANS_PER_DEGREE, false);
  }

  function addQuadrant(startsHorizontally: boolean, [x = 0, y = 0]: number[]): void {
    const isClockwise = (x - currentX) * (y - currentY) > 0 === startsHorizontally;
    addSegment('A', Math.abs(x - currentX), Math.abs(y - currentY), 0, 0, Number(isClockwise), x, y);
  }

  for (const [, command = '', operandText = ''] of `${path} N`.matchAll(/([A-Z])((?:\?\w+|[^A-Z])*)/g)) {
    const values = (operandText.match(/[^\s,]+/g) ?? []).map(getOperand);
    const operandCount = OPERAND_COUNTS.get(command) ?? Infinity;
    for (let index = 0; (index + 1) * operandCount <= values.length; index++) {
      const operands = values.slice(index * operandCount, (index + 1) * operandCount);
      if ('XY'.includes(command)) addQuadrant((command === 'X') === (index % 2 === 0), operands);
      else if ('TU'.includes(command)) addCenteredArc(command, operands);
      else if ('ABWV'.includes(command)) addBoundedArc(command, operands);
      else if (command === 'G') addRelativeArc(operands);
      else addSegment(command === 'M' && index > 0 ? 'L' : command, ...operands);
    }
    if (command === 'Z' && subpath.data) subpath.data += 'Z';
    else if (command === 'F') subpath.isFilled = false;
    else if (command === 'S') subpath.isStroked = false;
    else if (command === 'N' && subpath.data) {
      subpaths.push(subpath);
      subpath = { data: '', isFilled: true, isStroked: true };
    }
  }
  return subpaths;
}
