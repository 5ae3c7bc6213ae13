import type { Subscribe, Unsubscribe } from '../subscription';

/**
 * Initial props of a React root. Each Android activity is one window: the launcher's id is `home`, and an
 * activity that is shown over another app has its own id and opens at `initialRoute`. All windows share one store.
 */
export interface WindowProps {
  windowId: string;
  initialRoute?: { name: string; params?: object };
}

export interface WindowService {
  /** Id of the resumed window, or `null` while Nimbo is in the background. */
  getActiveWindowId: () => string | null;
  onActiveWindowChange: Subscribe<string | null>;
  /** Finishes the activity of `windowId`. The launcher's window ignores it. */
  closeWindow: (windowId: string) => void;
  onHomePress: Subscribe;
  /** Listeners run newest first until one returns `true`. */
  onBackPress: (listener: () => boolean) => Unsubscribe;
  setStatusBarStyle: (style: 'light-content' | 'dark-content') => void;
}
