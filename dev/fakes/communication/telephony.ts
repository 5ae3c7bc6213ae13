import type { TelephonyService } from '../../../src/services/communication/telephony';
import { assertGranted } from '../assertGranted';
import type { BaseFakes } from '../base';
import { convertToAsync } from '../device';
import type { FakeContacts } from './contacts';

const EMERGENCY_NUMBERS = ['112', '911'];
const MIN_NATIONAL_DIGIT_COUNT = 9;

/** A contact can be called in a messaging app if it has a mobile number. */
export function createFakeTelephony(
  { apps, device, permissions, system, windows }: BaseFakes,
  contacts: FakeContacts,
): TelephonyService {
  function assertInstalled(packageName: string): void {
    if (!apps.installedApps.get().some(app => app.packageName === packageName && app.profile === 'personal'))
      throw new Error(`package ${packageName} is not installed`);
  }

  return {
    placeCall: convertToAsync(phoneNumber => {
      const isPlaced = !EMERGENCY_NUMBERS.includes(phoneNumber);
      if (isPlaced) assertGranted(permissions, 'phoneCalls');
      device.logCall('telephony.placeCall', phoneNumber);
      windows.openExternalScreen({ title: isPlaced ? 'Calling' : 'Dialer', text: phoneNumber });
      return isPlaced;
    }),
    placeAppCall: convertToAsync((contactId, packageName, mimeType) => {
      assertGranted(permissions, 'contacts');
      const contact = contacts.addressBook.get().find(({ id }) => id === contactId);
      if (!contact?.phoneNumbers.some(({ type }) => type === 'mobile')) return false;
      assertInstalled(packageName);
      device.logCall('telephony.placeAppCall', { contactId, packageName, mimeType });
      windows.openExternalScreen({ title: 'Calling', text: contact.name, iconUri: `/app-icons/${packageName}.svg` });
      return true;
    }),
    formatInternationalNumber: convertToAsync(phoneNumber => {
      const digits = phoneNumber.replace(/\D/g, '');
      if (digits.length < MIN_NATIONAL_DIGIT_COUNT) return null;
      if (phoneNumber.startsWith('+')) return `+${digits}`;
      return `+${system.getLocale().region === 'ES' ? 34 : 1}${digits}`;
    }),
    openDraft: convertToAsync(draft => {
      if (draft.packageName !== null) assertInstalled(draft.packageName);
      device.logCall('telephony.openDraft', draft);
      windows.openExternalScreen({ title: 'Message draft', text: `${draft.text}\n\n${draft.uri}` });
    }),
  };
}
