import { createSvgElement, type Box } from '../dom';
import { accumulateSizes } from '../utilities';

export interface ChartSeries {
  kind: string;
  label: string;
  color: string;
  values: number[];
  pointColors: string[];
}

interface Chart {
  kind: string;
  title: string;
  categories: string[];
  /** The horizontal coordinates of a scatter chart. */
  xValues: number[];
  series: ChartSeries[];
  hasLegend: boolean;
  isHorizontal: boolean;
  isPercentage: boolean;
  isStacked: boolean;
}

type Point = [x: number, y: number];
/** Maps fractions of the category axis and the value axis to the drawing. */
type Projection = (categoryFraction: number, valueFraction: number) => Point;

const FONT_SIZE = 11;
const CHARACTER_WIDTH = 6;
const GRID_COLOR = '#C7C7CC';

function drawLabel(text: string, [x, y]: Point, anchor = 'middle', fontSize = FONT_SIZE): SVGElement {
  return createSvgElement(
    'text',
    { x, y, 'text-anchor': anchor, 'dominant-baseline': 'middle', 'font-size': fontSize },
    text,
  );
}

function drawPolyline(points: Point[], stroke: string, fill = 'none', strokeWidth = 1): SVGElement {
  return createSvgElement('polyline', { points: points.join(' '), stroke, fill, 'stroke-width': strokeWidth });
}

/** Returns round values that span `values` and zero. */
function computeTicks(values: number[]): number[] {
  const minimum = values.reduce((first, second) => Math.min(first, second), 0);
  const maximum = values.reduce((first, second) => Math.max(first, second), 0);
  const range = maximum - minimum;
  if (!(range > 0 && Number.isFinite(range))) return [0, 1];
  const magnitude = 10 ** Math.floor(Math.log10(range / 6));
  const step = magnitude * ([1, 2, 5].find(factor => factor * magnitude >= range / 6) ?? 10);
  const firstIndex = Math.floor(minimum / step);
  return Array.from({ length: Math.ceil(maximum / step) - firstIndex + 1 }, (_, index) => (firstIndex + index) * step);
}

function getFraction(value: number, ticks: number[]): number {
  return (value - ticks[0]!) / (ticks.at(-1)! - ticks[0]!);
}

function formatTick(value: number): string {
  return value.toLocaleString(document.documentElement.lang, { notation: 'compact', maximumSignificantDigits: 3 });
}

/** Returns the start and end of each value of each series on the value axis. */
function stackValues({ series, isStacked, isPercentage }: Chart): Point[][] {
  const totals: number[] = [];
  return series.map(({ values }) =>
    values.map((value, index) => {
      const divisor = isPercentage
        ? series.reduce((total, other) => total + Math.abs(other.values[index] ?? 0), 0) / 100
        : 1;
      const start = isStacked ? (totals[index] ?? 0) : 0;
      return [start, (totals[index] = start + (value / divisor || 0))];
    }),
  );
}

function drawPie({ kind, series }: Chart, { x, y, width, height }: Box): SVGElement[] {
  const rings = kind === 'ring' ? series : series.slice(0, 1);
  const outerRadius = Math.min(width, height) / 2;
  const thickness = outerRadius / (kind === 'ring' ? rings.length + 1 : 1);
  return rings.flatMap(({ values, pointColors }, ringIndex) => {
    const offsets = accumulateSizes(values.map(Math.abs));
    const circle = { cx: x + width / 2, cy: y + height / 2, r: outerRadius - (ringIndex + 0.5) * thickness };
    return values.map((value, index) =>
      createSvgElement('circle', {
        ...circle,
        fill: 'none',
        pathLength: offsets.at(-1)!,
        stroke: pointColors[index]!,
        transform: `rotate(-90 ${circle.cx} ${circle.cy})`,
        'stroke-dasharray': `0 ${offsets[index]} ${Math.abs(value)} ${offsets.at(-1)}`,
        'stroke-width': thickness,
      }),
    );
  });
}

function createProjection({ kind, isHorizontal }: Chart, { x, y, width, height }: Box): Projection {
  if (!kind.endsWith('radar')) {
    return (category, value) =>
      isHorizontal
        ? [x + value * width, y + (1 - category) * height]
        : [x + category * width, y + (1 - value) * height];
  }
  return (category, value) => {
    const [angle, radius] = [category * 2 * Math.PI, (value * Math.min(width, height)) / 2];
    return [x + width / 2 + radius * Math.sin(angle), y + height / 2 - radius * Math.cos(angle)];
  };
}

/** Draws bars, lines, areas or points on Cartesian or radar axes. */
function drawAxisChart(chart: Chart, plot: Box): SVGElement[] {
  const { series, categories, xValues, isHorizontal, isStacked } = chart;
  const isRadar = chart.kind.endsWith('radar');
  const project = createProjection(chart, plot);
  const stacks = stackValues(chart);
  const [ticks, xTicks] = [computeTicks(stacks.flat(2)), computeTicks(xValues)];
  const pointCount = Math.max(1, ...series.map(({ values }) => values.length));
  const isScatter = xValues.length > 0;
  const getPosition = (index: number): number =>
    isScatter ? getFraction(xValues[index] ?? 0, xTicks) : (index + (isRadar ? 0 : 0.5)) / pointCount;
  const drawAxisLabel = (text: string, [x, y]: Point, isBelow: boolean): SVGElement =>
    isBelow ? drawLabel(text, [x, y + FONT_SIZE]) : drawLabel(text, [x - 4, y], 'end');

  const gridPositions = isRadar ? Array.from({ length: pointCount + 1 }, (_, index) => getPosition(index)) : [0, 1];
  const elements = ticks.flatMap(tick => [
    drawPolyline(
      gridPositions.map(position => project(position, getFraction(tick, ticks))),
      GRID_COLOR,
    ),
    drawAxisLabel(formatTick(tick), project(0, getFraction(tick, ticks)), isHorizontal),
  ]);
  const labelStride = Math.ceil(pointCount / (isHorizontal ? plot.height / 14 : plot.width / 40));
  if (isScatter)
    elements.push(...xTicks.map(tick => drawAxisLabel(formatTick(tick), project(getFraction(tick, xTicks), 0), true)));
  categories.forEach((category, index) => {
    if (isRadar) elements.push(drawLabel(category, project(getPosition(index), 1.15)));
    else if (!isScatter && index % labelStride === 0)
      elements.push(drawAxisLabel(category, project(getPosition(index), 0), !isHorizontal));
  });

  const barSeries = series.filter(({ kind }) => kind === 'bar');
  const barCount = isStacked ? 1 : barSeries.length;
  const barWidth = 0.7 / pointCount / barCount;
  const marks = series.flatMap((current, seriesIndex) => {
    const { kind, color } = current;
    const [starts = [], ends = []] = [0, 1].map(side =>
      stacks[seriesIndex]!.map(range => getFraction(range[side]!, ticks)),
    );
    const points = ends.map((end, index) => project(getPosition(index), end));
    if (isScatter) return points.map(([cx, cy]) => createSvgElement('circle', { cx, cy, r: 4, fill: color }));
    if (isRadar)
      return drawPolyline([...points, ...points.slice(0, 1)], color, kind === 'radar' ? 'none' : `${color}B0`, 2.5);
    if (kind === 'area')
      return drawPolyline(
        [...points, ...starts.map((start, index) => project(getPosition(index), start)).reverse()],
        color,
        `${color}B0`,
      );
    if (kind !== 'bar') return drawPolyline(points, color, 'none', 2.5);
    return ends.map((end, index) => {
      const left = getPosition(index) + ((isStacked ? 0 : barSeries.indexOf(current)) - barCount / 2) * barWidth;
      const [right, start] = [left + barWidth, starts[index]!];
      return drawPolyline(
        [project(left, start), project(left, end), project(right, end), project(right, start)],
        'none',
        color,
      );
    });
  });
  return [...elements, ...marks];
}

function drawLegend(entries: Pick<ChartSeries, 'label' | 'color'>[], centerX: number, y: number): SVGElement[] {
  const offsets = accumulateSizes(entries.map(({ label }) => label.length * CHARACTER_WIDTH + 22));
  return entries.flatMap(({ label, color }, index) => {
    const x = Math.max(4, centerX - offsets.at(-1)! / 2) + offsets[index]!;
    return [
      createSvgElement('rect', { x, y: y - 5, width: 8, height: 8, fill: color }),
      drawLabel(label, [x + 12, y], 'start'),
    ];
  });
}

export function drawChart(box: Box, chart: Chart): SVGElement {
  // A large chart is drawn small and scaled up, so that its labels grow with it.
  const scale = Math.max(1, box.width / 480);
  const [width, height] = [box.width / scale, box.height / scale];
  const { title, categories, series, hasLegend } = chart;
  const isPie = chart.kind === 'circle' || chart.kind === 'ring';
  const [x, y] = [chart.isHorizontal ? 72 : 40, title ? 44 : 20];
  const plot = { x, y, width: Math.max(1, width - x - 24), height: Math.max(1, height - y - (hasLegend ? 46 : 26)) };
  const legendEntries = isPie
    ? categories.map((label, index) => ({ label, color: series[0]?.pointColors[index] ?? 'none' }))
    : series;
  const svg = createSvgElement('svg', { class: 'odf-geometry odf-chart', viewBox: `0 0 ${width} ${height}` });
  const elements = [
    drawLabel(title, [width / 2, 18], 'middle', 14),
    ...(isPie ? drawPie(chart, plot) : drawAxisChart(chart, plot)),
    ...(hasLegend ? drawLegend(legendEntries, width / 2, height - 12) : []),
  ];
  for (const element of elements) svg.append(element);
  return svg;
}
