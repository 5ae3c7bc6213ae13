import { HOSTED_WIDGET_REF, isWidgetType, type WidgetType } from '../domain/widgets/catalog';
import type { WidgetDefinition } from './types';

const LOADERS: Record<WidgetType, () => WidgetDefinition> = {
  agenda: () => require('./definitions/agenda').agenda,
  analogClock: () => require('./definitions/analogClock').analogClock,
  battery: () => require('./definitions/battery').battery,
  calculator: () => require('./definitions/calculator').calculator,
  checklist: () => require('./definitions/checklist').checklist,
  conversation: () => require('./definitions/conversation').conversation,
  countdown: () => require('./definitions/countdown').countdown,
  date: () => require('./definitions/date').date,
  digitalClock: () => require('./definitions/digitalClock').digitalClock,
  exchangeRate: () => require('./definitions/exchangeRate').exchangeRate,
  favoriteContacts: () => require('./definitions/favoriteContacts').favoriteContacts,
  mediaControls: () => require('./definitions/mediaControls').mediaControls,
  memory: () => require('./definitions/memory').memory,
  monthCalendar: () => require('./definitions/monthCalendar').monthCalendar,
  moonPhase: () => require('./definitions/moonPhase').moonPhase,
  nextAlarm: () => require('./definitions/nextAlarm').nextAlarm,
  note: () => require('./definitions/note').note,
  photoFrame: () => require('./definitions/photoFrame').photoFrame,
  quickCommands: () => require('./definitions/quickCommands').quickCommands,
  quickToggles: () => require('./definitions/quickToggles').quickToggles,
  recentApps: () => require('./definitions/recentApps').recentApps,
  recentFiles: () => require('./definitions/recentFiles').recentFiles,
  reminders: () => require('./definitions/reminders').reminders,
  searchBar: () => require('./definitions/searchBar').searchBar,
  stepsToday: () => require('./definitions/stepsToday').stepsToday,
  stepsWeek: () => require('./definitions/stepsWeek').stepsWeek,
  stopwatch: () => require('./definitions/stopwatch').stopwatch,
  storage: () => require('./definitions/storage').storage,
  timer: () => require('./definitions/timer').timer,
  unitConverter: () => require('./definitions/unitConverter').unitConverter,
  unreadMessages: () => require('./definitions/unreadMessages').unreadMessages,
  wordClock: () => require('./definitions/wordClock').wordClock,
  worldClock: () => require('./definitions/worldClock').worldClock,
  yearProgress: () => require('./definitions/yearProgress').yearProgress,
};

/** Evaluates the module of the widget on first use. */
export function loadDefinition(ref: string): WidgetDefinition {
  if (isWidgetType(ref)) return LOADERS[ref]();
  return ref === HOSTED_WIDGET_REF
    ? require('./definitions/hosted').hosted
    : require('./definitions/unsupported').unsupported;
}
