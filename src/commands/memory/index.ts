import type { CommandDomain } from '../domain';

export const memory: CommandDomain = {
  intentPrefixes: ['memory'],
  loadGrammar: { en: () => require('./grammar.en').grammar, es: () => require('./grammar.es').grammar },
  loadHandlers: () => require('./handler').handlers,
};
