import type { CommandDomain } from '../domain';

export const timers: CommandDomain = {
  intentPrefixes: ['timer'],
  loadGrammar: { en: () => require('./grammar.en').grammar, es: () => require('./grammar.es').grammar },
  loadHandlers: () => require('./handler').handlers,
};
