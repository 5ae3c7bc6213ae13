import * as z from 'zod';
import { languageSchema } from './language';

const indexSchema = z.int().nonnegative();

/** A section is a page, a slide, a chapter, or a block of rows or lines. */
const positionSchema = z.object({
  sectionIndex: indexSchema,
  /** From 0 at the start of the section to 1 at its end. */
  fraction: z.number(),
  /** Id of an element of the section. It takes precedence over `fraction`. */
  anchor: z.string().optional(),
});
export type Position = z.infer<typeof positionSchema>;

/** The position as the user sees it: "page `number` of `count`". */
const indicatorSchema = z.object({
  unit: z.enum(['page', 'slide', 'row', 'percent']),
  number: indexSchema,
  count: indexSchema,
  sheetIndex: indexSchema.optional(),
});
export type Indicator = z.infer<typeof indicatorSchema>;

const outlineEntrySchema = z.object({ title: z.string(), level: indexSchema, position: positionSchema });
export type OutlineEntry = z.infer<typeof outlineEntrySchema>;

const archiveEntrySchema = z.object({ path: z.string(), size: indexSchema });
export type ArchiveEntry = z.infer<typeof archiveEntrySchema>;

const layoutSchema = z.enum(['pages', 'flow', 'sheets', 'image', 'media']);
export type Layout = z.infer<typeof layoutSchema>;

const failureSchema = z.enum(['corrupt', 'empty', 'encrypted', 'expandsTooLarge', 'tooLarge', 'unsupported']);
export type DocumentFailure = z.infer<typeof failureSchema>;

/** Messages from the viewer page. The page holds untrusted content, so the app validates each one. */
export const pageMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('progressChanged'), progress: z.number() }),
  z.object({ type: z.literal('passwordRequired'), isRetry: z.boolean() }),
  /** The first screen is drawn. */
  z.object({ type: z.literal('opened'), layout: layoutSchema }),
  /** The whole document is available. The outline of a workbook lists its sheets. */
  z.object({ type: z.literal('loaded'), outline: z.array(outlineEntrySchema) }),
  z.object({ type: z.literal('archiveListed'), entries: z.array(archiveEntrySchema) }),
  z.object({ type: z.literal('failed'), failure: failureSchema }),
  z.object({ type: z.literal('positionChanged'), position: positionSchema, indicator: indicatorSchema.nullable() }),
  z.object({ type: z.literal('searchChanged'), matchIndex: indexSchema, matchCount: indexSchema }),
  z.object({ type: z.literal('textScaleChanged'), textScale: z.number() }),
  z.object({ type: z.literal('cellSelected'), reference: z.string(), text: z.string() }),
  z.object({ type: z.literal('linkPressed'), url: z.string().regex(/^(?:https?|mailto|tel):/i) }),
  z.object({
    type: z.literal('replied'),
    requestId: z.int(),
    text: z.string(),
    isTruncated: z.boolean().optional(),
    language: languageSchema.optional(),
  }),
]);
export type PageMessage = z.infer<typeof pageMessageSchema>;
export type PageMessageOfType<Type extends PageMessage['type']> = Extract<PageMessage, { type: Type }>;
export type PageReply = Omit<PageMessageOfType<'replied'>, 'type' | 'requestId'>;

export interface OpenRequest {
  documentUrl: string;
  fileName: string;
  mimeType?: string;
  /** The entry to open in a ZIP file, after the entries of any ZIP files that contain it. */
  entryPaths?: string[];
  /** BCP 47 tag for number formats. */
  locale: string;
  position?: Position;
  isReadingView?: boolean;
}

export interface Appearance {
  isDark: boolean;
  /** Theme tokens, which become CSS custom properties. */
  colors: Record<string, string>;
  textScale: number;
  systemFontScale: number;
}

export type SentenceStep = -1 | 0 | 1;

export type PageRequest =
  | { type: 'getText'; maxLength: number }
  /** Highlights a sentence and replies with it, or with an empty text after the last one. */
  | { type: 'moveSentence'; step: SentenceStep };

/** Messages from the app. */
export type HostMessage =
  | ({ type: 'open' } & OpenRequest)
  | ({ type: 'setAppearance' } & Appearance)
  | { type: 'submitPassword'; password: string }
  | { type: 'setPosition'; position: Position }
  | { type: 'goToNumber'; number: number }
  | { type: 'setReadingView'; isReadingView: boolean }
  | { type: 'findText'; query: string }
  | { type: 'moveMatch'; step: -1 | 1 }
  | { type: 'clearSentence' }
  | (PageRequest & { requestId: number });
