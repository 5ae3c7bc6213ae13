import type { PatternNode } from './types';

const RARE_FREQUENCY = 12;
/** Relative frequency of a function word, pronoun, auxiliary or question word. */
const COMMON_WORD_FREQUENCY = 25;

/** Which part of a sequence supplies its anchor. */
type Selection = 'rarest' | 'first';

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
  private readonly classFrequencies = new Map<string, number>();
  private readonly classAnchors = { rarest: new Map<string, string[]>(), first: new Map<string, string[]>() };
  private readonly requirementBits = new Map<string, bigint>();
  private readonly requirementsByNode = new Map<PatternNode, bigint>();
  private allRequirements = 0n;

  constructor(
    private readonly getClass: (name: string) => PatternNode,
    private readonly commonWords: ReadonlySet<string>,
  ) {}

  addEntry(root: PatternNode, entry: Entry): void {
    const symbols: string[] = [];
    if (!this.collectAnchor(root, 'rarest', symbols)) this.unanchoredEntries.push(entry);
    const pattern = { entry, root, requirements: null };
    for (let index = 0; index < symbols.length; index++) {
      const { patterns } = this.getPosting(symbols[index]!);
      if (!patterns.includes(pattern, -1)) patterns.push(pattern);
    }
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
      bits = this.addRequirement(node, 'rarest');
      if (bits && node.type !== 'word') bits |= this.addRequirement(node, 'first');
      this.requirementsByNode.set(node, bits);
    }
    return bits;
  }

  private addRequirement(node: PatternNode, selection: Selection): bigint {
    const symbols: string[] = [];
    if (!this.collectAnchor(node, selection, symbols)) return 0n;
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
        return this.commonWords.has(node.symbol) ? COMMON_WORD_FREQUENCY : 1;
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
  private collectAnchor(node: PatternNode, selection: Selection, symbols: string[]): boolean {
    switch (node.type) {
      case 'word':
        symbols.push(node.symbol);
        return true;
      case 'sequence': {
        const child =
          selection === 'rarest'
            ? this.findRarestChild(node.children, Infinity).child
            : node.children.find(candidate => this.getFrequency(candidate, Infinity) < Infinity);
        return child !== undefined && this.collectAnchor(child, selection, symbols);
      }
      case 'choice':
        return node.children.every(child => this.collectAnchor(child, selection, symbols));
      case 'group':
      case 'inclusion':
        return this.collectAnchor(node.child, selection, symbols);
      case 'class': {
        let anchor = this.classAnchors[selection].get(node.name);
        if (!anchor && !this.collectAnchor(this.getClass(node.name), selection, (anchor = []))) return false;
        this.classAnchors[selection].set(node.name, anchor);
        symbols.push(...anchor);
        return true;
      }
      case 'exclusion':
        return node.child.type === 'exclusion' && this.collectAnchor(node.child.child, selection, symbols);
      default:
        return false;
    }
  }
}
