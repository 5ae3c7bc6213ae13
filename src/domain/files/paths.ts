const VOLUME_ROOT_PATTERN = /^\/storage\/(?:emulated\/\d+|[^/]+)(?:\/|$)/;
const EXTENSION_PATTERN = /^(?!\d+$)[a-z\d]{1,10}$/;

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function getParentPath(path: string): string {
  return path.slice(0, Math.max(0, path.lastIndexOf('/')));
}

/** Returns the lowercase extension without its dot, or '' for names such as ".nomedia" and "Notes 1.2". */
export function getExtension(path: string): string {
  const dotIndex = path.lastIndexOf('.');
  const extension = path.slice(dotIndex + 1).toLowerCase();
  return dotIndex > path.lastIndexOf('/') + 1 && EXTENSION_PATTERN.test(extension) ? extension : '';
}

/** Returns the file name without its extension. */
export function getFileStem(path: string, extension = getExtension(path)): string {
  return getFileName(extension ? path.slice(0, -extension.length - 1) : path);
}

/** Returns `path` relative to the root of its storage volume. Any other path is returned unchanged. */
export function getRelativePath(path: string): string {
  return path.replace(VOLUME_ROOT_PATTERN, '');
}

/** Returns the root of the storage volume that contains `path`, or '' for a path outside shared storage. */
export function getVolumeRoot(path: string): string {
  return VOLUME_ROOT_PATTERN.exec(path)?.[0].replace(/\/$/, '') ?? '';
}

/** Whether `path` is `directoryPath` or one of its descendants. */
export function isWithinDirectory(path: string, directoryPath: string): boolean {
  return `${path}/`.toLowerCase().startsWith(`${directoryPath}/`.toLowerCase());
}

export function isHiddenPath(path: string): boolean {
  return path.includes('/.');
}
