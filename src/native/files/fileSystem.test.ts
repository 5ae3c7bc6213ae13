import { createFileSystemService } from './fileSystem';

/** Behaves as the library does on shared storage: it ignores case and overwrites silently. */
function createService(initialPaths, overrides = () => ({})) {
  const paths = new Set(initialPaths);
  const findPath = path => [...paths].find(candidate => candidate.toLowerCase() === path.toLowerCase());
  const library = {
    exists: async path => findPath(path) !== undefined,
    unlink: async path => paths.delete(findPath(path)),
    writeFile: async path => paths.add(path),
    copyFile: async (_sourcePath, path) => paths.add(path),
    moveFile: async (sourcePath, path) => paths.delete(findPath(sourcePath)) && paths.add(path),
    ...overrides(paths),
  };
  return { paths, service: createFileSystemService(library, {}) };
}

it.each([
  ['writeFile', ['/B', '', 'utf8']],
  ['copyFile', ['/a', '/B']],
  ['movePath', ['/a', '/B']],
])('%s never overwrites', async (method, methodArguments) => {
  const { paths, service } = createService(['/a', '/b']);
  await expect(service[method](...methodArguments)).rejects.toMatchObject({ code: 'alreadyExists' });
  expect([...paths]).toEqual(['/a', '/b']);
});

it('keeps the source and removes the partial destination when the disk fills during a move', async () => {
  const { paths, service } = createService(['/a'], paths => ({
    async moveFile(_sourcePath, path) {
      paths.add(path);
      throw new Error('write failed: ENOSPC (No space left on device)');
    },
  }));
  await expect(service.movePath('/a', '/sd/a')).rejects.toMatchObject({ code: 'diskFull' });
  expect([...paths]).toEqual(['/a']);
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
