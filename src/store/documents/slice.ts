import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import type { RouteParams } from '../navigation/routes';
import { persistValue } from '../persistence/bindings';
import { getActionTimestamp } from '../timestamps';
import type { StoreModule } from '../types';

export const MAX_BOOKMARK_COUNT = 300;
/** How long "this document" still means the one that was closed last. */
const CURRENT_DOCUMENT_TIMEOUT_MS = 10 * 60_000;

const bookmarkSchema = z.object({
  documentKey: z.string(),
  position: z.object({ sectionIndex: z.int(), fraction: z.number() }),
  isReadingView: z.boolean(),
});
export type Bookmark = z.infer<typeof bookmarkSchema>;

const readerSchema = z.object({
  preferences: z.object({ textScale: z.number(), speechRate: z.number(), hasSummaryConsent: z.boolean() }),
  /** Most recently read first. */
  bookmarks: z.array(bookmarkSchema),
});
type ReaderState = z.infer<typeof readerSchema>;
export type ReaderPreferences = ReaderState['preferences'];

/** A file, or an entry of a ZIP file at `path`. */
export type DocumentLocator = Omit<RouteParams['Viewer'], 'action'>;

interface DocumentsState {
  reader: ReaderState;
  /** `closedAt` is `null` while the document is open. */
  lastOpened: { locator: DocumentLocator; closedAt: number | null } | null;
}

const initialState: DocumentsState = {
  reader: { preferences: { textScale: 1, speechRate: 1, hasSummaryConsent: false }, bookmarks: [] },
  lastOpened: null,
};

const documentsSlice = createSlice({
  name: 'documents',
  initialState,
  reducers: {
    documentOpened(state, { payload }: PayloadAction<DocumentLocator>) {
      state.lastOpened = { locator: payload, closedAt: null };
    },
    documentClosed({ lastOpened }, action: PayloadAction<DocumentLocator>) {
      if (lastOpened?.locator.path === action.payload.path) lastOpened.closedAt = getActionTimestamp(action);
    },
    bookmarkSaved({ reader }, { payload }: PayloadAction<Bookmark>) {
      const otherBookmarks = reader.bookmarks.filter(({ documentKey }) => documentKey !== payload.documentKey);
      reader.bookmarks = [payload, ...otherBookmarks].slice(0, MAX_BOOKMARK_COUNT);
    },
    readerPreferencesChanged({ reader }, { payload }: PayloadAction<Partial<ReaderPreferences>>) {
      Object.assign(reader.preferences, payload);
    },
    readerRestored(state, { payload }: PayloadAction<ReaderState>) {
      state.reader = payload;
    },
  },
  selectors: {
    selectBookmark: ({ reader }, key: string) => reader.bookmarks.find(({ documentKey }) => documentKey === key),
    selectReaderPreferences: ({ reader }) => reader.preferences,
    selectCurrentDocument: ({ lastOpened }, now: number) =>
      lastOpened && now - (lastOpened.closedAt ?? now) <= CURRENT_DOCUMENT_TIMEOUT_MS ? lastOpened.locator : null,
  },
});

export const { bookmarkSaved, documentClosed, documentOpened, readerPreferencesChanged } = documentsSlice.actions;
export const { selectBookmark, selectCurrentDocument, selectReaderPreferences } = documentsSlice.selectors;

/** Not backed up, because bookmarks contain file names. */
export const readerBinding = persistValue({
  name: 'reader',
  schema: readerSchema,
  select: (state: { documents: DocumentsState }) => state.documents.reader,
  restore: documentsSlice.actions.readerRestored,
});

export const documentsModule: StoreModule = { slice: documentsSlice, persistence: [readerBinding] };
