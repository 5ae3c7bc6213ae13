import type { IndexedFile } from '../../services/files/fileIndex';
import { countBits } from '../names/nameWords';
import type { FileQuery } from './fileQuery';
import { INDIRECT_COST, type FileCandidate } from './fileScorer';

export interface RankedFile {
  file: IndexedFile;
  candidate: FileCandidate;
}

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

function compareRecency(first: IndexedFile, second: IndexedFile): number {
  return second.modifiedAt - first.modifiedAt || second.id - first.id;
}

function compareFit(first: FileCandidate, second: FileCandidate): number {
  return first.cost - second.cost || +second.isWholeName - +first.isWholeName;
}

function compareRelevance(first: RankedFile, second: RankedFile): number {
  return compareFit(first.candidate, second.candidate) || compareRecency(first.file, second.file);
}

/** Returns the candidate's newest file, or with a `sign` of -1 its oldest. */
function findFirstFile(candidate: FileCandidate, sign: number): RankedFile {
  return {
    candidate,
    file: candidate.files.reduce((best, file) => (sign * compareRecency(file, best) < 0 ? file : best)),
  };
}

/** Returns the `limit` most relevant files. They belong to the `limit` candidates whose newest files rank first. */
export function selectTopFiles(candidates: FileCandidate[], limit: number): RankedFile[] {
  const topCandidates =
    candidates.length <= limit
      ? candidates
      : selectTop(
          candidates.map(candidate => findFirstFile(candidate, 1)),
          limit,
          compareRelevance,
        ).map(({ candidate }) => candidate);
  const files = topCandidates.flatMap(candidate =>
    selectTop(candidate.files, limit, compareRecency).map(file => ({ candidate, file })),
  );
  return selectTop(files, limit, compareRelevance);
}

function keepCheapest(candidates: FileCandidate[], margin: number): FileCandidate[] {
  const minCost = candidates.reduce((cost, candidate) => (candidate.cost < cost ? candidate.cost : cost), Infinity);
  return candidates.filter(candidate => candidate.cost <= minCost + margin);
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
  const { candidate, file } = keepCheapest(confidentCandidates, ORDERED_COST_MARGIN)
    .map(cheapCandidate => findFirstFile(cheapCandidate, sign))
    .reduce((best, other) => (sign * compareRecency(other.file, best.file) < 0 ? other : best));
  return [{ ...candidate, files: [file] }];
}
