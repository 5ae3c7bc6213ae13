import fc from 'fast-check';
import { createFileError, MEMORY_CARD_ROOT, STORAGE_ROOT } from '../../../dev/fakes/files/fileTree';
import { startStorageApp, toPath } from '../../../test/support/storageApp';
import { flushPromises } from '../../../test/support/testApp';
import { listEntries, measureCollections } from './listings';
import { deleteEntries, openFile, renameEntry, transferEntries } from './sagas';
import {
  conflictResolved,
  filePreferencesChanged,
  operationCancelled,
  selectFileOperation,
  selectNameConflict,
} from './slice';

/** `getAnswer` returns the action for each conflict. Resolves to the names that were asked about. */
async function runTransfer(app, kind, sourcePaths, directoryPath, getAnswer) {
  const sources = await Promise.all(sourcePaths.map(path => app.fileSystem.stat(toPath(path))));
  const completion = app.runSaga(transferEntries, kind, sources, toPath(directoryPath));
  const conflictNames = [];
  await flushPromises();
  for (let conflict; (conflict = app.select(selectNameConflict));) {
    conflictNames.push(conflict.source.name);
    await app.dispatch(getAnswer(conflict));
  }
  await completion;
  expect(app.select(selectFileOperation)).toBeNull();
  return conflictNames;
}

const answerWith =
  (resolution, appliesToAll = false) =>
  conflict =>
    conflictResolved({ resolution: conflict.source.isDirectory ? 'merge' : resolution, appliesToAll });

/** Calls `interfere` before the copy with index `copyIndex`. */
function interceptCopy({ fileSystem }, copyIndex, interfere) {
  const { copyFile } = fileSystem;
  let copyCount = 0;
  fileSystem.copyFile = async (...copyArguments) => {
    if (copyCount++ === copyIndex) await interfere();
    return copyFile(...copyArguments);
  };
}

const failWithFullDisk = () => Promise.reject(createFileError('diskFull', ''));
const ALBUM = { 'Album/a.txt': 'a', 'Album/b.txt': 'b', 'Album/Day 2/c.txt': 'c' };

describe('name conflicts', () => {
  it.each([
    ['keepBoth', { 'To/A.txt': 'old', 'To/a (1).txt': 'new' }],
    ['replace', { 'To/A.txt': 'new' }],
    ['skip', { 'To/A.txt': 'old', 'a.txt': 'new' }],
  ])('moves with the resolution %s', async (resolution, expectedTree) => {
    const app = await startStorageApp({ 'a.txt': 'new', 'To/A.txt': 'old' });
    expect(await runTransfer(app, 'move', ['a.txt'], 'To', answerWith(resolution))).toEqual(['a.txt']);
    expect(await app.readTree()).toEqual(expectedTree);
  });

  it('changes nothing when the question is dismissed', async () => {
    const files = { 'a.txt': 'a', 'b.txt': 'new', 'To/b.txt': 'old' };
    const app = await startStorageApp(files);
    await runTransfer(app, 'move', ['a.txt', 'b.txt'], 'To', () => operationCancelled());
    expect(await app.readTree()).toEqual(files);
    expect(app.getToastText()).toBe('Cancelled.');
  });

  it('merges directories and applies one answer to the remaining files', async () => {
    const app = await startStorageApp({
      ...ALBUM,
      'To/Album/a.txt': '1',
      'To/Album/b.txt': '2',
      'To/Album/z.txt': 'z',
    });
    expect(await runTransfer(app, 'move', ['Album'], 'To', answerWith('replace', true))).toEqual([
      'Album',
      expect.stringMatching(/^[ab]\.txt$/),
    ]);
    expect(await app.readTree(toPath('To'))).toEqual({ ...ALBUM, 'Album/z.txt': 'z' });
    expect(await app.fileSystem.exists(toPath('Album'))).toBe(false);
  });

  it('never replaces one source with another', async () => {
    const app = await startStorageApp({ 'x/a.txt': 'x', 'y/a.txt': 'y', 'To/a.txt': 'old' });
    await runTransfer(app, 'move', ['x/a.txt', 'y/a.txt'], 'To', answerWith('replace', true));
    expect(Object.values(await app.readTree(toPath('To'))).sort()).toEqual(['x', 'y']);
  });

  it('numbers a copy in its own directory without asking', async () => {
    const app = await startStorageApp({ 'a.txt': 'a' });
    await runTransfer(app, 'copy', ['a.txt'], STORAGE_ROOT);
    expect(await app.readTree()).toEqual({ 'a.txt': 'a', 'a (1).txt': 'a' });
  });

  it('keeps the replaced file when its replacement cannot be written', async () => {
    const files = { 'a.txt': 'new', 'To/a.txt': 'old' };
    const app = await startStorageApp(files);
    app.fileSystem.isDiskFull.set(true);
    await runTransfer(app, 'copy', ['a.txt'], 'To', answerWith('replace'));
    expect(await app.readTree()).toEqual(files);
  });

  it('does not rename over another file', async () => {
    const app = await startStorageApp({ 'a.txt': 'a', 'b.txt': 'b' });
    await app.runSaga(renameEntry, toPath('a.txt'), 'B.txt');
    expect(await app.readTree()).toEqual({ 'a.txt': 'a', 'b.txt': 'b' });
    expect(app.getToastText()).toBe('That name is already used.');
  });
});

describe('a move to another volume', () => {
  it('reports increasing progress and removes the source', async () => {
    const app = await startStorageApp(ALBUM);
    const percents = new Set();
    app.runtime.store.subscribe(() => percents.add(app.select(selectFileOperation)?.percent));
    await runTransfer(app, 'move', ['Album'], MEMORY_CARD_ROOT);
    expect([...percents].at(-2)).toBe(100);
    expect([...percents]).toEqual([...percents].sort((first, second) => first - second));
    expect(await app.readTree(MEMORY_CARD_ROOT)).toEqual(ALBUM);
    expect(await app.fileSystem.listDirectory(STORAGE_ROOT)).toEqual([]);
  });

  it.each([
    ['“Album” wasn’t moved. There isn’t enough space.', failWithFullDisk],
    ['Cancelled.', app => app.runtime.store.dispatch(operationCancelled())],
  ])('leaves the source intact and no partial copy: %s', async (expectedText, interfere) => {
    const app = await startStorageApp(ALBUM);
    interceptCopy(app, 2, () => interfere(app));
    await runTransfer(app, 'move', ['Album'], MEMORY_CARD_ROOT);
    expect(await app.readTree()).toEqual(ALBUM);
    expect(await app.fileSystem.listDirectory(MEMORY_CARD_ROOT)).toEqual([]);
    expect(app.getToastText()).toBe(expectedText);
  });

  it.each(['Album/a.txt', 'Album/new.txt'])('keeps the source if another app writes %s', async path => {
    const app = await startStorageApp(ALBUM);
    interceptCopy(app, 2, () => app.fileSystem.addFiles([{ path, content: 'edited' }]));
    await runTransfer(app, 'move', ['Album'], MEMORY_CARD_ROOT);
    expect(await app.readTree()).toEqual({ ...ALBUM, [path]: 'edited' });
    expect(await app.readTree(MEMORY_CARD_ROOT)).toEqual(ALBUM);
  });
});

it('loses no content in any transfer that replaces nothing', async () => {
  const directoryArbitrary = fc
    .tuple(fc.constantFrom(STORAGE_ROOT, MEMORY_CARD_ROOT), fc.array(fc.constantFrom('p', 'q'), { maxLength: 3 }))
    .map(([rootPath, names]) => [rootPath, ...names].join('/'));
  const pathArbitrary = fc
    .tuple(directoryArbitrary, fc.constantFrom('a.txt', 'a (1).txt'))
    .map(parts => parts.join('/'));
  const scenarioArbitrary = fc.record({
    paths: fc.uniqueArray(pathArbitrary, { minLength: 8, maxLength: 25 }),
    sourcePath: directoryArbitrary,
    destinationPath: directoryArbitrary,
    kind: fc.constantFrom('copy', 'move'),
    resolution: fc.constantFrom('keepBoth', 'skip'),
    failingCopyIndex: fc.nat(6),
  });
  await fc.assert(
    fc.asyncProperty(
      scenarioArbitrary,
      async ({ paths, sourcePath, destinationPath, kind, resolution, failingCopyIndex }) => {
        const app = await startStorageApp(Object.fromEntries(paths.map(path => [path, path])));
        for (const path of [sourcePath, destinationPath]) await app.fileSystem.makeDirectory(path);
        const sourcePaths = (await app.fileSystem.listDirectory(sourcePath)).map(entry => entry.path);
        interceptCopy(app, failingCopyIndex, failWithFullDisk);
        await runTransfer(app, kind, sourcePaths, destinationPath, answerWith(resolution));
        const contents = Object.values(await app.readTree('/storage'));
        expect((kind === 'move' ? contents : [...new Set(contents)]).sort()).toEqual([...paths].sort());
      },
    ),
    { seed: 7, numRuns: 150 },
  );
});

it('refuses to move a directory into itself', async () => {
  const app = await startStorageApp(ALBUM);
  await runTransfer(app, 'move', ['Album'], 'Album/Day 2');
  expect(await app.readTree()).toEqual(ALBUM);
  expect(app.getToastText()).toBe('A folder can’t go inside itself.');
});

it('deletes the other entries when one is protected', async () => {
  const app = await startStorageApp({ ...ALBUM, 'locked.txt': 'x' });
  const entries = await Promise.all(['locked.txt', 'Album'].map(path => app.fileSystem.stat(toPath(path))));
  jest.spyOn(app.fileSystem, 'removePath').mockRejectedValueOnce(createFileError('permissionDenied', ''));
  await app.runSaga(deleteEntries, entries);
  expect(await app.fileSystem.listDirectory(STORAGE_ROOT)).toEqual([entries[0]]);
  expect(app.getToastText()).toBe('Deleted 1 item. “locked.txt” wasn’t deleted. Android doesn’t allow changes there.');
});

it('lists hidden entries only on request', async () => {
  const app = await startStorageApp({ '.nomedia': '', 'a.txt': '' });
  const listNames = async () =>
    (await app.runSaga(listEntries, { type: 'directory', path: STORAGE_ROOT })).map(entry => entry.name).sort();
  expect(await listNames()).toEqual(['a.txt']);
  await app.dispatch(filePreferencesChanged({ showsHidden: true }));
  expect(await listNames()).toEqual(['.nomedia', 'a.txt']);
});

it('measures collections per volume', async () => {
  const app = await startStorageApp({
    'a.pdf': { size: 3 },
    'b.xlsx': { size: 4 },
    [`${MEMORY_CARD_ROOT}/c.pdf`]: { size: 10 },
  });
  expect(await app.runSaga(measureCollections, STORAGE_ROOT)).toContainEqual({ collection: 'documents', size: 7 });
  expect(await app.runSaga(measureCollections)).toContainEqual({ collection: 'documents', size: 17 });
});

it('opens a file over the viewer’s limit in another app, unless it is an installer', async () => {
  const app = await startStorageApp();
  await app.runSaga(openFile, { path: toPath('film.mp4'), size: 2e9 });
  await app.runSaga(openFile, { path: toPath('game.apk'), size: 2e9 });
  expect(app.listCalls('mediaLibrary.openInOtherApp')).toEqual([toPath('film.mp4')]);
});
