import { removePossessive, type MessagingApp } from '../messages/slots';

export interface ContactCallSlots {
  /** A name or relation word in the user's spelling, without a leading possessive: "Ana Ruiz", "sister". */
  recipient?: string;
  /** Digits, with a leading "+" if one was said. Set instead of `recipient`. */
  phoneNumber?: string;
  numberType?: 'mobile' | 'home' | 'work';
  app?: MessagingApp;
  isVideo?: boolean;
  /** "Redial", "call her back": the last person of the conversation or call. */
  isRedial?: boolean;
}

export function buildContactCallSlots(slots: ContactCallSlots): ContactCallSlots {
  return { ...slots, recipient: removePossessive(slots.recipient) };
}
