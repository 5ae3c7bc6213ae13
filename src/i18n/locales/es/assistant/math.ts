import type { math as english } from '../../en/assistant/math';

export const math: typeof english = {};
