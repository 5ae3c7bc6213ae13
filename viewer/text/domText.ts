import type { Paragraph, TextRange } from '../types';
import { accumulateSizes, findFirstIndex } from '../utilities';
import { countNonWhitespace } from './documentText';

const BLOCK_TAG_PATTERN = /^(?:p|div|h\d|li|tr|br|d[dt]|pre|blockquote|section|aside|(?:fig)?caption|text)$/;

function isDecorative(node: Node): boolean {
  return node instanceof Element && node.ariaHidden === 'true';
}

/** Returns the text of `root` by block element. A table row is one paragraph with tabs between its cells. */
export function extractParagraphs(root: Node): Paragraph[] {
  const paragraphs: Paragraph[] = [];
  let text = '';

  function endParagraph(isHeading: boolean): void {
    if (/\S/.test(text))
      paragraphs.push({
        text: text
          .replace(/ +/g, ' ')
          .replace(/ ?\t ?/g, '\t')
          .trim(),
        isHeading,
      });
    text = '';
  }

  function visitNode(node: Node, isInCell: boolean): void {
    if (node instanceof Text) text += node.data.replace(/[\t\n\r]/g, ' ');
    if (isDecorative(node)) return;
    const tagName = node instanceof Element ? node.localName : '';
    const isCell = tagName === 'td' || tagName === 'th';
    const isBlock = BLOCK_TAG_PATTERN.test(tagName);
    if (isBlock && !isInCell) endParagraph(false);
    for (const child of node.childNodes) visitNode(child, isInCell || isCell);
    if (isCell) text += '\t';
    else if (isBlock && isInCell) text += ' ';
    else if (isBlock) endParagraph(/^h\d$/.test(tagName));
  }

  visitNode(root, false);
  endParagraph(false);
  return paragraphs;
}

/** Converts between `TextPoint` offsets and the text nodes under an element. */
export class TextNodeIndex {
  private readonly nodes: Text[] = [];
  private readonly offsets: number[];

  constructor(root: Node) {
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_ALL, node =>
      isDecorative(node) ? NodeFilter.FILTER_REJECT : NodeFilter.FILTER_ACCEPT,
    );
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      if (node instanceof Text && /\S/.test(node.data)) this.nodes.push(node);
    }
    this.offsets = accumulateSizes(this.nodes.map(node => countNonWhitespace(node.data)));
  }

  /** Returns `null` for text that has no node, such as speaker notes. */
  createRange({ start, end }: Pick<TextRange, 'start' | 'end'>): Range | null {
    const totalLength = this.offsets.at(-1)!;
    if (start >= totalLength) return null;
    const range = new Range();
    const [endNode, lastIndex] = this.locateOffset(Math.min(end, totalLength) - 1);
    range.setStart(...this.locateOffset(start));
    range.setEnd(endNode, lastIndex + 1);
    return range;
  }

  /** Returns the offset of the first character that is not above the viewport. */
  findFirstVisibleOffset(): number {
    const range = new Range();
    const nodeIndex = this.nodes.findIndex(node => {
      range.selectNodeContents(node);
      return range.getBoundingClientRect().bottom > 0;
    });
    if (nodeIndex < 0) return this.offsets.at(-1)!;
    const nodeStart = this.offsets[nodeIndex]!;
    const isVisible = (start: number): boolean =>
      this.createRange({ start, end: start + 1 })!.getBoundingClientRect().bottom > 0;
    return nodeStart + findFirstIndex(this.offsets[nodeIndex + 1]! - nodeStart, index => isVisible(nodeStart + index));
  }

  private locateOffset(offset: number): [Text, number] {
    const nodeIndex = findFirstIndex(this.nodes.length, index => this.offsets[index + 1]! > offset);
    const node = this.nodes[nodeIndex]!;
    let remainingCount = offset - this.offsets[nodeIndex]!;
    for (const { 0: word, index } of node.data.matchAll(/\S+/g)) {
      if (remainingCount < word.length) return [node, index + remainingCount];
      remainingCount -= word.length;
    }
    return [node, node.length - 1];
  }
}
