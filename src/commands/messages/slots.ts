import type { PersonRequirement } from '../selection';

/** `other` is a named app that Nimbo cannot write to, such as Messenger. */
export type MessagingApp = 'sms' | 'whatsapp' | 'telegram' | 'signal' | 'other';

/** Slots of `message.send` and `message.reply`. */
export interface MessageSendSlots extends PersonRequirement {
  /** A name or relation word in the user's spelling, without a leading possessive. */
  recipient?: string;
  /** Digits, with a leading "+" if one was said. Set instead of `recipient`. */
  phoneNumber?: string;
  /** In direct speech: "ask her if she can come" gives "Can you come?". */
  body?: string;
  /**
   * Set when no word separates the recipient from the body ("Mary Jane running late"). `recipient` and `body` then
   * hold a guess, and of `listRecipientSplits(recipientAndBody)`, the first that names a contact is better.
   */
  recipientAndBody?: string;
  app?: MessagingApp;
}

export interface MessageReadSlots extends PersonRequirement {
  sender?: string;
  app?: MessagingApp;
  /** Only the most recent message is asked for. */
  isLatest?: boolean;
}

/** Returns "Sam" for the name in "Sam's mobile" or "Sam's message". */
export function removePossessive(name: string | undefined): string | undefined {
  return name?.replace(/['’]s$/, '');
}

export function buildMessageReadSlots({ sender, app, isLatest, requiresPerson }: MessageReadSlots): MessageReadSlots {
  return { sender: removePossessive(sender), app, isLatest, requiresPerson };
}
