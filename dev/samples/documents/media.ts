const SAMPLE_RATE = 22_050;
const VIDEO = { width: 640, height: 360, frameRate: 15, seconds: 4 };

/** Returns WAV data with one decaying tone per MIDI note. Browsers encode neither MP3 nor AAC. */
export function createAudio(notes: number[], noteSeconds: number): Uint8Array {
  const noteLength = Math.round(SAMPLE_RATE * noteSeconds);
  const samples = new Int16Array(notes.length * noteLength + SAMPLE_RATE);
  notes.forEach((note, noteIndex) => {
    const step = (2 * Math.PI * 440 * 2 ** ((note - 69) / 12)) / SAMPLE_RATE;
    for (let index = 0; index < SAMPLE_RATE; index++) {
      const envelope = Math.min(1, index / 100) * Math.exp((-5 * index) / SAMPLE_RATE);
      samples[noteIndex * noteLength + index]! +=
        5000 * envelope * (Math.sin(step * index) + Math.sin(2 * step * index) / 3);
    }
  });
  const bytes = new Uint8Array(44 + samples.byteLength);
  bytes.set(new TextEncoder().encode(`RIFF    WAVEfmt ${' '.repeat(20)}data`));
  const header = new Uint32Array(bytes.buffer, 0, 11);
  header.set([16, 0x10001, SAMPLE_RATE, 2 * SAMPLE_RATE, 0x100002], 4);
  [header[1], header[10]] = [bytes.length - 8, samples.byteLength];
  bytes.set(new Uint8Array(samples.buffer), 44);
  return bytes;
}

function encodeInteger(value: number): number[] {
  return [24, 16, 8, 0].map(shift => (value >>> shift) & 0xff);
}

/** Returns an EBML element, the unit of a WebM file. */
function createElement(id: number, ...contents: (number[] | number | string)[]): number[] {
  const body = contents.flatMap(content =>
    typeof content === 'string'
      ? [...new TextEncoder().encode(content)]
      : typeof content === 'number'
        ? encodeInteger(content)
        : content,
  );
  return [...encodeInteger(id).filter(Boolean), ...encodeInteger(0x10000000 | body.length), ...body];
}

/** Returns WebM data, since not every browser encodes H.264. */
export async function createVideo(
  drawFrame: (context: OffscreenCanvasRenderingContext2D, seconds: number) => void,
): Promise<Uint8Array> {
  const { width, height, frameRate, seconds } = VIDEO;
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true })!;
  const blocks: number[][] = [];
  const encoder = new VideoEncoder({
    error: console.error,
    output(chunk) {
      const data = new Uint8Array(chunk.byteLength);
      chunk.copyTo(data);
      const flags = chunk.type === 'key' ? 0x80 : 0;
      blocks.push(createElement(0xa3, [0x81, ...encodeInteger(chunk.timestamp / 1000).slice(2), flags, ...data]));
    },
  });
  encoder.configure({ codec: 'vp8', width, height, bitrate: 900_000, latencyMode: 'realtime' });
  for (let frameIndex = 0; frameIndex < seconds * frameRate; frameIndex++) {
    drawFrame(context, frameIndex / frameRate);
    const frame = new VideoFrame(context.canvas, { timestamp: (frameIndex * 1e6) / frameRate });
    encoder.encode(frame);
    frame.close();
  }
  await encoder.flush();
  encoder.close();

  const duration = new Uint32Array(Float32Array.of(seconds * 1000).buffer)[0]!;
  const info = createElement(0x1549a966, createElement(0x2ad7b1, 1e6), createElement(0x4489, duration));
  const size = createElement(0xe0, createElement(0xb0, width), createElement(0xba, height));
  const track = createElement(0xae, createElement(0xd7, 1), createElement(0x83, 1), createElement(0x86, 'V_VP8'), size);
  const cluster = createElement(0x1f43b675, createElement(0xe7, 0), ...blocks);
  return new Uint8Array([
    ...createElement(0x1a45dfa3, createElement(0x4282, 'webm')),
    ...createElement(0x18538067, info, createElement(0x1654ae6b, track), cluster),
  ]);
}
