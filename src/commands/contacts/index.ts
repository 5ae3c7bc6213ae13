import type { CommandDomain } from '../domain';

export const contacts: CommandDomain = {
  intentPrefixes: ['contact'],
  loadGrammar: { en: () => require('./grammar.en').grammar, es: () => require('./grammar.es').grammar },
  loadHandlers: () => require('./handler').handlers,
};
