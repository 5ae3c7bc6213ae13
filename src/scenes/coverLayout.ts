import type { PhotoFraming } from '../services/scenes/wallpaper';
import { MAX_ZOOM } from '../store/background/slice';
import type { Size } from './types';

/** Returns the rectangle at which `content` covers `frame`, relative to `frame`. */
export function getCoverLayout(
  content: Size,
  frame: Size,
  { focusX = 0.5, focusY = 0.5, zoom = 1 }: Partial<PhotoFraming> = {},
): Size & { left: number; top: number } {
  const scale = Math.max(frame.width / content.width, frame.height / content.height) * zoom;
  const width = content.width * scale;
  const height = content.height * scale;
  return { left: (frame.width - width) * focusX, top: (frame.height - height) * focusY, width, height };
}

/** Returns `framing` after a drag of `content`, which stops at its edges. */
export function panFraming(
  content: Size,
  frame: Size,
  framing: PhotoFraming,
  deltaX: number,
  deltaY: number,
): PhotoFraming {
  const { width, height } = getCoverLayout(content, frame, framing);
  const moveFocus = (focus: number, delta: number, overflow: number): number =>
    overflow < 1 ? focus : Math.min(1, Math.max(0, focus - delta / overflow));
  return {
    ...framing,
    focusX: moveFocus(framing.focusX, deltaX, width - frame.width),
    focusY: moveFocus(framing.focusY, deltaY, height - frame.height),
  };
}

export function zoomFraming(framing: PhotoFraming, scaleChange: number): PhotoFraming {
  return { ...framing, zoom: Math.min(MAX_ZOOM, Math.max(1, framing.zoom * scaleChange)) };
}
