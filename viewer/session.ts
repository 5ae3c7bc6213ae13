import type { OpenRequest, PageReply, Position, SentenceStep } from '../contracts/viewer';
import { createElement } from './dom';
import { detectFormat, getLabelledFormat } from './formats/detectFormat';
import { loadRenderer } from './formats/registry';
import { loadSource } from './formats/source';
import { postToHost } from './host';
import { collectText } from './text/documentText';
import { GrowingText } from './text/growingText';
import { findMatches } from './text/search';
import { findSentence, type Sentence } from './text/sentences';
import type { DocumentModel, DocumentView, HighlightKind, TextPoint, TextRange } from './types';
import { createReadingView } from './views/readingView';

const START_POSITION: Position = { sectionIndex: 0, fraction: 0 };
const START_POINT: TextPoint = { sectionIndex: 0, start: 0 };
const POSITION_REPORT_DELAY_MS = 80;

/** The one document of the page: its current view, search and spoken sentence. */
export class ViewerSession {
  private readonly text = new GrowingText();
  private readonly highlights = new Map<HighlightKind, TextRange[]>();
  /** The whole document, or its latest preview. */
  private model?: DocumentModel;
  private view?: DocumentView;
  /** The position at which the document opens. It applies to each new model until the user moves. */
  private savedPosition?: Position;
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

    this.savedPosition = request.position;
    for (const type of ['pointerdown', 'wheel'])
      addEventListener(type, () => (this.savedPosition = undefined), { once: true });
    const showModel = async (model: DocumentModel): Promise<void> => {
      await this.showView(model, this.savedPosition ?? this.view?.getPosition());
      postToHost({ type: 'opened', layout: model.layout });
    };
    const renderDocument = await loadRenderer(format);
    const model = await renderDocument(source, (preview, isExtension) => {
      this.text.addPreview(preview);
      return isExtension ? this.extendView(preview) : showModel(preview);
    });
    await showModel(model);
    this.savedPosition = undefined;
    this.text.finishLoading(model);
    // A damaged outline does not make the document unreadable.
    const outline = await Promise.resolve(model.getOutline?.() ?? []).catch(() => []);
    postToHost({ type: 'loaded', outline });
  }

  async setPosition(position: Position): Promise<void> {
    await this.view?.setPosition(position);
    this.reportPosition();
  }

  async goToNumber(number: number): Promise<void> {
    this.savedPosition = undefined;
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
    if (this.model) await this.showView(this.model, this.view?.getPosition());
  }

  getText(maxLength: number): Promise<PageReply> {
    return this.text.runQuery(
      source => collectText(source, maxLength),
      reply => reply.isTruncated === true,
    );
  }

  async findText(query: string): Promise<void> {
    this.searchController?.abort();
    const { signal } = (this.searchController = new AbortController());
    const matches = await findMatches(await this.text.waitUntilLoaded(), query, signal);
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
    // Reading starts at the saved position, which a preview may not reach.
    if (!this.model || (this.savedPosition?.sectionIndex ?? 0) >= this.model.sectionCount)
      await this.text.waitUntilLoaded();
    this.savedPosition = undefined;
    const origin = this.sentence ?? (await this.view?.navigation?.getFirstVisiblePoint()) ?? START_POINT;
    let sentence = await this.findSentence(origin, step);
    if (!sentence && step < 1) sentence = await this.findSentence(START_POINT, 0);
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

  private async findSentence(origin: TextPoint, step: SentenceStep): Promise<Sentence | null> {
    const { sentence } = await this.text.runQuery(
      async source => ({ sentence: await findSentence(source, origin, step), source }),
      // No later section has a sentence that precedes `origin`.
      result => result.sentence !== null || (step < 0 && origin.sectionIndex < result.source.sectionCount),
    );
    return sentence;
  }

  private async extendView(model: DocumentModel): Promise<void> {
    const { savedPosition } = this;
    this.model = model;
    this.view?.appendSections?.(model.sectionCount);
    if (savedPosition && savedPosition.sectionIndex < model.sectionCount) await this.setPosition(savedPosition);
    else this.reportPosition();
  }

  private async showView(model: DocumentModel, position = START_POSITION): Promise<void> {
    this.model = model;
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
