import type { DirectoryEntry, FileSystemService } from '../../services/files/fileSystem';
import { isSameVersion, listTree, sumSizes } from './entries';
import { hasFileErrorCode } from './errors';
import { getVolumeRoot } from './paths';

export type TransferKind = 'copy' | 'move';

export interface Transfer {
  source: DirectoryEntry;
  /** A path that does not exist. */
  destinationPath: string;
  /** The file that is replaced with `destinationPath` once that is complete. */
  replacedPath?: string;
}

export interface OperationControl {
  signal: AbortSignal;
  /** `progress` is from 0 to 1, and `name` is that of the current entry. */
  onProgress: (progress: number, name: string) => void;
}

export interface OperationOutcome {
  completedCount: number;
  failures: { name: string; error: unknown }[];
}

/** The cost of creating or deleting an entry, in bytes of copying. */
const ENTRY_WEIGHT = 100_000;

interface Step {
  name: string;
  weight: number;
  /** `reportWeight` takes the completed part of `weight`. */
  runStep: (reportWeight: (completedWeight: number) => void) => Promise<void>;
}

export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('the operation was cancelled');
}

export function listSubtree(
  fileSystem: FileSystemService,
  root: DirectoryEntry,
  signal: AbortSignal,
): Promise<DirectoryEntry[]> {
  return listTree([root], directory => {
    throwIfAborted(signal);
    return fileSystem.listDirectory(directory.path);
  });
}

/** Prepares a step for each item, then runs the steps in order. A failure affects only its own item. */
async function runSteps<Item>(
  items: readonly Item[],
  getName: (item: Item) => string,
  prepareStep: (item: Item) => Promise<Omit<Step, 'name'>>,
  { signal, onProgress }: OperationControl,
): Promise<OperationOutcome> {
  const outcome: OperationOutcome = { completedCount: 0, failures: [] };
  const steps: Step[] = [];

  async function recordFailure(name: string, operation: () => Promise<unknown>): Promise<void> {
    try {
      if (!signal.aborted) await operation();
    } catch (error) {
      if (!signal.aborted) outcome.failures.push({ name, error });
    }
  }

  for (const item of items) {
    const name = getName(item);
    await recordFailure(name, async () => steps.push({ name, ...(await prepareStep(item)) }));
  }
  const totalWeight = steps.reduce((sum, step) => sum + step.weight, 0);
  let baseWeight = 0;
  for (const { name, weight, runStep } of steps) {
    const reportWeight = (completedWeight: number): void =>
      onProgress((baseWeight + completedWeight) / totalWeight, name);
    await recordFailure(name, async () => {
      reportWeight(0);
      await runStep(reportWeight);
      outcome.completedCount++;
    });
    baseWeight += weight;
  }
  return outcome;
}

function removeEntry(fileSystem: FileSystemService, { path, isDirectory }: DirectoryEntry): Promise<void> {
  return isDirectory ? fileSystem.removeEmptyDirectory(path) : fileSystem.removePath(path);
}

/** Copies all of `tree`, whose first entry is its root, or nothing. */
async function copyTree(
  fileSystem: FileSystemService,
  tree: readonly DirectoryEntry[],
  { source, destinationPath }: Transfer,
  signal: AbortSignal,
  reportWeight: (completedWeight: number) => void,
): Promise<void> {
  const createdEntries: DirectoryEntry[] = [];
  let completedWeight = 0;
  const onProgress = (copiedBytes: number): void => reportWeight(completedWeight + copiedBytes);
  try {
    for (const entry of tree) {
      throwIfAborted(signal);
      const path = destinationPath + entry.path.slice(source.path.length);
      if (entry.isDirectory) await fileSystem.makeDirectory(path);
      else await fileSystem.copyFile(entry.path, path, { signal, onProgress });
      createdEntries.push({ ...entry, path });
      reportWeight((completedWeight += ENTRY_WEIGHT + entry.size));
    }
  } catch (error) {
    // A copy is the only one left if another app has deleted its source in the meantime.
    for (let index = createdEntries.length - 1; index >= 0; index--) {
      if (await fileSystem.exists(tree[index]!.path))
        await Promise.allSettled([removeEntry(fileSystem, createdEntries[index]!)]);
    }
    throw error;
  }
}

/** Deletes the source of a move. It deletes nothing if `tree` has a new or changed entry, and never a changed file. */
async function removeCopiedTree(fileSystem: FileSystemService, tree: readonly DirectoryEntry[]): Promise<void> {
  const copiedEntries = new Map(tree.map(entry => [entry.path, entry]));

  function assertCopied(entry: DirectoryEntry): void {
    const copiedEntry = copiedEntries.get(entry.path);
    if (!copiedEntry || (!entry.isDirectory && !isSameVersion(entry, copiedEntry))) {
      throw new Error(`${entry.path} changed during the move`);
    }
  }

  const currentTree = await listTree(tree.slice(0, 1), directory => fileSystem.listDirectory(directory.path));
  currentTree.forEach(assertCopied);
  for (const entry of currentTree.reverse()) {
    assertCopied(await fileSystem.stat(entry.path));
    await removeEntry(fileSystem, entry);
  }
}

/** A move to another volume deletes a source only after all of it has been copied. */
export function runTransfers(
  fileSystem: FileSystemService,
  kind: TransferKind,
  transfers: readonly Transfer[],
  control: OperationControl,
): Promise<OperationOutcome> {
  async function prepareStep(transfer: Transfer): Promise<Omit<Step, 'name'>> {
    const { source, destinationPath, replacedPath } = transfer;
    const isRename = kind === 'move' && getVolumeRoot(source.path) === getVolumeRoot(destinationPath);
    const tree = isRename ? [] : await listSubtree(fileSystem, await fileSystem.stat(source.path), control.signal);
    return {
      weight: sumSizes(tree) + ENTRY_WEIGHT * Math.max(1, tree.length),
      async runStep(reportWeight) {
        if (isRename) await fileSystem.movePath(source.path, destinationPath);
        else await copyTree(fileSystem, tree, transfer, control.signal, reportWeight);
        if (replacedPath !== undefined) {
          await fileSystem.removePath(replacedPath);
          await fileSystem.movePath(destinationPath, replacedPath);
        }
        if (kind === 'move') await removeCopiedTree(fileSystem, tree);
      },
    };
  }
  return runSteps(transfers, transfer => transfer.source.name, prepareStep, control);
}

export function runDeletions(
  fileSystem: FileSystemService,
  entries: readonly DirectoryEntry[],
  control: OperationControl,
): Promise<OperationOutcome> {
  async function prepareStep(root: DirectoryEntry): Promise<Omit<Step, 'name'>> {
    const tree = (await listSubtree(fileSystem, root, control.signal)).reverse();
    return {
      weight: tree.length,
      async runStep(reportWeight) {
        for (const [index, entry] of tree.entries()) {
          throwIfAborted(control.signal);
          await removeEntry(fileSystem, entry).catch((error: unknown) => {
            if (!hasFileErrorCode(error, 'notFound')) throw error;
          });
          reportWeight(index + 1);
        }
      },
    };
  }
  return runSteps(entries, entry => entry.name, prepareStep, control);
}
