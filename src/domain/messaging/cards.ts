/** Props of the card body `recipientNote`, which replaces the sentence of a confirmation with one recipient. */
export type RecipientNoteProps = {
  /** Why the confirmation differs from the request. */
  note?: string;
  /** The message that is being answered. */
  quote?: string;
};

export interface MessageGroup {
  name: string;
  /** The app and the time. */
  caption: string;
  texts: string[];
}

/** Props of the card body `messageList`. */
export type MessageListProps = { groups: MessageGroup[] };
