/** Selects among a user's timers, alarms, reminders or notes. With no field set, the request names no item. */
export interface ItemSelection {
  /** Every item that the other slots match. Set by "all" and by a plural noun. */
  all?: boolean;
  /** 1 is the first or next item, and -1 the last. */
  ordinal?: number;
}

export interface PersonRequirement {
  /** The wording is a command only if it names a person: "contact Ana", but not "contact dermatitis". */
  requiresPerson?: boolean;
}
