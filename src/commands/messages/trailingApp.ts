import type { MessageSendSlots, MessagingApp } from './slots';

const TRAILING_APP_PATTERN = /^(.+?),? (?:on|v[ií]a|through|using|por|en) (whatsapp|telegram|signal)\.?$/i;
/** In "call me on WhatsApp" or "te escribo por Telegram", the app is part of the message. */
const COMMUNICATION_WORD_PATTERN =
  /\b(?:add|call|chat|find|messag|reach|sen[dt]|talk|text|writ|busc|env[ií]|escr[ií]b|h[aá]bl|ll[aá]m|m[aá]nd|p[aá]s[aoé])|(?:\b(?:me|you|is|am|are|not)|['’]m|est(?:oy|ás?))$/i;

/** Moves the app in "I'll be late on WhatsApp" from the body to the `app` slot. */
export function extractTrailingApp<Slots extends MessageSendSlots>(slots: Slots): Slots {
  const [, body, appName] = TRAILING_APP_PATTERN.exec(slots.body ?? '') ?? [];
  if (slots.app || !body || !appName || COMMUNICATION_WORD_PATTERN.test(body)) return slots;
  return { ...slots, body, app: appName.toLowerCase() as MessagingApp };
}
