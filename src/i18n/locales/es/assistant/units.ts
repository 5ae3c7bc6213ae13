import type { units as english } from '../../en/assistant/units';

export const units: typeof english = {};
