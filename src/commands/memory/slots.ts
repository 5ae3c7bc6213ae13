export interface MemorySaveSlots {
  /** Without the possessive: "sister", "wifi password". Absent for a plain statement: "I am allergic to nuts". */
  key?: string;
  value?: string;
}

/** Slots of `memory.query` and `memory.delete`. */
export interface MemorySelection {
  /** Words of a fact's key or, for a plain statement, of its value. */
  key?: string;
  all?: boolean;
}

/** Words that begin a description rather than a name: "my sister is very late", "mi jefe es un pesado". */
const DESCRIPTION_PATTERN =
  /^(?:\w{3,}(?:ing|ed|ful|ous|ish|able)|an?|the|so|very|too|really|always|in|at|on|out|here|home|sick|ill|late|mad|angry|sad|mean|rude|nice|cool|great|crazy|old|dead|right|wrong|busy|pregnant|una?|el|la|de|muy|m[aá]s|tan|mal[oa]|buen[oa]|mayor|menor|genial|\w{3,}(?:os[oa]|ad[oa]|ble))(?!\S)/;

/** Words that begin a complaint rather than a value: "my number is blocked", "mi contraseña es incorrecta". */
const REMARK_PATTERN =
  /^(?:not|no|so|very|too|really|always|still|being|getting|losing|winning|missing|failing|broken|blocked|locked|expired|hacked|stolen|lost|gone|wrong|incorrect|invalid|weak|slow|full|down|cold|late|bad|muy|tan|demasiado|incorrect[oa]|inv[aá]lid[oa]|err[oó]ne[oa]|d[eé]bil|lent[oa]|mal[oa]|dif[ií]cil)(?![^\s,.!])/;

/** Rejects a bare statement, which would replace a fact, unless its value reads as a name or a value. */
export function buildMemorySaveSlots({
  isPerson,
  isBare,
  key,
  value,
}: MemorySaveSlots & { isPerson?: boolean; isBare?: boolean }): MemorySaveSlots | null {
  if (isBare && REMARK_PATTERN.test(value ?? '')) return null;
  if (isPerson && (!value || DESCRIPTION_PATTERN.test(value) || /\d/.test(value))) return null;
  return { key, value: value?.replace(/\.$/, '') };
}
