import type { CommandDomain } from '../domain';

export const messages: CommandDomain = {
  intentPrefixes: ['message'],
  loadGrammar: { en: () => require('./grammar.en').grammar, es: () => require('./grammar.es').grammar },
  loadHandlers: () => require('./handler').handlers,
};
