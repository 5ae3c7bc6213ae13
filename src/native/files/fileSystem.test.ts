import { fileURLToPath } from 'node:url';
import { createFileSystemService } from './fileSystem';

/** Behaves as the library does on shared storage: it ignores case and overwrites silently. */
function createService(initialPaths, overrides = () => ({})) {
  const paths = new Set(initialPaths);
  const findPath = path => [...paths].find(candidate => candidate.toLowerCase() === path.toLowerCase());
  const library = {
    exists: async path => findPath(path) !== undefined,
    unlink: async path => paths.delete(findPath(path)),
    writeFile: async uri => paths.add(fileURLToPath(uri)),
    ...overrides(paths),
  };
  const nativeModule = {
    async movePath(sourcePath, path) {
      if (findPath(path)) throw Object.assign(new Error(path), { code: 'FileAlreadyExistsException' });
      paths.delete(findPath(sourcePath));
      paths.add(path);
    },
  };
  return { paths, service: createFileSystemService(library, nativeModule) };
}

it.each([
  ['writeFile', ['/B', '', 'utf8']],
  ['movePath', ['/a', '/B']],
])('%s never overwrites', async (method, methodArguments) => {
  const { paths, service } = createService(['/a', '/b']);
  await expect(service[method](...methodArguments)).rejects.toMatchObject({ code: 'alreadyExists' });
  expect([...paths]).toEqual(['/a', '/b']);
});

it.each([
  ['writeFile', ['/b', '', 'utf8'], ['/a', '/b']],
  ['movePath', ['/a', '/b'], ['/b']],
])('the second of two concurrent %s calls fails and keeps the file', async (method, methodArguments, expectedPaths) => {
  const { paths, service } = createService(['/a']);
  const results = await Promise.allSettled([service[method](...methodArguments), service[method](...methodArguments)]);
  expect(results).toMatchObject([{ status: 'fulfilled' }, { reason: { code: 'alreadyExists' } }]);
  expect([...paths]).toEqual(expectedPaths);
});

it('removes the partial file when the disk fills during a write', async () => {
  const { paths, service } = createService(['/a'], paths => ({
    async writeFile(uri) {
      paths.add(fileURLToPath(uri));
      throw new Error('write failed: ENOSPC (No space left on device)');
    },
  }));
  await expect(service.writeFile('/b', '', 'utf8')).rejects.toMatchObject({ code: 'diskFull' });
  expect([...paths]).toEqual(['/a']);
});

it.each([
  ['readChunk', 'read'],
  ['readFile', 'readFile'],
  ['writeFile', 'writeFile'],
])('%s encodes the URI delimiters in a file name', async (method, libraryMethod) => {
  const openFile = jest.fn().mockResolvedValue('');
  await createService([], () => ({ [libraryMethod]: openFile })).service[method]('/cache/10:30 #1 50%?.txt');
  expect(openFile.mock.calls[0][0]).toBe('file:/cache/10%3A30%20%231%2050%25%3F.txt');
});

it('changes only the case of a name', async () => {
  const { paths, service } = createService(['/notes']);
  await service.movePath('/notes', '/Notes');
  expect([...paths]).toEqual(['/Notes']);
});

it('rejects a deletion that left the file', async () => {
  const { service } = createService(['/a'], () => ({ unlink: async () => undefined }));
  await expect(service.removePath('/a')).rejects.toMatchObject({ code: 'permissionDenied' });
});

it('reads the errno inside an ENOENT message', async () => {
  const error = new Error("ENOENT: /a: open failed: EACCES (Permission denied), open '/a'");
  const { service } = createService(['/a'], () => ({ readFile: () => Promise.reject(error) }));
  await expect(service.readFile('/a', 'utf8')).rejects.toMatchObject({ code: 'permissionDenied' });
});

it('rejects makeDirectory with the cause of its failure', async () => {
  const error = Object.assign(new Error('/a: Read-only file system'), { code: 'FileSystemException' });
  const service = createFileSystemService({}, { makeDirectory: () => Promise.reject(error) });
  await expect(service.makeDirectory('/a')).rejects.toMatchObject({ code: 'permissionDenied' });
});

it('reports the progress of its own copy and cancels it by id', async () => {
  const listeners = new Set();
  const rejectionsById = new Map();
  const nativeModule = {
    onCopyProgress: listener => listeners.add(listener) && { remove: () => listeners.delete(listener) },
    copyFile: copyId => new Promise((_resolve, reject) => rejectionsById.set(copyId, reject)),
    cancelCopy: copyId => rejectionsById.get(copyId)(new Error('cancelled')),
  };
  const controller = new AbortController();
  const onProgress = jest.fn();
  const copy = createFileSystemService({}, nativeModule).copyFile('/a', '/b', {
    signal: controller.signal,
    onProgress,
  });
  for (const copyId of ['other', ...rejectionsById.keys()])
    listeners.forEach(listener => listener({ copyId, copiedBytes: 7 }));
  controller.abort();
  await expect(copy).rejects.toMatchObject({ code: 'failed' });
  expect(onProgress.mock.calls).toEqual([[7]]);
  expect(listeners.size).toBe(0);
});
