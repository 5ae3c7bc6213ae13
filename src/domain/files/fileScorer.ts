import type { IndexedFile } from '../../services/files/fileIndex';
import type { NameAlignment } from '../names/nameIndex';
import { countBits, createWordMask } from '../names/nameWords';
import type { DateKey } from './dateKeys';
import { combineWordMasks, type DateFilter, type FileQuery } from './fileQuery';

/** The files of one directory that have one extension. */
export interface FileGroup {
  directoryPath: string;
  extension: string;
  records: Set<FileRecord>;
}

export interface FileRecord {
  file: IndexedFile;
  group: FileGroup;
  entryId: number;
  nameDates: DateKey[] | undefined;
  modifiedDate: DateKey;
  /** The latest query for which the file's name made it a candidate. */
  matchedQueryId: number;
}

/** Files that fit a query in the same way, such as the photos of one camera. They are scored and ranked once. */
export interface FileCandidate {
  files: IndexedFile[];
  /** Words of each file's name that matched. */
  nameMask: number;
  /** Query words that matched the name. */
  queryMask: number;
  /** 0 when every word fits exactly. Each required word that fits nothing adds 1. */
  cost: number;
  /** Whether every required word fits well enough to open the file without asking. */
  isConfident: boolean;
  /** Whether the whole name was said. */
  isWholeName: boolean;
  isReordered: boolean;
}

/** Query words that an extension accounts for. */
interface TypeMasks {
  typeMask: number;
  secondaryTypeMask: number;
}

/** Everything other than its group that decides a file's score. */
interface FileFit {
  alignment: NameAlignment | undefined;
  isWholeName: boolean;
  nameDateMask: number;
  modifiedDateMask: number;
  candidate: FileCandidate | null;
}

/** Cost of a word that fits only indirectly, such as through a parent directory or the modification time. */
export const INDIRECT_COST = 0.1;
const UNMATCHED_HINT_COST = 0.2;
const TYPE_IN_NAME_COST = 0.2;
const MAX_MEAN_NAME_COST = 0.21;

function isDateInRange(date: DateKey, { minDate, maxDate }: DateFilter): boolean {
  const comparedDate = maxDate < 10_000 ? date % 10_000 : date;
  return comparedDate >= minDate && comparedDate <= maxDate;
}

/** Scores files for one query. Each word must fit the file's name, type, directory or date. */
export class FileScorer {
  readonly candidates: FileCandidate[] = [];
  readonly requiredMask: number;
  /** Required words that are not a type, date or introduced directory. */
  readonly contentMask: number;
  /** Required words that only a name or a directory can account for. */
  readonly pathMask: number;
  private readonly typeWordMask: number;
  private readonly dateWordMask: number;
  private readonly masksByExtension: Map<string, TypeMasks>;
  private readonly latestFitByGroup = new Map<FileGroup, FileFit>();

  constructor(
    private readonly query: FileQuery,
    private readonly masksByDirectory: ReadonlyMap<string, number>,
    extensions: Iterable<string>,
  ) {
    const { words, optionalMask, hintMask, directoryMask, types, dates, order } = query;
    this.typeWordMask = combineWordMasks(types);
    this.dateWordMask = combineWordMasks(dates);
    this.requiredMask = createWordMask(0, words.length) & ~(optionalMask | hintMask | (order?.wordMask ?? 0));
    this.contentMask = this.requiredMask & ~(this.typeWordMask | this.dateWordMask | directoryMask);
    this.masksByExtension = new Map(Array.from(extensions, extension => [extension, this.computeTypeMasks(extension)]));
    this.pathMask = this.requiredMask & ~this.dateWordMask;
    for (const masks of this.masksByExtension.values()) this.pathMask &= ~(masks.typeMask | masks.secondaryTypeMask);
  }

  /** Returns whether a file of `group` can fit the query although its name does not. */
  acceptsGroup(group: FileGroup): boolean {
    const { typeMask, secondaryTypeMask } = this.masksByExtension.get(group.extension)!;
    const directoryMask = this.getDirectoryMask(group);
    return (this.requiredMask & ~(directoryMask | typeMask | secondaryTypeMask | this.dateWordMask)) === 0;
  }

  /** Adds the file to `candidates` if it is worth suggesting, and returns whether it is. */
  addFile(record: FileRecord, alignment?: NameAlignment, isWholeName = false): boolean {
    const { dates } = this.query;
    const { group } = record;
    let nameDateMask = 0;
    let modifiedDateMask = 0;
    for (let index = 0; index < dates.length; index++) {
      const filter = dates[index]!;
      const { nameDates } = record;
      if (nameDates && (isDateInRange(nameDates[0]!, filter) || isDateInRange(nameDates[1] ?? 0, filter))) {
        nameDateMask |= filter.wordMask;
      } else if (filter.isRelative || (!nameDates && ((alignment?.queryMask ?? 0) & this.contentMask) === 0)) {
        if (isDateInRange(record.modifiedDate, filter)) modifiedDateMask |= filter.wordMask;
      }
    }

    let fit = this.latestFitByGroup.get(group);
    if (
      fit?.isWholeName !== isWholeName ||
      fit.alignment !== alignment ||
      fit.nameDateMask !== nameDateMask ||
      fit.modifiedDateMask !== modifiedDateMask
    ) {
      fit = { alignment, isWholeName, nameDateMask, modifiedDateMask, candidate: null };
      fit.candidate = this.scoreFit(group, fit);
      if (fit.candidate) this.candidates.push(fit.candidate);
      this.latestFitByGroup.set(group, fit);
    }
    fit.candidate?.files.push(record.file);
    return fit.candidate !== null;
  }

  private scoreFit(group: FileGroup, fit: FileFit): FileCandidate | null {
    const { query, requiredMask, contentMask, typeWordMask } = this;
    const { alignment, isWholeName, nameDateMask, modifiedDateMask } = fit;
    const queryMask = alignment ? alignment.queryMask : 0;
    // Optional words match on their own only as a whole name: "the book called It".
    if (alignment && (queryMask & requiredMask) === 0 && !isWholeName) return null;
    const { typeMask, secondaryTypeMask } = this.masksByExtension.get(group.extension)!;
    const directoryMask = this.getDirectoryMask(group);
    const directMask = queryMask | typeMask | nameDateMask | (directoryMask & (query.directoryMask | query.hintMask));
    const indirectMask = directoryMask | secondaryTypeMask | modifiedDateMask;

    const missingMask = requiredMask & ~(directMask | indirectMask);
    if (missingMask !== 0) {
      const matchedContentMask = queryMask & contentMask;
      // A shared number alone is no reason to suggest a file.
      if ((matchedContentMask & ~(query.exactMask ?? 0)) === 0) return null;
      if (countBits(matchedContentMask) < countBits(missingMask & contentMask)) return null;
    }
    let cost = 0;
    if (((requiredMask | query.hintMask) & ~directMask) !== 0) {
      cost += countBits(missingMask) + UNMATCHED_HINT_COST * countBits(query.hintMask & ~directMask);
      cost += INDIRECT_COST * countBits(requiredMask & indirectMask & ~directMask);
    }
    if (!alignment) {
      return { files: [], nameMask: 0, queryMask, cost, isConfident: true, isWholeName: false, isReordered: false };
    }

    const { nameMask, weight, isReordered } = alignment;
    const nameCost = countBits(queryMask) - weight;
    cost += nameCost;
    // "The wedding video" is a video before it is "Wedding video invoice.pdf".
    if ((queryMask & typeWordMask & ~typeMask) !== 0 && !isWholeName && (contentMask !== 0 || query.order)) {
      cost += TYPE_IN_NAME_COST;
    }
    const isConfident =
      missingMask === 0 && (nameCost === 0 || nameCost <= MAX_MEAN_NAME_COST * countBits(queryMask & requiredMask));
    return { files: [], nameMask, queryMask, cost, isConfident, isWholeName, isReordered };
  }

  private getDirectoryMask({ directoryPath }: FileGroup): number {
    return (this.masksByDirectory.get(directoryPath) ?? 0) & ~this.typeWordMask;
  }

  private computeTypeMasks(extension: string): TypeMasks {
    const { words, types, isPrefixSearch } = this.query;
    const lastWord = words.length > 1 ? words[words.length - 1]! : '.';
    const endsWithExtension = isPrefixSearch ? extension.startsWith(lastWord) : extension === lastWord;
    return {
      typeMask:
        combineWordMasks(types.filter(type => type.extensions.includes(extension))) |
        (endsWithExtension ? 1 << (words.length - 1) : 0),
      secondaryTypeMask: combineWordMasks(types.filter(type => type.secondaryExtensions.includes(extension))),
    };
  }
}
