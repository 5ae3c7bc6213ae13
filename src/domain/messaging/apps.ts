import type { InstalledApp } from '../../services/apps/apps';
import type { MessageThread } from '../../services/communication/notificationListener';
import type { MessageDraft } from '../../services/communication/telephony';

export type ChatAppName = 'whatsapp' | 'telegram' | 'signal';

/** A messaging app that identifies people by phone number. */
export interface ChatApp {
  name: ChatAppName;
  label: string;
  packageName: string;
  /** Suffixes of the MIME types of the rows that the app adds to a contact. */
  callRowSuffixes: { voice: string; video: string };
  /** `digits` is an E.164 number without its plus sign. */
  createChatUri: (digits: string, encodedText: string) => string;
  acceptsText: boolean;
}

const WHATSAPP: ChatApp = {
  name: 'whatsapp',
  label: 'WhatsApp',
  packageName: 'com.whatsapp',
  callRowSuffixes: { voice: 'voip.call', video: 'video.call' },
  createChatUri: (digits, encodedText) => `https://wa.me/${digits}?text=${encodedText}`,
  acceptsText: true,
};

export const CHAT_APPS: readonly ChatApp[] = [
  WHATSAPP,
  { ...WHATSAPP, label: 'WhatsApp Business', packageName: 'com.whatsapp.w4b' },
  {
    name: 'telegram',
    label: 'Telegram',
    packageName: 'org.telegram.messenger',
    callRowSuffixes: { voice: 'android.call', video: 'android.call.video' },
    createChatUri: (digits, encodedText) => `tg://resolve?phone=${digits}&text=${encodedText}`,
    acceptsText: true,
  },
  {
    name: 'signal',
    label: 'Signal',
    packageName: 'org.thoughtcrime.securesms',
    callRowSuffixes: { voice: 'call', video: 'videocall' },
    createChatUri: digits => `https://signal.me/#p/+${digits}`,
    acceptsText: false,
  },
];

export const SMS_LABEL = 'SMS';

export function getChatApp(packageName: string | undefined): ChatApp | undefined {
  return CHAT_APPS.find(app => app.packageName === packageName);
}

export function listInstalledChatApps(installedApps: readonly InstalledApp[]): ChatApp[] {
  return CHAT_APPS.filter(({ packageName }) =>
    installedApps.some(app => app.packageName === packageName && app.profile === 'personal'),
  );
}

export function getThreadAppName({ isSms, packageName }: MessageThread): ChatAppName | 'sms' | 'other' {
  return getChatApp(packageName)?.name ?? (isSms ? 'sms' : 'other');
}

export function getCallMimeType({ packageName, callRowSuffixes }: ChatApp, isVideo: boolean): string {
  return `vnd.android.cursor.item/vnd.${packageName}.${callRowSuffixes[isVideo ? 'video' : 'voice']}`;
}

export function createSmsDraft(phoneNumber: string, text: string): MessageDraft {
  // In an `smsto:` URI, the comma or semicolon before an extension would start a second recipient.
  const address = phoneNumber.replace(/[,;x].*/i, '').replace(/[^\d+]/g, '');
  return { uri: `smsto:${address}`, packageName: null, text };
}

export function createChatDraft(app: ChatApp, internationalNumber: string, text: string): MessageDraft {
  const uri = app.createChatUri(internationalNumber.slice(1), encodeURIComponent(text));
  return { uri, packageName: app.packageName, text };
}
