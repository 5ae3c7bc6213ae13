import { call, put, select, type SagaGenerator } from 'typed-redux-saga';
import type { ScreenTextProps } from '../../domain/screenTextCard';
import type { GlobalAction, ScreenSnapshot } from '../../services/communication/screenAccess';
import { getInstalledApps } from '../../store/apps/sagas';
import { requestSummary } from '../../store/cloud/sagas';
import { HOME_WINDOW_ID, selectActiveWindowId } from '../../store/device/slice';
import { getServices } from '../../store/effects';
import { navigationRequested } from '../../store/navigation/routes';
import { requirePermission } from '../../store/permissions/sagas';
import { getTranslator } from '../../store/settings/localization';
import { selectSettings } from '../../store/settings/slice';
import { createNavigationAction } from '../cardActions';
import { createCloudResult } from '../cloudResult';
import type { CommandHandlers, CommandResult } from '../types';

const SUMMARIZE_COMMAND = { intent: 'screen.summarize', slots: {} };
const DISCLOSURE_ROUTE = { name: 'AccessibilityDisclosure' } as const;

function* performAction(action: GlobalAction): SagaGenerator<CommandResult> {
  const { screenAccess } = yield* getServices();
  const t = yield* getTranslator('screen');
  yield* requirePermission('accessibility');
  // The assistant must not be in the picture. Over another app, the service closes its window.
  if (action === 'screenshot' && (yield* select(selectActiveWindowId)) === HOME_WINDOW_ID)
    yield* put(navigationRequested({ name: 'Home' }));
  if (yield* call(() => screenAccess.performGlobalAction(action)))
    return { kind: 'done', text: t(`performed.${action}`), speech: '' };
  const tPermissions = yield* getTranslator('permissions');
  const actions = [createNavigationAction(tPermissions('showHow'), DISCLOSURE_ROUTE)];
  return { kind: 'error', title: tPermissions('name.accessibility'), text: t('actionFailed'), actions };
}

/** Returns the snapshot that was taken when the assistant opened, or the reply that says why there is none. */
function* findSnapshot(): SagaGenerator<ScreenSnapshot | CommandResult> {
  const { screenAccess } = yield* getServices();
  const t = yield* getTranslator('screen');
  yield* requirePermission('accessibility');
  if (!(yield* select(selectSettings)).readScreen) {
    const actions = [createNavigationAction(t('openSetting'), DISCLOSURE_ROUTE)];
    return { kind: 'error', title: t('readingOffTitle'), text: t('readingOff'), actions };
  }
  const snapshot = yield* call(screenAccess.getSnapshot);
  if (snapshot?.text) return snapshot;
  return { kind: 'error', title: t('noSnapshotTitle'), text: t(snapshot ? 'noText' : 'noSnapshot') };
}

function* readScreen(): SagaGenerator<CommandResult> {
  const snapshot = yield* findSnapshot();
  if ('kind' in snapshot) return snapshot;
  const t = yield* getTranslator('screen');
  const { text, expiresAt } = snapshot;
  const app = (yield* getInstalledApps()).find(({ packageName }) => packageName === snapshot.packageName);
  const props: ScreenTextProps = { appId: app?.id ?? '', appLabel: app?.label ?? t('unknownApp'), text, expiresAt };
  return {
    kind: 'answer',
    text,
    // A heading or a button has no full stop, so the synthesizer would join it to the next line.
    speech: text.replace(/([\p{L}\d])\n/gu, '$1.\n'),
    body: { type: 'screenText', props, replacesText: true },
    actions: [{ label: t('summarize'), command: SUMMARIZE_COMMAND }],
    storedText: t('stored.read'),
    expiresAt,
  };
}

function* summarizeScreen(): SagaGenerator<CommandResult> {
  const snapshot = yield* findSnapshot();
  if ('kind' in snapshot) return snapshot;
  const t = yield* getTranslator('screen');
  const outcome = yield* requestSummary('screen', snapshot.text);
  // A summary does not outlive a snapshot that was dropped during the request.
  const currentSnapshot = yield* findSnapshot();
  if ('kind' in currentSnapshot) return currentSnapshot;
  const result = yield* createCloudResult(outcome, SUMMARIZE_COMMAND);
  return 'text' in outcome ? { ...result, storedText: t('stored.summary'), expiresAt: snapshot.expiresAt } : result;
}

export const handlers: CommandHandlers = {
  'screen.read': readScreen,
  'screen.summarize': summarizeScreen,
  'screen.back': () => performAction('back'),
  'screen.recents': () => performAction('recents'),
  'screen.capture': () => performAction('screenshot'),
  'screen.lock': () => performAction('lock'),
};
