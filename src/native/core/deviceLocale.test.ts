import { toDeviceLocale } from './deviceLocale';

test.each([
  [['ES', 'fr'], 'ES'],
  [['419', 'co'], 'CO'],
  [['419', ''], 'MX'],
  [['', ''], 'US'],
])('resolves the region candidates %j to %s', (regionCandidates, region) => {
  const locale = { languageCode: 'es', uses24HourClock: true };
  expect(toDeviceLocale({ ...locale, regionCandidates })).toEqual({ ...locale, region });
});
