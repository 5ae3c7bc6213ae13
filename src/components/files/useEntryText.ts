import { getParentPath, getRelativePath, getVolumeRoot } from '../../domain/files/paths';
import { capitalizeText } from '../../domain/text';
import type { DirectoryEntry } from '../../services/files/fileSystem';
import { useFormatter, useTranslator } from '../hooks/useLocalization';
import { useServices } from '../hooks/useRuntime';

interface EntryText {
  /** "Yesterday · 48 KB". */
  describeEntry: (entry: DirectoryEntry) => string;
  /** "Documents › Work". */
  describeParent: (path: string) => string;
  formatItemCount: (count: number) => string;
}

export function useEntryText(): EntryText {
  const t = useTranslator('files');
  const { formatDay, formatFileSize, formatNumber } = useFormatter();
  const { clock, fileSystem } = useServices();
  return {
    describeEntry: ({ isDirectory, modifiedAt, size }) =>
      `${capitalizeText(formatDay(modifiedAt, clock.getNow()))} · ${isDirectory ? t('directory') : formatFileSize(size)}`,
    describeParent(path) {
      const names = getRelativePath(getParentPath(path)).split('/').filter(Boolean);
      if (getVolumeRoot(path) !== fileSystem.getDirectories().storageRoot) names.unshift(t('externalStorage'));
      return names.join(' › ') || t('internalStorage');
    },
    formatItemCount: count => t('itemCount', { count, number: formatNumber(count) }),
  };
}
