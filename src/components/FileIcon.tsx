import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import File from 'lucide-react-native/icons/file';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileText from 'lucide-react-native/icons/file-text';
import FileType from 'lucide-react-native/icons/file-type';
import Film from 'lucide-react-native/icons/film';
import Image from 'lucide-react-native/icons/image';
import Music from 'lucide-react-native/icons/music';
import Package from 'lucide-react-native/icons/package';
import Presentation from 'lucide-react-native/icons/presentation';
import Sheet from 'lucide-react-native/icons/sheet';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import type { ReactElement } from 'react';
import { getFileCategory, type FileCategory } from '../domain/files/categories';
import { IconBadge } from './Icon';
import type { AccentName } from './theme/theme';

export const BADGES_BY_FILE_CATEGORY: Record<FileCategory, { icon: LucideIcon; color: AccentName }> = {
  archive: { icon: FileArchive, color: 'gold' },
  audio: { icon: Music, color: 'pink' },
  book: { icon: BookOpen, color: 'violet' },
  document: { icon: FileType, color: 'primary' },
  image: { icon: Image, color: 'teal' },
  installer: { icon: Package, color: 'teal' },
  other: { icon: File, color: 'graphite' },
  pdf: { icon: FileText, color: 'danger' },
  presentation: { icon: Presentation, color: 'warning' },
  spreadsheet: { icon: Sheet, color: 'success' },
  text: { icon: TextAlignStart, color: 'graphite' },
  video: { icon: Film, color: 'violet' },
};

export function FileIcon({ fileName, size }: { fileName: string; size?: number }): ReactElement {
  return <IconBadge {...BADGES_BY_FILE_CATEGORY[getFileCategory(fileName)]} size={size} />;
}
