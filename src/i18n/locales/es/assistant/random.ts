import type { random as english } from '../../en/assistant/random';

export const random: typeof english = {};
