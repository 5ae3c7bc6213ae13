import { benchmark } from './benchmark';
import { calculator } from './calculator';
import { converter } from './converter';
import { dictation } from './dictation';
import { lists } from './lists';
import { notes } from './notes';
import { steps } from './steps';
import { tools } from './tools';

export const toolNamespaces = { benchmark, calculator, converter, dictation, lists, notes, steps, tools };
