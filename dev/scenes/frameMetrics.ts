import type { PNG } from 'pngjs';
import { STAGE_HEIGHT } from '../../src/scenes/stage';

/** The area of one icon label, in stage units. */
const CELL_WIDTH = 60;
const CELL_HEIGHT = 15;
const CLOCK_BOTTOM = 195;

interface LabelContrast {
  /** The lowest contrast behind the status bar and the clock. */
  clockContrast: number;
  /** The fraction of cells with a contrast of at least 4.5. */
  readableFraction: number;
}

function getLuminance(data: Buffer, offset: number): number {
  const linearize = (value = 0): number => (value <= 10 ? value / 3294.6 : ((value / 255 + 0.055) / 1.055) ** 2.4);
  return 0.2126 * linearize(data[offset]) + 0.7152 * linearize(data[offset + 1]) + 0.0722 * linearize(data[offset + 2]);
}

/** Measures the WCAG contrast of white text, without its shadow, against the mean luminance of label-sized cells. */
export function measureLabelContrast({ width, height, data }: PNG): LabelContrast {
  const scale = height / STAGE_HEIGHT;
  const cellWidth = Math.round(CELL_WIDTH * scale);
  const cellHeight = Math.round(CELL_HEIGHT * scale);
  const cells: { isBehindClock: boolean; contrast: number }[] = [];
  for (let top = 0; top + cellHeight <= height; top += cellHeight) {
    for (let left = 0; left + cellWidth <= width; left += Math.floor(cellWidth / 2)) {
      let sum = 0;
      for (let y = top; y < top + cellHeight; y++) {
        for (let x = left; x < left + cellWidth; x++) sum += getLuminance(data, (y * width + x) * 4);
      }
      cells.push({ isBehindClock: top < CLOCK_BOTTOM * scale, contrast: 1.05 / (sum / cellWidth / cellHeight + 0.05) });
    }
  }
  return {
    clockContrast: Math.min(...cells.filter(cell => cell.isBehindClock).map(cell => cell.contrast)),
    readableFraction: cells.filter(cell => cell.contrast >= 4.5).length / cells.length,
  };
}

/** Returns the mean absolute difference per color channel, from 0 to 255. */
export function measureDifference(first: PNG, second: PNG): number {
  const sum = first.data.reduce((total, value, index) => total + Math.abs(value - (second.data[index] ?? 0)), 0);
  return sum / (first.width * first.height * 3);
}
