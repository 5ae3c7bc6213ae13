import { DotLottieReact, setWasmUrl, type DotLottie } from '@lottiefiles/dotlottie-react';
import type { CanvasKit } from 'canvaskit-wasm';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';

export interface PageScene {
  json: string;
  shader: { source: string; width: number; height: number } | null;
  width: number;
  height: number;
}

/** Defined by the canvaskit.js script element. */
declare function CanvasKitInit(): Promise<CanvasKit>;

type DrawLayer = (progress: number) => CanvasImageSource | null;

setWasmUrl('/dotlottie-player.wasm');
const canvasKitPromise = CanvasKitInit();
const playerRoot = createRoot(document.body.appendChild(document.createElement('div')));
const output = document
  .createElement('canvas')
  .getContext('2d', { willReadFrequently: true }) as CanvasRenderingContext2D;
let layers: DrawLayer[] = [];

async function loadLottieLayer({ json, width, height }: PageScene): Promise<DrawLayer> {
  const player = await new Promise<DotLottie>((resolve, reject) => {
    const handlePlayer = (instance: DotLottie | null): void => {
      instance?.addEventListener('load', () => resolve(instance));
      instance?.addEventListener('loadError', ({ error }) => reject(error));
    };
    playerRoot.render(
      createElement(DotLottieReact, {
        key: performance.now(),
        data: json,
        dotLottieRefCallback: handlePlayer,
        renderConfig: { devicePixelRatio: 1, freezeOnOffscreen: false },
        style: { width, height },
      }),
    );
  });
  return progress => {
    player.setFrame(progress * (player.totalFrames - 1));
    return player.canvas as HTMLCanvasElement;
  };
}

async function loadShaderLayer({ shader }: PageScene): Promise<DrawLayer> {
  if (!shader) return () => null;
  const { source, width, height } = shader;
  const canvasKit = await canvasKitPromise;
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const surface = canvasKit.MakeWebGLCanvasSurface(canvas, undefined, { antialias: 0 });
  let compilerError = 'WebGL is unavailable';
  const effect = canvasKit.RuntimeEffect.Make(source, message => (compilerError = message));
  if (!surface || !effect) throw new Error(compilerError);
  const context = canvas.getContext('webgl2') as WebGL2RenderingContext;
  const paint = new canvasKit.Paint();
  return progress => {
    paint.setShader(effect.makeShader([width, height, progress]));
    surface.getCanvas().drawPaint(paint);
    surface.flush();
    // Reading a pixel waits for the draw to finish.
    context.readPixels(0, 0, 1, 1, context.RGBA, context.UNSIGNED_BYTE, new Uint8Array(4));
    return canvas;
  };
}

const scenePage = {
  async loadScene(scene: PageScene): Promise<void> {
    layers = await Promise.all([loadShaderLayer(scene), loadLottieLayer(scene)]);
  },
  async loadImage(url: string): Promise<void> {
    const image = await createImageBitmap(await (await fetch(url)).blob());
    layers = [() => image];
  },
  encodeFrame(progress: number, width: number, height: number, mimeType: string, quality?: number): string {
    Object.assign(output.canvas, { width, height });
    output.imageSmoothingQuality = 'high';
    for (const drawLayer of layers) {
      const image = drawLayer(progress);
      if (image) output.drawImage(image, 0, 0, width, height);
    }
    return output.canvas.toDataURL(mimeType, quality).replace(/^.*,/, '');
  },
  /** Returns the milliseconds of the shader layer, then those of the Lottie layer. */
  timeFrame: (progress: number): number[] =>
    layers.map(drawLayer => {
      const startTime = performance.now();
      drawLayer(progress);
      return performance.now() - startTime;
    }),
};

declare global {
  interface Window {
    scenePage: typeof scenePage;
  }
}
window.scenePage = scenePage;
