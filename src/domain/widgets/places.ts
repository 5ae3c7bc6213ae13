import { listPlaces, type Place } from '../time/places';

/** Returns the places with the given English names. Unknown names are left out. */
export function resolvePlaces(englishNames: readonly string[]): Place[] {
  return englishNames.flatMap(name => listPlaces().find(place => place.names.en === name) ?? []);
}
