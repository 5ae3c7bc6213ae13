import type { Language } from '../../../contracts/language';
import type { Command, ResultOption } from '../../domain/assistantResult';
import { getChatApp } from '../../domain/messaging/apps';
import type { MessageSendSlots } from './slots';

const APP = '((whatsapp|wasap) {app=whatsapp} | telegram {app=telegram} | signal {app=signal} | (sms|text) {app=sms})';

/** Answers to a message's confirmation that change its recipient, app or text. */
export const CORRECTION_PATTERNS: Record<Language, string> = {
  en: `^ [no|yes] _ [but] ([send (it|that)] ((on|by|via|in|through|with) ${APP} | to {recipient:name}) [instead] $
    | (change (it|that|the (text|message)) to | [make it] say) {body:text}) +5`,
  es: `^ [no|sí] _ [pero] [mejor] ([mándalo|envíalo|mándaselo|envíaselo|díselo] [mejor] (por ${APP} | a {recipient:name}) $
    | (cámbialo (a|por) | (di|dile|pon|ponle) que | que diga) {body:text}) +5`,
};

/** Returns the request for the message with `body` that `option` would send, changed by `correction`. */
export function createCorrectedCommand(
  { command: { intent, slots } }: ResultOption,
  body: string,
  correction: MessageSendSlots,
): Command {
  const isReply = intent === 'message.sendReply';
  if (isReply && correction.body) return { intent: 'message.reply', slots: { ...slots, ...correction } };
  const app = isReply ? slots.app : getChatApp(slots.packageName as string | undefined)?.name;
  const recipientSlots = isReply
    ? { recipient: slots.recipient }
    : { displayName: slots.name, phoneNumber: slots.phoneNumber };
  return { intent: 'message.send', slots: { ...(!correction.recipient && recipientSlots), app, body, ...correction } };
}
