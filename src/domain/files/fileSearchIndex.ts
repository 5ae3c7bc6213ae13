import type { IndexedFile } from '../../services/files/fileIndex';
import { getHighlightRanges, type HighlightRange } from '../names/highlightRanges';
import { NameIndex } from '../names/nameIndex';
import { countBits, createWordMask } from '../names/nameWords';
import { getExtensionCategory, type FileCategory } from './categories';
import { extractDateKeys, toDateKey } from './dateKeys';
import type { FileQuery } from './fileQuery';
import { selectBestCandidates, selectTop, selectTopFiles, type RankedFile } from './fileRanking';
import { FileScorer, type FileCandidate, type FileGroup, type FileRecord } from './fileScorer';
import {
  getExtension,
  getFileName,
  getFileStem,
  getParentPath,
  getRelativePath,
  isHiddenPath,
  isWithinDirectory,
} from './paths';

export interface FileMatch {
  file: IndexedFile;
  /** Ranges in the file name. */
  highlightRanges: HighlightRange[];
}

export interface FileResolution {
  /**
   * How the matches fit: by their `wholeName`, by `partialName`, only by `attributes` (type, directory, date),
   * or not well enough to open, as a `suggestion`.
   */
  quality: 'wholeName' | 'partialName' | 'attributes' | 'suggestion';
  /** Whether the best match needs nothing looser than one plural, abbreviation or sound-alike. */
  isLiteral: boolean;
  /** The best matches, which fit equally. */
  matches: FileMatch[];
  /** The number of such matches before the limit was applied. */
  matchCount: number;
}

interface CategoryUsage {
  fileCount: number;
  totalBytes: number;
}

const MAX_LITERAL_COST = 0.11;
const MIN_DIRECTORY_SIMILARITY = 0.88;

function toFileMatch({ file, candidate }: RankedFile, prefixes?: readonly string[]): FileMatch {
  return { file, highlightRanges: getHighlightRanges(getFileStem(file.path), candidate.nameMask, prefixes) };
}

function findOldestAndNewest(records: Set<FileRecord>): Set<FileRecord> {
  let oldest: FileRecord | undefined;
  let newest: FileRecord | undefined;
  records.forEach(record => {
    if (!oldest || record.file.modifiedAt < oldest.file.modifiedAt) oldest = record;
    if (!newest || record.file.modifiedAt >= newest.file.modifiedAt) newest = record;
  });
  return oldest && newest ? new Set([oldest, newest]) : records;
}

/** The visible files of shared storage, searchable by name, type, directory and date. */
export class FileSearchIndex {
  private readonly recordsById = new Map<number, FileRecord>();
  private readonly groupsByDirectory = new Map<string, FileGroup[]>();
  private readonly extensions = new Set<string>();
  private readonly fileNames = new NameIndex<FileRecord>();
  private readonly directoryNames = new NameIndex<string>();
  private queryCount = 0;

  /** Adds `file`, or replaces the file with its id. */
  setFile(file: IndexedFile): void {
    const { id, path } = file;
    const modifiedDate = toDateKey(new Date(file.modifiedAt));
    const existingRecord = this.recordsById.get(id);
    if (existingRecord?.file.path === path) {
      existingRecord.file = file;
      existingRecord.modifiedDate = modifiedDate;
      return;
    }
    this.removeFile(id);
    if (isHiddenPath(path)) return;
    const extension = getExtension(path);
    const stem = getFileStem(path, extension);
    const group = this.getOrCreateGroup(getParentPath(path), extension);
    const record: FileRecord = {
      file,
      group,
      entryId: 0,
      nameDates: extractDateKeys(stem),
      modifiedDate,
      matchedQueryId: 0,
    };
    record.entryId = this.fileNames.add(stem, record);
    group.records.add(record);
    this.recordsById.set(id, record);
  }

  removeFile(id: number): void {
    const record = this.recordsById.get(id);
    if (!record) return;
    this.fileNames.remove(record.entryId);
    record.group.records.delete(record);
    this.recordsById.delete(id);
  }

  listIds(): number[] {
    return Array.from(this.recordsById.keys());
  }

  listFiles(categories?: readonly FileCategory[]): IndexedFile[] {
    return this.listGroups()
      .filter(group => categories?.includes(getExtensionCategory(group.extension)) ?? true)
      .flatMap(group => Array.from(group.records, record => record.file));
  }

  /** Returns the most recently modified files, newest first. */
  listRecentFiles(limit: number, categories?: readonly FileCategory[]): IndexedFile[] {
    return selectTop(this.listFiles(categories), limit, (first, second) => second.modifiedAt - first.modifiedAt);
  }

  /** Counts the files under `rootPath`. */
  getCategoryUsage(rootPath = ''): Partial<Record<FileCategory, CategoryUsage>> {
    const usageByCategory: Partial<Record<FileCategory, CategoryUsage>> = {};
    for (const { directoryPath, extension, records } of this.listGroups()) {
      if (!isWithinDirectory(directoryPath, rootPath)) continue;
      const usage = (usageByCategory[getExtensionCategory(extension)] ??= { fileCount: 0, totalBytes: 0 });
      usage.fileCount += records.size;
      records.forEach(record => (usage.totalBytes += record.file.size));
    }
    return usageByCategory;
  }

  /** Returns the files that a spoken `query` refers to, or `null` if nothing resembles it. */
  resolveQuery(query: FileQuery, limit: number): FileResolution | null {
    const candidates = selectBestCandidates(this.findCandidates(query), query);
    const topFiles = selectTopFiles(candidates, limit);
    const best = topFiles[0]?.candidate;
    if (!best) return null;
    const confidentQuality = best.isWholeName ? 'wholeName' : best.nameMask === 0 ? 'attributes' : 'partialName';
    return {
      quality: best.isConfident ? confidentQuality : 'suggestion',
      isLiteral: best.cost <= MAX_LITERAL_COST,
      matches: topFiles.map(file => toFileMatch(file)),
      matchCount: candidates.reduce((count, { files }) => count + files.length, 0),
    };
  }

  /** Returns every file that fits a `query` that is still being typed, most relevant first. */
  searchAsTyped(query: FileQuery, limit: number): FileMatch[] {
    const lastWordMask = 1 << (query.words.length - 1);
    const optionalMask = query.optionalMask & ~lastWordMask;
    const prefixQuery = { ...query, optionalMask, hintMask: 0, exactMask: 0, order: null, isPrefixSearch: true };
    const candidates = this.findCandidates(prefixQuery).filter(candidate => candidate.cost < 1);
    return selectTopFiles(candidates, limit).map(file => toFileMatch(file, query.words));
  }

  /** Returns the shallowest directory whose path accounts for every required word of `query`. */
  findDirectory(query: FileQuery): string | null {
    const requiredMask = createWordMask(0, query.words.length) & ~query.optionalMask;
    const paths = [...this.matchDirectories(query)]
      .filter(([, queryMask]) => (requiredMask & ~queryMask) === 0)
      .map(([path]) => path);
    return paths.sort((first, second) => first.split('/').length - second.split('/').length)[0] ?? null;
  }

  private findCandidates(query: FileQuery): FileCandidate[] {
    const masksByDirectory = this.matchDirectories(query);
    const scorer = new FileScorer(query, masksByDirectory, this.extensions);
    const { requiredMask, contentMask } = scorer;
    const queryId = ++this.queryCount;
    const acceptedGroups = this.listGroups(scorer.pathMask === 0 ? undefined : masksByDirectory.keys()).filter(
      group => (requiredMask || query.order) && scorer.acceptsGroup(group),
    );

    this.fileNames.alignQuery(query, contentMask === 0 ? ~0 : requiredMask, ({ item, significantMask }, alignment) => {
      if (scorer.addFile(item, alignment, (significantMask & ~alignment.nameMask) === 0)) item.matchedQueryId = queryId;
    });
    for (const group of acceptedGroups) {
      // Without a date, the files of a group fit equally, so an ordered query needs only its two extremes.
      const records = query.order && query.dates.length === 0 ? findOldestAndNewest(group.records) : group.records;
      records.forEach(record => {
        if (record.matchedQueryId !== queryId) scorer.addFile(record);
      });
    }
    return scorer.candidates;
  }

  /** Returns the mask of the query words that each matching directory accounts for. */
  private matchDirectories(query: FileQuery): Map<string, number> {
    const masksByDirectory = new Map<string, number>();
    this.directoryNames.alignQuery(query, ~query.optionalMask, ({ item }, { weight, queryMask }) => {
      if (weight >= MIN_DIRECTORY_SIMILARITY * countBits(queryMask)) masksByDirectory.set(item, queryMask);
    });
    return masksByDirectory;
  }

  private listGroups(directoryPaths: Iterable<string> = this.groupsByDirectory.keys()): FileGroup[] {
    return Array.from(directoryPaths, path => this.groupsByDirectory.get(path)!).flat();
  }

  private getOrCreateGroup(directoryPath: string, extension: string): FileGroup {
    const groups = this.registerDirectory(directoryPath);
    let group = groups.find(candidate => candidate.extension === extension);
    if (group) return group;
    groups.push((group = { directoryPath, extension, records: new Set() }));
    this.extensions.add(extension);
    return group;
  }

  /** Indexes `directoryPath` and its ancestors once, and returns its groups. */
  private registerDirectory(directoryPath: string): FileGroup[] {
    let groups = this.groupsByDirectory.get(directoryPath);
    if (groups) return groups;
    this.groupsByDirectory.set(directoryPath, (groups = []));
    const relativePath = getRelativePath(directoryPath);
    this.directoryNames.add(relativePath, directoryPath);
    if (relativePath !== getFileName(relativePath)) this.registerDirectory(getParentPath(directoryPath));
    return groups;
  }
}
