import type { clock as english } from '../../en/assistant/clock';

export const clock: typeof english = {};
