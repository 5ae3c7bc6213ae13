import type { OpenRequest, PageReply, Position, SentenceStep } from '../contracts/viewer';
import { createElement } from './dom';
import { detectFormat, getLabelledFormat } from './formats/detectFormat';
import { loadRenderer } from './formats/registry';
import { loadSource } from './formats/source';
import { postToHost } from './host';
import { collectText } from './text/documentText';
import { findMatches } from './text/search';
import { findSentence, type Sentence } from './text/sentences';
import type { DocumentModel, DocumentView, HighlightKind, TextRange } from './types';
import { createReadingView } from './views/readingView';

const START_POSITION: Position = { sectionIndex: 0, fraction: 0 };
const POSITION_REPORT_DELAY_MS = 80;

/** The one document of the page: its current view, search and spoken sentence. */
export class ViewerSession {
  /** Resolves when the whole document is parsed and shown. */
  private readonly loading = Promise.withResolvers<DocumentModel>();
  private readonly highlights = new Map<HighlightKind, TextRange[]>();
  private view?: DocumentView;
  private isReadingView = false;
  private reportTimeoutId?: ReturnType<typeof setTimeout>;
  private searchController?: AbortController;
  private matchIndex = 0;
  private sentence: Sentence | null = null;
  private sentenceRequestCount = 0;

  async openDocument(request: OpenRequest): Promise<void> {
    document.documentElement.lang = request.locale;
    this.isReadingView = request.isReadingView ?? false;
    const labelledFormat = getLabelledFormat(request.fileName, request.mimeType);
    // The likely renderer loads while the file is read.
    if (labelledFormat && labelledFormat !== 'zip') loadRenderer(labelledFormat).catch(console.warn);
    const source = await loadSource(request);
    const format = await detectFormat(source);
    if (format === 'zip') return postToHost({ type: 'archiveListed', entries: (await source.getArchive()).entries });

    let hasUserMoved = false;
    for (const type of ['pointerdown', 'wheel']) addEventListener(type, () => (hasUserMoved = true), { once: true });
    const showModel = async (model: DocumentModel): Promise<void> => {
      await this.showView(model, (hasUserMoved ? this.view?.getPosition() : null) ?? request.position);
      postToHost({ type: 'opened', layout: model.layout });
    };
    const renderDocument = await loadRenderer(format);
    const model = await renderDocument(source, showModel);
    await showModel(model);
    this.loading.resolve(model);
    // A damaged outline does not make the document unreadable.
    const outline = await Promise.resolve(model.getOutline?.() ?? []).catch(() => []);
    postToHost({ type: 'loaded', outline });
  }

  async setPosition(position: Position): Promise<void> {
    await this.view?.setPosition(position);
    this.reportPosition();
  }

  async goToNumber(number: number): Promise<void> {
    await this.view?.navigation?.goToNumber(number);
    this.reportPosition();
  }

  async preservePosition(changeLayout: () => void): Promise<void> {
    const position = this.view?.navigation && this.view.getPosition();
    changeLayout();
    if (position) await this.setPosition(position);
  }

  async setReadingView(isReadingView: boolean): Promise<void> {
    this.isReadingView = isReadingView;
    await this.showView(await this.loading.promise, this.view?.getPosition());
  }

  async getText(maxLength: number): Promise<PageReply> {
    return collectText(await this.loading.promise, maxLength);
  }

  async findText(query: string): Promise<void> {
    this.searchController?.abort();
    const { signal } = (this.searchController = new AbortController());
    const matches = await findMatches(await this.loading.promise, query, signal);
    if (signal.aborted) return;
    const { sectionIndex } = this.view?.getPosition() ?? START_POSITION;
    this.setHighlights('match', matches);
    this.matchIndex = Math.max(
      0,
      matches.findIndex(match => match.sectionIndex >= sectionIndex),
    );
    this.moveMatch(0);
  }

  moveMatch(step: number): void {
    const matches = this.highlights.get('match') ?? [];
    this.matchIndex = (this.matchIndex + step + matches.length) % matches.length || 0;
    this.focusRange('activeMatch', matches[this.matchIndex]);
    postToHost({ type: 'searchChanged', matchIndex: this.matchIndex, matchCount: matches.length });
  }

  async moveSentence(step: SentenceStep): Promise<PageReply> {
    const requestNumber = ++this.sentenceRequestCount;
    const model = await this.loading.promise;
    const documentStart = { sectionIndex: 0, start: 0 };
    const origin = this.sentence ?? (await this.view?.navigation?.getFirstVisiblePoint()) ?? documentStart;
    let sentence = await findSentence(model, origin, step);
    if (!sentence && step < 1) sentence = await findSentence(model, documentStart, 0);
    if (requestNumber === this.sentenceRequestCount) {
      this.sentence = sentence;
      this.focusRange('sentence', sentence);
    }
    return { text: sentence?.text ?? '', language: sentence?.language };
  }

  clearSentence(): void {
    this.sentenceRequestCount++;
    this.sentence = null;
    this.setHighlights('sentence', []);
  }

  private async showView(model: DocumentModel, position = START_POSITION): Promise<void> {
    const container = createElement('div', 'view');
    const reportPosition = (): void => this.reportPosition();
    this.view?.destroy();
    document.querySelector('.view')?.remove();
    document.body.append(container);
    this.view =
      this.isReadingView && model.layout === 'pages'
        ? createReadingView(model, container, reportPosition)
        : model.createView(container, reportPosition);
    for (const [kind, ranges] of this.highlights) this.setHighlights(kind, ranges);
    await this.setPosition(position.sectionIndex < model.sectionCount ? position : START_POSITION);
  }

  private setHighlights(kind: HighlightKind, ranges: TextRange[]): void {
    this.highlights.set(kind, ranges);
    this.view?.navigation?.setHighlights(kind, ranges);
  }

  /** Does not wait for the range to be drawn, because drawing stalls while the screen is off and speech must not. */
  private focusRange(kind: HighlightKind, range?: TextRange | null): void {
    this.setHighlights(kind, range ? [range] : []);
    if (range) this.view?.navigation?.revealRange(range).then(() => this.reportPosition(), console.warn);
  }

  private reportPosition(): void {
    this.reportTimeoutId ??= setTimeout(() => {
      this.reportTimeoutId = undefined;
      if (!this.view || innerHeight === 0) return;
      const indicator = this.view.navigation?.getIndicator() ?? null;
      postToHost({ type: 'positionChanged', position: this.view.getPosition(), indicator });
    }, POSITION_REPORT_DELAY_MS);
  }
}
