import { call, type SagaGenerator } from 'typed-redux-saga';
import {
  CHAT_APPS,
  createChatDraft,
  createSmsDraft,
  getChatApp,
  listInstalledChatApps,
  SMS_LABEL,
} from '../../domain/messaging/apps';
import { getInstalledApps } from '../../store/apps/sagas';
import { getServices } from '../../store/effects';
import { getTranslator } from '../../store/settings/localization';
import { createPersonOption } from '../contacts/confirmation';
import {
  createContactResolver,
  findDestinations,
  getContactName,
  rememberDestination,
  type Destination,
  type DestinationList,
  type RecipientSlots,
} from '../contacts/destinations';
import { getRequestText } from '../previousCard';
import type { CommandResult } from '../types';
import { restoreBodyStart } from './directSpeech';
import { askForBody, confirmMessage, createSendFailure, splitRecipient } from './messagePrompts';
import type { MessageSendSlots, MessagingApp } from './slots';
import { extractTrailingApp } from './trailingApp';

interface DraftSlots extends Destination {
  /** Absent for SMS. */
  packageName?: string;
  body: string;
}

function* confirmDraft(
  { destinations, pickerText }: DestinationList,
  body: string,
  appName: MessagingApp = 'sms',
): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('messages');
  const tContacts = yield* getTranslator('contacts');
  const app = listInstalledChatApps(yield* getInstalledApps()).find(({ name }) => name === appName);
  const appLabel = app?.label ?? SMS_LABEL;
  const requestedLabel = CHAT_APPS.find(({ name }) => name === appName)?.label;
  const fallbackNote = requestedLabel ? t('appNotInstalled', { app: requestedLabel }) : t('appUnsupported');
  const options = destinations.map(destination => {
    const { name, numberType, phoneNumber } = destination;
    const showsNumber = phoneNumber !== name && (destinations.length > 1 || !numberType);
    return createPersonOption(
      name,
      [appLabel, numberType && tContacts(`numberType.${numberType}`), showsNumber && phoneNumber],
      t('sendQuestion', { name, app: appLabel }),
      { intent: 'message.openDraft', slots: { ...destination, packageName: app?.packageName } },
    );
  });
  const note = app || appName === 'sms' ? undefined : fallbackNote;
  return yield* confirmMessage(body, { title: t('sendTitle'), options, pickerText, note });
}

export function* requestMessage(request: MessageSendSlots & RecipientSlots): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('messages');
  const slots = extractTrailingApp(
    request.recipient ? yield* splitRecipient(request, yield* createContactResolver()) : request,
  );
  const body = restoreBodyStart(slots.body, yield* getRequestText());
  const command = { intent: 'message.send', slots: { ...slots, body } };
  const lookup: DestinationList | CommandResult =
    slots.recipient || slots.phoneNumber || slots.contactId
      ? yield* findDestinations(command, 'mobile')
      : { kind: 'question', text: t('askRecipient'), command, slotName: 'recipient' };
  if ('kind' in lookup) return { ...lookup, resolvedSlots: { contactName: null, body } };
  const result = body
    ? yield* confirmDraft(lookup, body, slots.app)
    : yield* askForBody(
        lookup.destinations.length > 1 && slots.recipient ? slots.recipient : lookup.destinations[0].name,
        command,
      );
  return { ...result, resolvedSlots: { contactName: getContactName(lookup), body } };
}

export function* openDraft({ packageName, body, ...destination }: DraftSlots): SagaGenerator<CommandResult> {
  const { name, phoneNumber } = destination;
  const { logger, system, telephony } = yield* getServices();
  const t = yield* getTranslator('messages');
  const app = getChatApp(packageName);
  const values = { name, number: phoneNumber, app: app?.label ?? SMS_LABEL };
  const smsCommand = { intent: 'message.send', slots: { displayName: name, phoneNumber, body } };
  const internationalNumber = app && (yield* call(telephony.formatInternationalNumber, phoneNumber));
  if (internationalNumber === null)
    return yield* createSendFailure(t('numberInvalid', values), t('sendBySms'), smsCommand);
  const needsPaste = app?.acceptsText === false;
  try {
    if (needsPaste) system.copyText(body);
    const draft =
      app && internationalNumber ? createChatDraft(app, internationalNumber, body) : createSmsDraft(phoneNumber, body);
    yield* call(telephony.openDraft, draft);
  } catch (error) {
    logger.logError('open a message draft', error);
    return yield* createSendFailure(t('draftFailed', values), t('sendBySms'), smsCommand);
  }
  yield* rememberDestination(destination);
  const text = t(needsPaste ? 'draftCopied' : 'draftOpened', values);
  return { kind: 'done', title: t('draftTitle'), text, storedText: t('stored.draft') };
}
