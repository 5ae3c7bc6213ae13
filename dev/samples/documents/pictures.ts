type Context = OffscreenCanvasRenderingContext2D;

/** Sky, horizon, sun, and the hue of the hills. */
const PALETTES: [string, string, string, number][] = [
  ['#3D8BE0', '#D9F0FF', '#FFFBE6', 150],
  ['#35267A', '#FF9A62', '#FFE3A3', 285],
  ['#0F6FB5', '#BFEFEA', '#FFFFFF', 195],
  ['#E58AA8', '#FFE7C2', '#FFF8EC', 20],
];

export function drawLandscape(context: Context, seed: number, seconds = 0): void {
  const { width, height } = context.canvas;
  const [skyColor, horizonColor, sunColor, hue] = PALETTES[seed % PALETTES.length]!;
  const sky = context.createLinearGradient(0, 0, 0, height * 0.6);
  sky.addColorStop(0, skyColor);
  sky.addColorStop(1, horizonColor);
  context.fillStyle = sky;
  context.fillRect(0, 0, width, height);
  fillBox(
    context,
    sunColor,
    [width * (0.2 + (seed % 5) * 0.12), height * (0.22 + seconds / 60), height / 7, height / 7],
    height,
  );
  for (let layer = 0; layer < 5; layer++) {
    const ridge = new Path2D(`M${width} ${height}H0`);
    for (let x = 0; x <= width; x += 4) {
      const phase = (x / height) * (5 - layer * 0.6) + seed + layer * 2 + (seconds * (layer + 1)) / 12;
      const elevation = Math.sin(phase) + Math.sin(phase * 2.3) / 2 + Math.sin(phase * 6.1) / 7;
      ridge.lineTo(x, height * (0.5 + layer * 0.095 + elevation * 0.04));
    }
    context.fillStyle = `hsl(${hue} ${28 + layer * 5}% ${64 - layer * 12}%)`;
    context.fill(ridge);
  }
}

export function drawGraduation(context: Context, seconds: number): void {
  drawLandscape(context, 0);
  for (let index = 0; index < 14; index++) {
    const phase = (seconds / 3 + index * 0.37) % 1;
    context.translate(30 + index * 45, context.canvas.height * (1.1 - 3.6 * phase * (1 - phase)));
    context.rotate(Math.sin(seconds * 2 + index));
    context.fillStyle = '#15162B';
    context.fill(new Path2D('M-26 0 0-11 26 0 0 11zM-14 3H14V15Q0 23-14 15z'));
    context.resetTransform();
  }
}

function fillBox(context: Context, color: string, [x = 0, y = 0, width = 0, height = 0]: number[], radius = 0): void {
  const box = new Path2D();
  box.roundRect(x, y, width, height, radius);
  context.fillStyle = color;
  context.fill(box);
}

function fillText(context: Context, text: string, x: number, y: number, font: string, color = '#1C1C1E'): void {
  Object.assign(context, { font: `${font} Arial, sans-serif`, fillStyle: color }).fillText(text, x, y);
}

async function encodePicture(
  width: number,
  height: number,
  type: string,
  draw: (context: Context) => void,
): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(width, height);
  draw(canvas.getContext('2d', { willReadFrequently: true })!);
  return new Uint8Array(await (await canvas.convertToBlob({ type })).arrayBuffer());
}

export function createPhoto(seed: number): Promise<Uint8Array> {
  return encodePicture(1600, 1200, 'image/jpeg', context => drawLandscape(context, seed));
}

export function createScreenshot(title: string, rows: string[][]): Promise<Uint8Array> {
  return encodePicture(720, 1400, 'image/png', context => {
    fillBox(context, '#F2F2F7', [0, 0, 720, 1400]);
    fillBox(context, '#1F7A68', [0, 0, 720, 260]);
    fillText(context, title, 40, 200, 'bold 56px', '#fff');
    rows.forEach(([label = '', detail = ''], index) => {
      fillBox(context, '#fff', [32, 300 + index * 190, 656, 164], 28);
      fillText(context, label, 64, 372 + index * 190, 'bold 40px');
      fillText(context, detail, 64, 426 + index * 190, '32px', '#636368');
    });
  });
}

export function createLicensePhoto(): Promise<Uint8Array> {
  return encodePicture(1200, 860, 'image/jpeg', context => {
    fillBox(context, '#8A6B4F', [0, 0, 1200, 860]);
    fillBox(context, '#EEF5FC', [90, 110, 1020, 640], 40);
    fillText(context, 'DRIVER LICENSE', 140, 215, 'bold 60px', '#0A58CC');
    fillBox(context, '#C9D8EA', [140, 270, 290, 370], 16);
    fillBox(context, '#6F87A6', [220, 320, 130, 150], 70);
    fillBox(context, '#6F87A6', [170, 490, 230, 130], 60);
    ['RIVERA, ALEX', '48 Maple Street, Apt. 3', 'Class C', 'No. 000 000 000'].forEach((line, index) =>
      fillText(context, line, 480, 320 + index * 80, index === 0 ? 'bold 52px' : '42px'),
    );
    fillText(context, 'SAMPLE', 800, 690, 'bold 64px', '#C40014');
  });
}
