import { FileSearchIndex } from '../../domain/files/fileSearchIndex';
import type { FileIndexService } from '../../services/files/fileIndex';

const PAGE_SIZE = 500;
const MAX_SLICE_MS = 5;
const ITEMS_PER_CLOCK_READ = 16;

/** Calls `visitItem` for each item, and yields to the event loop after every `MAX_SLICE_MS` of work. */
async function visitInSlices<Item>(items: readonly Item[], visitItem: (item: Item) => void): Promise<void> {
  let sliceStartedAt = Date.now();
  for (let index = 0; index < items.length; index++) {
    visitItem(items[index]!);
    if ((index + 1) % ITEMS_PER_CLOCK_READ === 0 && Date.now() - sliceStartedAt >= MAX_SLICE_MS) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      sliceStartedAt = Date.now();
    }
  }
}

/**
 * Returns a function that resolves to the up-to-date search index of `service`. Its first call builds the index.
 * A change is only recorded when it is emitted and is applied by the next call, so an idle phone does no indexing.
 */
export function createIndexLoader(service: FileIndexService): () => Promise<FileSearchIndex> {
  const index = new FileSearchIndex();
  const changedIds = new Set<number>();
  let needsFullScan = true;
  let pendingUpdate: Promise<FileSearchIndex> | null = null;

  service.onChange(({ ids }) => {
    if (!needsFullScan) ids?.forEach(id => changedIds.add(id));
    if (!ids || changedIds.size > PAGE_SIZE) needsFullScan = true;
  });

  async function scanAllFiles(): Promise<void> {
    const listedIds = new Set<number>();
    let files = await service.listFiles(0, PAGE_SIZE);
    while (files.length > 0) {
      await visitInSlices(files, file => {
        listedIds.add(file.id);
        index.setFile(file);
      });
      files = await service.listFiles(files[files.length - 1]!.id, PAGE_SIZE);
    }
    await visitInSlices(index.listIds(), id => listedIds.has(id) || index.removeFile(id));
  }

  async function refreshFiles(ids: number[]): Promise<void> {
    const filesById = new Map((await service.getFiles(ids)).map(file => [file.id, file]));
    await visitInSlices(ids, id => {
      const file = filesById.get(id);
      if (file) index.setFile(file);
      else index.removeFile(id);
    });
  }

  async function applyChanges(): Promise<FileSearchIndex> {
    const ids = needsFullScan ? null : [...changedIds];
    needsFullScan = false;
    changedIds.clear();
    try {
      if (!ids) await scanAllFiles();
      else if (ids.length > 0) await refreshFiles(ids);
    } catch (error) {
      needsFullScan = true;
      throw error;
    }
    return index;
  }

  return () => (pendingUpdate = pendingUpdate ? pendingUpdate.then(applyChanges, applyChanges) : applyChanges());
}
