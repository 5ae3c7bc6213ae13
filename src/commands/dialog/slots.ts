/** Slots of `dialog.unsupported`, a request that is understood and that no handler can carry out. */
export interface UnsupportedSlots {
  reason: 'callControl' | 'eventChange' | 'exception';
  /** The kind of item that an `exception` applies to. */
  target?: 'alarm' | 'list' | 'note' | 'reminder' | 'timer';
}
