import type { ListItem } from './lists';
import type { StepDay } from './steps';

/** Props of the card bodies that the note, list and step handlers produce. All text is already localized. */

export type NotesCardProps = { notes: { id: string; title: string; text: string; date: string }[] };

/** `items` are as they were at the time of the reply. The card shows their current state while they exist. */
export type ListCardProps = { listId: string; heading: string; items: ListItem[]; footer?: string };

export type StepsCardProps = {
  period: string;
  total: string;
  caption: string;
  goal: number;
  /** The total as a fraction of the goal, for a single day. */
  progress?: number;
  /** The bars of a period of up to a week. */
  days?: StepDay[];
};
