import type { Subscribe } from '../subscription';

export type GlobalAction = 'back' | 'lock' | 'recents' | 'screenshot';

/** The text of the app over which the user opened the assistant, without password fields. */
export interface ScreenSnapshot {
  text: string;
  packageName: string;
  capturedAt: number;
  expiresAt: number;
}

export interface ScreenAccessService {
  /** Closes the assist window first. Resolves to `false` if the service is not running or Android refuses. */
  performGlobalAction: (action: GlobalAction) => Promise<boolean>;
  /** The service captures before JavaScript runs, so it keeps a copy of `readScreen`. `false` drops the snapshot. */
  setCaptureEnabled: (isEnabled: boolean) => void;
  /** Resolves to `null` once the snapshot has expired or was dropped. */
  getSnapshot: () => Promise<ScreenSnapshot | null>;
  onServiceStop: Subscribe;
}
