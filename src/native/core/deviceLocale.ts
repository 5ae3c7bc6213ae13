import type { DeviceLocale } from '../../services/core/system';
import type { SystemLocale } from '../specs/NativeSystem';

const LATIN_AMERICA_CODE = '419';

export function toDeviceLocale({ regionCandidates, ...locale }: SystemLocale): DeviceLocale {
  const countryCode = regionCandidates.find(candidate => /^[a-z]{2}$/i.test(candidate));
  const defaultRegion = regionCandidates.includes(LATIN_AMERICA_CODE) ? 'MX' : 'US';
  return { ...locale, region: countryCode?.toUpperCase() ?? defaultRegion };
}
