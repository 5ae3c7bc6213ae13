import type { Box } from '../dom';
import { convertEnhancedPath, type Subpath } from './enhancedPath';
import { evaluateFormula } from './formula';
import { readProperties } from './styles';
import { findChild, readLength } from './xml';

const HUNDREDTHS_OF_MM_PER_PIXEL = 2540 / 96;

export interface Geometry {
  /** The coordinate system of `subpaths`. A negative size mirrors them. */
  viewBox: Box;
  subpaths: Subpath[];
}

function readEndPoints(shape: Element): [x1: number, y1: number, x2: number, y2: number] {
  return [
    readLength(shape, 'svg:x1'),
    readLength(shape, 'svg:y1'),
    readLength(shape, 'svg:x2'),
    readLength(shape, 'svg:y2'),
  ];
}

export function readShapeBox(shape: Element): Box {
  if (!shape.hasAttribute('svg:x1')) {
    const [x = 0, y = 0, width = 0, height = 0] = ['x', 'y', 'width', 'height'].map(name =>
      readLength(shape, `svg:${name}`),
    );
    return { x, y, width, height };
  }
  const [x1, y1, x2, y2] = readEndPoints(shape);
  return { x: Math.min(x1, x2), y: Math.min(y1, y2), width: Math.abs(x2 - x1) || 1, height: Math.abs(y2 - y1) || 1 };
}

function readViewBox(element: Element): Box {
  const [x = 0, y = 0, width = 0, height = 0] = (element.getAttribute('svg:viewBox') ?? '0 0 21600 21600')
    .split(' ')
    .map(Number);
  return { x, y, width, height };
}

function readEnhancedGeometry(geometry: Element, box: Box): Geometry {
  const properties = readProperties(geometry);
  const [logwidth, logheight] = [box.width * HUNDREDTHS_OF_MM_PER_PIXEL, box.height * HUNDREDTHS_OF_MM_PER_PIXEL];
  const [pathWidth, pathHeight] = properties['sub-view-size']?.split(' ').map(Number) ?? [];
  const declaredBox = readViewBox(geometry);
  const { x, y } = declaredBox;
  const [width, height] = [pathWidth || declaredBox.width || logwidth, pathHeight || declaredBox.height || logheight];
  const values = new Map(
    Object.entries({
      pi: Math.PI,
      left: x,
      top: y,
      right: x + width,
      bottom: y + height,
      width,
      height,
      logwidth,
      logheight,
    }),
  );
  properties.modifiers?.split(' ').forEach((modifier, index) => values.set(`$${index}`, Number(modifier)));
  const formulas = new Map(
    Array.from(geometry.children, readProperties).map(({ name, formula }) => [`?${name}`, formula]),
  );

  function getVariable(name: string): number {
    if (!values.has(name)) {
      // A circular reference reads this 0.
      values.set(name, 0);
      values.set(name, evaluateFormula(formulas.get(name) ?? '0', getVariable));
    }
    return values.get(name)!;
  }

  return {
    subpaths: convertEnhancedPath(properties['enhanced-path'] ?? '', token => evaluateFormula(token, getVariable)),
    viewBox: {
      ...(properties['mirror-horizontal'] === 'true' ? { x: x + width, width: -width } : { x, width }),
      ...(properties['mirror-vertical'] === 'true' ? { y: y + height, height: -height } : { y, height }),
    },
  };
}

export function createRectangle({ width, height }: Pick<Box, 'width' | 'height'>, radius = 0): Geometry {
  const [right, bottom] = [width - radius, height - radius];
  const path = `M ${radius} 0 L ${right} 0 X ${width} ${radius} L ${width} ${bottom} Y ${right} ${height} L ${radius} ${height} X 0 ${bottom} L 0 ${radius} Y ${radius} 0 Z`;
  return { viewBox: { x: 0, y: 0, width, height }, subpaths: convertEnhancedPath(path, Number) };
}

export function readGeometry(shape: Element, box: Box): Geometry {
  const createPath = (viewBox: Box, data: string): Geometry => ({
    viewBox,
    subpaths: [{ data, isFilled: /z/i.test(data), isStroked: true }],
  });
  const enhancedGeometry = findChild(shape, 'draw:enhanced-geometry');
  if (enhancedGeometry?.hasAttribute('draw:enhanced-path')) return readEnhancedGeometry(enhancedGeometry, box);
  const connectorPath = shape.localName === 'connector' && shape.getAttribute('svg:d');
  if (connectorPath) {
    const [x = 0, y = 0, width = 0, height = 0] = [box.x, box.y, box.width, box.height].map(
      length => length * HUNDREDTHS_OF_MM_PER_PIXEL,
    );
    return createPath({ x, y, width, height }, connectorPath);
  }
  if (shape.hasAttribute('svg:x1')) return createPath(box, `M${readEndPoints(shape).join(' ')}`);
  switch (shape.localName) {
    case 'circle':
    case 'ellipse':
      return createPath({ x: 0, y: 0, width: 200, height: 200 }, 'M0 100a100 100 0 0 0 200 0a100 100 0 0 0-200 0z');
    case 'path':
      return createPath(readViewBox(shape), shape.getAttribute('svg:d') ?? '');
    case 'polygon':
    case 'polyline':
      return createPath(
        readViewBox(shape),
        `M${shape.getAttribute('draw:points')}${shape.localName === 'polygon' ? 'z' : ''}`,
      );
    default:
      return createRectangle(box, readLength(shape, 'draw:corner-radius'));
  }
}

/** Converts a `draw:transform`, whose steps apply in the opposite order and direction to those of CSS. */
export function convertTransform(transform: string): string {
  return Array.from(transform.matchAll(/(\w+)\s*\(([^)]*)\)/g), ([, name, operands = '']) =>
    /rotate|skew/.test(name!)
      ? `${name}(${-Number(operands)}rad)`
      : `${name}(${operands
          .trim()
          .split(/[\s,]+/)
          .join()})`,
  )
    .reverse()
    .join(' ');
}
