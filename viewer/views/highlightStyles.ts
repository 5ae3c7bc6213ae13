import type { HighlightKind } from '../types';

/** Translucent, because most highlights lie over text that is painted on a canvas. */
export const HIGHLIGHT_COLORS: Record<HighlightKind, string> = {
  match: '#FFD60A66',
  activeMatch: '#FF7A0080',
  sentence: '#2F8CFF4D',
};

/** Adopted by the document and by each shadow root. */
export const highlightStyleSheet = new CSSStyleSheet();
for (const [kind, color] of Object.entries(HIGHLIGHT_COLORS)) {
  highlightStyleSheet.insertRule(`::highlight(${kind}) { background-color: ${color} }`);
}
