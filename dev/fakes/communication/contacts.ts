import type { Contact, ContactService } from '../../../src/services/communication/contacts';
import { listSampleContacts } from '../../samples/contacts';
import type { BaseFakes } from '../base';
import { convertToAsync, type FakeState } from '../device';

export interface FakeContacts extends ContactService {
  addressBook: FakeState<Contact[]>;
}

export function createFakeContacts({ device, permissions, system }: BaseFakes): FakeContacts {
  const language = system.getLocale().languageCode === 'es' ? 'es' : 'en';
  const addressBook = device.createDurableState('contacts', listSampleContacts(language));
  return {
    addressBook,
    listContacts: convertToAsync(() => {
      if (permissions.statuses.get().contacts !== 'granted') throw new Error('permission contacts is not granted');
      device.logCall('contacts.listContacts');
      return addressBook.get();
    }),
    onChange: listener => addressBook.subscribe(() => listener()),
  };
}
