import type { CommandDomain } from '../domain';

export const random: CommandDomain = {
  intentPrefixes: ['random'],
  loadGrammar: { en: () => require('./grammar.en').grammar, es: () => require('./grammar.es').grammar },
  loadHandlers: () => require('./handler').handlers,
};
