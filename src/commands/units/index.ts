import type { CommandDomain } from '../domain';

export const units: CommandDomain = {
  intentPrefixes: ['unit'],
  loadGrammar: { en: () => require('./grammar.en').grammar, es: () => require('./grammar.es').grammar },
  loadHandlers: () => require('./handler').handlers,
};
