import type { Indicator, Layout, OutlineEntry, Position } from '../contracts/viewer';
import type { Archive } from './formats/archive';

export interface DocumentSource {
  bytes: Uint8Array<ArrayBuffer>;
  fileName: string;
  mimeType?: string;
  locale: string;
  /** Absent for an entry of an archive. */
  url?: string;
  /** Parses `bytes` as a ZIP file, once. */
  getArchive: () => Promise<Archive>;
}

export interface Paragraph {
  text: string;
  isHeading?: boolean;
}

export interface TextSource {
  sectionCount: number;
  getParagraphs: (sectionIndex: number) => Promise<Paragraph[]> | Paragraph[];
}

/**
 * Offsets count the code units of a section that are not whitespace. They are therefore the same in its paragraphs,
 * its text layer and the reading view, however each of them breaks lines.
 */
export interface TextPoint {
  sectionIndex: number;
  start: number;
}

export interface TextRange extends TextPoint {
  end: number;
}

export type HighlightKind = 'match' | 'activeMatch' | 'sentence';

export interface DocumentView {
  getPosition: () => Position;
  /** Resolves once the content at `position` is drawn. */
  setPosition: (position: Position) => Promise<void>;
  destroy: () => void;
  /** Appends sections until there are `sectionCount`, and keeps the position and the zoom. */
  appendSections?: (sectionCount: number) => void;
  /** Absent for media. */
  navigation?: ViewNavigation;
}

export interface ViewNavigation {
  getIndicator: () => Indicator | null;
  goToNumber: (number: number) => Promise<void>;
  getFirstVisiblePoint: () => Promise<TextPoint> | TextPoint;
  /** `ranges` are in document order. */
  setHighlights: (kind: HighlightKind, ranges: TextRange[]) => void;
  revealRange: (range: TextRange) => Promise<void>;
}

export interface DocumentModel extends TextSource {
  layout: Layout;
  /** The view calls `onMove` whenever its position may have changed. */
  createView: (container: HTMLElement, onMove: () => void) => DocumentView;
  getOutline?: () => Promise<OutlineEntry[]> | OutlineEntry[];
}

/** `isExtension` says that `preview` only adds sections to the previous one, whose functions can draw them too. */
export type PreviewHandler = (preview: DocumentModel, isExtension?: boolean) => Promise<void>;

/** Parses one format. A renderer of large files first passes their beginning to `showPreview`. */
export type Renderer = (source: DocumentSource, showPreview: PreviewHandler) => Promise<DocumentModel> | DocumentModel;
