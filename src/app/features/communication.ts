import { messageAnnouncementsModule } from '../../assistant/messageAnnouncements';
import { contactsModule } from '../../store/contacts/sagas';
import { memoryModule } from '../../store/memory/slice';
import { notificationsModule } from '../../store/notifications/sagas';
import { screenAccessModule } from '../../store/screenAccess';
import type { Feature } from './types';

export const communicationFeature: Feature = {
  storeModules: [contactsModule, memoryModule, notificationsModule, messageAnnouncementsModule, screenAccessModule],
  screens: {
    Memory: { getComponent: () => require('../../screens/memory/MemoryScreen').MemoryScreen },
    AccessibilityDisclosure: {
      getComponent: () =>
        require('../../screens/accessibility/AccessibilityDisclosureScreen').AccessibilityDisclosureScreen,
    },
  },
  cardBodies: {
    factList: () => require('../../components/cards/bodies/FactListBody').FactListBody,
    messageList: () => require('../../components/cards/bodies/MessageListBody').MessageListBody,
    recipientNote: () => require('../../components/cards/bodies/RecipientNoteBody').RecipientNoteBody,
    screenText: () => require('../../components/cards/bodies/ScreenTextBody').ScreenTextBody,
  },
};
