import { createFakePhone } from '../../../dev/fakes';
import { getFileName } from '../../domain/files/paths';
import { createIndexLoader } from './indexLoader';

const createFiles = count => Array.from({ length: count }, (_, index) => ({ path: `Scans/page ${index}.png` }));
const listNames = index =>
  index
    .listRecentFiles(10)
    .map(file => getFileName(file.path))
    .sort();

function createLoader(files) {
  const { fileIndex, fileSystem } = createFakePhone();
  fileSystem.replaceFiles(files);
  const listFiles = jest.fn(fileIndex.listFiles);
  return { fileIndex, fileSystem, listFiles, loadIndex: createIndexLoader({ ...fileIndex, listFiles }) };
}

it('reads every page once for concurrent callers, and yields to timers while it indexes', async () => {
  const { listFiles, loadIndex } = createLoader(createFiles(1200));
  expect(listFiles).not.toHaveBeenCalled();
  let elapsedMs = 0;
  const nowSpy = jest.spyOn(Date, 'now').mockImplementation(() => elapsedMs++);
  const timerCallback = jest.fn();
  setTimeout(timerCallback, 0);
  const [index] = await Promise.all([loadIndex(), loadIndex()]);
  nowSpy.mockRestore();
  expect(index.listIds()).toHaveLength(1200);
  expect(listFiles.mock.calls.map(([afterId]) => afterId)).toEqual([0, 500, 1000, 1200]);
  expect(timerCallback).toHaveBeenCalled();
});

it('applies additions, renames and deletions without another scan', async () => {
  const { fileSystem, listFiles, loadIndex } = createLoader([{ path: 'a.txt' }, { path: 'b.txt' }]);
  await loadIndex();
  listFiles.mockClear();
  fileSystem.addFiles([{ path: 'c.txt' }]);
  await fileSystem.movePath('/storage/emulated/0/a.txt', '/storage/emulated/0/d.txt');
  await fileSystem.removePath('/storage/emulated/0/b.txt');
  expect(listNames(await loadIndex())).toEqual(['c.txt', 'd.txt']);
  expect(listFiles).not.toHaveBeenCalled();
});

it('scans again after a bulk change and drops the files that are gone', async () => {
  const { fileSystem, loadIndex } = createLoader(createFiles(600));
  await loadIndex();
  fileSystem.replaceFiles([{ path: 'a.txt' }]);
  expect(listNames(await loadIndex())).toEqual(['a.txt']);
});

it('keeps a change that arrives during the scan', async () => {
  const { fileIndex, fileSystem, listFiles, loadIndex } = createLoader([{ path: 'a.txt' }]);
  listFiles.mockImplementationOnce(async (afterId, limit) => {
    const files = await fileIndex.listFiles(afterId, limit);
    await fileSystem.removePath(files[0].path);
    return files;
  });
  await loadIndex();
  expect(listNames(await loadIndex())).toEqual([]);
});

it('retries after a failed scan', async () => {
  const { listFiles, loadIndex } = createLoader([{ path: 'a.txt' }]);
  listFiles.mockRejectedValueOnce(new Error('provider died'));
  await expect(loadIndex()).rejects.toThrow('provider died');
  expect(listNames(await loadIndex())).toEqual(['a.txt']);
});
