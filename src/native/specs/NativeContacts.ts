import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface PhoneNumberRecord {
  number: string;
  type: 'mobile' | 'home' | 'work' | 'other';
  isDefault: boolean;
}

export interface ContactRecord {
  id: string;
  name: string;
  nicknames: string[];
  isFavorite: boolean;
  phoneNumbers: PhoneNumberRecord[];
}

export interface Spec extends TurboModule {
  listContacts: () => Promise<ContactRecord[]>;
  readonly onContactsChange: CodegenTypes.EventEmitter<void>;
}

export const NativeContacts = TurboModuleRegistry.getEnforcing<Spec>('NimboContacts');
