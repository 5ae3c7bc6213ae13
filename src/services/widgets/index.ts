import type { ComponentType } from 'react';
import type { AppProfile } from '../apps/apps';

export interface ProviderId {
  /** `<package name>/<receiver class>`. */
  component: string;
  profile: AppProfile;
}

/** A provider's size along one axis. Sizes are dp, and 0 stands for an undeclared value. */
export interface ProviderExtent {
  size: number;
  minSize: number;
  maxSize: number;
  targetCellCount: number;
  isResizable: boolean;
}

/** A widget that another app offers. */
export interface WidgetProvider extends ProviderId {
  label: string;
  appLabel: string;
  width: ProviderExtent;
  height: ProviderExtent;
  /** Whether `configureWidget` must succeed before the widget is shown. */
  needsConfiguration: boolean;
  isReconfigurable: boolean;
}

/** Android's `AppWidgetHost`. */
export interface WidgetHostService {
  listProviders: () => Promise<WidgetProvider[]>;
  /** Resolves to the URI of the provider's preview image, or else of its icon. */
  loadPreview: (component: string, profile: AppProfile) => Promise<string>;
  allocateWidgetId: () => Promise<number>;
  /** Shows the system's consent dialog if needed. Resolves to `false` if the user declines. */
  bindWidget: (widgetId: number, component: string, profile: AppProfile) => Promise<boolean>;
  /** Opens the provider's configuration activity. Resolves to `false` if the user cancels. */
  configureWidget: (widgetId: number) => Promise<boolean>;
  /** Resolves to `false` once the provider's app is uninstalled. */
  checkBound: (widgetId: number) => Promise<boolean>;
  /** Resolves to every allocated id, bound or not. */
  listWidgetIds: () => Promise<number[]>;
  deleteWidgetId: (widgetId: number) => Promise<void>;
}

/** Sizes are dp. */
export interface HostedWidgetViewProps {
  widgetId: number;
  width: number;
  height: number;
}

export interface WidgetServices {
  widgetHost: WidgetHostService;
  HostedWidgetView: ComponentType<HostedWidgetViewProps>;
}
