import type { CommunicationServices } from '../../services/communication';
import { adaptEventEmitter } from '../adaptEventEmitter';
import { deferService } from '../deferService';
import { NativeContacts } from '../specs/NativeContacts';
import { NativeNotificationListener } from '../specs/NativeNotificationListener';
import { NativeScreenAccess } from '../specs/NativeScreenAccess';
import type { Spec as TelephonySpec } from '../specs/NativeTelephony';

function createTelephonyService(nativeModule: TelephonySpec): CommunicationServices['telephony'] {
  return {
    placeCall: phoneNumber => nativeModule.placeCall(phoneNumber),
    placeAppCall: (contactId, packageName, mimeType) => nativeModule.placeAppCall(contactId, packageName, mimeType),
    formatInternationalNumber: phoneNumber => nativeModule.formatInternationalNumber(phoneNumber),
    openDraft: ({ uri, packageName, text }) => nativeModule.openDraft(uri, packageName, text),
  };
}

export function createCommunicationServices(): CommunicationServices {
  return {
    contacts: {
      listContacts: () => NativeContacts.listContacts(),
      onChange: adaptEventEmitter(NativeContacts.onContactsChange),
    },
    notificationListener: {
      getActiveNotifications: () => NativeNotificationListener.getActiveNotifications(),
      sendReply: (threadKey, text) => NativeNotificationListener.sendReply(threadKey, text),
      onChange: adaptEventEmitter(NativeNotificationListener.onNotificationsChange),
    },
    screenAccess: {
      performGlobalAction: action => NativeScreenAccess.performGlobalAction(action),
      setCaptureEnabled: isEnabled => NativeScreenAccess.setCaptureEnabled(isEnabled),
      getSnapshot: () => NativeScreenAccess.getSnapshot(),
      onServiceStop: adaptEventEmitter(NativeScreenAccess.onServiceStop),
    },
    telephony: deferService(() =>
      createTelephonyService(require('../specs/NativeTelephony').NativeTelephony as TelephonySpec),
    ),
  };
}
