export { matchAnswer } from './matchAnswer';
export { matchCommands } from './matchCommands';
export { matchOption } from './matchOption';
export { matchSlotAnswer } from './matchSlotAnswer';
