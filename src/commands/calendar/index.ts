import type { CommandDomain } from '../domain';

export const calendar: CommandDomain = {
  intentPrefixes: ['calendar'],
  loadGrammar: { en: () => require('./grammar.en').grammar, es: () => require('./grammar.es').grammar },
  loadHandlers: () => require('./handler').handlers,
};
