import type { PatternNode } from './types';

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

  /** Returns the summed frequency of the anchor of `node`, or `Infinity` if it has none. */
  private getFrequency(node: PatternNode): number {
    switch (node.type) {
      case 'word':
        return this.getWordFrequency(node.symbol);
      case 'class': {
        const frequency = this.classFrequencies.get(node.name) ?? this.getFrequency(this.getClass(node.name));
        this.classFrequencies.set(node.name, frequency);
        return frequency;
      }
      case 'choice':
        return node.children.reduce((sum, child) => sum + this.getFrequency(child), 0);
      case 'sequence':
        return node.children.reduce((minimum, child) => Math.min(minimum, this.getFrequency(child)), Infinity);
      case 'group':
      case 'inclusion':
        return this.getFrequency(node.child);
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
      case 'sequence': {
        const frequencies = node.children.map(child => this.getFrequency(child));
        return this.collectAnchor(node.children[frequencies.lastIndexOf(Math.min(...frequencies))]!, symbols);
      }
      case 'group':
      case 'inclusion':
        return this.collectAnchor(node.child, symbols);
      default:
        return false;
    }
  }
}
