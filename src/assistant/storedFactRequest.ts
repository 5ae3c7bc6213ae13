import type { SagaGenerator } from 'typed-redux-saga';
import type { Language } from '../../contracts/language';
import type { Command } from '../domain/assistantResult';
import { hasFactAbout } from '../domain/memory/recall';
import type { MatchContext } from '../nlu/types';
import { getServices } from '../store/effects';
import { loadFacts } from '../store/memory/sagas';
import { matchAnswer } from './understanding/matchAnswer';

const QUESTION_PATTERNS: Record<Language, string> = {
  en: `^ (<whatIs> | (when|where|who) (is|are) | when's | where's | who's | tell me | i forgot | where did i (put|leave)) {key:phrase} +3`,
  es: '^ (<whatIs> | (cuándo|quién) es | dónde (está|están|dejé|puse) | dime | olvidé | he olvidado | se me (olvidó|ha olvidado)) {key:phrase} +3',
};

/** "When is the anniversary?" also reads as a question about the calendar. */
const OVERLAPPING_INTENT = 'calendar.query';

/**
 * Returns a `memory.query` command if `text` asks for a remembered fact, and otherwise the grammar's `commands`.
 * Only memory can tell "where are the spare keys?" from an open question.
 */
export function* preferStoredFact(text: string, commands: Command[], context: MatchContext): SagaGenerator<Command[]> {
  if (commands.some(({ intent }) => intent !== OVERLAPPING_INTENT)) return commands;
  const key = matchAnswer(text, QUESTION_PATTERNS[context.language], context)?.key;
  if (typeof key !== 'string') return commands;
  try {
    return hasFactAbout(yield* loadFacts(), key) ? [{ intent: 'memory.query', slots: { key } }] : commands;
  } catch (error) {
    (yield* getServices()).logger.logError('read the remembered facts', error);
    return commands;
  }
}
