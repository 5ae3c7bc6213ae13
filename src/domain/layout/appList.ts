import type { InstalledApp } from '../../services/apps/apps';
import { createNameIndex, type NameMatch } from '../names/nameIndex';
import { foldText } from '../text';

const LEADING_SYMBOLS_PATTERN = /^[^\p{L}\p{N}]+/u;
const MAX_MATCH_COUNT = 16;
const SUGGESTED_APP_COUNT = 4;

type AppSearch = (query: string) => NameMatch<InstalledApp>[];

/** Sorts by the collation of `language`, ignoring leading punctuation and emoji. */
export function sortApps(apps: readonly InstalledApp[], language: string): InstalledApp[] {
  const collator = new Intl.Collator(language, { numeric: true });
  return apps
    .map(app => ({ app, key: app.label.replace(LEADING_SYMBOLS_PATTERN, '') }))
    .sort((first, second) => collator.compare(first.key, second.key))
    .map(({ app }) => app);
}

/** Returns the fast-scroll letter of `label`: `#` for a digit or symbol, and `…` for another script. */
export function getIndexLetter(label: string, language: string): string {
  const initial = label.normalize('NFC').replace(LEADING_SYMBOLS_PATTERN, '').charAt(0);
  if (language === 'es' && initial.toUpperCase() === 'Ñ') return 'Ñ';
  const letter = foldText(initial).toUpperCase();
  if (/^[A-Z]$/.test(letter)) return letter;
  return /^\d?$/.test(letter) ? '#' : '…';
}

/** Returns the personal apps of `defaultPackages`. Other apps replace those that are missing. */
export function suggestDockApps(apps: readonly InstalledApp[], defaultPackages: readonly string[]): InstalledApp[] {
  const personalApps = apps.filter(app => app.profile === 'personal');
  const defaultApps = defaultPackages.flatMap(name => personalApps.find(app => app.packageName === name) ?? []);
  return [...new Set([...defaultApps, ...personalApps])].slice(0, SUGGESTED_APP_COUNT);
}

export function createAppSearch(apps: readonly InstalledApp[]): AppSearch {
  const index = createNameIndex(apps, app => app.label);
  return query => index.search(query, { isPrefixSearch: true, matchesInitials: true, limit: MAX_MATCH_COUNT });
}
