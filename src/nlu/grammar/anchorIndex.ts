import type { PatternNode } from './types';

const RARE_FREQUENCY = 12;

/** Indexes patterns by their anchor: the rarest set of words of which every match contains one. */
export class AnchorIndex<Entry> {
  readonly entriesBySymbol = new Map<string, Entry[]>();
  /** Entries whose pattern requires no word. */
  readonly unanchoredEntries: Entry[] = [];
  private readonly classFrequencies = new Map<string, number>();
  private readonly classAnchors = new Map<string, string[]>();

  constructor(
    private readonly getClass: (name: string) => PatternNode,
    private readonly getWordFrequency: (symbol: string) => number,
  ) {}

  addEntry(root: PatternNode, entry: Entry): void {
    const symbols: string[] = [];
    if (!this.collectAnchor(root, symbols)) this.unanchoredEntries.push(entry);
    for (const symbol of symbols) {
      const entries = this.entriesBySymbol.get(symbol);
      if (entries) entries.push(entry);
      else this.entriesBySymbol.set(symbol, [entry]);
    }
  }

  /** Searches from the end, where the noun of a request is, and stops at an anchor that is rare enough. */
  private findRarestChild(children: readonly PatternNode[], limit: number): { child: PatternNode; frequency: number } {
    let child = children[0]!;
    let frequency = limit;
    for (let index = children.length - 1; index >= 0; index--) {
      const candidateFrequency = this.getFrequency(children[index]!, frequency);
      if (candidateFrequency >= frequency) continue;
      child = children[index]!;
      frequency = candidateFrequency;
      if (frequency <= RARE_FREQUENCY) break;
    }
    return { child, frequency };
  }

  /** Returns the summed frequency of the anchor of `node`, or a number of at least `limit`. */
  private getFrequency(node: PatternNode, limit: number): number {
    switch (node.type) {
      case 'word':
        return this.getWordFrequency(node.symbol);
      case 'class': {
        const frequency = this.classFrequencies.get(node.name) ?? this.getFrequency(this.getClass(node.name), Infinity);
        this.classFrequencies.set(node.name, frequency);
        return frequency;
      }
      case 'choice': {
        let sum = 0;
        for (let index = 0; index < node.children.length && sum < limit; index++)
          sum += this.getFrequency(node.children[index]!, limit - sum);
        return sum;
      }
      case 'sequence':
        return this.findRarestChild(node.children, limit).frequency;
      case 'group':
      case 'inclusion':
        return this.getFrequency(node.child, limit);
      case 'exclusion':
        return node.child.type === 'exclusion' ? this.getFrequency(node.child.child, limit) : Infinity;
      default:
        return Infinity;
    }
  }

  /** Appends the anchor of `node` to `symbols`, and returns whether it has one. */
  private collectAnchor(node: PatternNode, symbols: string[]): boolean {
    switch (node.type) {
      case 'word':
        symbols.push(node.symbol);
        return true;
      case 'class': {
        let anchor = this.classAnchors.get(node.name);
        if (!anchor && !this.collectAnchor(this.getClass(node.name), (anchor = []))) return false;
        this.classAnchors.set(node.name, anchor);
        symbols.push(...anchor);
        return true;
      }
      case 'choice':
        return node.children.every(child => this.collectAnchor(child, symbols));
      case 'sequence':
        return this.collectAnchor(this.findRarestChild(node.children, Infinity).child, symbols);
      case 'group':
      case 'inclusion':
        return this.collectAnchor(node.child, symbols);
      case 'exclusion':
        return node.child.type === 'exclusion' && this.collectAnchor(node.child.child, symbols);
      default:
        return false;
    }
  }
}
