import type { TFunction } from 'i18next';
import { foldText } from '../../domain/text';
import {
  REFERENCE_COLUMN_COUNT,
  WIDGET_CATALOG,
  WIDGET_CATEGORIES,
  WIDGET_TYPES,
  type WidgetType,
} from '../../domain/widgets/catalog';
import { describeHostedItem, getProviderKey, type CellGrid } from '../../domain/widgets/hosted';
import type { WidgetProvider } from '../../services/widgets';

export const PICKER_CATEGORIES = ['all', ...WIDGET_CATEGORIES, 'apps'] as const;
export type PickerCategory = (typeof PICKER_CATEGORIES)[number];

export interface PickerEntry {
  key: string;
  source: WidgetType | WidgetProvider;
  category: PickerCategory;
  /** The category's name, or for another app's widget, the app's name. */
  sectionTitle: string;
  name: string;
  description: string;
  /** Takes a whole row instead of half of one. */
  isWide: boolean;
  /** In dp. */
  previewHeight: number;
}

export interface PickerRow {
  /** Set on the first row of a section. */
  sectionTitle?: string;
  entries: PickerEntry[];
}

const PREVIEW_HEIGHTS = [96, 172, 280];
const HOSTED_PREVIEW_HEIGHT = 120;

export function listEntries(
  t: TFunction<'widgets'>,
  providers: readonly WidgetProvider[],
  grid: CellGrid,
): PickerEntry[] {
  const ownEntries = WIDGET_TYPES.map((type): PickerEntry => {
    const { category, w, h } = WIDGET_CATALOG[type];
    return {
      key: type,
      source: type,
      category,
      sectionTitle: t(`category.${category}`),
      name: t(`name.${type}`),
      description: t(`description.${type}`),
      isWide: w === REFERENCE_COLUMN_COUNT,
      previewHeight: PREVIEW_HEIGHTS[h - 1]!,
    };
  });
  const hostedEntries = providers.map((provider): PickerEntry => {
    const { w, h } = describeHostedItem(provider, grid);
    return {
      key: getProviderKey(provider),
      source: provider,
      category: 'apps',
      sectionTitle: provider.profile === 'work' ? t('picker.workApp', { name: provider.appLabel }) : provider.appLabel,
      name: provider.label || provider.appLabel,
      description: `${w} × ${h}`,
      isWide: w > grid.columnCount / 2,
      previewHeight: HOSTED_PREVIEW_HEIGHT,
    };
  });
  const { compare } = new Intl.Collator();
  return [...ownEntries, ...hostedEntries.sort((first, second) => compare(first.sectionTitle, second.sectionTitle))];
}

/** Returns the entries that have a word starting with each word of `query`. Matches of the name come first. */
export function searchEntries(entries: readonly PickerEntry[], query: string): PickerEntry[] {
  const splitWords = (text: string): string[] => foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
  const queryWords = splitWords(query);
  function isMatch(text: string): boolean {
    const words = splitWords(text);
    return queryWords.every(queryWord => words.some(word => word.startsWith(queryWord)));
  }
  const matches = entries.filter(({ name, description, sectionTitle }) =>
    isMatch(`${name} ${description} ${sectionTitle}`),
  );
  return [...matches.filter(({ name }) => isMatch(name)), ...matches.filter(({ name }) => !isMatch(name))];
}

/** Pairs consecutive narrow entries of a section. */
export function groupEntries(entries: readonly PickerEntry[]): PickerRow[] {
  const rows: PickerRow[] = [];
  for (const entry of entries) {
    const lastEntries = rows.at(-1)?.entries ?? [];
    const isSameSection = lastEntries[0]?.sectionTitle === entry.sectionTitle;
    if (isSameSection && lastEntries.length === 1 && !lastEntries[0]?.isWide && !entry.isWide) lastEntries.push(entry);
    else rows.push({ sectionTitle: isSameSection ? undefined : entry.sectionTitle, entries: [entry] });
  }
  return rows;
}
