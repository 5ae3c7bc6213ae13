import type { CommandDomain } from '../domain';

export const dialog: CommandDomain = {
  intentPrefixes: ['dialog'],
  loadGrammar: { en: () => require('./grammar.en').grammar, es: () => require('./grammar.es').grammar },
  loadHandlers: () => require('./handler').handlers,
};
