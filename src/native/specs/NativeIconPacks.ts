import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface IconPackDescription {
  packageName: string;
  label: string;
  iconUri: string;
}

export interface PackIcon {
  appId: string;
  iconUri: string;
}

export interface Spec extends TurboModule {
  listIconPacks: () => Promise<IconPackDescription[]>;
  loadPackIcons: (packageName: string) => Promise<PackIcon[]>;
}

export const NativeIconPacks = TurboModuleRegistry.getEnforcing<Spec>('NimboIconPacks');
