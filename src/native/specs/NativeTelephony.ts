import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  placeCall: (phoneNumber: string) => Promise<boolean>;
  placeAppCall: (contactId: string, packageName: string, mimeType: string) => Promise<boolean>;
  formatInternationalNumber: (phoneNumber: string) => Promise<string | null>;
  openDraft: (uri: string, packageName: string | null, text: string) => Promise<void>;
}

export const NativeTelephony = TurboModuleRegistry.getEnforcing<Spec>('NimboTelephony');
