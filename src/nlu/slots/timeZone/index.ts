import { matchPlace, type Place } from '../../../domain/time/places';
import type { SlotParser } from '../../types';

/** Parses the name of a known city, country, state or time zone, in either language. */
export const parseTimeZone: SlotParser<Place> = (tokens, startIndex) => {
  const match = matchPlace(index => tokens[index]?.text, startIndex);
  return match && { value: match.place, endIndex: match.endIndex };
};
