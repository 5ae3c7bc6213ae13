import type { DateTimeParts } from '../../domain/time/types';
import type { ItemSelection } from '../selection';

export interface NoteCreateSlots {
  text?: string;
  title?: string;
}

export interface NoteQuerySlots extends ItemSelection {
  /** Words of the title or text. */
  query?: string;
  /** When the note was written. */
  dateTime?: DateTimeParts;
}
