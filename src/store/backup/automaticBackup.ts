import { call, put, race, select, take, type SagaGenerator } from 'typed-redux-saga';
import { waitForRetry, waitUntilOnline } from '../account/requests';
import { selectAccount, selectPlan } from '../account/slice';
import { selectApps } from '../apps/slice';
import { waitForTimeout } from '../effects';
import { loadPersisted } from '../persistence/sagas';
import { getTranslator } from '../settings/localization';
import { toastShown } from '../toasts/slice';
import { appListBinding, updateAppList } from './appList';
import { listBackedUpBindings } from './localRecords';
import { resumeRestore, runBackup } from './sagas';
import { automaticBackupToggled, selectBackupFailure, selectBackupSettings, selectIsAutomaticBackupOn } from './slice';
import { listChangedRecords } from './upload';

/** Collects the changes of a conversation or of an editing session into one upload. */
export const BACKUP_DELAY_MS = 30_000;

function* waitUntil(checkCondition: () => SagaGenerator<boolean>): SagaGenerator<void> {
  while (!(yield* checkCondition())) yield* take('*');
}

function* checkEnabled(): SagaGenerator<boolean> {
  return (yield* select(selectPlan)) !== 'free' && (yield* select(selectIsAutomaticBackupOn));
}

function* checkRetryNeeded(): SagaGenerator<boolean> {
  const failure = yield* select(selectBackupFailure);
  return failure === 'backupFailed' || failure === 'restoreUnfinished';
}

/** Returns values whose identity changes whenever backed-up data does. */
function* selectSources(): SagaGenerator<unknown[]> {
  const bindings = (yield* listBackedUpBindings()).filter(binding => binding !== appListBinding);
  const sources = yield* select((state: unknown) => bindings.map(binding => binding.selectSource(state)));
  return [...sources, yield* select(selectApps)];
}

function* waitForChanges(previousSources: unknown[]): SagaGenerator<void> {
  yield* waitUntil(function* () {
    return (yield* selectSources()).some((source, index) => source !== previousSources[index]);
  });
  yield* waitForTimeout(BACKUP_DELAY_MS);
}

/** Avoids a request when the ledger shows that the backup has everything. */
function* checkUploadNeeded(): SagaGenerator<boolean> {
  const { link } = yield* select(selectBackupSettings);
  if (link?.userId !== (yield* select(selectAccount))?.userId || (yield* checkRetryNeeded())) return true;
  yield* updateAppList();
  return (yield* listChangedRecords()).length > 0;
}

/** A full backup is not retried, so it is announced outside the account screen too. */
function* runAutomaticBackup(): SagaGenerator<void> {
  const wasFull = (yield* select(selectBackupFailure)) === 'backupFull';
  yield* runBackup('automatic');
  if (wasFull || (yield* select(selectBackupFailure)) !== 'backupFull') return;
  const t = yield* getTranslator('backup');
  yield* put(toastShown({ text: t('fullNotice') }));
}

/** Backs up at start-up and after each change, and retries a failed backup, manual or automatic, with backoff. */
export function* runAutomaticBackups(): SagaGenerator<void> {
  yield* resumeRestore();
  let failureCount = 0;
  while (true) {
    yield* waitUntil(checkEnabled);
    yield* waitUntilOnline();
    yield* loadPersisted(...(yield* listBackedUpBindings()));
    const sources = yield* selectSources();
    if (yield* checkUploadNeeded()) yield* runAutomaticBackup();
    if (!(yield* checkRetryNeeded())) failureCount = 0;
    yield* race([call(waitUntil, checkRetryNeeded), call(waitForChanges, sources), take(automaticBackupToggled)]);
    if (yield* checkRetryNeeded()) yield* waitForRetry(++failureCount);
  }
}
