import type { CommandDomain } from '../domain';

export const steps: CommandDomain = {
  intentPrefixes: ['steps'],
  loadGrammar: { en: () => require('./grammar.en').grammar, es: () => require('./grammar.es').grammar },
  loadHandlers: () => require('./handler').handlers,
};
