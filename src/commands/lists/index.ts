import type { CommandDomain } from '../domain';

export const lists: CommandDomain = {
  intentPrefixes: ['list'],
  loadGrammar: { en: () => require('./grammar.en').grammar, es: () => require('./grammar.es').grammar },
  loadHandlers: () => require('./handler').handlers,
};
