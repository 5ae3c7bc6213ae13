import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { chromium, type Page } from '@playwright/test';
import { buildSync } from 'esbuild';
import express from 'express';
import { PNG } from 'pngjs';
import { buildAnimation } from '../../src/scenes/lottie/animation';
import { loadScene } from '../../src/scenes/registry';
import { buildShaderSource } from '../../src/scenes/shader';
import { PORTRAIT_STAGE_WIDTH, STAGE_HEIGHT } from '../../src/scenes/stage';
import type { Size } from '../../src/scenes/types';
import type { SceneId } from '../../src/store/background/sceneIds';
import { getChromiumLaunchOptions } from '../web/chromium';
import { createStaticRouter } from '../web/staticFiles';
import type { PageScene } from './rendererPage';

export const STILLS_DIRECTORY = 'android/app/src/main/assets/scenes';
const PAGE_HTML = '<!doctype html><body><script src="/canvaskit.js"></script><script src="/page.js"></script>';

/** Draws chosen frames of a scene, outside the app, for stills, tests and benchmarks. A scale is pixels per stage unit. */
export class SceneRenderer {
  private readonly page: Page;
  private stageWidth = PORTRAIT_STAGE_WIDTH;

  constructor(page: Page) {
    this.page = page;
  }

  /** `shaderScale` defaults to the resolution at which the app draws the shader. */
  async loadScene(
    sceneId: SceneId,
    {
      scale = 1,
      shaderScale,
      stageWidth = PORTRAIT_STAGE_WIDTH,
    }: { scale?: number; shaderScale?: number; stageWidth?: number } = {},
  ): Promise<PageScene> {
    this.stageWidth = stageWidth;
    const scene = loadScene(sceneId);
    const pageScene: PageScene = {
      json: JSON.stringify(buildAnimation(scene, stageWidth)),
      shader: scene.shader
        ? { source: buildShaderSource(scene.shader), ...this.getSize(shaderScale ?? scene.shader.resolution) }
        : null,
      ...this.getSize(scale),
    };
    await this.page.evaluate(input => window.scenePage.loadScene(input), pageScene);
    return pageScene;
  }

  /** Makes every frame the committed still of `sceneId`. */
  async loadStill(sceneId: SceneId): Promise<void> {
    this.stageWidth = PORTRAIT_STAGE_WIDTH;
    await this.page.evaluate(url => window.scenePage.loadImage(url), `/scenes/${sceneId}.webp`);
  }

  async encodeFrame(progress: number, scale: number, mimeType: string, quality?: number): Promise<Buffer> {
    const { width, height } = this.getSize(scale);
    const frameArguments = [progress, width, height, mimeType, quality] as const;
    return Buffer.from(
      await this.page.evaluate(input => window.scenePage.encodeFrame(...input), frameArguments),
      'base64',
    );
  }

  async readFrame(progress: number, scale: number): Promise<PNG> {
    return PNG.sync.read(await this.encodeFrame(progress, scale, 'image/png'));
  }

  async timeFrame(progress: number): Promise<{ shaderMs: number; lottieMs: number }> {
    const [shaderMs = 0, lottieMs = 0] = await this.page.evaluate(input => window.scenePage.timeFrame(input), progress);
    return { shaderMs, lottieMs };
  }

  private getSize(scale: number): Size {
    return { width: Math.round(this.stageWidth * scale), height: Math.round(STAGE_HEIGHT * scale) };
  }
}

/** Serves the renderer to `page` while `operation` runs. */
export async function runSceneRenderer(
  page: Page,
  operation: (renderer: SceneRenderer) => Promise<void>,
): Promise<void> {
  const { outputFiles } = buildSync({
    entryPoints: ['dev/scenes/rendererPage.ts'],
    bundle: true,
    minify: true,
    write: false,
  });
  const server = express()
    .get('/', (_request, response) => void response.send(PAGE_HTML))
    .get('/page.js', (_request, response) => void response.type('js').send(outputFiles[0]?.text))
    .use(createStaticRouter())
    .listen(0, '127.0.0.1');
  try {
    await once(server, 'listening');
    await page.goto(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
    await operation(new SceneRenderer(page));
  } finally {
    server.close().closeAllConnections();
  }
}

/** Like `runSceneRenderer`, in a browser of its own. */
export async function launchSceneRenderer(operation: (renderer: SceneRenderer) => Promise<void>): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    await runSceneRenderer(await browser.newPage(), operation);
  } finally {
    await browser.close();
  }
}
