import { call, put, take, type SagaGenerator } from 'typed-redux-saga';
import { collectNames, createUniqueName } from '../../domain/files/entryNames';
import type { Transfer, TransferKind } from '../../domain/files/transfer';
import type { DirectoryEntry } from '../../services/files/fileSystem';
import { getServices } from '../effects';
import { conflictFound, conflictResolved, type ConflictResolution, type NameConflict } from './slice';

interface TransferPlan {
  transfers: Transfer[];
  /** The source directories whose contents go into existing directories, deepest first. */
  mergedPaths: string[];
}

export function listResolutions({ source, existing }: NameConflict): ConflictResolution[] {
  if (source.isDirectory !== existing.isDirectory) return ['keepBoth', 'skip'];
  // Merging a directory into its ancestor could make one path both a source and a destination.
  if (source.path.startsWith(`${existing.path}/`)) return ['keepBoth', 'skip'];
  return ['keepBoth', source.isDirectory ? 'merge' : 'replace', 'skip'];
}

/** Asks the user about every name conflict. It changes no file. */
export function* planTransfers(
  kind: TransferKind,
  rootSources: readonly DirectoryEntry[],
  rootPath: string,
): SagaGenerator<TransferPlan> {
  const { fileSystem } = yield* getServices();
  const plan: TransferPlan = { transfers: [], mergedPaths: [] };
  const defaultResolutions: ConflictResolution[] = [];

  function* resolveConflict(conflict: NameConflict): SagaGenerator<ConflictResolution> {
    if (conflict.source.path.toLowerCase() === conflict.existing.path.toLowerCase())
      return kind === 'copy' ? 'keepBoth' : 'skip';
    const defaultResolution = defaultResolutions.find(resolution => listResolutions(conflict).includes(resolution));
    if (defaultResolution) return defaultResolution;
    yield* put(conflictFound(conflict));
    const { resolution, appliesToAll } = (yield* take(conflictResolved)).payload;
    if (appliesToAll) defaultResolutions.push(resolution);
    return resolution;
  }

  function* planDirectory(
    sources: readonly DirectoryEntry[],
    directoryPath: string,
    hasMoreSources: boolean,
  ): SagaGenerator<void> {
    const existingEntries = yield* call(fileSystem.listDirectory, directoryPath);
    const existingByName = new Map(existingEntries.map(entry => [entry.name.toLowerCase(), entry]));
    const takenNames = collectNames(existingEntries);
    const sourcePaths = new Set(sources.map(source => source.path));
    for (const [index, source] of sources.entries()) {
      const existing = existingByName.get(source.name.toLowerCase());
      const hasMore = hasMoreSources || index < sources.length - 1;
      // Sources from several directories can share a name. One source never replaces another.
      const isConflict = existing && (existing.path === source.path || !sourcePaths.has(existing.path));
      const resolution = isConflict ? yield* resolveConflict({ source, existing, hasMore }) : 'keepBoth';
      if (existing && resolution === 'merge') {
        yield* planDirectory(yield* call(fileSystem.listDirectory, source.path), existing.path, hasMore);
        plan.mergedPaths.push(source.path);
      } else if (resolution !== 'skip') {
        const name = createUniqueName(source, takenNames);
        takenNames.add(name.toLowerCase());
        const replacedPath = resolution === 'replace' ? existing?.path : undefined;
        if (replacedPath) existingByName.delete(source.name.toLowerCase());
        plan.transfers.push({ source, destinationPath: `${directoryPath}/${name}`, replacedPath });
      }
    }
  }

  yield* planDirectory(rootSources, rootPath, false);
  return plan;
}
