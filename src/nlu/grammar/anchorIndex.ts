/**
 * A requirement is a set of symbols of which every match of a pattern contains one. The rarest is the pattern's anchor.
 * Each string is a list with spaces between its elements, which loads much faster than an array literal.
 */
export interface AnchorTable {
  /** By `getBucketKey`: each symbol, followed by its `Posting` as JSON. */
  buckets: Record<string, string>;
  /** For each pattern, as JSON: the IDs of its requirements. */
  requirements: string;
  requirementCount: number;
  /** The IDs of the patterns that require no word. */
  unanchoredIds: string;
}

/** The requirements that contain a symbol, and the patterns whose anchor contains it. */
export type Posting = [requirementIds: number[], patternIds: number[]];

export function getBucketKey(symbol: string): string {
  return symbol.slice(0, 2);
}

/** Finds patterns by their words without parsing them. A row of the table is decoded when its symbol first occurs. */
export class AnchorIndex {
  readonly unanchoredIds: readonly number[];
  private readonly unloadedBuckets: Map<string, string>;
  // A string in these two fields is a row that is not decoded yet.
  private readonly requirementRows: (number[] | string)[];
  private readonly postings = new Map<string, Posting | string>();
  /** For each requirement, the `searchCount` of the last search that satisfied it. */
  private readonly lastSatisfiedCounts: Uint32Array;
  private searchCount = 0;

  constructor(table: AnchorTable) {
    this.unanchoredIds = table.unanchoredIds.split(' ').filter(Boolean).map(Number);
    this.unloadedBuckets = new Map(Object.entries(table.buckets));
    this.requirementRows = table.requirements.split(' ');
    this.lastSatisfiedCounts = new Uint32Array(table.requirementCount);
  }

  /** `true` implies that a pattern contains `symbol`; `false` implies nothing. */
  hasSymbol(symbol: string): boolean {
    return this.postings.has(symbol) || this.loadBucket(symbol) !== undefined;
  }

  /** Returns the IDs of the patterns whose anchor and requirements all occur in `symbols`. */
  findPatternIds(symbols: readonly string[]): number[] {
    const { lastSatisfiedCounts } = this;
    const searchCount = ++this.searchCount;
    const postings: Posting[] = [];
    for (let index = 0; index < symbols.length; index++) {
      let posting = this.postings.get(symbols[index]!) ?? this.loadBucket(symbols[index]!);
      if (!posting) continue;
      if (typeof posting === 'string') this.postings.set(symbols[index]!, (posting = JSON.parse(posting) as Posting));
      const requirementIds = posting[0];
      for (let position = 0; position < requirementIds.length; position++)
        lastSatisfiedCounts[requirementIds[position]!] = searchCount;
      postings.push(posting);
    }

    const ids: number[] = [];
    for (let index = 0; index < postings.length; index++) {
      const patternIds = postings[index]![1];
      for (let position = 0; position < patternIds.length; position++) {
        const id = patternIds[position]!;
        if (this.isSatisfied(id) && !ids.includes(id)) ids.push(id);
      }
    }
    return ids;
  }

  private isSatisfied(patternId: number): boolean {
    let ids = this.requirementRows[patternId]!;
    if (typeof ids === 'string') ids = this.requirementRows[patternId] = JSON.parse(ids) as number[];
    for (let index = 0; index < ids.length; index++) {
      if (this.lastSatisfiedCounts[ids[index]!] !== this.searchCount) return false;
    }
    return true;
  }

  /** Returns the row of `symbol`, if its bucket was not loaded yet. */
  private loadBucket(symbol: string): Posting | string | undefined {
    const key = getBucketKey(symbol);
    const fields = this.unloadedBuckets.get(key)?.split(' ');
    if (!fields) return undefined;
    this.unloadedBuckets.delete(key);
    for (let index = 0; index < fields.length; index += 2) this.postings.set(fields[index]!, fields[index + 1]!);
    return this.postings.get(symbol);
  }
}
