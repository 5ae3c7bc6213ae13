import * as z from 'zod';
import type { ProviderExtent, ProviderId, WidgetProvider } from '../../services/widgets';
import type { WidgetSize } from './catalog';
import { clampNumber } from '../numbers';

const MAX_SPAN = 7;
const spanSchema = z.int().min(1).max(MAX_SPAN);

/** Identifies the provider on any phone. The widget id is valid on one phone only, so it is in `WidgetRecord`. */
const hostedConfigSchema = z.object({
  component: z.string().catch(''),
  profile: z.enum(['personal', 'work']).catch('personal'),
  label: z.string().catch(''),
  isReconfigurable: z.boolean().catch(false),
  minW: spanSchema.catch(1),
  minH: spanSchema.catch(1),
  maxW: spanSchema.catch(MAX_SPAN),
  maxH: spanSchema.catch(MAX_SPAN),
});
type HostedConfig = z.infer<typeof hostedConfigSchema>;

/** Cell sizes are dp and include `gap`. */
export type CellGrid = Record<'cellWidth' | 'cellHeight' | 'columnCount' | 'rowCount' | 'gap', number>;

export function parseHostedConfig(config: object): HostedConfig {
  return hostedConfigSchema.parse(config);
}

export function getProviderKey({ component, profile }: ProviderId): string {
  return `${component}#${profile}`;
}

function convertExtent(
  { size, minSize, maxSize, targetCellCount, isResizable }: ProviderExtent,
  cellSize: number,
  cellCount: number,
  gap: number,
): [span: number, minSpan: number, maxSpan: number] {
  const countCells = (length: number): number => clampNumber(Math.ceil((length + gap) / cellSize), 1, cellCount);
  const minSpan = countCells(isResizable && minSize > 0 ? Math.min(minSize, size) : size);
  const span = clampNumber(targetCellCount || countCells(size), minSpan, cellCount);
  if (!isResizable) return [span, span, span];
  return [span, minSpan, maxSize > 0 ? clampNumber(Math.floor((maxSize + gap) / cellSize), span, MAX_SPAN) : MAX_SPAN];
}

/** Converts the sizes of `provider` from dp to cells of `grid`. */
export function describeHostedItem(provider: WidgetProvider, grid: CellGrid): WidgetSize & { config: HostedConfig } {
  const { component, profile, label, isReconfigurable } = provider;
  const [w, minW, maxW] = convertExtent(provider.width, grid.cellWidth, grid.columnCount, grid.gap);
  const [h, minH, maxH] = convertExtent(provider.height, grid.cellHeight, grid.rowCount, grid.gap);
  return { w, h, config: { component, profile, label, isReconfigurable, minW, minH, maxW, maxH } };
}
