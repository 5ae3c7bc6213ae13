import { call, select, type SagaGenerator } from 'typed-redux-saga';
import type { HomeItem } from '../../domain/layout/schemas';
import { getServices, waitForTimeout } from '../effects';
import { TOAST_DURATION_MS } from '../toasts/slice';
import { selectHomeItems } from './slice';

export function* isShortcutOnHome(appId: string, shortcutId: string): SagaGenerator<boolean> {
  const items = yield* select(selectHomeItems);
  return items.some(item => item.type === 'shortcut' && item.ref === appId && item.shortcutId === shortcutId);
}

/** Unpins the shortcuts among `removedItems` once Undo has expired. Android deletes some shortcuts on unpinning. */
export function* releaseShortcuts(removedItems: HomeItem[]): SagaGenerator<void> {
  const shortcutItems = removedItems.filter(item => item.type === 'shortcut');
  if (shortcutItems.length === 0) return;
  const { logger, shortcuts } = yield* getServices();
  yield* waitForTimeout(2 * TOAST_DURATION_MS);
  for (const { ref, shortcutId } of shortcutItems) {
    if (yield* isShortcutOnHome(ref, shortcutId)) continue;
    try {
      yield* call(shortcuts.setShortcutPinned, ref, shortcutId, false);
    } catch (error) {
      logger.logError('unpin a shortcut', error);
    }
  }
}
