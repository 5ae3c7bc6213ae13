import { scheduleModule } from '../../store/schedule';
import type { Feature } from './types';

declare module '../../store/navigation/routes' {
  interface RouteParams {
    Ringing: undefined;
  }
}

export const scheduleFeature: Feature = {
  storeModules: [scheduleModule],
  screens: {
    Ringing: { getComponent: () => require('../../screens/ringing/RingingScreen').RingingScreen },
    Schedule: { getComponent: () => require('../../screens/schedule/ScheduleScreen').ScheduleScreen },
  },
  cardBodies: {
    calendarEvents: () => require('../../components/cards/bodies/CalendarEventsBody').CalendarEventsBody,
    deviceLevel: () => require('../../components/cards/bodies/DeviceLevelBody').DeviceLevelBody,
    mediaKeys: () => require('../../components/cards/bodies/MediaKeysBody').MediaKeysBody,
    scheduledItems: () => require('../../components/cards/bodies/ScheduledItemsBody').ScheduledItemsBody,
  },
};
