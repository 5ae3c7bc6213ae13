import type { CommandDomain } from '../domain';

export const settings: CommandDomain = {
  intentPrefixes: ['settings'],
  loadGrammar: { en: () => require('./grammar.en').grammar, es: () => require('./grammar.es').grammar },
  loadHandlers: () => require('./handler').handlers,
};
