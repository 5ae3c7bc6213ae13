import { lightFormat } from 'date-fns/lightFormat';
import { call, put, select, type SagaGenerator } from 'typed-redux-saga';
import { getFileCategory } from '../../domain/files/categories';
import { collectNames, createUniqueName } from '../../domain/files/entryNames';
import { getExtension } from '../../domain/files/paths';
import { getPrimaryVolume } from '../../domain/files/volumes';
import { createId } from '../../domain/ids';
import type { DirectoryEntry, FileSystemService } from '../../services/files/fileSystem';
import type { CameraHandle } from '../../services/storage/camera';
import { getServices } from '../effects';
import { applyFileChange, describeFileError } from '../fileManager/sagas';
import { getTranslator } from '../settings/localization';
import { toastShown } from '../toasts/slice';
import {
  captureAdded,
  captureRemoved,
  publishingEnded,
  publishingStarted,
  recordingRecoveryStarted,
  selectCaptures,
  selectHasRecoveredRecordings,
  selectPublishingPaths,
} from './slice';

const CAPTURE_DIRECTORY = 'DCIM/Camera';
const RESERVED_BYTES = 100_000_000;
const MIN_VIDEO_BYTES = 10_000_000;

/** Captures wait here until they are in shared storage. Unlike the cache, nothing empties it. */
function getPendingDirectory(fileSystem: FileSystemService): string {
  return `${fileSystem.getDirectories().appFiles}/pendingCaptures`;
}

/** Not in the cache, from which Android can delete a recording in progress when space runs low. */
function getRecordingDirectory(fileSystem: FileSystemService): string {
  return `${fileSystem.getDirectories().appFiles}/recordings`;
}

async function listCaptures(fileSystem: FileSystemService, directoryPath: string): Promise<DirectoryEntry[]> {
  return (await fileSystem.exists(directoryPath)) ? fileSystem.listDirectory(directoryPath) : [];
}

function* publishCapture(path: string): SagaGenerator<void> {
  if ((yield* select(selectPublishingPaths)).includes(path)) return;
  const { fileSystem, mediaLibrary } = yield* getServices();
  yield* put(publishingStarted(path));
  try {
    // A concurrent call may have published `path` after the caller listed it.
    if (yield* call(fileSystem.exists, path)) {
      const capture = yield* call(fileSystem.stat, yield* call(mediaLibrary.publishFile, path, CAPTURE_DIRECTORY));
      yield* call(fileSystem.removePath, path);
      yield* put(captureAdded(capture));
    }
    yield* put(publishingEnded({ path, hasFailed: false }));
  } catch (error) {
    const t = yield* getTranslator('camera');
    yield* put(publishingEnded({ path, hasFailed: true }));
    yield* put(toastShown({ text: t('keptPrivately', { reason: yield* describeFileError(error) }) }));
  }
}

/** Moves the photo or video at `sourcePath` to shared storage. */
export function* saveCapture(sourcePath: string): SagaGenerator<void> {
  const { clock, fileSystem } = yield* getServices();
  const directoryPath = getPendingDirectory(fileSystem);
  const prefix = getFileCategory(sourcePath) === 'video' ? 'VID' : 'IMG';
  const name = `${prefix}_${lightFormat(clock.getNow(), 'yyyyMMdd_HHmmss')}.${getExtension(sourcePath)}`;
  yield* call(fileSystem.makeDirectory, directoryPath);
  const takenNames = collectNames(yield* call(fileSystem.listDirectory, directoryPath));
  const path = `${directoryPath}/${createUniqueName({ name, isDirectory: false }, takenNames)}`;
  yield* call(fileSystem.movePath, sourcePath, path);
  yield* publishCapture(path);
}

/** Saves the recordings during which an earlier process ended. It runs once, before this process records. */
function* recoverRecordings(): SagaGenerator<void> {
  if (yield* select(selectHasRecoveredRecordings)) return;
  yield* put(recordingRecoveryStarted());
  const { fileSystem } = yield* getServices();
  for (const { path, size } of yield* call(listCaptures, fileSystem, getRecordingDirectory(fileSystem))) {
    if (size > 0) yield* saveCapture(path);
    else yield* call(fileSystem.removePath, path);
  }
}

/** Publishes the captures that a full disk or the end of the process left in private storage. */
export function* publishPendingCaptures(): SagaGenerator<void> {
  const { fileSystem } = yield* getServices();
  yield* recoverRecordings();
  for (const { path } of yield* call(listCaptures, fileSystem, getPendingDirectory(fileSystem)))
    yield* publishCapture(path);
}

export function* pruneCaptures(): SagaGenerator<void> {
  const { fileSystem } = yield* getServices();
  for (const { path } of yield* select(selectCaptures)) {
    if (!(yield* call(fileSystem.exists, path))) yield* put(captureRemoved(path));
  }
}

export function* deleteCapture(path: string): SagaGenerator<void> {
  const { fileSystem } = yield* getServices();
  yield* applyFileChange(() => fileSystem.removePath(path));
  yield* pruneCaptures();
}

export function* recordVideo(camera: CameraHandle, stopSignal: AbortSignal): SagaGenerator<void> {
  const { fileSystem } = yield* getServices();
  const pathWithoutExtension = `${getRecordingDirectory(fileSystem)}/${createId()}`;
  // Publishing copies the recording, so it may fill only half of the free space.
  const maxByteCount = ((yield* call(getPrimaryVolume, fileSystem)).freeBytes - RESERVED_BYTES) / 2;
  if (maxByteCount < MIN_VIDEO_BYTES)
    yield* put(toastShown({ text: (yield* getTranslator('files'))('errors.diskFull') }));
  else if (!stopSignal.aborted)
    yield* saveCapture(yield* call(camera.recordVideo, { pathWithoutExtension, maxByteCount, stopSignal }));
}
