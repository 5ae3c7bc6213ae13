import type { CommandDomain } from '../domain';

export const device: CommandDomain = {
  intentPrefixes: ['volume', 'media', 'flashlight', 'battery'],
  loadGrammar: { en: () => require('./grammar.en').grammar, es: () => require('./grammar.es').grammar },
  loadHandlers: () => require('./handler').handlers,
};
