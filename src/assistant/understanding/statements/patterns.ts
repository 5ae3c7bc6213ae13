/** Unlike the grammar's patterns, these regular expressions see accents, which mark Spanish tenses and questions. */
export interface StatementPatterns {
  /** Matches up to the verb of a report of the user's own action. */
  report: RegExp;
  /** Matches up to the verb of a habit, an opinion, a failure, or what someone or something else does. */
  remark: RegExp;
  /** Matches a sentence that evaluates an activity or a thing. */
  evaluation: RegExp;
  /** Matches words that introduce dictated text, in which an evaluation is content: "remind me the lift is broken". */
  dictation: RegExp;
  /** Matches the start of a question that asks for advice or about people in general. */
  advice: RegExp;
  /** Matches a question word, which rules out an action but not a query. */
  question: RegExp;
  /** Matches the start of a request after such an opening: "I put the rice on set a timer". */
  laterRequest: RegExp;
}

/** Compiles `source` to match up to the end of a word. A line break and its indentation are ignored. */
export function compilePattern(source: string, flags = 'i'): RegExp {
  return new RegExp(`${source.replace(/\n */g, '')}(?![a-zà-ü])`, flags);
}

/** The pattern matches lowercase text, because a case-insensitive one is several times slower to compile. */
export function compileOpening(...alternatives: string[]): RegExp {
  return compilePattern(`^[¿¡]?(?:${alternatives.join('|')})`, '');
}
