/** Slots of `dialog.unsupported`, a request that is understood and that no handler can carry out. */
export interface UnsupportedSlots {
  reason: 'callControl' | 'deferral' | 'eventChange' | 'exception' | 'listEdit';
  /** What an `exception` or a `deferral` applies to. */
  target?: 'alarm' | 'call' | 'list' | 'message' | 'note' | 'reminder' | 'timer';
}

export interface CancelSlots {
  /** "Cancel it" rather than "never mind": without a pending question, the last reply's item is meant. */
  hasPronoun?: boolean;
}

/** Intents whose reply leaves an item that "cancel it" or "delete it" can refer to. */
export const CANCELLABLE_INTENTS = [
  'alarm.query',
  'alarm.set',
  'calendar.create',
  'list.add',
  'list.create',
  'memory.save',
  'note.append',
  'note.create',
  'reminder.query',
  'reminder.set',
  'timer.adjust',
  'timer.pause',
  'timer.query',
  'timer.resume',
  'timer.set',
];
