import type { ToolName } from './tools';

/** Slots of `app.open`, `file.open` and `tool.open`. The handlers make the final choice among the three. */
interface OpenSlots {
  /** The whole object phrase in the user's spelling: "latest invoice PDF in downloads". */
  query?: string;
  tool?: ToolName;
}

/** Where the verb fits both, a capital letter tells an app ("open my Lyft") from a file ("open my lease"). */
export function buildOpenSlots({ isCapitalized, ...slots }: OpenSlots & { isCapitalized?: boolean }): OpenSlots | null {
  const initial = slots.query?.charAt(0) ?? '';
  return isCapitalized === (initial === initial.toLowerCase()) ? null : { query: slots.query };
}
