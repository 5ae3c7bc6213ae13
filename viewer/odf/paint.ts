import { createSvgElement, type Box } from '../dom';
import { deferContent, type OdfContext } from './context';
import type { Geometry } from './geometry';
import { readProperties, type Properties } from './styles';
import { parseLength } from './xml';

type Size = Pick<Box, 'width' | 'height'>;

let definitionCount = 0;

/** An angle without a unit is in tenths of a degree. */
function parseDegrees(angle = '0'): number {
  return parseFloat(angle) / (angle.endsWith('deg') ? 1 : 10);
}

function createGradient({
  style = 'linear',
  angle,
  'start-color': startColor = '#000',
  'end-color': endColor = '#fff',
}: Properties): SVGElement {
  const colors = { linear: [startColor, endColor], axial: [endColor, startColor, endColor] };
  const isLinear = style === 'linear' || style === 'axial';
  const stops = (isLinear ? colors[style] : [endColor, startColor]).map((color, index, { length }) =>
    createSvgElement('stop', { offset: index / (length - 1), 'stop-color': color }),
  );
  return isLinear
    ? createSvgElement(
        'linearGradient',
        { x2: 0, y2: 1, gradientTransform: `rotate(${-parseDegrees(angle)} .5 .5)` },
        ...stops,
      )
    : createSvgElement('radialGradient', { r: 0.7 }, ...stops);
}

function createBitmapPattern(graphic: Properties, size: Size, context: OdfContext): SVGElement {
  const pattern = createSvgElement('pattern', {
    width: 1,
    height: 1,
    viewBox: '0 0 100 100',
    preserveAspectRatio: 'none',
  });
  deferContent(pattern, async () => {
    const { href = '' } = readProperties(context.styles.findDefinition('fill-image', graphic['fill-image-name']));
    const url = await context.resolveImage(href);
    if (!url) return;
    pattern.append(createSvgElement('image', { href: url, width: 100, height: 100, preserveAspectRatio: 'none' }));
    if ((graphic.repeat ?? 'repeat') !== 'repeat') return;
    const image = Object.assign(new Image(), { src: url });
    await image.decode();
    for (const dimension of ['width', 'height'] as const) {
      const tileLength = parseLength(graphic[`fill-image-${dimension}`]) || image[dimension];
      pattern.setAttribute(dimension, String(tileLength / size[dimension]));
    }
  });
  return pattern;
}

function createArrowhead(color: string, width: number): SVGElement {
  return createSvgElement(
    'marker',
    {
      viewBox: '0 0 10 10',
      refX: 9,
      refY: 5,
      markerWidth: width,
      markerHeight: width,
      markerUnits: 'userSpaceOnUse',
      orient: 'auto-start-reverse',
    },
    createSvgElement('path', { d: 'M0 0 10 5 0 10z', fill: color }),
  );
}

/** Draws `geometry` with the fill and stroke of `graphic`. The result stretches over its positioned parent. */
export function paintGeometry(
  { viewBox, subpaths }: Geometry,
  size: Size,
  graphic: Properties,
  context: OdfContext,
): SVGElement {
  const svg = createSvgElement('svg', {
    class: 'odf-geometry',
    viewBox: `0 0 ${size.width} ${size.height}`,
    preserveAspectRatio: 'none',
  });
  const [scaleX, scaleY] = [size.width / (viewBox.width || 1), size.height / (viewBox.height || 1)];

  function addDefinition(definition: SVGElement): string {
    svg.appendChild(definition).id = `paint-${definitionCount++}`;
    return `url(#${definition.id})`;
  }

  function createFill(): string {
    if (graphic.fill === 'bitmap') return addDefinition(createBitmapPattern(graphic, size, context));
    if (graphic.fill !== 'gradient')
      return /solid|hatch/.test(graphic.fill ?? '') ? (graphic['fill-color'] ?? '#729FCF') : 'none';
    return addDefinition(
      createGradient(readProperties(context.styles.findDefinition('gradient', graphic['fill-gradient-name']))),
    );
  }

  const fill = createFill();
  const stroke = /solid|dash/.test(graphic.stroke ?? '') ? (graphic['stroke-color'] ?? '#000') : 'none';
  const strokeWidth = parseLength(graphic['stroke-width']) || 1;
  for (const { data, isFilled, isStroked } of subpaths) {
    const path = createSvgElement('path', {
      d: data,
      transform: `scale(${scaleX} ${scaleY}) translate(${-viewBox.x} ${-viewBox.y})`,
      fill: isFilled ? fill : 'none',
      stroke: isStroked ? stroke : 'none',
      'fill-opacity': graphic.opacity ?? 1,
      'fill-rule': 'evenodd',
      'stroke-dasharray': graphic.stroke === 'dash' ? 4 * strokeWidth : 'none',
      'stroke-width': strokeWidth,
      'vector-effect': 'non-scaling-stroke',
    });
    for (const marker of ['marker-start', 'marker-end']) {
      if (graphic[marker] && !isFilled && Math.abs(scaleX / scaleY - 1) < 0.01)
        path.setAttribute(
          marker,
          addDefinition(createArrowhead(stroke, (parseLength(graphic[`${marker}-width`]) ?? 12) / scaleX)),
        );
    }
    svg.append(path);
  }
  return svg;
}

/** Returns the automatic text color over a fill, or `undefined` where the fill does not decide it. */
export function getContrastingColor({ fill, 'fill-color': color }: Properties): string | undefined {
  if (fill !== 'solid' || !color) return undefined;
  const [red = 0, green = 0, blue = 0] = (color.match(/[\da-f]{2}/gi) ?? []).map(channel => parseInt(channel, 16));
  return 0.3 * red + 0.59 * green + 0.11 * blue < 100 ? '#fff' : '#000';
}
