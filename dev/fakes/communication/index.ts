import type { TelephonyService } from '../../../src/services/communication/telephony';
import type { BaseFakes } from '../base';
import { createFakeContacts, type FakeContacts } from './contacts';
import { createFakeNotificationListener, type FakeNotificationListener } from './notificationListener';
import { createFakeScreenAccess, type FakeScreenAccess } from './screenAccess';
import { createFakeTelephony } from './telephony';

export interface CommunicationFakes {
  contacts: FakeContacts;
  notificationListener: FakeNotificationListener;
  screenAccess: FakeScreenAccess;
  telephony: TelephonyService;
}

export function createCommunicationFakes(base: BaseFakes): CommunicationFakes {
  const contacts = createFakeContacts(base);
  return {
    contacts,
    notificationListener: createFakeNotificationListener(base),
    screenAccess: createFakeScreenAccess(base),
    telephony: createFakeTelephony(base, contacts),
  };
}
