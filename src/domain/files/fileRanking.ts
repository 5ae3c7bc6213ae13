import { countBits } from '../names/nameWords';
import type { FileQuery } from './fileQuery';
import { INDIRECT_COST, type FileCandidate } from './fileScorer';

/** Candidates within this cost of the best one match equally. A plural does; a sound-alike does not. */
const EQUAL_COST_MARGIN = 0.08;
/** "The latest invoice" also considers the files of an Invoices directory. */
const ORDERED_COST_MARGIN = INDIRECT_COST + 0.02;
const EXACT_COST_MARGIN = 0.045;

/** Returns the first `limit` of `items` in the order of `compareItems`, without sorting all of them. */
export function selectTop<Item>(
  items: readonly Item[],
  limit: number,
  compareItems: (first: Item, second: Item) => number,
): Item[] {
  if (items.length <= limit * 4) return [...items].sort(compareItems).slice(0, limit);
  let topItems: Item[] = [];
  let cutoffItem: Item | undefined;
  // Files are indexed oldest first, so iterating backwards finds a tight cutoff early.
  for (let index = items.length - 1; index >= 0; index--) {
    const item = items[index]!;
    if (cutoffItem !== undefined && compareItems(item, cutoffItem) >= 0) continue;
    if (topItems.push(item) < limit * 2) continue;
    topItems = topItems.sort(compareItems).slice(0, limit);
    cutoffItem = topItems[limit - 1];
  }
  return topItems.sort(compareItems).slice(0, limit);
}

function compareRecency(first: FileCandidate, second: FileCandidate): number {
  return second.file.modifiedAt - first.file.modifiedAt || second.file.id - first.file.id;
}

export function compareRelevance(first: FileCandidate, second: FileCandidate): number {
  return first.cost - second.cost || +second.isWholeName - +first.isWholeName || compareRecency(first, second);
}

function keepCheapest(candidates: FileCandidate[], margin: number): FileCandidate[] {
  let [minCost, maxCost] = [Infinity, 0];
  for (let index = 0; index < candidates.length; index++) {
    const { cost } = candidates[index]!;
    if (cost < minCost) minCost = cost;
    if (cost > maxCost) maxCost = cost;
  }
  const costLimit = minCost + margin;
  return maxCost <= costLimit ? candidates : candidates.filter(candidate => candidate.cost <= costLimit);
}

/** Narrows equal matches to those whose whole name was said, if any, and then to the longest such names. */
function preferWholeNames(candidates: FileCandidate[], query: FileQuery): FileCandidate[] {
  const equalCandidates = keepCheapest(candidates, EQUAL_COST_MARGIN);
  const wholeNames = keepCheapest(equalCandidates, EXACT_COST_MARGIN).filter(candidate => candidate.isWholeName);
  if (wholeNames.length === 0) return equalCandidates;
  const countWords = (candidate: FileCandidate): number => countBits(candidate.queryMask & ~query.optionalMask);
  const maxWordCount = wholeNames.reduce((count, candidate) => Math.max(count, countWords(candidate)), 0);
  return wholeNames.filter(candidate => countWords(candidate) === maxWordCount);
}

/** Returns the candidates that fit `query` best and equally. Either all or none of them are confident. */
export function selectBestCandidates(candidates: FileCandidate[], query: FileQuery): FileCandidate[] {
  const confidentCandidates = candidates.filter(candidate => candidate.isConfident);
  if (confidentCandidates.length === 0) return keepCheapest(candidates, ORDERED_COST_MARGIN);
  const { order, optionalMask } = query;
  if (!order) return preferWholeNames(confidentCandidates, query);

  // In "The Last Lecture" and "the first chapter", the order word belongs to the name.
  const literalCandidates = confidentCandidates.filter(
    ({ queryMask, isReordered, isWholeName }) =>
      (queryMask & order.wordMask) !== 0 &&
      (queryMask & ~(order.wordMask | (isWholeName ? 0 : optionalMask))) !== 0 &&
      (!isReordered || isWholeName || order.direction === 'oldest'),
  );
  if (literalCandidates.length > 0) return preferWholeNames(literalCandidates, query);
  const sign = order.direction === 'newest' ? 1 : -1;
  const orderedCandidates = keepCheapest(confidentCandidates, ORDERED_COST_MARGIN);
  return [orderedCandidates.reduce((best, other) => (sign * compareRecency(other, best) < 0 ? other : best))];
}
