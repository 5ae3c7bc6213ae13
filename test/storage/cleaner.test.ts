import { KNOWN_DIRECTORIES } from '../../dev/fakes/files/fileSystem';
import { createFileError, MEMORY_CARD_ROOT } from '../../dev/fakes/files/fileTree';
import { deleteSelectedItems } from '../../src/domain/cleaner/cleanup';
import { countReviewableBytes, createDefaultSelection, selectItems } from '../../src/domain/cleaner/items';
import { scanStorage } from '../../src/domain/cleaner/scan';
import { startStorageApp, toPath } from '../support/storageApp';
import { TEST_NOW } from '../support/testApp';

const { appCache, appFiles } = KNOWN_DIRECTORIES;
const createOldFile = size => ({ size, modifiedAt: '2026-01-01' });
const createControl = () => ({ signal: new AbortController().signal, onProgress: jest.fn() });
const runScan = (app, control = createControl()) => scanStorage(app.fileSystem, TEST_NOW, control);
const deleteAll = (app, items, control = createControl()) =>
  deleteSelectedItems(app.fileSystem, items, selectItems(new Set(), items), control);
const getGroupsByName = items => Object.fromEntries(items.map(item => [item.name, item.group]));

describe('the scan', () => {
  it('finds each kind with its size and preselects only generated files', async () => {
    const app = await startStorageApp({
      [`${appCache}/images/cached.bin`]: { size: 1 },
      [`${appCache}/incoming/1/open.pdf`]: { size: 7 },
      [`${appFiles}/scan/photo.jpg`]: createOldFile(7),
      'DCIM/.thumbnails/42.jpg': { size: 20 },
      'DCIM/.thumbnails/.nomedia': { size: 0 },
      'Download/old.part': createOldFile(300),
      'Download/running.part': { size: 2e8 },
      'Download/old.apk': createOldFile(4_000),
      'Download/new.apk': { size: 9 },
      'Documents/diary.log': createOldFile(11),
      'Documents/thesis.bak': createOldFile(12),
      'Movies/film.mkv': { size: 2e8 },
      'Pictures/copy.jpg': createOldFile(50_000),
      'DCIM/Camera/original.jpg': { size: 50_000 },
    });
    await app.fileSystem.makeDirectory(toPath('Download/Outer/Inner'));
    const items = await runScan(app);
    expect(getGroupsByName(items)).toEqual({
      'cached.bin': 'cache',
      '42.jpg': 'temporary',
      'old.part': 'temporary',
      'old.apk': 'installers',
      Outer: 'emptyDirectories',
      'original.jpg': 'duplicates',
      'copy.jpg': 'duplicates',
      'film.mkv': 'large',
    });
    expect(countReviewableBytes(items)).toBe(200_054_321);
    expect(createDefaultSelection(items)).toEqual(
      new Set([`${appCache}/images/cached.bin`, toPath('DCIM/.thumbnails/42.jpg')]),
    );

    const [{ freeBytes }] = await app.fileSystem.listVolumes();
    expect(await deleteAll(app, items)).toEqual({
      freedBytes: 200_054_321,
      deletedCount: 7,
      keptCount: 0,
      remainingItems: [],
    });
    expect((await app.fileSystem.listVolumes())[0].freeBytes - freeBytes).toBe(200_054_321);
    expect(await app.fileSystem.exists(toPath('DCIM/Camera/original.jpg'))).toBe(true);
  });

  it('reports only byte-identical files as duplicates, across volumes', async () => {
    const prefix = 'x'.repeat(300_000);
    const app = await startStorageApp({
      'a.bin': `${prefix}1`,
      'b.bin': `${prefix}2`,
      [`${MEMORY_CARD_ROOT}/c.bin`]: `${prefix}1`,
      'x/same.txt': 'one',
      'y/same.txt': 'two',
      'empty1.txt': '',
      'empty2.txt': '',
      'Project/.git/object': 'one',
      'Pictures/.trashed-1-same.txt': 'two',
    });
    expect(getGroupsByName(await runScan(app))).toEqual({ 'a.bin': 'duplicates', 'c.bin': 'duplicates' });
  });

  it('does not call a standard, hidden, marked or unreadable directory empty', async () => {
    const app = await startStorageApp({ 'Marked/.nomedia': '', 'Private/Locked/a.txt': 'a' });
    for (const path of ['Music', 'DCIM/Camera', 'Android/media/app', 'Sync/.stfolder'])
      await app.fileSystem.makeDirectory(toPath(path));
    const { listDirectory } = app.fileSystem;
    app.fileSystem.listDirectory = path =>
      path.endsWith('Locked') ? Promise.reject(new Error('EACCES')) : listDirectory(path);
    expect(await runScan(app)).toEqual([]);
  });

  it('offers nested empty directories as one item, which is kept whole if it gains a file', async () => {
    const app = await startStorageApp({});
    for (const path of ['A/Inner/Deep', 'B/Inner', 'B/Other']) await app.fileSystem.makeDirectory(toPath(path));
    const items = await runScan(app);
    app.fileSystem.addFiles([{ path: 'B/Inner/new.txt', content: 'new' }]);
    expect(await deleteAll(app, items)).toMatchObject({ deletedCount: 1, keptCount: 1 });
    expect(await app.fileSystem.exists(toPath('A'))).toBe(false);
    expect(await app.fileSystem.exists(toPath('B/Other'))).toBe(true);
  });

  it('rejects when it is cancelled or has no permission', async () => {
    const app = await startStorageApp({ 'a/b/c.txt': 'c' });
    const controller = new AbortController();
    await expect(runScan(app, { signal: controller.signal, onProgress: () => controller.abort() })).rejects.toThrow(
      'cancelled',
    );
    app.phone.permissions.setStatus('files', 'denied');
    await expect(runScan(app)).rejects.toMatchObject({ code: 'permissionDenied' });
  });
});

describe('the deletion', () => {
  const COPIES = { 'a.txt': 'same', 'Backup/a.txt': 'same' };

  it('keeps a copy even if every copy is selected', async () => {
    const app = await startStorageApp(COPIES);
    const items = await runScan(app);
    expect(selectItems(new Set([items[0].path]), items)).toEqual(new Set([items[0].path]));
    await deleteSelectedItems(app.fileSystem, items, new Set(items.map(item => item.path)), createControl());
    expect(await app.readTree()).toEqual(COPIES);
  });

  it.each([
    ['the kept copy was deleted', fileSystem => fileSystem.removePath(toPath('a.txt'))],
    ['the kept copy changed only in content', fileSystem => fileSystem.addFiles([{ path: 'a.txt', content: 'SAME' }])],
    ['it changed only in content', fileSystem => fileSystem.addFiles([{ path: 'Backup/a.txt', content: 'SAME' }])],
  ])('keeps a duplicate if %s after the scan', async (_description, changeFiles) => {
    const app = await startStorageApp(COPIES);
    const items = await runScan(app);
    await changeFiles(app.fileSystem);
    expect(await deleteAll(app, items)).toMatchObject({ freedBytes: 0, deletedCount: 0, keptCount: 1 });
    expect(await app.fileSystem.exists(toPath('Backup/a.txt'))).toBe(true);
  });

  it('counts neither missing, changed nor protected items as freed', async () => {
    const app = await startStorageApp({
      'locked.tmp': createOldFile(8),
      'missing.tmp': createOldFile(4),
      'changed.tmp': createOldFile(2),
      'stale.tmp': createOldFile(1),
    });
    await app.fileSystem.makeDirectory(toPath('Inbox'));
    const items = await runScan(app);
    await app.fileSystem.removePath(toPath('missing.tmp'));
    app.fileSystem.addFiles([
      { path: 'changed.tmp', size: 2 },
      { path: 'Inbox/new.txt', content: 'new' },
    ]);
    jest.spyOn(app.fileSystem, 'removePath').mockRejectedValueOnce(createFileError('permissionDenied', ''));
    expect(await deleteAll(app, items)).toMatchObject({ freedBytes: 1, deletedCount: 1, keptCount: 3 });
    expect(Object.keys(await app.readTree()).sort()).toEqual(['Inbox/new.txt', 'changed.tmp', 'locked.tmp']);
  });

  it('reports a partial result when it is cancelled', async () => {
    const app = await startStorageApp({ 'a.tmp': createOldFile(2), 'b.tmp': createOldFile(1) });
    const controller = new AbortController();
    const result = await deleteAll(app, await runScan(app), {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });
    expect(result).toMatchObject({ freedBytes: 2, remainingItems: [{ name: 'b.tmp' }] });
  });
});
