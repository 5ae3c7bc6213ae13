import type { CommandDomain } from '../domain';

export const math: CommandDomain = {
  intentPrefixes: ['math'],
  loadGrammar: { en: () => require('./grammar.en').grammar, es: () => require('./grammar.es').grammar },
  loadHandlers: () => require('./handler').handlers,
};
