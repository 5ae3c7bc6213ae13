import type { ContactService } from './contacts';
import type { NotificationListenerService } from './notificationListener';
import type { ScreenAccessService } from './screenAccess';
import type { TelephonyService } from './telephony';

export interface CommunicationServices {
  contacts: ContactService;
  notificationListener: NotificationListenerService;
  screenAccess: ScreenAccessService;
  telephony: TelephonyService;
}
