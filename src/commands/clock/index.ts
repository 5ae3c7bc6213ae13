import type { CommandDomain } from '../domain';

export const clock: CommandDomain = {
  intentPrefixes: ['clock'],
  loadGrammar: { en: () => require('./grammar.en').grammar, es: () => require('./grammar.es').grammar },
  loadHandlers: () => require('./handler').handlers,
};
