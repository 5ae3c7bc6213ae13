export const WIDGET_CATEGORIES = ['time', 'planning', 'phone', 'tools', 'assistant', 'personal'] as const;
type WidgetCategory = (typeof WIDGET_CATEGORIES)[number];

/** In grid cells. */
export interface WidgetSize {
  w: number;
  h: number;
}

/** In grid cells. */
export type WidgetSizeLimits = Record<'minW' | 'minH' | 'maxW' | 'maxH', number>;

/** `w` and `h` are the default size on a grid of `REFERENCE_COLUMN_COUNT` columns. */
type CatalogEntry = WidgetSize & WidgetSizeLimits & { category: WidgetCategory };

export const REFERENCE_COLUMN_COUNT = 4;

type Span = [w: number, h: number];

function createEntry(category: WidgetCategory, [w, h]: Span, [minW, minH]: Span, [maxW, maxH]: Span): CatalogEntry {
  return { category, w, h, minW, minH, maxW, maxH };
}

/** Default, smallest and largest sizes, in the picker's order. The keys are stored in `HomeItem.ref`. */
export const WIDGET_CATALOG = {
  analogClock: createEntry('time', [2, 2], [1, 1], [6, 3]),
  wordClock: createEntry('time', [2, 2], [2, 2], [6, 3]),
  digitalClock: createEntry('time', [2, 1], [2, 1], [6, 3]),
  nextAlarm: createEntry('time', [2, 1], [2, 1], [6, 2]),
  worldClock: createEntry('time', [4, 2], [3, 1], [6, 3]),
  timer: createEntry('time', [2, 2], [2, 2], [6, 3]),
  stopwatch: createEntry('time', [2, 2], [2, 2], [6, 3]),
  moonPhase: createEntry('time', [2, 2], [1, 1], [6, 3]),
  yearProgress: createEntry('time', [2, 2], [2, 1], [6, 2]),
  agenda: createEntry('planning', [4, 2], [2, 1], [6, 4]),
  reminders: createEntry('planning', [2, 1], [2, 1], [6, 3]),
  countdown: createEntry('planning', [2, 1], [2, 1], [6, 2]),
  monthCalendar: createEntry('planning', [4, 2], [3, 2], [6, 4]),
  date: createEntry('planning', [4, 1], [1, 1], [6, 2]),
  quickToggles: createEntry('phone', [4, 1], [2, 1], [6, 2]),
  battery: createEntry('phone', [2, 1], [2, 1], [6, 2]),
  storage: createEntry('phone', [2, 1], [2, 1], [6, 2]),
  memory: createEntry('phone', [2, 2], [2, 1], [6, 2]),
  recentApps: createEntry('phone', [2, 2], [2, 1], [6, 2]),
  mediaControls: createEntry('phone', [4, 1], [3, 1], [6, 2]),
  recentFiles: createEntry('phone', [4, 2], [3, 1], [6, 4]),
  note: createEntry('tools', [2, 2], [2, 1], [6, 4]),
  checklist: createEntry('tools', [2, 2], [2, 2], [6, 4]),
  calculator: createEntry('tools', [4, 3], [4, 3], [6, 4]),
  unitConverter: createEntry('tools', [2, 2], [2, 1], [6, 2]),
  exchangeRate: createEntry('tools', [2, 2], [2, 1], [6, 2]),
  searchBar: createEntry('assistant', [4, 1], [3, 1], [6, 1]),
  quickCommands: createEntry('assistant', [4, 2], [3, 1], [6, 3]),
  conversation: createEntry('assistant', [4, 2], [2, 1], [6, 3]),
  favoriteContacts: createEntry('personal', [4, 1], [2, 1], [6, 2]),
  unreadMessages: createEntry('personal', [4, 2], [2, 1], [6, 3]),
  stepsToday: createEntry('personal', [2, 2], [2, 1], [6, 2]),
  photoFrame: createEntry('personal', [2, 2], [2, 1], [6, 4]),
  stepsWeek: createEntry('personal', [4, 2], [3, 2], [6, 3]),
};

export type WidgetType = keyof typeof WIDGET_CATALOG;
export const WIDGET_TYPES = Object.keys(WIDGET_CATALOG) as WidgetType[];

/** The `ref` of another app's widget. */
export const HOSTED_WIDGET_REF = 'hosted';

export function isWidgetType(ref: string): ref is WidgetType {
  return Object.hasOwn(WIDGET_CATALOG, ref);
}

/** A new widget takes about the same share of the screen's width on every grid. */
export function getDefaultSize(type: WidgetType, columnCount: number): WidgetSize {
  const { w, h } = WIDGET_CATALOG[type];
  return { w: Math.floor((w * columnCount) / REFERENCE_COLUMN_COUNT), h };
}
