@font-face {
  font-family: Inter;
  src: url('Inter_400Regular.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('Inter_600SemiBold.ttf');
}

:root {
  --background: #f2f2f7;
  --card: #fff;
  --separator: #e0e0e6;
  --foreground: #000;
  --muted: #636368;
  --link: #0860df;
  --text-scale: 1;
  --system-font-scale: 1;
  font-size: calc(17px * var(--text-scale) * var(--system-font-scale));
  text-size-adjust: none;
  -webkit-tap-highlight-color: transparent;
}

body {
  margin: 0;
  overflow: hidden;
  background: var(--background);
  color: var(--foreground);
}

* {
  touch-action: pan-x pan-y;
}

.view,
.layer,
.scroller {
  position: absolute;
  inset: 0;
  overflow: hidden;
}

.scroller {
  overflow: auto;
  outline: none;
  overscroll-behavior: contain;
  scrollbar-width: thin;
}

/* Pages and slides. --page-width is the displayed width in pixels, without a unit. */

.pages {
  display: flex;
  flex-direction: column;
  align-items: safe center;
  justify-content: safe center;
  overflow-anchor: none;
}

.pages > .section {
  flex: none;
  width: calc(var(--page-width) * 1px);
  margin: calc(var(--page-width) * 0.012px) 0;
  contain: strict;
  border-radius: 3px;
  background: #fff;
  box-shadow: 0 1px 4px #0003;
}

.pages.picture > .section {
  border-radius: 0;
  background: none;
  box-shadow: none;
}

.page > img {
  background: #fff;
}

.page {
  position: absolute;
  color: #000;
  color-scheme: light;
  font-size: 16px;
  transform-origin: 0 0;
}

.page > canvas,
.page > img {
  position: absolute;
  width: 100% !important;
  height: 100% !important;
}

.page-link {
  position: absolute;
  cursor: pointer;
}

/* The properties that the text layer of PDF.js sets on its spans. */
.pdf-text {
  --total-scale-factor: 1;
  --scale-round-x: 1px;
  --scale-round-y: 1px;
  line-height: 1;
  transform-origin: 0 0;

  span,
  br {
    position: absolute;
    color: transparent;
    white-space: pre;
    font-size: calc(var(--min-font-size, 1) * var(--font-height));
    transform: rotate(var(--rotate, 0deg)) scaleX(var(--scale-x, 1)) scale(calc(1 / var(--min-font-size, 1)));
    transform-origin: 0 0;
  }

  &[data-main-rotation='90'] {
    transform: rotate(90deg) translateY(-100%);
  }

  &[data-main-rotation='180'] {
    transform: rotate(180deg) translate(-100%, -100%);
  }

  &[data-main-rotation='270'] {
    transform: rotate(270deg) translateX(-100%);
  }
}

.hiddenCanvasElement {
  display: none;
}

.page ::selection {
  background: #0a68f04d;
}

/* Reflowed text */

.flow {
  padding: 16px 20px 64px;
  overflow-x: hidden;
  font:
    1rem/1.55 Inter,
    sans-serif;
  overflow-wrap: break-word;
}

.flow > .section {
  max-width: 40rem;
  margin: 0 auto;
  contain: content;
}

.plain-text {
  white-space: pre-wrap;
  tab-size: 4;

  div {
    min-height: 1lh;
    unicode-bidi: plaintext;
  }
}

.source-code {
  font: 0.8rem/1.5 monospace;
}

.reading-page {
  padding: 0.5rem 0;
  overflow-x: auto;
  border-bottom: 1px solid var(--separator);
  white-space: pre-wrap;
  tab-size: 4;

  * {
    margin: 0 0 0.8rem;
    unicode-bidi: plaintext;
  }

  .table-row {
    display: flex;
    gap: 0.6rem;
    margin-bottom: 0.4rem;
    border-bottom: 1px solid var(--separator);
    font-size: 0.85rem;

    * {
      flex: 1 0 3.5rem;
      min-width: 0;
      margin-bottom: 0.4rem;
    }
  }

  h2 {
    padding-top: 0.4rem;
    font-size: 1.2rem;
    line-height: 1.3;
  }
}

/* Sheets */

.grid {
  background: var(--card);
  color: var(--foreground);
  font:
    13px/1.2 Inter,
    sans-serif;
}

.grid.paper {
  --background: #f6f6f9;
  --card: #fff;
  --separator: #e0e0e6;
  --foreground: #000;
  --muted: #636368;
  color-scheme: light;
}

.grid-viewport {
  position: sticky;
  top: 0;
  left: 0;
  overflow: hidden;
}

.grid-cells {
  /* Cells are replaced on every frame, and a touch whose target is removed stops sending events. */
  pointer-events: none;
  transform-origin: 0 0;
}

.cell {
  position: absolute;
  display: flex;
  align-items: center;
  box-sizing: border-box;
  padding: 0 8px;
  overflow: hidden;
  border: solid var(--separator);
  border-width: 0 1px 1px 0;
  background: var(--card);
  white-space: pre;
}

.cell > span {
  flex: 1;
  overflow: hidden;
  text-overflow: ellipsis;
}

.paper .cell {
  padding: 0 2px;
}

.cell.heading {
  padding: 0;
  background: var(--background);
  color: var(--muted);
  font-size: 11px;
  text-align: center;
}

.cell-highlights {
  z-index: 10;
  pointer-events: none;

  * {
    position: absolute;
  }
}

/* Audio and video */

.player {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 28px;
  font:
    600 18px/24px Inter,
    sans-serif;
  text-align: center;
  overflow-wrap: anywhere;

  video {
    width: 100%;
    height: 100%;
    background: #000;
  }

  audio::-webkit-media-controls-enclosure {
    background: var(--card);
  }

  audio,
  p {
    width: min(100% - 48px, 420px);
    margin: 0;
  }
}

.artwork {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 3.5%;
  height: min(60vw, 40vh);
  aspect-ratio: 1;
  border-radius: 32px;
  background: linear-gradient(135deg, #e6367a, #5856d6 60%, #0a68f0);

  * {
    width: 4.5%;
    border-radius: 99px;
    background: #fff;
  }
}

/* OpenDocument */

.odf {
  font:
    12pt/1.17 Arial,
    sans-serif;
  white-space: pre-wrap;
  overflow-wrap: break-word;
  tab-size: 1.25cm;

  :is(p, h1, h2, h3, h4, h5, h6) {
    position: relative;
    flex: none;
    min-height: 1lh;
    margin: 0;
    font: inherit;
  }

  table {
    position: relative;
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
    font: inherit;
  }

  table + table {
    margin-top: -1px;
  }

  td {
    padding: 2px 6px;
    vertical-align: top;
  }
}

.odf-page {
  position: relative;
  display: flex;
  flex-direction: column;
  box-sizing: border-box;
  isolation: isolate;

  header:not(:empty) {
    margin-bottom: 0.4cm;
  }

  footer:not(:empty) {
    margin-top: 0.4cm;
  }
}

.odf-body {
  flex: 1 0 auto;
}

.odf-notes {
  padding-top: 4px;
  background: linear-gradient(#000, #000) no-repeat 0 0 / 25% 1px;
}

.odf-citation {
  line-height: 0;
}

.odf-label {
  display: inline-block;
  text-indent: 0;
  white-space: pre;
}

.odf-link {
  color: #0645ad;
  text-decoration: underline;
}

.odf-tab {
  display: inline-block;
  width: 0;
  text-indent: 0;
}

.odf-shape {
  position: absolute;
  top: 0;
  left: 0;
  display: flex;
  flex-direction: column;
  box-sizing: border-box;
  text-indent: 0;
  transform-origin: 0 0;
}

.odf-geometry {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

svg.odf-geometry {
  overflow: visible;
}

svg.odf-chart {
  overflow: hidden;
  background: #fff;
  font-family: Arial, sans-serif;
}
