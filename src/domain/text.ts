const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

/** Returns `text` in lowercase without diacritics. */
export function foldText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARK_PATTERN, '').toLowerCase();
}

/** Returns at most `maxLength` UTF-16 code units of `text` and never splits a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
