import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface DottedAppRecord {
  packageName: string;
  profile: 'personal' | 'work';
}

export interface MessageRecord {
  sender: string;
  text: string;
  sentAt: number;
}

export interface ThreadRecord {
  key: string;
  packageName: string;
  profile: 'personal' | 'work';
  title: string;
  isSms: boolean;
  canReply: boolean;
  isSilent: boolean;
  messages: MessageRecord[];
}

export interface NotificationsRecord {
  isConnected: boolean;
  dottedApps: DottedAppRecord[];
  threads: ThreadRecord[];
}

export interface Spec extends TurboModule {
  getActiveNotifications: () => Promise<NotificationsRecord>;
  sendReply: (threadKey: string, text: string) => Promise<boolean>;
  readonly onNotificationsChange: CodegenTypes.EventEmitter<void>;
}

export const NativeNotificationListener = TurboModuleRegistry.getEnforcing<Spec>('NimboNotificationListener');
