import type { CommandDomain } from '../domain';

export const alarms: CommandDomain = {
  intentPrefixes: ['alarm'],
  loadGrammar: { en: () => require('./grammar.en').grammar, es: () => require('./grammar.es').grammar },
  loadHandlers: () => require('./handler').handlers,
};
