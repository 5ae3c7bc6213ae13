import { call, select, type SagaGenerator } from 'typed-redux-saga';
import { getCallMimeType, getChatApp, listInstalledChatApps } from '../../domain/messaging/apps';
import { getInstalledApps } from '../../store/apps/sagas';
import { selectRecentPerson } from '../../store/contacts/slice';
import { getServices } from '../../store/effects';
import { requirePermission } from '../../store/permissions/sagas';
import { getTranslator } from '../../store/settings/localization';
import type { CommandHandlers, CommandResult } from '../types';
import { createPersonOption, createRecipientConfirmation } from './confirmation';
import {
  createRecipientSlots,
  findDestinations,
  getContactName,
  rememberDestination,
  type Destination,
  type DestinationList,
  type RecipientSlots,
} from './destinations';
import type { ContactCallSlots } from './slots';

interface DialSlots extends Destination {
  /** The chat app to call with. */
  packageName?: string;
  isVideo?: boolean;
}

const PRONOUN_PATTERN = /^(?:him|her|them)$/;

function* confirmCall(
  { destinations, pickerText }: DestinationList,
  { app: appName, isVideo }: ContactCallSlots,
): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('contacts');
  // Requested before the confirmation, so that a grant in the system settings never starts a call by itself.
  yield* requirePermission('phoneCalls');
  const needsApp = Boolean(isVideo) || (appName !== undefined && appName !== 'sms');
  const chatApps = needsApp && destinations[0].contactId ? listInstalledChatApps(yield* getInstalledApps()) : [];
  const app = chatApps.find(({ name }) => name === (appName ?? name));
  const options = destinations
    .filter(({ contactId }, index) => !app || contactId !== destinations[index - 1]?.contactId)
    .map(destination => {
      const { name, numberType, phoneNumber } = destination;
      const command = { intent: 'contact.dial', slots: { ...destination, packageName: app?.packageName, isVideo } };
      if (app) {
        const question = t(isVideo ? 'videoCallQuestion' : 'appCallQuestion', { name, app: app.label });
        return createPersonOption(name, [t(isVideo ? 'videoCall' : 'appCall', { app: app.label })], question, command);
      }
      const details = [numberType && t(`numberType.${numberType}`), phoneNumber !== name && phoneNumber];
      return createPersonOption(
        name,
        details,
        t(phoneNumber === name ? 'numberCallQuestion' : 'callQuestion', { name }),
        command,
      );
    });
  return yield* createRecipientConfirmation({
    title: t('callTitle'),
    confirmLabel: t('call'),
    question: options[0]!.question,
    note: needsApp && !app ? t('appCallUnavailable') : undefined,
    storedText: t('stored.callRequest'),
    options,
    pickerText,
  });
}

function* requestCall(slots: ContactCallSlots & RecipientSlots): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('contacts');
  const command = { intent: 'contact.call', slots: { ...slots } };
  const hasPronoun = PRONOUN_PATTERN.test(slots.recipient ?? '');
  if (hasPronoun || (!slots.recipient && !slots.phoneNumber && !slots.contactId)) {
    const person = slots.isRedial || hasPronoun ? yield* select(selectRecentPerson) : null;
    if (person) return yield* requestCall({ ...slots, ...createRecipientSlots(person) });
    const resolvedSlots = { contactName: null };
    return { kind: 'question', text: t('askCallRecipient'), command, slotName: 'recipient', resolvedSlots };
  }
  const lookup = yield* findDestinations(command, slots.numberType);
  if ('kind' in lookup) return { ...lookup, resolvedSlots: { contactName: null } };
  return { ...(yield* confirmCall(lookup, slots)), resolvedSlots: { contactName: getContactName(lookup) } };
}

function* placeCall({ packageName, isVideo = false, ...destination }: DialSlots): SagaGenerator<CommandResult> {
  const { name, phoneNumber, contactId } = destination;
  const { telephony } = yield* getServices();
  const t = yield* getTranslator('contacts');
  yield* requirePermission('phoneCalls');
  yield* rememberDestination(destination);
  // A spoken reply would play over the call.
  const result = { kind: 'done', text: t('calling', { name }), speech: '', storedText: t('stored.call') } as const;
  const app = getChatApp(packageName);
  if (!app || !contactId) {
    const isPlaced = yield* call(telephony.placeCall, phoneNumber);
    return isPlaced ? result : { kind: 'done', text: t('dialerOpened', { name: phoneNumber }) };
  }
  if (yield* call(telephony.placeAppCall, contactId, app.packageName, getCallMimeType(app, isVideo))) return result;
  return {
    kind: 'error',
    text: t('notInApp', { name, app: app.label }),
    actions: [{ label: t('callByPhone'), command: { intent: 'contact.call', slots: { contactId, recipient: name } } }],
    storedText: t('stored.failure'),
  };
}

/** `contact.dial` has no grammar: only a confirmation runs it. */
export const handlers: CommandHandlers = { 'contact.call': requestCall, 'contact.dial': placeCall };
