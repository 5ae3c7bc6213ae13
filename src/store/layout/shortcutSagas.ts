import { call, put, takeLatest, type SagaGenerator } from 'typed-redux-saga';
import { createId } from '../../domain/ids';
import { FIRST_CELL } from '../../domain/layout/operations';
import { MAIN_PAGE, type HomeItem } from '../../domain/layout/schemas';
import type { AppShortcut } from '../../services/launcher';
import { appsListed } from '../apps/slice';
import { appResumed } from '../device/slice';
import { getServices } from '../effects';
import { flushPersisted, loadPersisted } from '../persistence/sagas';
import type { StoreModule } from '../types';
import { runDeviceAction } from './deviceAction';
import { addItemToHome } from './sagas';
import { isShortcutOnHome } from './shortcutRelease';
import { itemAppended, layoutBinding } from './slice';

function createShortcutItem({ appId, shortcutId, label, iconUri }: AppShortcut, page: number): HomeItem {
  return { ...FIRST_CELL, page, id: createId(), type: 'shortcut', ref: appId, shortcutId, label, iconUri, config: {} };
}

export function* launchShortcut(appId: string, shortcutId: string): SagaGenerator<void> {
  yield* runDeviceAction('launch a shortcut', ({ shortcuts }) => shortcuts.launchShortcut(appId, shortcutId));
}

export function* pinShortcut(shortcut: AppShortcut, page: number): SagaGenerator<void> {
  const isPinned = yield* runDeviceAction('pin a shortcut', ({ shortcuts }) =>
    shortcuts.setShortcutPinned(shortcut.appId, shortcut.shortcutId, true),
  );
  if (isPinned) yield* addItemToHome(createShortcutItem(shortcut, page), shortcut.label);
}

/** Adds the shortcuts that other apps have pinned. Each leaves the native queue only after the layout is stored. */
function* importPendingShortcuts(): SagaGenerator<void> {
  const { shortcuts } = yield* getServices();
  for (const shortcut of yield* call(shortcuts.listPendingShortcuts)) {
    const { appId, shortcutId } = shortcut;
    yield* loadPersisted(layoutBinding);
    if (!(yield* isShortcutOnHome(appId, shortcutId)))
      yield* put(itemAppended(createShortcutItem(shortcut, MAIN_PAGE)));
    yield* flushPersisted();
    yield* call(shortcuts.removePendingShortcut, appId, shortcutId);
  }
}

export const shortcutsModule: StoreModule = {
  *saga() {
    // The first app list follows start-up, when no resume is reported.
    yield* takeLatest([appsListed, appResumed], importPendingShortcuts);
  },
};
