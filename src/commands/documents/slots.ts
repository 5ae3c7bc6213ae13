import type { MatchContext } from '../../nlu/types';

/** Slots of `document.read` and `document.summarize`. */
interface DocumentSlots {
  /** The object phrase, as for `file.open`. Absent for the open document: "summarize this document". */
  query?: string;
}

/** "Summarize it" refers to a document only right after one was opened, read or summarized. */
export function buildFollowUpSlots(slots: DocumentSlots, { previousIntent }: MatchContext): DocumentSlots | null {
  return previousIntent === 'file.open' || previousIntent?.startsWith('document.') ? slots : null;
}
