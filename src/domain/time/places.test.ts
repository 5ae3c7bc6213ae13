import { MULTI_ZONE_REGIONS } from './placeNames';
import { findPlace, listPlaces } from './places';
import { getUtcOffsetMinutes } from './zonedTime';

test.each([
  ['TOKIO', 'Tokyo'],
  ['new york city', 'New York'],
  ['Washington D.C.', 'Washington, D.C.'],
  ['Seattle Washington', 'Seattle'],
  ['LA', 'Los Angeles'],
  ['la India', 'India'],
  ['La Paz', 'La Paz'],
  ['the U.K.', 'the United Kingdom'],
  ['los Estados Unidos', 'the United States'],
  ['EE. UU.', 'the United States'],
  ['the mountain time zone', 'Mountain Time'],
  ['el horario del Pacífico', 'Pacific Time'],
  ['c. e. t.', 'Central European Time'],
  ['Paris, France', 'Paris'],
  ['Paris, Texas', 'Texas'],
  ['El Paso, TX', 'El Paso'],
  ['Portland Maine', 'Maine'],
  ['Córdoba, Argentina', 'Argentina'],
  ['Tenerife, España', 'Tenerife'],
  ['GMT+2', 'UTC+2'],
])('finds "%s" as %s', (text, expected) => {
  expect(findPlace(text)?.names.en).toBe(expected);
});

test.each(['', 'Narnia', 'South America', 'constructor', 'UTC+15', 'the time zone', 'la ciudad', 'la zona'])(
  'does not find "%s"',
  text => {
    expect(findPlace(text)).toBeNull();
  },
);

test('a UTC offset keeps its sign', () => {
  expect(getUtcOffsetMinutes(0, findPlace('UTC-5').timeZone)).toBe(-300);
});

test('every place has a valid zone and is found by both of its names', () => {
  for (const place of listPlaces()) {
    expect(Math.abs(getUtcOffsetMinutes(Date.UTC(2027, 0), place.timeZone))).toBeLessThanOrEqual(14 * 60);
    expect([findPlace(place.names.en), findPlace(place.names.es)]).toEqual([place, place]);
  }
});

test.each(Object.entries(MULTI_ZONE_REGIONS))('%s has each of its subdivisions', (entry, names) => {
  expect(findPlace(entry.split(/[=|]/)[0]).subdivisions).toHaveLength(names.split(';').length);
});
