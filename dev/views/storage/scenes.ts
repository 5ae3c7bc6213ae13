import { FOCAL_LENGTH_RATIO } from '../../../src/domain/scanner/geometry';

type Context = CanvasRenderingContext2D;

/** Scenes are drawn around the origin, from -600 to 600 across and from -800 to 800 down. */
const SCENE_HEIGHT = 1600;
const PAPER = { width: 840, height: 1188, tiltRadians: 0.42, rollRadians: -0.09, distance: 1330 };
const INVOICE_ROWS = [
  ['Wheel truing, front and rear', '36.00'],
  ['Brake pads (2 pairs)', '24.50'],
  ['Chain, 11-speed', '32.90'],
  ['Gear cables and housing', '18.00'],
  ['Handlebar tape', '16.60'],
  ['Labor, 1.5 hours', '60.00'],
] as const;

function createGradient(context: Context, top: number, bottom: number, colors: string[]): CanvasGradient {
  const gradient = context.createLinearGradient(0, top, 0, bottom);
  colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
  return gradient;
}

function fillScene(context: Context, style: CanvasGradient | string): void {
  context.fillStyle = style;
  context.fillRect(-600, -800, 1200, SCENE_HEIGHT);
}

function fillEllipse(context: Context, color: string, x: number, y: number, radiusX: number, radiusY = radiusX): void {
  context.fillStyle = color;
  context.beginPath();
  context.ellipse(x, y, radiusX, radiusY, 0, 0, 2 * Math.PI);
  context.fill();
}

function fillGlow(
  context: Context,
  x: number,
  y: number,
  radius: number,
  innerColor: string,
  outerColor: string,
): void {
  const gradient = context.createRadialGradient(x, y, 0, x, y, radius);
  gradient.addColorStop(0, innerColor);
  gradient.addColorStop(1, outerColor);
  fillScene(context, gradient);
}

function drawLandscape(context: Context, seconds: number): void {
  fillScene(context, createGradient(context, -800, 150, ['#1D3C78', '#6A78B8', '#F2A88D', '#FFDDA1']));
  fillGlow(context, 170, -120, 560, '#FFF1C9B0', '#FFF1C900');
  fillEllipse(context, '#FFF8E3', 170, -120, 68);
  ['#A884A6', '#7A6697', '#4E4C7E', '#2C345C', '#141C36'].forEach((color, depth) => {
    const baseline = 10 + depth * 150;
    context.fillStyle = createGradient(context, baseline - 100, baseline + 900, [color, '#E9A99A']);
    context.beginPath();
    context.moveTo(-600, 800);
    for (let x = -600; x <= 600; x += 4) {
      const phase = (x + seconds * 14 * (depth + 1)) / 190 + depth * 2.3;
      context.lineTo(
        x,
        baseline +
          [1, 2.3, 5.1, 11.7, 27].reduce(
            (sum, frequency) => sum + (58 * Math.sin(phase * frequency + depth)) / frequency,
            0,
          ),
      );
    }
    context.lineTo(600, 800);
    context.fill();
  });
}

function drawPortrait(context: Context, seconds: number): void {
  drawLandscape(context, 40 + seconds);
  fillScene(context, '#FFE3C955');
  fillEllipse(context, '#33221F', 0, -40, 275, 360);
  fillEllipse(context, '#1F7A72', 0, 800, 520, 480);
  fillEllipse(context, '#C98C68', 0, 270, 92, 150);
  fillEllipse(context, '#DDA27C', 0, -30, 205, 260);
  fillEllipse(context, '#33221F', -40, -250, 200, 105);
  for (const x of [-78, 78]) fillEllipse(context, '#33221F', x, -40, 15, 19);
  context.fillStyle = '#FFFFFF';
  context.beginPath();
  context.ellipse(0, 85, 68, 46, 0, 0, Math.PI);
  context.fill();
}

function createInvoice(): OffscreenCanvas {
  const context = new OffscreenCanvas(PAPER.width, PAPER.height).getContext('2d', { willReadFrequently: true })!;

  function drawLine(y: number, font: string, color: string, leftText: string, rightText = ''): void {
    Object.assign(context, { font: `${font} Inter_400Regular, sans-serif`, fillStyle: color, textAlign: 'left' });
    context.fillText(leftText, 80, y);
    context.textAlign = 'right';
    context.fillText(rightText, 760, y);
  }

  context.fillStyle = '#F1EDE4';
  context.fillRect(0, 0, PAPER.width, PAPER.height);
  drawLine(150, 'bold 54px', '#27539B', 'Invoice', '2041');
  drawLine(205, '24px', '#55555C', 'Harbor Street Cycles', 'Due in 30 days');
  drawLine(320, 'bold 26px', '#333338', 'Alex Rivera');
  drawLine(358, '24px', '#55555C', '14 Maple Street');
  INVOICE_ROWS.forEach(([description, amount], index) => {
    drawLine(480 + index * 68, '26px', '#333338', description, amount);
    context.fillStyle = '#A9A6A0';
    context.fillRect(80, 504 + index * 68, 680, 2);
  });
  drawLine(925, 'bold 36px', '#27539B', 'Total', '188.00');
  drawLine(1090, '22px', '#55555C', 'Parts and labor are guaranteed for six months.');
  return context.canvas;
}

/** Projects the paper through a pinhole camera, one row at a time. */
function drawPaper(context: Context): void {
  const invoice = createInvoice();
  const projectRow = (row: number): { y: number; halfWidth: number } => {
    const offset = row - PAPER.height / 2;
    const scale = (FOCAL_LENGTH_RATIO * SCENE_HEIGHT) / (PAPER.distance - offset * Math.sin(PAPER.tiltRadians));
    return { y: (offset * Math.cos(PAPER.tiltRadians) - 70) * scale, halfWidth: (PAPER.width / 2) * scale };
  };
  const [top, bottom] = [projectRow(0), projectRow(PAPER.height)];
  context.save();
  context.rotate(PAPER.rollRadians);
  context.fillStyle = '#F1EDE4';
  context.fill(
    new Path2D(`M${-top.halfWidth} ${top.y}H${top.halfWidth}L${bottom.halfWidth} ${bottom.y}H${-bottom.halfWidth}Z`),
  );
  context.shadowColor = 'transparent';
  for (let row = 0; row < PAPER.height; row += 2) {
    const { y, halfWidth } = projectRow(row);
    context.drawImage(invoice, 0, row, PAPER.width, 4, -halfWidth, y, 2 * halfWidth, projectRow(row + 4).y - y);
  }
  context.restore();
}

function drawDesk(context: Context): void {
  fillScene(context, createGradient(context, -800, 800, ['#7A5234', '#96693F']));
  for (let index = 0; index < 170; index++) {
    const y = index * 11 - 950 + 9 * Math.sin(index * 12.9);
    context.strokeStyle = index % 3 === 0 ? '#C8975E26' : '#3A220F22';
    context.lineWidth = 3 + 2 * Math.sin(index * 4.1);
    context.stroke(new Path2D(`M-600 ${y}C-200 ${y + 50 * Math.sin(index / 13)} 200 ${y + 80} 600 ${y + 110}`));
  }
  Object.assign(context, { shadowColor: '#00000080', shadowBlur: 30, shadowOffsetY: 12 });
  fillEllipse(context, '#23564F', 480, -660, 150, 138);
  fillEllipse(context, '#2B170B', 480, -668, 120, 108);
  context.fillStyle = '#D9A21B';
  context.fill(new Path2D('M-520 -560L-130 -690L-78 -692L-121 -664L-511 -534Z'));
  drawPaper(context);
  context.shadowColor = 'transparent';
  fillGlow(context, -300, -400, 1700, '#1E120000', '#1E120078');
}

const SCENES = { desk: drawDesk, landscape: drawLandscape, portrait: drawPortrait };

export function drawScene(context: Context, scene: keyof typeof SCENES, zoom: number, seconds: number): void {
  const { width, height } = context.canvas;
  const scale = (zoom * height) / SCENE_HEIGHT;
  context.setTransform(scale, 0, 0, scale, width / 2, height / 2);
  SCENES[scene](context, seconds);
}
