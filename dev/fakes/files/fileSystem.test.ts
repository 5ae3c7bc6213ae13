import { createFakePhone } from '..';
import { hasFileErrorCode } from '../../../src/domain/files/errors';
import { STORAGE_ROOT } from './fileTree';

const toPath = relativePath => `${STORAGE_ROOT}/${relativePath}`;

it('writes, appends, copies and moves a directory with its contents', async () => {
  const { fileSystem } = createFakePhone();
  await fileSystem.makeDirectory(toPath('a/b'));
  await fileSystem.writeFile(toPath('a/b/x.txt'), 'añ', 'utf8');
  await fileSystem.appendFile(toPath('a/b/x.txt'), btoa('o'), 'base64');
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
  ['diskFull', 'b.txt', phone => phone.fileSystem.isDiskFull.set(true)],
  ['permissionDenied', 'b.txt', phone => phone.permissions.setStatus('files', 'denied')],
])('rejects a copy with %s', async (code, destination, preparePhone) => {
  const phone = createFakePhone();
  phone.fileSystem.replaceFiles([{ path: 'a.txt', size: 5 }]);
  preparePhone(phone);
  const error = await phone.fileSystem.copyFile(toPath('a.txt'), toPath(destination)).catch(reason => reason);
  expect(hasFileErrorCode(error, code)).toBe(true);
});
