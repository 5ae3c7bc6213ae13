import { createFakePhone } from '..';
import { hasFileErrorCode } from '../../../src/domain/files/errors';
import { MEMORY_CARD_ROOT, STORAGE_ROOT } from './fileTree';

const toPath = relativePath => `${STORAGE_ROOT}/${relativePath}`;

it('writes, copies and moves a directory with its contents', async () => {
  const { fileSystem } = createFakePhone();
  await fileSystem.makeDirectory(toPath('a/b'));
  await fileSystem.writeFile(toPath('a/b/x.txt'), 'año', 'utf8');
  await fileSystem.copyFile(toPath('a/b/x.txt'), toPath('a/y.txt'));
  await fileSystem.movePath(toPath('a'), toPath('c'));

  expect(await fileSystem.exists(toPath('a/b'))).toBe(false);
  expect(await fileSystem.listDirectory(toPath('c'))).toMatchObject([
    { name: 'b', isDirectory: true },
    { name: 'y.txt', size: 4 },
  ]);
  expect(await fileSystem.readFile(toPath('c/b/x.txt'), 'utf8')).toBe('año');
  expect(await fileSystem.readChunk(toPath('c/y.txt'), 3, 9)).toBe(btoa('o'));
  expect(await fileSystem.hashFile(toPath('c/y.txt'))).toBe(await fileSystem.hashFile(toPath('c/b/x.txt')));
});

it.each([
  ['alreadyExists', 'A.TXT', () => undefined],
  ['notFound', 'missing/b.txt', () => undefined],
  ['permissionDenied', '10:30.txt', () => undefined],
  ['permissionDenied', 'Android/data/b.txt', () => undefined],
  ['failed', 'ñ'.repeat(128), () => undefined],
  ['diskFull', 'b.txt', phone => phone.fileSystem.isDiskFull.set(true)],
  ['permissionDenied', 'b.txt', phone => phone.permissions.setStatus('files', 'denied')],
])('rejects a copy with %s', async (code, destination, preparePhone) => {
  const phone = createFakePhone();
  phone.fileSystem.replaceFiles([{ path: 'a.txt', size: 5 }]);
  preparePhone(phone);
  const error = await phone.fileSystem.copyFile(toPath('a.txt'), toPath(destination)).catch(reason => reason);
  expect(hasFileErrorCode(error, code)).toBe(true);
});

it('keeps the row id within a volume, and moves no directory to another volume', async () => {
  const { fileIndex, fileSystem } = createFakePhone();
  fileSystem.replaceFiles([{ path: 'a/x.txt', modifiedAt: 1999 }]);
  fileSystem.insertMemoryCard();
  const [{ id }] = await fileIndex.listFiles(0, 9);
  await fileSystem.movePath(toPath('a'), toPath('b'));
  await expect(fileSystem.movePath(toPath('b'), `${MEMORY_CARD_ROOT}/b`)).rejects.toMatchObject({ code: 'failed' });
  expect(await fileIndex.listFiles(0, 9)).toEqual([{ id, path: toPath('b/x.txt'), size: 0, modifiedAt: 1000 }]);
});
