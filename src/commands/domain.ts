import type { Language } from '../../contracts/language';
import type { Grammar } from '../nlu/grammar/types';
import type { CommandHandlers } from './types';

/** One capability of the assistant. Its grammar and handlers are evaluated on first use. */
export interface CommandDomain {
  /** The parts before the dot of its intents. */
  intentPrefixes: readonly string[];
  loadGrammar: Record<Language, () => Grammar>;
  loadHandlers: () => CommandHandlers;
}
