/** A block's extent in one continuous column. */
export interface MeasuredBlock {
  top: number;
  bottom: number;
  /** The height of its footnotes, which share its page. */
  noteHeight: number;
  startsPage: boolean;
  keepsWithNext: boolean;
}

/** Returns the index of the first block of each page. A block that is taller than a page gets a page of its own. */
export function findPageStarts(blocks: MeasuredBlock[], pageHeight: number): number[] {
  const startIndexes = [0];
  let noteHeight = 0;
  for (let index = 0; index < blocks.length; index++) {
    const startIndex = startIndexes.at(-1)!;
    const { bottom, startsPage } = blocks[index]!;
    noteHeight += blocks[index]!.noteHeight;
    if (index === startIndex || !(startsPage || bottom + noteHeight - blocks[startIndex]!.top > pageHeight)) continue;
    let breakIndex = index;
    while (!startsPage && breakIndex > startIndex && blocks[breakIndex - 1]!.keepsWithNext) breakIndex--;
    if (breakIndex > startIndex) index = breakIndex;
    startIndexes.push(index);
    noteHeight = blocks[index]!.noteHeight;
  }
  return startIndexes;
}
