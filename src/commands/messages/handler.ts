import type { CommandHandlers } from '../types';
import { readMessages } from './readMessages';
import { requestReply, sendReply } from './replyToMessage';
import { openDraft, requestMessage } from './sendMessage';

/** `message.openDraft` and `message.sendReply` have no grammar: only a confirmation runs them. */
export const handlers: CommandHandlers = {
  'message.send': requestMessage,
  'message.openDraft': openDraft,
  'message.read': readMessages,
  'message.reply': requestReply,
  'message.sendReply': sendReply,
};
