import type { PNG } from 'pngjs';
import { createSeries, STAGE_HEIGHT } from '../../src/scenes/stage';

/** The area of one icon label, in stage units. */
const CELL_WIDTH = 60;
const CELL_HEIGHT = 15;
const CLOCK_BOTTOM = 195;
/** White has a contrast of 4.5 against this. */
const MAX_READABLE_LUMINANCE = 1.05 / 4.5 - 0.05;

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

/** Returns the mean luminance of overlapping label-sized cells, row by row. */
function measureCellLuminances({ width, height, data }: PNG): number[][] {
  const cellWidth = Math.round((CELL_WIDTH * height) / STAGE_HEIGHT);
  const cellHeight = Math.round((CELL_HEIGHT * height) / STAGE_HEIGHT);
  return createSeries(Math.floor(height / cellHeight), (_, rowIndex) =>
    createSeries(Math.floor((2 * width) / cellWidth) - 1, fraction => {
      const left = Math.round(fraction * (width - cellWidth));
      let sum = 0;
      for (let y = rowIndex * cellHeight; y < (rowIndex + 1) * cellHeight; y++) {
        for (let x = left; x < left + cellWidth; x++) sum += getLuminance(data, (y * width + x) * 4);
      }
      return sum / (cellWidth * cellHeight);
    }),
  );
}

/** Measures the WCAG contrast of white text, without its shadow or a scrim. */
export function measureLabelContrast(frame: PNG): LabelContrast {
  const rows = measureCellLuminances(frame);
  return {
    clockContrast: 1.05 / (Math.max(...rows.slice(0, CLOCK_BOTTOM / CELL_HEIGHT).flat()) + 0.05),
    readableFraction: rows.flat().filter(luminance => luminance <= MAX_READABLE_LUMINANCE).length / rows.flat().length,
  };
}

/** Returns, for each row of cells, the opacity of the black overlay that makes its brightest cell readable. */
export function measureScrimPercentages(frame: PNG): number[] {
  const encodeSrgb = (luminance: number): number => 1.055 * luminance ** (1 / 2.4) - 0.055;
  return measureCellLuminances(frame).map(row =>
    Math.ceil(100 * (1 - encodeSrgb(MAX_READABLE_LUMINANCE) / encodeSrgb(Math.max(MAX_READABLE_LUMINANCE, ...row)))),
  );
}

/** Returns the mean absolute difference per color channel, from 0 to 255. */
export function measureDifference(first: PNG, second: PNG): number {
  const sum = first.data.reduce((total, value, index) => total + Math.abs(value - (second.data[index] ?? 0)), 0);
  return sum / (first.width * first.height * 3);
}
