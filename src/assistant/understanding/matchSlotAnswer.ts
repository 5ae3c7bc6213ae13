import type { Command } from '../../domain/assistantResult';
import type { MatchContext } from '../../nlu/types';
import { matchCommands } from './matchCommands';

/** Returns `command` with `slotName` filled from the answer `text`, or `null` if `text` is a new request. */
export function matchSlotAnswer(
  text: string,
  command: Command,
  slotName: string,
  context: MatchContext,
): Command | null {
  if (matchCommands(text, context).length > 0) return null;
  return { ...command, slots: { ...command.slots, [slotName]: text.trim() } };
}
