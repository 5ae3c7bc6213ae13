import type { HomeGeometry } from '../../../domain/layout/geometry';

/** A mode draws the main page's `geometry.clockFrame` and `geometry.assistantFrame`. */
export interface ModeProps {
  geometry: HomeGeometry;
  /** Set while the main page is covered or off screen. */
  isPaused: boolean;
  onOpenDrawer: () => void;
}
