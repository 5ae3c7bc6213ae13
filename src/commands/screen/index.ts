import type { CommandDomain } from '../domain';

export const screen: CommandDomain = {
  intentPrefixes: ['screen'],
  loadGrammar: { en: () => require('./grammar.en').grammar, es: () => require('./grammar.es').grammar },
  loadHandlers: () => require('./handler').handlers,
};
