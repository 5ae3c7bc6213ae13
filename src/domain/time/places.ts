import type { Language } from '../../../contracts/language';
import { capitalizeText, foldText } from '../text';
import { MULTI_ZONE_REGIONS, PLACE_NAMES, ZONE_NAMES } from './placeNames';

export interface Place {
  /** The name as it follows "in" or "en", so with a lowercase article where it takes one. */
  names: Record<Language, string>;
  /** IANA identifier. For a region with several zones, that of its most populous zone. */
  timeZone: string;
  /** Whether this is a time zone's own name, such as Pacific Time. */
  isZoneName: boolean;
  /** One place for each zone of a region that has several. */
  subdivisions?: Place[];
}

interface PlaceIndex {
  places: Place[];
  placesByKey: Map<string, Place>;
}

const MAX_NAME_TOKEN_COUNT = 8;
const ARTICLE_PATTERN = /^(?:the|el|las?) /;
const WORD_PATTERN = /[a-z]+/g;
const UTC_OFFSET_PATTERN = /\b(?:utc|gmt) ?(?:(\+|plus|mas)|-|−|minus|menos) ?0?(\d\d?)(?::00)?$/;
const FILLER_WORD_PATTERN =
  /^(?:the|in|of|over|time|zone|timezone|standard|city|state|right|now|el|la|de|del|en|hora|horario|horaria|zona|huso|estandar|ciudad|capital|estado|ahora|mismo)$/;
const LOCAL_PLACE_PATTERN =
  /^(?:(?:right |over )?here|where i (?:am|live)|(?:my|our|this|(?:the |my )?(?:current|local)) (?:time|time ?zone|zone|area|city|town|country|location)|local|aqui|aca|donde estoy|(?:la )?hora local|(?:mi|est[ae]) (?:hora|zona|zona horaria|ciudad|pais|ubicacion|lugar))$/;

let placeIndex: PlaceIndex | undefined;

/** Keys hold letters only, so "D.C.", "d c" and "DC" are one name. The separators of an entry list are kept. */
function createKeys(names: string): string {
  return foldText(names.replace(/(^|[;=])(?:the|el|las?) /g, '$1')).replace(/[^a-z#;=|]/g, '');
}

function buildPlaceIndex(): PlaceIndex {
  const places: Place[] = [];
  const placesByKey = new Map<string, Place>();
  const addEntries = (entries: string, timeZone: string, isZoneName: boolean, subdivisions?: Place[]): void => {
    const keyLists = createKeys(entries).split(';');
    entries.split(';').forEach((entry, entryIndex) => {
      const names = entry.split('|', 1).join('').split('=');
      const en = names[0] ?? entry;
      const place = { names: { en, es: names[1] ?? en }, timeZone, isZoneName, subdivisions };
      places.push(place);
      keyLists[entryIndex]?.split(/[=|]/).forEach(key => placesByKey.set(key, place));
    });
  };
  for (const [timeZone, entries] of Object.entries(ZONE_NAMES)) addEntries(entries, timeZone, true);
  for (const [timeZone, entries] of Object.entries(PLACE_NAMES)) addEntries(entries, timeZone, false);
  for (const [entry, names] of Object.entries(MULTI_ZONE_REGIONS)) {
    const subdivisions = createKeys(names)
      .split(';')
      .flatMap(key => placesByKey.get(key) ?? []);
    if (subdivisions[0]) addEntries(entry, subdivisions[0].timeZone, false, subdivisions);
  }
  return { places, placesByKey };
}

function getPlace(key: string): Place | undefined {
  return (placeIndex ??= buildPlaceIndex()).placesByKey.get(key);
}

export function listPlaces(): readonly Place[] {
  return (placeIndex ??= buildPlaceIndex()).places;
}

/** Returns the place that represents `timeZone`. */
export function getZonePlace(timeZone: string): Place | undefined {
  return listPlaces().find(place => place.timeZone === timeZone);
}

/** Returns whether `text` means the phone's own location, as "here" or "mi zona" does. */
export function isLocalPlace(text: string): boolean {
  return LOCAL_PLACE_PATTERN.test(foldText(text).trim());
}

/** Returns the name of `place` without its article, for use outside a sentence. */
export function getPlaceLabel(place: Place, language: Language): string {
  return capitalizeText(place.names[language].replace(ARTICLE_PATTERN, ''));
}

/** Returns the place with the longest name that starts at `startIndex`. `getText` returns folded token texts. */
export function matchPlace(
  getText: (index: number) => string | undefined,
  startIndex: number,
): { place: Place; endIndex: number } | null {
  let match = null;
  let key = '';
  for (let index = startIndex; index < startIndex + MAX_NAME_TOKEN_COUNT; index++) {
    const text = getText(index);
    if (text === undefined || text === '#' || (text === '.' && !key)) break;
    if (text === '.') continue;
    key += text;
    // In a sentence, "la" is the Spanish article and not Los Angeles.
    const place = key === 'la' ? undefined : getPlace(key);
    if (place) match = { place, endIndex: index + 1 };
  }
  return match;
}

function findUtcOffset(foldedText: string): Place | null {
  const [, plus, hours] = UTC_OFFSET_PATTERN.exec(foldedText) ?? [];
  if (!hours || Number(hours) > (plus ? 14 : 12)) return null;
  const name = `UTC${plus ? '+' : '−'}${hours}`;
  // The sign of an Etc/GMT identifier is inverted.
  return { names: { en: name, es: name }, timeZone: `Etc/GMT${plus ? '-' : '+'}${hours}`, isZoneName: true };
}

/** Looks `words` up, dropping filler words from both ends until a name remains. */
function findExactPlace(words: readonly string[]): Place | undefined {
  for (let startIndex = 0; startIndex < words.length; startIndex++) {
    for (let endIndex = words.length; endIndex > startIndex; endIndex--) {
      const key = words.slice(startIndex, endIndex).join('');
      const place = key === 'la' && words.join('') !== key ? undefined : getPlace(key);
      if (place) return place;
      if (!FILLER_WORD_PATTERN.test(words[endIndex - 1] ?? '')) break;
    }
    if (!FILLER_WORD_PATTERN.test(words[startIndex] ?? '')) break;
  }
  return undefined;
}

/**
 * Returns the place that `text` names, or `null`. A trailing region decides between namesakes ("Paris, Texas") and
 * stands in for a town that the table lacks.
 */
export function findPlace(text: string): Place | null {
  const foldedText = foldText(text).trim();
  if (/\d/.test(foldedText)) return findUtcOffset(foldedText);
  const words = foldedText.replace(/['’]s\b/g, '').match(WORD_PATTERN) ?? [];
  if (words.length > 2 * MAX_NAME_TOKEN_COUNT) return null;
  const exactPlace = findExactPlace(words);
  if (exactPlace) return exactPlace;
  for (let splitIndex = 1; splitIndex < words.length; splitIndex++) {
    const regionWords = words.slice(splitIndex);
    const region = getPlace(`#${regionWords.join('')}`) ?? findExactPlace(regionWords);
    if (!region || region.isZoneName || regionWords.at(-1) === 'america') continue;
    const town = findExactPlace(words.slice(0, splitIndex));
    const isInRegion = (region.subdivisions ?? [region]).some(({ timeZone }) => timeZone === town?.timeZone);
    return town && isInRegion ? town : region;
  }
  return null;
}
