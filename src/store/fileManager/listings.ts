import { call, select, type SagaGenerator } from 'typed-redux-saga';
import type { FileCategory } from '../../domain/files/categories';
import { toFileEntry } from '../../domain/files/entries';
import type { HighlightRange } from '../../domain/names/highlightRanges';
import type { DirectoryEntry, StorageVolume } from '../../services/files/fileSystem';
import { getServices, waitForTimeout } from '../effects';
import { getFileSearchIndex, listRecentFiles } from '../files/sagas';
import { searchFiles } from '../files/search';
import { selectFilePreferences } from './slice';

const CATEGORIES_BY_COLLECTION = {
  images: ['image'],
  videos: ['video'],
  audio: ['audio'],
  documents: ['pdf', 'document', 'spreadsheet', 'presentation', 'book', 'text'],
  archives: ['archive'],
  installers: ['installer'],
} satisfies Record<string, FileCategory[]>;

type Collection = keyof typeof CATEGORIES_BY_COLLECTION;
export const COLLECTIONS = Object.keys(CATEGORIES_BY_COLLECTION) as Collection[];

export type FileLocation =
  | { type: 'overview' }
  | { type: 'recent' }
  | { type: 'directory'; path: string }
  | { type: 'collection'; collection: Collection }
  | { type: 'search'; query: string };

export type ListedEntry = DirectoryEntry & { highlightRanges?: HighlightRange[] };

const RECENT_FILE_COUNTS = { overview: 5, recent: 100 };
const MAX_SEARCH_RESULT_COUNT = 200;
const SEARCH_DEBOUNCE_MS = 120;

/** The entries of a directory or a collection are unsorted. */
export function* listEntries(location: FileLocation): SagaGenerator<ListedEntry[]> {
  const { showsHidden } = yield* select(selectFilePreferences);
  switch (location.type) {
    case 'overview':
    case 'recent':
      return (yield* listRecentFiles(RECENT_FILE_COUNTS[location.type])).map(toFileEntry);
    case 'directory': {
      const entries = yield* call((yield* getServices()).fileSystem.listDirectory, location.path);
      return showsHidden ? entries : entries.filter(entry => !entry.name.startsWith('.'));
    }
    case 'collection': {
      const files = (yield* getFileSearchIndex()).listFiles(CATEGORIES_BY_COLLECTION[location.collection]);
      return files.map(toFileEntry);
    }
    case 'search': {
      if (location.query.trim() === '') return [];
      yield* waitForTimeout(SEARCH_DEBOUNCE_MS);
      const matches = yield* searchFiles(location.query, MAX_SEARCH_RESULT_COUNT);
      return matches.map(({ file, highlightRanges }) => ({ ...toFileEntry(file), highlightRanges }));
    }
  }
}

export function* listVolumes(): SagaGenerator<StorageVolume[]> {
  return yield* call((yield* getServices()).fileSystem.listVolumes);
}

/** Returns the size of each of `COLLECTIONS`, on the volume at `rootPath` or else on all volumes. */
export function* measureCollections(rootPath?: string): SagaGenerator<{ collection: Collection; size: number }[]> {
  const usage = (yield* getFileSearchIndex()).getCategoryUsage(rootPath);
  return COLLECTIONS.map(collection => ({
    collection,
    size: CATEGORIES_BY_COLLECTION[collection].reduce((size, category) => size + (usage[category]?.totalBytes ?? 0), 0),
  }));
}
