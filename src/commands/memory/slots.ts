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
