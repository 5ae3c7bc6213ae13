import express, { Router } from 'express';
import { createIconRouter } from './iconRoutes';

const STATIC_DIRECTORIES = [
  'dev/web/public',
  'android/app/src/main/assets',
  'node_modules/canvaskit-wasm/bin/full',
  'node_modules/@lottiefiles/dotlottie-web/dist',
];

/** Serves the page, fonts, WebAssembly modules and sample app icons. */
export function createStaticRouter(): Router {
  return Router().use(
    createIconRouter(),
    STATIC_DIRECTORIES.map(directory => express.static(directory)),
  );
}
