import { STORAGE_ROOT } from '../../dev/fakes/files/fileTree';
import { listTree } from '../../src/domain/files/entries';
import { selectToast } from '../../src/store/toasts/slice';
import { startTestApp } from './testApp';

export const toPath = relativePath => (relativePath.startsWith('/') ? relativePath : `${STORAGE_ROOT}/${relativePath}`);

/** Starts the app on a phone that has only `filesByPath`, whose values are texts or fields of a `FakeFile`. */
export async function startStorageApp(filesByPath = {}) {
  const app = await startTestApp();
  const { fileSystem, permissions } = app.phone;
  permissions.grantPermissions(['files']);
  fileSystem.replaceFiles(
    Object.entries(filesByPath).map(([path, file]) => ({
      path,
      ...(typeof file === 'string' ? { content: file } : file),
    })),
  );
  fileSystem.insertMemoryCard();
  return {
    ...app,
    fileSystem,
    getToastText: () => app.select(selectToast)?.text,
    /** Returns the texts of the files under `rootPath` by relative path. */
    async readTree(rootPath = STORAGE_ROOT) {
      const tree = await listTree([await fileSystem.stat(rootPath)], ({ path }) => fileSystem.listDirectory(path));
      const textsByPath = {};
      for (const { path } of tree.filter(entry => !entry.isDirectory)) {
        textsByPath[path.slice(rootPath.length + 1)] = await fileSystem.readFile(path, 'utf8');
      }
      return textsByPath;
    },
  };
}
