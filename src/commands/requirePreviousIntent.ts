import type { Precondition } from '../nlu/grammar/types';

/** Returns the precondition of a follow-up rule. A prefix is an intent, or a domain such as `timer.`. */
export function requirePreviousIntent(...prefixes: string[]): Precondition {
  return (_, { previousIntent }) =>
    previousIntent !== null && prefixes.some(prefix => previousIntent.startsWith(prefix));
}
