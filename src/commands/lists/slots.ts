/** Slots of `list.create`, `list.add` and `list.query`. For a query, `items` asks whether they are on the list. */
export interface ListSlots {
  /** In the user's spelling, without the word "list": "shopping", "to-do", "compra". */
  listName?: string;
  /** Set when `listName` is one of the usual names of such a list, or when the request implies one. */
  listKind?: 'shopping' | 'todo';
  /** "milk, eggs and bread" gives three items. */
  items?: string[];
}

export interface ListRemoveSlots extends ListSlots {
  /**
   * `items` removes `items` (ask for that slot if it is absent), `check` marks them as done, `completed` removes the
   * done items, `all` empties the list, and `list` deletes the list itself.
   */
  scope: 'items' | 'check' | 'completed' | 'all' | 'list';
}
