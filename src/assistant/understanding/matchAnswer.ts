import type { Slots } from '../../domain/assistantResult';
import { CompiledGrammar } from '../../nlu/grammar/compiledGrammar';
import { matchText } from '../../nlu/grammar/matchText';
import { LEXICONS } from '../../nlu/lexicon';
import { SLOT_TYPES } from '../../nlu/slots/registry';
import type { MatchContext } from '../../nlu/types';

const answerGrammars = new Map<string, CompiledGrammar>();

/** Matches the answer to a question against the one `pattern` that is expected, and returns its captures. */
export function matchAnswer(text: string, pattern: string, context: MatchContext): Slots | null {
  const key = `${context.language} ${pattern}`;
  let grammar = answerGrammars.get(key);
  if (!grammar) {
    const rules = [{ intent: 'answer', patterns: [pattern] }];
    answerGrammars.set(key, (grammar = new CompiledGrammar(LEXICONS[context.language], [{ rules }], SLOT_TYPES)));
  }
  return matchText(grammar, text, context)[0]?.slots ?? null;
}
