import type { CommandDomain } from '../domain';

export const open: CommandDomain = {
  intentPrefixes: ['app', 'file', 'tool'],
  loadGrammar: { en: () => require('./grammar.en').grammar, es: () => require('./grammar.es').grammar },
  loadHandlers: () => require('./handler').handlers,
};
