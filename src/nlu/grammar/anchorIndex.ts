import { memoizeByWord } from '../memoizeByWord';
import { decodeIds, decodePatterns, findRequirementIds, type AnchorTable } from './anchorTable';

interface IndexedPattern {
  id: number;
  /** One bit per requirement. */
  requirements: bigint;
}

interface Posting {
  /** The patterns whose anchor contains the symbol. */
  patterns: IndexedPattern[];
  satisfiedRequirements: bigint;
}

function setBit(mask: bigint, bitIndex: number): bigint {
  return mask | (1n << BigInt(bitIndex));
}

/** Finds patterns by their words without parsing them. Each entry of the table is decoded on its first use. */
export class AnchorIndex {
  readonly unanchoredIds: readonly number[];
  private readonly getPosting = memoizeByWord(symbol => this.decodePosting(symbol));
  /** By requirement ID. A string is not decoded yet. */
  private readonly anchoredPatterns: (IndexedPattern[] | string)[];
  private readonly allRequirements: bigint;

  constructor(private readonly table: AnchorTable) {
    this.unanchoredIds = decodeIds(table.unanchoredIds);
    this.anchoredPatterns = table.anchoredPatterns.split('|');
    this.allRequirements = setBit(0n, this.anchoredPatterns.length) - 1n;
  }

  hasSymbol(symbol: string): boolean {
    return this.getPosting(symbol) !== null;
  }

  /** Returns the IDs of the patterns whose anchor and other requirements all occur in `symbols`. */
  findPatternIds(symbols: readonly string[]): number[] {
    const postings: Posting[] = [];
    let satisfied = 0n;
    for (let index = 0; index < symbols.length; index++) {
      const posting = this.getPosting(symbols[index]!);
      if (!posting) continue;
      satisfied |= posting.satisfiedRequirements;
      if (posting.patterns.length > 0) postings.push(posting);
    }

    const unsatisfied = this.allRequirements ^ satisfied;
    const ids: number[] = [];
    const addIfSatisfied = (pattern: IndexedPattern): void => {
      if (!(pattern.requirements & unsatisfied) && !ids.includes(pattern.id)) ids.push(pattern.id);
    };
    for (let index = 0; index < postings.length; index++) postings[index]!.patterns.forEach(addIfSatisfied);
    return ids;
  }

  private decodePosting(symbol: string): Posting | null {
    const ids = findRequirementIds(this.table, symbol);
    if (!ids) return null;
    const patterns: IndexedPattern[] = [];
    ids.forEach(id => this.anchoredPatterns[id] && patterns.push(...this.getAnchoredPatterns(id)));
    return { patterns, satisfiedRequirements: ids.reduce(setBit, 0n) };
  }

  private getAnchoredPatterns(anchorId: number): IndexedPattern[] {
    const entry = this.anchoredPatterns[anchorId]!;
    if (typeof entry !== 'string') return entry;
    return (this.anchoredPatterns[anchorId] = decodePatterns(entry).map(({ id, requirementIds }) => ({
      id,
      requirements: requirementIds.reduce(setBit, 0n),
    })));
  }
}
