import { getExtension } from './paths';

export const EXTENSIONS_BY_CATEGORY = {
  pdf: ['pdf'],
  document: ['doc', 'docx', 'docm', 'odt', 'rtf'],
  spreadsheet: ['xls', 'xlsx', 'xlsm', 'xlsb', 'ods', 'csv', 'tsv'],
  presentation: ['ppt', 'pptx', 'pps', 'ppsx', 'odp'],
  book: ['epub', 'mobi', 'azw', 'azw3', 'fb2', 'cbz', 'cbr'],
  text: ['txt', 'md', 'log', 'json', 'xml', 'html', 'htm', 'yaml', 'yml', 'ini', 'srt'],
  image: ['jpg', 'jpeg', 'png', 'gif', 'webp', 'heic', 'heif', 'avif', 'bmp', 'svg', 'dng', 'tif', 'tiff'],
  audio: ['mp3', 'm4a', 'm4b', 'aac', 'wav', 'ogg', 'oga', 'opus', 'flac', 'amr', 'wma'],
  video: ['mp4', 'm4v', 'mkv', 'mov', 'webm', 'avi', '3gp', 'mpg', 'mpeg', 'wmv'],
  archive: ['zip', 'rar', '7z', 'tar', 'gz', 'tgz', 'bz2', 'xz'],
  installer: ['apk', 'apks', 'xapk'],
} as const;

export type FileCategory = keyof typeof EXTENSIONS_BY_CATEGORY | 'other';

const CATEGORIES_BY_EXTENSION = new Map<string, FileCategory>(
  Object.entries(EXTENSIONS_BY_CATEGORY).flatMap(([category, extensions]) =>
    extensions.map(extension => [extension, category as FileCategory] as const),
  ),
);

export function getExtensionCategory(extension: string): FileCategory {
  return CATEGORIES_BY_EXTENSION.get(extension) ?? 'other';
}

/** Accepts a path or a file name. */
export function getFileCategory(path: string): FileCategory {
  return getExtensionCategory(getExtension(path));
}
