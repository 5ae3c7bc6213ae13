import type { CommandDomain } from '../domain';

export const reminders: CommandDomain = {
  intentPrefixes: ['reminder'],
  loadGrammar: { en: () => require('./grammar.en').grammar, es: () => require('./grammar.es').grammar },
  loadHandlers: () => require('./handler').handlers,
};
