const SUNDAY_FIRST_REGIONS = 'BR CA CO DO GT HK HN IL IN JP KR MX NI PA PE PH PR PY SG SV TW US VE ZA'.split(' ');
const SOUTHERN_REGIONS = 'AO AR AU BO BR BW CL FJ MG MZ NA NZ PE PY UY ZA ZM ZW'.split(' ');

/** Returns 0 for Sunday or 1 for Monday. `region` is an ISO 3166-1 alpha-2 code. */
export function getFirstWeekday(region: string): 0 | 1 {
  return SUNDAY_FIRST_REGIONS.includes(region) ? 0 : 1;
}

export function isSouthernRegion(region: string): boolean {
  return SOUTHERN_REGIONS.includes(region);
}
