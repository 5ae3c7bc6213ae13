import type { open as english } from '../../en/assistant/open';

export const open: typeof english = {};
