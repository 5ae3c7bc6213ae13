import express, { Router } from 'express';
import { readContentSecurityPolicy, VIEWER_OUTPUT_DIRECTORY } from '../../scripts/viewerAssets';

export { buildViewerAssets } from '../../scripts/viewerAssets';

/** Serves the viewer page with the headers that Android sends. */
export function createViewerRouter(): Router {
  const headers = { 'Content-Security-Policy': readContentSecurityPolicy(), 'X-Content-Type-Options': 'nosniff' };
  return Router().use(
    '/viewer',
    express.static(VIEWER_OUTPUT_DIRECTORY, { setHeaders: response => response.set(headers) }),
  );
}
