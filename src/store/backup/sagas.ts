import { call, put, race, select, take, type SagaGenerator } from 'typed-redux-saga';
import type { BackupStatus } from '../../../contracts/backup';
import { createId } from '../../domain/ids';
import { hasErrorCode, requestEndpoint } from '../account/requests';
import { refreshAccount } from '../account/sagas';
import { accountBinding, lastBackupTimeChanged, sessionChanged } from '../account/slice';
import { getServices } from '../effects';
import { loadPersisted } from '../persistence/sagas';
import { appListBinding, updateAppList } from './appList';
import { applyCommittedRestore, compareStagedRecords } from './applyRestore';
import { linkBackup } from './ledger';
import { getClockOffset } from './localRecords';
import { requestBackupEndpoint } from './requests';
import {
  accountUsed,
  backupDeleted,
  backupSettingsBinding,
  failureChanged,
  operationCancelled,
  operationEnded,
  operationProgressed,
  operationStarted,
  selectBackupConflict,
  selectBackupFailure,
  selectBackupOperation,
  selectIsAutomaticBackupOn,
  selectIsLinkedTo,
  setupChosen,
  statusReceived,
  uploadAgreed,
  type BackupFailure,
  type BackupOperation,
} from './slice';
import {
  clearStaging,
  commitRestore,
  readManifest,
  stageBackup,
  UnreadableBackupError,
  type RestoreManifest,
} from './staging';
import { uploadChanges } from './upload';

/** `skipped`: cancelled, or nothing to do. The reason for `conflict` and `failed` is in the store. */
export type OperationOutcome = 'completed' | 'skipped' | 'conflict' | 'failed';

/** Runs `operation` once no other backup, restore or deletion is running. */
function* runExclusively<Result>(
  phase: BackupOperation['phase'],
  operation: () => SagaGenerator<Result>,
): SagaGenerator<Result> {
  const id = createId();
  return yield* call(function* () {
    try {
      while (true) {
        yield* put(operationStarted({ id, phase }));
        if ((yield* select(selectBackupOperation))?.id === id) break;
        yield* take(operationEnded);
      }
      yield* loadPersisted(accountBinding, backupSettingsBinding, appListBinding);
      return yield* operation();
    } finally {
      // eslint-disable-next-line no-restricted-syntax -- call() runs this generator as a task, so it has no yield* caller.
      yield* put(operationEnded(id));
    }
  });
}

/** Returns `undefined` if the user cancels or the account changes first. */
function* runCancellable<Result>(operation: () => SagaGenerator<Result>): SagaGenerator<Result | undefined> {
  const { result } = yield* race({
    result: call(operation),
    cancellation: take([operationCancelled.type, sessionChanged.type]),
  });
  return result;
}

function* reportFailure(failure: BackupFailure, error: unknown): SagaGenerator<OperationOutcome> {
  const { logger } = yield* getServices();
  logger.logError(failure, error);
  yield* put(failureChanged(failure));
  try {
    if (hasErrorCode(error, 'premium_required', 'sign_in_required')) yield* refreshAccount();
  } catch (refreshError) {
    logger.logError('refresh the account', refreshError);
  }
  return 'failed';
}

export function* fetchBackupStatus(): SagaGenerator<BackupStatus & { clockOffsetMs: number }> {
  const { clock } = yield* getServices();
  yield* loadPersisted(accountBinding, backupSettingsBinding);
  const status = yield* requestBackupEndpoint('getBackupStatus');
  yield* put(accountUsed(status.userId));
  yield* put(statusReceived(status));
  yield* put(lastBackupTimeChanged(status.lastBackupAt));
  return { ...status, clockOffsetMs: getClockOffset(status.serverTime, clock.getNow()) };
}

/** `agreed` means that the user has confirmed the upload after seeing its `BackupConflict`. */
type BackupTrigger = 'automatic' | 'manual' | 'agreed';

function* uploadIfAllowed(trigger: BackupTrigger): SagaGenerator<OperationOutcome> {
  yield* put(operationProgressed({ phase: 'upload', progress: 0 }));
  const status = yield* fetchBackupStatus();
  if (trigger === 'agreed') yield* put(uploadAgreed(status.userId));
  else if (yield* select(selectBackupConflict)) return 'conflict';
  if (trigger === 'automatic' && !(yield* select(selectIsAutomaticBackupOn))) return 'skipped';

  yield* linkBackup(status);
  yield* updateAppList();
  const isFull = trigger === 'automatic' && (yield* select(selectBackupFailure)) === 'backupFull';
  const lastBackupAt = yield* uploadChanges(status.generation, status.clockOffsetMs, isFull);
  if (lastBackupAt === null) return 'skipped';
  yield* put(lastBackupTimeChanged(lastBackupAt));
  yield* put(failureChanged(null));
  return 'completed';
}

export function* runBackup(trigger: BackupTrigger): SagaGenerator<OperationOutcome> {
  try {
    return yield* runExclusively('upload', function* () {
      if ((yield* completeRestore()) === 'failed') return 'failed';
      return (yield* runCancellable(() => uploadIfAllowed(trigger))) ?? 'skipped';
    });
  } catch (error) {
    return yield* reportFailure(hasErrorCode(error, 'backup_full') ? 'backupFull' : 'backupFailed', error);
  }
}

function* prepareRestore(): SagaGenerator<RestoreManifest | undefined> {
  const { clockOffsetMs, ...status } = yield* fetchBackupStatus();
  if (status.recordCount === 0) return undefined;
  const chunkKeys = yield* stageBackup(status);
  const manifest = { ...chunkKeys, link: status, clockOffsetMs, replacesSetup: false };
  if (yield* select(selectIsLinkedTo, status)) return manifest;

  // On a new phone, one small change makes its layout or settings newer than the whole of the backup's.
  const comparisons = yield* compareStagedRecords(chunkKeys.recordChunkKeys, clockOffsetMs);
  if (comparisons.every(({ isSetup, isRemoteNewer }) => !isSetup || isRemoteNewer)) return manifest;
  yield* put(operationProgressed({ phase: 'setupChoice', progress: 1 }));
  return { ...manifest, replacesSetup: (yield* take(setupChosen)).payload === 'backup' };
}

function* completeRestore(): SagaGenerator<OperationOutcome> {
  try {
    if (!(yield* applyCommittedRestore())) return 'skipped';
    yield* put(failureChanged(null));
    return 'completed';
  } catch (error) {
    return yield* reportFailure('restoreUnfinished', error);
  }
}

/** Completes a restore that was interrupted after its commit, and discards a download that cannot be continued. */
export function* resumeRestore(): SagaGenerator<OperationOutcome> {
  return yield* runExclusively('apply', completeRestore);
}

export function* runRestore(): SagaGenerator<OperationOutcome> {
  try {
    return yield* runExclusively('download', function* () {
      const resumedOutcome = yield* completeRestore();
      if (resumedOutcome !== 'skipped') return resumedOutcome;
      yield* put(failureChanged(null));
      const manifest = yield* runCancellable(prepareRestore);
      yield* manifest ? commitRestore(manifest) : clearStaging();
      return yield* completeRestore();
    });
  } catch (error) {
    yield* resumeRestore();
    return yield* reportFailure(error instanceof UnreadableBackupError ? 'restoreUnreadable' : 'restoreFailed', error);
  }
}

export function* deleteCloudData(): SagaGenerator<void> {
  yield* put(operationCancelled());
  yield* runExclusively('delete', function* () {
    yield* requestEndpoint('deleteBackup');
    yield* put(backupDeleted());
    yield* put(lastBackupTimeChanged(null));
    if (!(yield* readManifest())) yield* clearStaging();
  });
}
