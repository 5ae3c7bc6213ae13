import { decodeIds, decodePatterns, findRequirementIds, type AnchorTable } from './anchorTable';
import { ENGINE_CLASS_NAMES, type EngineClassName } from './types';

export interface IndexedPattern {
  id: number;
  /** One bit per requirement. */
  requirements: bigint;
  /** The words at the start and at the end of an utterance must each satisfy one of these requirements. */
  start: bigint | null;
  end: bigint | null;
}

/** The entry of a set of symbols. */
export interface Posting {
  /** The patterns whose anchor contains one of the symbols. */
  patterns: IndexedPattern[];
  satisfiedRequirements: bigint;
}

interface SearchResult {
  patterns: IndexedPattern[];
  engineClassNames: EngineClassName[];
}

function setBit(mask: bigint, bitIndex: number): bigint {
  return mask | (1n << BigInt(bitIndex));
}

/** Finds patterns by their words without parsing them. Each entry of the table is decoded on its first use. */
export class AnchorIndex {
  readonly unanchoredIds: readonly number[];
  /** By requirement ID. A string is not decoded yet. */
  private readonly anchoredPatterns: (IndexedPattern[] | string)[];
  private readonly allRequirements: bigint;

  constructor(private readonly table: AnchorTable) {
    this.unanchoredIds = decodeIds(table.unanchoredIds);
    this.anchoredPatterns = table.anchoredPatterns.split('|');
    this.allRequirements = setBit(0n, this.anchoredPatterns.length) - 1n;
  }

  hasSymbol(symbol: string): boolean {
    return findRequirementIds(this.table, symbol) !== null;
  }

  createPosting(symbols: readonly string[]): Posting {
    const ids = decodeIds(symbols.map(symbol => findRequirementIds(this.table, symbol)).join(''));
    const patterns: IndexedPattern[] = [];
    ids.forEach(id => this.anchoredPatterns[id] && patterns.push(...this.getAnchoredPatterns(id)));
    return { patterns, satisfiedRequirements: ids.reduce(setBit, 0n) };
  }

  /** Returns those patterns of `postings` whose requirements are all among `satisfiedRequirements`. */
  findPatterns(postings: readonly Posting[], satisfiedRequirements: bigint): SearchResult {
    const unsatisfied = this.allRequirements ^ satisfiedRequirements;
    const patterns: IndexedPattern[] = [];
    const engineClassNames: EngineClassName[] = [];
    for (let postingIndex = postings.length; postingIndex-- > 0;) {
      const anchoredPatterns = postings[postingIndex]!.patterns;
      for (let index = anchoredPatterns.length; index-- > 0;) {
        const pattern = anchoredPatterns[index]!;
        if (pattern.requirements & unsatisfied) continue;
        if (pattern.id < ENGINE_CLASS_NAMES.length) engineClassNames.push(ENGINE_CLASS_NAMES[pattern.id]!);
        else if (!patterns.includes(pattern)) patterns.push(pattern);
      }
    }
    return { patterns, engineClassNames };
  }

  private getAnchoredPatterns(anchorId: number): IndexedPattern[] {
    const entry = this.anchoredPatterns[anchorId]!;
    if (typeof entry !== 'string') return entry;
    return (this.anchoredPatterns[anchorId] = decodePatterns(entry).map(({ id, requirementIds, startIds, endIds }) => ({
      id,
      requirements: requirementIds.reduce(setBit, 0n),
      start: startIds.reduce(setBit, 0n) || null,
      end: endIds.reduce(setBit, 0n) || null,
    })));
  }
}
