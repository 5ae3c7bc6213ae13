import type { DateTimeParts } from '../../domain/time/types';
import type { ChangeSlots, DueSlots } from '../dueSlots';
import type { ItemSelection } from '../selection';

export interface ReminderSetSlots extends DueSlots, ChangeSlots {
  /** "call the bank" or "the dentist", without the date and time. */
  text?: string;
  /** `text` was dictated before any time was given. */
  mayEndWithTime?: boolean;
  /** A request with several times, kept while its text is asked for. */
  request?: string;
}

/** Slots of `reminder.cancel` and `reminder.query`. */
export interface ReminderSelection extends ItemSelection {
  /** Words of the reminder's text. */
  query?: string;
  /** Resolves to a range with `resolveDateRange`. */
  dateTime?: DateTimeParts;
}
