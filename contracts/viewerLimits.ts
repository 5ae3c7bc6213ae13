export const MAX_DOCUMENT_BYTES = 100 * 1024 * 1024;
/** Limit on the total uncompressed size of a ZIP file, which includes Office, OpenDocument and EPUB files. */
export const MAX_EXPANDED_BYTES = 500 * 1024 * 1024;
export const MAX_MATCH_COUNT = 2_000;
/** The oldest major version of Chromium that PDF.js supports. */
export const MIN_WEB_VIEW_VERSION = 125;
export const MIN_TEXT_SCALE = 0.7;
export const MAX_TEXT_SCALE = 2.5;
