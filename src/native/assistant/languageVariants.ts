import type { Language } from '../../../contracts/language';

/** Variants that speech engines commonly ship. `es-US` is their Latin American Spanish. */
const FALLBACK_REGIONS: Record<Language, string[]> = { en: ['US', 'GB'], es: ['US', 'MX', 'ES'] };

/** BCP 47 tags of `language`, best for `region` first. */
export function listPreferredTags(language: Language, region: string): string[] {
  return [...new Set([region, ...FALLBACK_REGIONS[language]])].map(variantRegion => `${language}-${variantRegion}`);
}

function normalizeTag(tag: string): string {
  return tag.toLowerCase().replaceAll('_', '-');
}

/** Returns the `tags` of `language` in their original spelling, best for `region` first. */
export function rankVariants(tags: string[], language: Language, region: string): string[] {
  const preferredTags = listPreferredTags(language, region).map(normalizeTag);
  function getRank(tag: string): number {
    const index = preferredTags.indexOf(normalizeTag(tag));
    return index < 0 ? preferredTags.length : index;
  }
  return [...new Set(tags)]
    .filter(tag => normalizeTag(tag).split('-')[0] === language)
    .sort((first, second) => getRank(first) - getRank(second));
}
