import type { Language } from '../../../contracts/language';
import type { Lexicon } from '../grammar/types';
import { lexicon as en } from './en';
import { lexicon as es } from './es';

export const LEXICONS: Record<Language, Lexicon> = { en, es };
