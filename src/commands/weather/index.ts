import type { CommandDomain } from '../domain';

export const weather: CommandDomain = {
  intentPrefixes: ['weather'],
  loadGrammar: { en: () => require('./grammar.en').grammar, es: () => require('./grammar.es').grammar },
  loadHandlers: () => require('./handler').handlers,
};
