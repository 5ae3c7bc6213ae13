import type { Anchor, AnchorFinder } from './anchorFinder';
import type { PatternNode } from './types';

interface IndexedPattern<Entry> {
  entry: Entry;
  root: PatternNode;
  /** One bit for each set of words of which every match contains one. `null` until the anchor first occurs. */
  requirements: bigint | null;
}

interface Posting<Entry> {
  /** The patterns whose anchor contains the symbol. */
  patterns: IndexedPattern<Entry>[];
  /** Whether the `requirements` of all `patterns` are computed. */
  isPrepared: boolean;
  satisfiedRequirements: bigint;
}

/**
 * Indexes patterns by their anchor: the rarest set of words of which every match contains one. The other such sets of a
 * pattern are its requirements, which one bitwise operation checks.
 */
export class AnchorIndex<Entry> {
  /** Entries whose pattern requires no word. */
  readonly unanchoredEntries: Entry[] = [];
  private readonly postings = new Map<string, Posting<Entry>>();
  private readonly requirementBits = new Map<string, bigint>();
  private readonly requirementsByNode = new Map<PatternNode, bigint>();
  private allRequirements = 0n;

  constructor(private readonly finder: AnchorFinder) {}

  addEntry(root: PatternNode, entry: Entry): void {
    const { symbols } = this.finder.findAnchor(root, 'rarest');
    if (symbols.length === 0) this.unanchoredEntries.push(entry);
    const pattern = { entry, root, requirements: null };
    for (let index = 0; index < symbols.length; index++) this.getPosting(symbols[index]!).patterns.push(pattern);
  }

  /** `true` implies that a pattern contains `symbol`; `false` implies nothing. */
  hasSymbol(symbol: string): boolean {
    return this.postings.has(symbol);
  }

  /** Returns the entries whose anchor and requirements all occur in `symbols`. */
  findEntries(symbols: readonly string[]): Entry[] {
    const postings: Posting<Entry>[] = [];
    let satisfied = 0n;
    let isStale = false;
    for (let index = 0; index < symbols.length; index++) {
      const posting = this.postings.get(symbols[index]!);
      if (!posting) continue;
      if (!posting.isPrepared) {
        this.preparePosting(posting);
        isStale = true;
      }
      satisfied |= posting.satisfiedRequirements;
      if (posting.patterns.length > 0) postings.push(posting);
    }
    // Preparing a posting adds requirements to those that were already read.
    if (isStale) return this.findEntries(symbols);

    const unsatisfied = this.allRequirements ^ satisfied;
    const entries: Entry[] = [];
    const addIfSatisfied = (pattern: IndexedPattern<Entry>): void => {
      if (!(pattern.requirements! & unsatisfied) && !entries.includes(pattern.entry)) entries.push(pattern.entry);
    };
    for (let index = 0; index < postings.length; index++) postings[index]!.patterns.forEach(addIfSatisfied);
    return entries;
  }

  private getPosting(symbol: string): Posting<Entry> {
    let posting = this.postings.get(symbol);
    if (!posting) this.postings.set(symbol, (posting = { patterns: [], isPrepared: false, satisfiedRequirements: 0n }));
    return posting;
  }

  private preparePosting(posting: Posting<Entry>): void {
    for (const pattern of posting.patterns) pattern.requirements ??= this.getRequirements(pattern.root);
    posting.isPrepared = true;
  }

  private getRequirements(node: PatternNode): bigint {
    if (node.type === 'sequence') return node.children.reduce((bits, child) => bits | this.getRequirements(child), 0n);
    if (node.type === 'group' || node.type === 'inclusion') return this.getRequirements(node.child);
    let bits = this.requirementsByNode.get(node);
    if (bits === undefined) {
      bits = this.addRequirement(this.finder.findAnchor(node, 'rarest'));
      if (bits && node.type !== 'word') bits |= this.addRequirement(this.finder.findAnchor(node, 'first'));
      this.requirementsByNode.set(node, bits);
    }
    return bits;
  }

  private addRequirement({ symbols }: Anchor): bigint {
    if (symbols.length === 0) return 0n;
    const key = symbols.join(' ');
    let bit = this.requirementBits.get(key);
    if (!bit) {
      this.requirementBits.set(key, (bit = this.allRequirements + 1n));
      this.allRequirements |= bit;
      for (let index = 0; index < symbols.length; index++)
        this.getPosting(symbols[index]!).satisfiedRequirements |= bit;
    }
    return bit;
  }
}
