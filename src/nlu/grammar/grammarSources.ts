import { foldWord, parsePattern } from './parsePattern';
import type { Grammar, Lexicon, PatternNode, WordRole } from './types';

export function splitWords(list: string): string[] {
  return foldWord(list).trim().split(/\s+/);
}

export function assignRoles(lexicon: Lexicon): Map<string, WordRole> {
  const roles = new Map<string, WordRole>();
  for (const word of splitWords(lexicon.functionWords)) roles.set(word, 'function');
  for (const word of splitWords(lexicon.clauseWords)) roles.set(word, 'clause');
  for (const word of splitWords(lexicon.questionWords)) roles.set(word, 'question');
  for (const word of splitWords(lexicon.topicWords)) roles.set(word, 'topic');
  for (const word of splitWords(lexicon.negations)) roles.set(word, 'negation');
  return roles;
}

/** Returns a function that parses each class on its first use. Class names share one namespace. */
export function createClassGetter(lexicon: Lexicon, grammars: readonly Grammar[]): (name: string) => PatternNode {
  const definitions = new Map<string, PatternNode | string>();
  for (const { classes = {} } of [lexicon, ...grammars]) {
    for (const name in classes) {
      if (definitions.has(name)) throw new SyntaxError(`Class <${name}> is defined twice`);
      definitions.set(name, classes[name]!);
    }
  }
  return name => {
    let definition = definitions.get(name);
    if (definition === undefined) throw new ReferenceError(`Class <${name}> is not defined`);
    if (typeof definition === 'string') definitions.set(name, (definition = parsePattern(definition)));
    return definition;
  };
}
