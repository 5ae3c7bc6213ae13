import { Router } from 'express';

export function createViewerRouter(): Router {
  return Router();
}

export function buildViewerAssets(): Promise<void> {
  return Promise.resolve();
}
