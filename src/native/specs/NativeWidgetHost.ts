import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface ExtentDescription {
  size: number;
  minSize: number;
  maxSize: number;
  targetCellCount: number;
  isResizable: boolean;
}

export interface ProviderDescription {
  component: string;
  profile: 'personal' | 'work';
  label: string;
  appLabel: string;
  width: ExtentDescription;
  height: ExtentDescription;
  needsConfiguration: boolean;
  isReconfigurable: boolean;
}

export interface Spec extends TurboModule {
  listProviders: () => Promise<ProviderDescription[]>;
  loadPreview: (component: string, profile: string) => Promise<string>;
  allocateWidgetId: () => Promise<number>;
  bindWidget: (widgetId: number, component: string, profile: string) => Promise<boolean>;
  configureWidget: (widgetId: number) => Promise<boolean>;
  checkBound: (widgetId: number) => Promise<boolean>;
  listWidgetIds: () => Promise<number[]>;
  deleteWidgetId: (widgetId: number) => Promise<void>;
}

export const NativeWidgetHost = TurboModuleRegistry.getEnforcing<Spec>('NimboWidgetHost');
