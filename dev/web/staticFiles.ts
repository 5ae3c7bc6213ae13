import { readFileSync } from 'node:fs';
import express, { Router } from 'express';
import { SAMPLE_APPS } from '../samples/apps';

const STATIC_DIRECTORIES = [
  'dev/web/public',
  'android/app/src/main/assets',
  'node_modules/canvaskit-wasm/bin/full',
  'node_modules/@lottiefiles/dotlottie-web/dist',
];

function drawAppIcon(iconName: string, color: string): string {
  const glyph = readFileSync(`node_modules/lucide-static/icons/${iconName}.svg`, 'utf8');
  return (
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 52 52" color="#fff">' +
    `<circle cx="26" cy="26" r="26" fill="${color}"/><g transform="translate(14 14)">${glyph}</g></svg>`
  );
}

/** Serves the page, fonts, WebAssembly modules and sample app icons. */
export function createStaticRouter(): Router {
  const router = Router();
  for (const { packageName, iconName, color } of SAMPLE_APPS) {
    router.get(
      `/app-icons/${packageName}.svg`,
      (_request, response) => void response.type('svg').send(drawAppIcon(iconName, color)),
    );
  }
  return router.use(STATIC_DIRECTORIES.map(directory => express.static(directory)));
}
