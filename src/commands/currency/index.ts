import type { CommandDomain } from '../domain';

export const currency: CommandDomain = {
  intentPrefixes: ['currency'],
  loadGrammar: { en: () => require('./grammar.en').grammar, es: () => require('./grammar.es').grammar },
  loadHandlers: () => require('./handler').handlers,
};
