import type { Grammar } from '../../nlu/grammar/types';

export const grammar: Grammar = { rules: [] };
