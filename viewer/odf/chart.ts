import type { Box } from '../dom';
import { parseCellReference } from '../tables/cellReference';
import { drawChart, type ChartSeries } from './chartDrawing';
import type { OdfContext } from './context';
import { readOdfPackage } from './package';
import { getCellText, readTable, type OdfTable } from './spreadsheet';
import type { Style } from './styles';
import { findChild, readCount } from './xml';

const DEFAULT_COLORS = ['#004586', '#FF420E', '#FFD320', '#579D1C', '#7E0021', '#83CAFF', '#314004', '#AECF00'];

/** Returns the cells of a range address such as `Sheet1.$B$2:.$B$5`. */
function resolveRange(address: string | null | undefined, tables: OdfTable[]): Element[] {
  const [startText = '', endText = startText] = (address ?? '').split(':');
  const [start, end] = [parseCellReference(startText), parseCellReference(endText)];
  const tableName = startText.slice(0, startText.lastIndexOf('.')).replace(/^\$?'?|'$/g, '');
  const table = tables.find(({ name }) => name === tableName) ?? tables[0];
  if (!start || !end || !table) return [];
  return table.rows.slice(start.row, end.row + 1).flatMap(({ cells }) => cells.slice(start.column, end.column + 1));
}

/** Draws the chart object in `directory` from its data, since its stored picture is in LibreOffice's own format. */
export async function createChart(directory: string, box: Box, context: OdfContext): Promise<SVGElement> {
  const { body, contentStyles } = await readOdfPackage(context.archive, directory);
  const chart = findChild(body, 'chart:chart');
  const localTable = findChild(chart, 'table:table');
  const tables = [...(localTable ? [readTable(localTable)] : []), ...(context.tables ?? [])];
  const getStyle = (element?: Element): Style =>
    contentStyles.getStyle('chart', element?.getAttribute('chart:style-name'));
  const getKind = (element?: Element): string | undefined =>
    element?.getAttribute('chart:class')?.replace('chart:', '');
  const readNumbers = (address?: string | null): number[] =>
    resolveRange(address, tables).map(cell => Number(cell.getAttribute('office:value')) || 0);
  const getDefaultColor = (index: number): string => DEFAULT_COLORS[index % DEFAULT_COLORS.length]!;

  const series = Array.from(body.querySelectorAll('series'), (element, seriesIndex): ChartSeries => {
    const kind = getKind(element) ?? getKind(chart) ?? 'bar';
    const values = readNumbers(element.getAttribute('chart:values-cell-range-address'));
    const points = Array.from(element.querySelectorAll('data-point')).flatMap(point =>
      Array<Element>(Math.min(readCount(point, 'chart:repeated'), values.length)).fill(point),
    );
    const colorProperty = /^(?:line|radar|scatter)$/.test(kind) ? 'stroke-color' : 'fill-color';
    return {
      kind,
      values,
      label: getCellText(resolveRange(element.getAttribute('chart:label-cell-address'), tables)[0]),
      color: getStyle(element).graphic[colorProperty] ?? getDefaultColor(seriesIndex),
      pointColors: values.map((_, index) => getStyle(points[index]).graphic['fill-color'] ?? getDefaultColor(index)),
    };
  });
  const plotStyle = getStyle(findChild(chart, 'chart:plot-area')).chart;
  return drawChart(box, {
    series,
    kind: getKind(chart) ?? 'bar',
    title: findChild(chart, 'chart:title')?.textContent.trim() ?? '',
    categories: resolveRange(body.querySelector('categories')?.getAttribute('table:cell-range-address'), tables).map(
      getCellText,
    ),
    xValues: readNumbers(body.querySelector('domain')?.getAttribute('table:cell-range-address')),
    hasLegend: findChild(chart, 'chart:legend') !== undefined,
    isHorizontal: plotStyle.vertical === 'true',
    isPercentage: plotStyle.percentage === 'true',
    isStacked: plotStyle.stacked === 'true' || plotStyle.percentage === 'true',
  });
}
