import type { help as english } from '../../en/assistant/help';

export const help: typeof english = {};
