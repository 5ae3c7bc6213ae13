import * as z from 'zod';

export const MAX_TIMER_SECONDS = 24 * 3_600;
export const MAX_SNOOZE_SECONDS = 12 * 3_600;
export const DEFAULT_SNOOZE_SECONDS = 10 * 60;
export const RING_DURATION_MS = 10 * 60_000;
export const MAX_TEXT_LENGTH = 300;
/** Android allows an app 500 pending alarms, and a repeating item holds several. */
export const MAX_ACTIVE_ITEM_COUNT = 100;

export const ITEM_KINDS = ['reminder', 'alarm', 'timer'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

/** Fields that end in `At` are epoch milliseconds. A wall clock is a local date and time, encoded as if it were UTC. */
export const scheduledItemSchema = z.object({
  id: z.string(),
  kind: z.enum(ITEM_KINDS),
  /** Empty for an alarm or timer without a name. */
  text: z.string(),
  /** A repeating item returns from `fired` to `scheduled`. */
  state: z.enum(['scheduled', 'fired', 'dismissed', 'cancelled']),
  /** The next occurrence, or the last one of an item that has no further occurrence. */
  dueAt: z.number(),
  createdAt: z.number(),
  firedAt: z.number().optional(),
  endedAt: z.number().optional(),
  /** The first occurrence. Absent when the item is due at a fixed instant, as "in 20 minutes" is. */
  wallClock: z.number().optional(),
  /** The zone in which `dueAt` was derived from `wallClock`. */
  timeZone: z.string(),
  /** 0 is Sunday. Empty for an item that does not repeat. */
  weekdays: z.array(z.int().min(0).max(6)),
  /** Wall-clock ranges in which a repeating item has no occurrence. */
  skippedRanges: z.array(z.tuple([z.number(), z.number()])).optional(),
  isSnoozed: z.boolean().optional(),
  /** Marks a cancelled alarm that stays in the list. */
  isSwitchedOff: z.boolean().optional(),
  /** The length that a timer was set to. */
  durationSeconds: z.number().optional(),
  /** Present while a timer is paused. */
  pausedRemainingMs: z.number().optional(),
  /** The newest alert that is known to have been displayed. */
  deliveredAlertId: z.string().optional(),
});
export type ScheduledItem = z.infer<typeof scheduledItemSchema>;

export interface ClockReading {
  now: number;
  timeZone: string;
}

export function isActive({ state }: ScheduledItem): boolean {
  return state === 'scheduled' || state === 'fired';
}

export function isRepeating({ weekdays }: Pick<ScheduledItem, 'weekdays'>): boolean {
  return weekdays.length > 0;
}

export function isPaused(item: ScheduledItem): boolean {
  return item.state === 'scheduled' && item.pausedRemainingMs !== undefined;
}

/** Returns whether `item` is going to fire at its `dueAt`. */
export function isPending(item: ScheduledItem): boolean {
  return item.state === 'fired' ? isRepeating(item) : item.state === 'scheduled' && !isPaused(item);
}

export function isRinging({ kind, state, firedAt = 0 }: ScheduledItem, now: number): boolean {
  return kind !== 'reminder' && state === 'fired' && now < firedAt + RING_DURATION_MS;
}

export function getRemainingMs(item: ScheduledItem, now: number): number {
  return item.state === 'scheduled' ? (item.pausedRemainingMs ?? Math.max(item.dueAt - now, 0)) : 0;
}

export function getRemainingSeconds(item: ScheduledItem, now: number): number {
  return Math.ceil(getRemainingMs(item, now) / 1000);
}

/** Returns "9:05" or "1:00:05". */
export function formatCountdown(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3_600);
  const fields = [...(hours > 0 ? [hours] : []), Math.floor(totalSeconds / 60) % 60, totalSeconds % 60];
  return fields.map((field, index) => String(field).padStart(index > 0 ? 2 : 1, '0')).join(':');
}

type ScheduleErrorCode = 'pastTime' | 'snoozeLength' | 'textLength' | 'textMissing' | 'timerLength' | 'itemLimit';

/** A request that violates a scheduling rule. `code` selects the message for the user. */
export class ScheduleError extends Error {
  readonly code: ScheduleErrorCode;

  constructor(code: ScheduleErrorCode) {
    super(`schedule rule ${code} is violated`);
    this.name = 'ScheduleError';
    this.code = code;
  }
}
