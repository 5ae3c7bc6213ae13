import type { CommandDomain } from '../domain';

export const documents: CommandDomain = {
  intentPrefixes: ['document'],
  loadGrammar: { en: () => require('./grammar.en').grammar, es: () => require('./grammar.es').grammar },
  loadHandlers: () => require('./handler').handlers,
};
