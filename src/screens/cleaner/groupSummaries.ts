import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import Database from 'lucide-react-native/icons/database';
import FolderX from 'lucide-react-native/icons/folder-x';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Package from 'lucide-react-native/icons/package';
import {
  CLEANER_GROUPS,
  countReviewableBytes,
  listDeletableItems,
  type CleanerGroup,
  type CleanerItem,
  type Selection,
} from '../../domain/cleaner/items';

export const GROUP_BADGES = {
  cache: { icon: Database, color: 'teal' },
  temporary: { icon: Clock, color: 'warning' },
  installers: { icon: Package, color: 'success' },
  emptyDirectories: { icon: FolderX, color: 'graphite' },
  duplicates: { icon: Copy, color: 'pink' },
  large: { icon: HardDrive, color: 'violet' },
} as const;

export const PERSONAL_GROUPS: CleanerGroup[] = ['duplicates', 'large'];

export interface GroupSummary {
  group: CleanerGroup;
  items: CleanerItem[];
  selectedItems: CleanerItem[];
  /** The bytes that can be freed. */
  size: number;
  /** Whether no further item can be selected. */
  isSelected: boolean;
}

/** Omits the groups without items. */
export function summarizeGroups(allItems: readonly CleanerItem[], selection: Selection): GroupSummary[] {
  return CLEANER_GROUPS.map(group => {
    const items = allItems.filter(item => item.group === group);
    const selectedItems = items.filter(item => selection.has(item.path));
    const isSelected = selectedItems.length === listDeletableItems(items).length;
    return { group, items, selectedItems, isSelected, size: countReviewableBytes(items) };
  }).filter(summary => summary.items.length > 0);
}
