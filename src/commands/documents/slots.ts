/** Slots of `document.read` and `document.summarize`. */
export interface DocumentSlots {
  /** The object phrase, as for `file.open`. Absent for the open document: "summarize this document". */
  query?: string;
}
