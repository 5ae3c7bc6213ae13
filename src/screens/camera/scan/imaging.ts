import {
  AlphaType,
  BlendMode,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkPaint,
} from '@shopify/react-native-skia';
import {
  computeHomography,
  estimatePageSize,
  fitSize,
  FULL_QUAD,
  invertMatrix,
  rotateQuad,
  type Quad,
  type Size,
} from '../../../domain/scanner/geometry';
import { detectPage } from '../../../domain/scanner/pageDetection';
import type { ScanPage } from '../../../store/camera/slice';

const JPEG_QUALITY = 88;
const PREVIEW_LENGTH_PX = 1400;
const DETECTION_LENGTH_PX = 200;
const ILLUMINATION_LENGTH_PX = 64;
/** A darker area is content, not a shadow. */
const DARKEST_PAPER_COLOR = '#707070';
const UNIT_SIZE = { width: 1, height: 1 };

const ALPHA_ROW = [0, 0, 0, 1, 0];
const IDENTITY_WEIGHTS = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];
const LUMA_WEIGHTS = [0.3, 0.59, 0.11];

/** Returns a color matrix that maps `blackLevel` to 0 and `whiteLevel` to 1. */
function createLevelsMatrix(channelWeights: number[][], blackLevel: number, whiteLevel: number): number[] {
  const gain = 1 / (whiteLevel - blackLevel);
  return [
    ...channelWeights.flatMap(weights => [...weights.map(weight => weight * gain), 0, -blackLevel * gain]),
    ...ALPHA_ROW,
  ];
}

const INVERSION_MATRIX = createLevelsMatrix(IDENTITY_WEIGHTS, 1, 0);
const FILTER_MATRICES = {
  contrast: createLevelsMatrix(IDENTITY_WEIGHTS, 0.2, 0.88),
  monochrome: createLevelsMatrix([LUMA_WEIGHTS, LUMA_WEIGHTS, LUMA_WEIGHTS], 0.5, 0.85),
};

function createColorPaint(matrix: number[], blendMode = BlendMode.SrcOver): SkPaint {
  const paint = Skia.Paint();
  paint.setColorFilter(Skia.ColorFilter.MakeMatrix(matrix));
  paint.setBlendMode(blendMode);
  return paint;
}

/** Frees the pixels of `image` after `readImage`, since the garbage collector does not see their size. */
function consumeImage<Result>(image: SkImage, readImage: (image: SkImage) => Result): Result {
  try {
    return readImage(image);
  } finally {
    image.dispose();
  }
}

function decodeImage(base64: string): SkImage {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(base64));
  if (!image) throw new Error('the photo is not a decodable image');
  return image;
}

function encodeImage(image: SkImage): string {
  return image.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY);
}

function renderImage({ width, height }: Size, drawContent: (canvas: SkCanvas) => void): SkImage {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`cannot allocate a surface of ${width} x ${height} pixels`);
  try {
    drawContent(surface.getCanvas());
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

function drawImage(canvas: SkCanvas, image: SkImage, { width, height }: Size, paint = Skia.Paint()): void {
  const sourceRect = Skia.XYWHRect(0, 0, image.width(), image.height());
  canvas.drawImageRectOptions(
    image,
    sourceRect,
    Skia.XYWHRect(0, 0, width, height),
    FilterMode.Linear,
    MipmapMode.Linear,
    paint,
  );
}

function resizeImage(image: SkImage, size: Size, paint?: SkPaint): SkImage {
  return renderImage(size, canvas => drawImage(canvas, image, size, paint));
}

/** Returns the color that blank paper has at each point of `page`: a dilation removes the text. */
function estimateIllumination(page: SkImage, pageSize: Size): SkImage {
  const size = fitSize(pageSize, ILLUMINATION_LENGTH_PX);
  const paint = Skia.Paint();
  paint.setImageFilter(Skia.ImageFilter.MakeDilate(3, 3, null));
  return consumeImage(resizeImage(page, size), smallPage =>
    renderImage(size, canvas => {
      drawImage(canvas, smallPage, size, paint);
      canvas.drawColor(Skia.Color(DARKEST_PAPER_COLOR), BlendMode.Lighten);
    }),
  );
}

/** Divides `page` by its illumination, which whitens the paper and removes shadows. */
function flattenIllumination(page: SkImage, size: Size): SkImage {
  return consumeImage(estimateIllumination(page, size), illumination =>
    renderImage(size, canvas => {
      drawImage(canvas, page, size);
      // Color dodge computes destination / (1 - source).
      drawImage(canvas, illumination, size, createColorPaint(INVERSION_MATRIX, BlendMode.ColorDodge));
    }),
  );
}

function detectCorners(image: SkImage): Quad {
  const size = { width: image.width(), height: image.height() };
  const pixels = image.readPixels(0, 0, { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul });
  if (!pixels) return FULL_QUAD;
  // The blue channel separates white paper from wood best.
  const levels = new Uint8Array(size.width * size.height).map((_level, index) => pixels[index * 4 + 2]!);
  return detectPage(levels, size) ?? FULL_QUAD;
}

/** `photoBase64` and the returned `previewBase64`, a smaller copy for editing, are JPEG data. */
export function analyzePhoto(photoBase64: string): Pick<ScanPage, 'corners' | 'photoSize'> & { previewBase64: string } {
  return consumeImage(decodeImage(photoBase64), photo => {
    const photoSize = { width: photo.width(), height: photo.height() };
    return consumeImage(resizeImage(photo, fitSize(photoSize, PREVIEW_LENGTH_PX)), preview => ({
      photoSize,
      previewBase64: encodeImage(preview),
      corners: consumeImage(resizeImage(preview, fitSize(photoSize, DETECTION_LENGTH_PX)), detectCorners),
    }));
  });
}

export function getPageSize({ corners, quarterTurnCount, photoSize, zoom }: ScanPage): Size {
  return estimatePageSize(rotateQuad(corners, quarterTurnCount), photoSize, zoom);
}

/** Returns `page` straightened, rotated and filtered, as JPEG data whose longer side is `lengthPx`. */
export function renderPage(photoBase64: string, page: ScanPage, lengthPx: number): string {
  const { corners, quarterTurnCount, filter } = page;
  const size = fitSize(getPageSize(page), lengthPx);
  let image = consumeImage(decodeImage(photoBase64), photo =>
    renderImage(size, canvas => {
      canvas.drawColor(Skia.Color('white'));
      canvas.scale(size.width, size.height);
      canvas.concat(Skia.Matrix(invertMatrix(computeHomography(rotateQuad(corners, quarterTurnCount)))));
      drawImage(canvas, photo, UNIT_SIZE);
    }),
  );
  if (filter !== 'original') {
    image = consumeImage(image, straightPage => flattenIllumination(straightPage, size));
    image = consumeImage(image, flatPage => resizeImage(flatPage, size, createColorPaint(FILTER_MATRICES[filter])));
  }
  return consumeImage(image, encodeImage);
}
