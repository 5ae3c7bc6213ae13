import type { CommandDomain } from '../domain';

export const notes: CommandDomain = {
  intentPrefixes: ['note'],
  loadGrammar: { en: () => require('./grammar.en').grammar, es: () => require('./grammar.es').grammar },
  loadHandlers: () => require('./handler').handlers,
};
