import { buffers, channel } from 'redux-saga';
import { call, cancel, put, race, select, take, takeEvery, type SagaGenerator } from 'typed-redux-saga';
import { MAX_DOCUMENT_BYTES } from '../../../contracts/viewerLimits';
import { getFileCategory } from '../../domain/files/categories';
import { hasFileErrorCode } from '../../domain/files/errors';
import { getFileName, getParentPath, isWithinDirectory } from '../../domain/files/paths';
import {
  runDeletions,
  runTransfers,
  type OperationControl,
  type OperationOutcome,
  type TransferKind,
} from '../../domain/files/transfer';
import type { DirectoryEntry, FileInfo } from '../../services/files/fileSystem';
import { openOtherApp } from '../documents/sagas';
import { getServices } from '../effects';
import { navigationRequested } from '../navigation/routes';
import { getTranslator } from '../settings/localization';
import { toastShown } from '../toasts/slice';
import { planTransfers } from './planning';
import {
  filesChanged,
  operationCancelled,
  operationEnded,
  operationProgressed,
  selectIsOperationRunning,
  type FileOperation,
  type OperationKind,
} from './slice';

const EXPLAINED_CODES = ['alreadyExists', 'diskFull', 'notFound', 'permissionDenied'] as const;

/** Returns the user's message for `error`, and logs an error that has no specific message. */
export function* describeFileError(error: unknown): SagaGenerator<string> {
  const code = EXPLAINED_CODES.find(candidate => hasFileErrorCode(error, candidate));
  if (!code) (yield* getServices()).logger.logError('access a file', error);
  return (yield* getTranslator('files'))(`errors.${code ?? 'failed'}`);
}

function* describeOutcome(
  kind: OperationKind,
  { completedCount, failures }: OperationOutcome,
  isCancelled: boolean,
): SagaGenerator<string> {
  const t = yield* getTranslator('files');
  const [failure] = failures;
  const sentences: string[] = [];
  if (isCancelled) sentences.push(t('cancelled'));
  if (completedCount > 0) sentences.push(t(`completed.${kind}`, { count: completedCount }));
  if (failure) {
    sentences.push(
      t(`failed.${kind}`, { count: failures.length, name: failure.name }),
      yield* describeFileError(failure.error),
    );
  }
  return sentences.join(' ') || t('nothingChanged');
}

/** Runs one operation at a time. It outlives the screen, and ends early on `operationCancelled`. */
function* runOperation(
  kind: OperationKind,
  executeOperation: (control: OperationControl) => SagaGenerator<OperationOutcome>,
): SagaGenerator<void> {
  if (yield* select(selectIsOperationRunning)) return;
  const controller = new AbortController();
  const updates = channel<FileOperation>(buffers.sliding(1));
  const watchers = [
    yield* takeEvery(operationCancelled, () => controller.abort()),
    yield* takeEvery(updates, operation => put(operationProgressed(operation))),
  ];
  let reportedPercent = -1;

  function onProgress(progress: number, currentName: string): void {
    const percent = Math.floor(progress * 100);
    if (percent !== reportedPercent) updates.put({ kind, percent, currentName });
    reportedPercent = percent;
  }

  yield* put(operationProgressed({ kind, percent: 0, currentName: '' }));
  let text: string;
  try {
    const outcome = yield* executeOperation({ signal: controller.signal, onProgress });
    text = yield* describeOutcome(kind, outcome, controller.signal.aborted);
  } catch (error) {
    text = yield* describeFileError(error);
  }
  yield* cancel(watchers);
  yield* put(operationEnded());
  yield* put(toastShown({ text }));
}

export function isValidDestination(sources: readonly DirectoryEntry[], directoryPath: string): boolean {
  return !sources.some(source => source.isDirectory && isWithinDirectory(directoryPath, source.path));
}

export function* transferEntries(
  kind: TransferKind,
  sources: readonly DirectoryEntry[],
  directoryPath: string,
): SagaGenerator<void> {
  const { fileSystem } = yield* getServices();
  if (!isValidDestination(sources, directoryPath)) {
    yield* put(toastShown({ text: (yield* getTranslator('files'))('destinationInsideSource') }));
    return;
  }
  yield* runOperation(kind, function* (control) {
    const { plan } = yield* race({
      plan: call(planTransfers, kind, sources, directoryPath),
      cancellation: take(operationCancelled),
    });
    const outcome = yield* call(runTransfers, fileSystem, kind, plan?.transfers ?? [], control);
    if (plan && kind === 'move') {
      // The removal fails for a directory that still holds a skipped or failed entry.
      for (const path of plan.mergedPaths)
        yield* call(() => Promise.allSettled([fileSystem.removeEmptyDirectory(path)]));
    }
    return outcome;
  });
}

export function* deleteEntries(entries: readonly DirectoryEntry[]): SagaGenerator<void> {
  const { fileSystem } = yield* getServices();
  yield* runOperation('delete', control => call(runDeletions, fileSystem, entries, control));
}

export function* applyFileChange(changeFiles: () => Promise<void>): SagaGenerator<void> {
  try {
    yield* call(changeFiles);
  } catch (error) {
    yield* put(toastShown({ text: yield* describeFileError(error) }));
  }
  yield* put(filesChanged());
}

export function* createDirectory(path: string): SagaGenerator<void> {
  const { fileSystem } = yield* getServices();
  yield* applyFileChange(() => fileSystem.makeDirectory(path));
}

export function* renameEntry(path: string, name: string): SagaGenerator<void> {
  const { fileSystem } = yield* getServices();
  if (name !== getFileName(path))
    yield* applyFileChange(() => fileSystem.movePath(path, `${getParentPath(path)}/${name}`));
}

/** Android's package installer ignores an app that lacks `REQUEST_INSTALL_PACKAGES`. */
export function canOpenInOtherApp(path: string): boolean {
  return getFileCategory(path) !== 'installer';
}

export function* openFileInOtherApp(path: string): SagaGenerator<void> {
  const { mediaLibrary } = yield* getServices();
  yield* openOtherApp(() => mediaLibrary.openInOtherApp(path));
}

export function* shareFiles(paths: string[]): SagaGenerator<void> {
  const { system } = yield* getServices();
  yield* openOtherApp(() => system.shareFiles(paths));
}

/** Opens the viewer, or another app for a file over the viewer's size limit. */
export function* openFile({ path, size }: FileInfo): SagaGenerator<void> {
  if (size > MAX_DOCUMENT_BYTES && canOpenInOtherApp(path)) yield* openFileInOtherApp(path);
  else yield* put(navigationRequested({ name: 'Viewer', params: { path } }));
}
