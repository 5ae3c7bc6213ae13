import { assistant } from './assistant';
import { clock } from './clock';
import { conversations } from './conversations';
import { help } from './help';
import { math } from './math';
import { open } from './open';
import { random } from './random';
import { units } from './units';

export const assistantNamespaces = { assistant, clock, conversations, help, math, open, random, units };
