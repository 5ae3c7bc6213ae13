import type { Contact, ContactService } from '../../../src/services/communication/contacts';
import { listSampleContacts } from '../../samples/contacts';
import { assertGranted } from '../assertGranted';
import type { BaseFakes } from '../base';
import { convertToAsync, type FakeState } from '../device';

export interface FakeContacts extends ContactService {
  addressBook: FakeState<Contact[]>;
}

export function createFakeContacts({ device, permissions, system }: BaseFakes): FakeContacts {
  const language = system.getLocale().languageCode === 'es' ? 'es' : 'en';
  const addressBook = device.createDurableState('contacts', listSampleContacts(language));
  let isObserving = false;
  return {
    addressBook,
    listContacts: convertToAsync(() => {
      assertGranted(permissions, 'contacts');
      isObserving = true;
      device.logCall('contacts.listContacts');
      return addressBook.get();
    }),
    onChange: listener => addressBook.subscribe(() => isObserving && listener()),
  };
}
