import type { ReactElement, ReactNode } from 'react';
import { clampNumber } from '../../domain/numbers';
import { fitGrid } from '../../domain/widgets/fitting';
import { useWidget } from '../context';
import { Card, PressArea } from './frame';
import { WidgetText } from './WidgetText';

/** More than the largest widget shows. */
export const MAX_TILE_COUNT = 20;
const MAX_GRAPHIC_SIZE = 64;
const CAPTION_HEIGHT = 19;
const MIN_PLAIN_CELL = { width: 40, height: 40 };

export interface Tile {
  key: string;
  /** Shown below the graphic if there is room. */
  caption: string;
  /** Defaults to `caption`. */
  label?: string;
  isChecked?: boolean;
  renderGraphic: (size: number) => ReactNode;
  onPress?: () => void;
}

/** A grid of the first tiles that fit. `captionWidth` is the least width of a tile with a caption. */
export function TileLayout({ tiles, captionWidth = 62 }: { tiles: Tile[]; captionWidth?: number }): ReactElement {
  const widget = useWidget();
  const minCaptionedCell = { width: captionWidth, height: clampNumber(widget.height / 2, 56, 68) };
  const hasCaptions = widget.height >= minCaptionedCell.height && fitGrid(2, widget, minCaptionedCell).count === 2;
  const { count, cell } = fitGrid(tiles.length, widget, hasCaptions ? minCaptionedCell : MIN_PLAIN_CELL);
  const rowGap = cell.height < widget.height ? cell.height * 0.1 : 0;
  const graphicHeight = cell.height - rowGap - (hasCaptions ? CAPTION_HEIGHT : 0);
  const graphicSize = Math.floor(Math.min(MAX_GRAPHIC_SIZE, cell.width * (hasCaptions ? 0.76 : 0.86), graphicHeight));
  return (
    <Card className="flex-row flex-wrap content-center justify-center">
      {tiles.slice(0, count).map(({ key, caption, label = caption, renderGraphic, ...pressProps }) => (
        <PressArea key={key} {...pressProps} label={label} className="items-center justify-center gap-1" style={cell}>
          {renderGraphic(graphicSize)}
          {hasCaptions && (
            <WidgetText size={11} weight="medium" className="max-w-full px-px">
              {caption}
            </WidgetText>
          )}
        </PressArea>
      ))}
    </Card>
  );
}
