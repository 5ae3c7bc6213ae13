import type { CommandHandlers } from '../types';

export const handlers: CommandHandlers = {};
