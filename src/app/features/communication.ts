import { contactsModule } from '../../store/contacts/sagas';
import { memoryModule } from '../../store/memory/slice';
import { notificationsModule } from '../../store/notifications/sagas';
import { screenAccessModule } from '../../store/screenAccess';
import type { Feature } from './types';

export const communicationFeature: Feature = {
  storeModules: [contactsModule, memoryModule, notificationsModule, screenAccessModule],
};
