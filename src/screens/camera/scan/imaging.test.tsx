import { AlphaType, ColorType, ImageFormat, Skia } from '@shopify/react-native-skia';
import { computeHomography } from '../../../domain/scanner/geometry';
import { analyzePhoto, renderPage } from './imaging';

const CORNERS = [
  { x: 0.25, y: 0.2 },
  { x: 0.75, y: 0.15 },
  { x: 0.92, y: 0.8 },
  { x: 0.12, y: 0.86 },
];

/** Returns a photo of gray paper with a red mark from (0.1, 0.1) to (0.16, 0.16) of the page. */
function createPhoto() {
  const surface = Skia.Surface.Make(600, 800);
  const canvas = surface.getCanvas();
  canvas.drawColor(Skia.Color('#402810'));
  canvas.scale(600, 800);
  canvas.concat(Skia.Matrix(computeHomography(CORNERS)));
  for (const [color, offset, length] of [
    ['#B4B4B4', 0, 1],
    ['#B41414', 0.1, 0.06],
  ]) {
    const paint = Skia.Paint();
    paint.setColor(Skia.Color(color));
    canvas.drawRect(Skia.XYWHRect(offset, offset, length, length), paint);
  }
  return surface.makeImageSnapshot().encodeToBase64(ImageFormat.JPEG, 95);
}

function expectColor(base64, x, y, expectedChannels) {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(base64));
  const imageInfo = { width: 1, height: 1, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const pixel = image.readPixels(Math.floor(x * image.width()), Math.floor(y * image.height()), imageInfo);
  expectedChannels.forEach((level, index) => expect(Math.abs(pixel[index] - level)).toBeLessThan(16));
}

const photo = createPhoto();
const page = { ...analyzePhoto(photo), zoom: 1, quarterTurnCount: 0 };

it.each([
  ['original', [180, 180, 180], [180, 20, 20]],
  ['contrast', [255, 255, 255], [255, 0, 0]],
  ['monochrome', [255, 255, 255], [0, 0, 0]],
])('straightens a detected page with the %s filter', (filter, paperColor, markColor) => {
  const output = renderPage(photo, { ...page, filter }, 600);
  for (const x of [0.01, 0.5, 0.99]) for (const y of [0.01, 0.5, 0.99]) expectColor(output, x, y, paperColor);
  expectColor(output, 0.125, 0.125, markColor);
});

it('rotates clockwise', () => {
  expectColor(
    renderPage(photo, { ...page, filter: 'original', quarterTurnCount: 1 }, 600),
    0.875,
    0.125,
    [180, 20, 20],
  );
});

it('applies the Exif orientation that a phone camera writes', () => {
  const bytes = Buffer.from(photo, 'base64');
  // An APP1 segment whose only tag is Orientation = 6, a clockwise quarter turn.
  const exif = Buffer.from('ffe100224578696600004d4d002a00000008000101120003000000010006000000000000', 'hex');
  const rotatedPhoto = Buffer.concat([bytes.subarray(0, 2), exif, bytes.subarray(2)]).toString('base64');
  const rotatedPage = { ...page, ...analyzePhoto(rotatedPhoto), filter: 'original' };
  expect(rotatedPage.photoSize).toEqual({ width: 800, height: 600 });
  expectColor(renderPage(rotatedPhoto, rotatedPage, 600), 0.875, 0.125, [180, 20, 20]);
});

it('rejects data that is not an image', () => {
  expect(() => analyzePhoto('AAAA')).toThrow('not a decodable image');
});
