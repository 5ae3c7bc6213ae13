/** A paragraph, a heading that starts with "# ", or a table whose first row is its header. */
export type Block = string | string[][];

export interface TextDocument {
  title: string;
  subtitle: string;
  blocks: Block[];
}

export interface SheetContent {
  name: string;
  /** Numbers are amounts of money. */
  rows: (string | number)[][];
}

/** The first slide of a deck is its cover. */
export type Slide = [title: string, ...lines: string[]];

export const ACCENT_COLOR = '0A58CC';
export const TINT_COLOR = 'E8F0FE';

export function getHeading(block: Block): string | undefined {
  return typeof block === 'string' ? /^# (.*)/.exec(block)?.[1] : undefined;
}
