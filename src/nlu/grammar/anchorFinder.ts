import type { PatternNode } from './types';

const RARE_FREQUENCY = 12;
/** Relative frequency of a function word, pronoun, auxiliary or question word. */
const COMMON_WORD_FREQUENCY = 25;

/** Which part of a sequence supplies its anchor. */
type Selection = 'rarest' | 'first';

/** Words of which every match of a pattern contains one. Empty, with an infinite frequency, if it requires no word. */
export interface Anchor {
  symbols: readonly string[];
  frequency: number;
}

export class AnchorFinder {
  private readonly classAnchors = { rarest: new Map<string, Anchor>(), first: new Map<string, Anchor>() };

  constructor(
    private readonly getClass: (name: string) => PatternNode,
    private readonly commonWords: ReadonlySet<string>,
  ) {}

  findAnchor(node: PatternNode, selection: Selection): Anchor {
    const symbols: string[] = [];
    const frequency = this.collectAnchor(node, selection, symbols, Infinity);
    return { symbols: frequency < Infinity ? symbols : [], frequency };
  }

  /** Appends the anchor of `node` to `symbols` and returns its summed frequency, unless that reaches `limit`. */
  private collectAnchor(node: PatternNode, selection: Selection, symbols: string[], limit: number): number {
    switch (node.type) {
      case 'word':
        symbols.push(node.symbol);
        return this.commonWords.has(node.symbol) ? COMMON_WORD_FREQUENCY : 1;
      case 'sequence':
        return this.collectSequenceAnchor(node.children, selection, symbols, limit);
      case 'choice': {
        const { children } = node;
        let sum = 0;
        for (let index = 0; index < children.length && sum < limit; index++)
          sum += this.collectAnchor(children[index]!, selection, symbols, limit - sum);
        return sum;
      }
      case 'group':
      case 'inclusion':
        return this.collectAnchor(node.child, selection, symbols, limit);
      case 'class': {
        const anchors = this.classAnchors[selection];
        let anchor = anchors.get(node.name);
        if (!anchor) anchors.set(node.name, (anchor = this.findAnchor(this.getClass(node.name), selection)));
        if (anchor.frequency < limit) symbols.push(...anchor.symbols);
        return anchor.frequency;
      }
      case 'exclusion':
        return node.child.type === 'exclusion'
          ? this.collectAnchor(node.child.child, selection, symbols, limit)
          : Infinity;
      default:
        return Infinity;
    }
  }

  /** For `rarest`, searches from the end, where the noun of a request is, and stops at an anchor that is rare enough. */
  private collectSequenceAnchor(
    children: readonly PatternNode[],
    selection: Selection,
    symbols: string[],
    limit: number,
  ): number {
    const isForward = selection === 'first';
    const startIndex = symbols.length;
    let minFrequency = limit;
    for (let count = 0; count < children.length; count++) {
      const endIndex = symbols.length;
      const child = children[isForward ? count : children.length - 1 - count]!;
      const frequency = this.collectAnchor(child, selection, symbols, minFrequency);
      if (frequency < minFrequency) {
        if (endIndex > startIndex) symbols.splice(startIndex, endIndex - startIndex);
        minFrequency = frequency;
        if (isForward || frequency <= RARE_FREQUENCY) break;
      } else if (symbols.length > endIndex) symbols.splice(endIndex);
    }
    return minFrequency;
  }
}
