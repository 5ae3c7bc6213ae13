import type { ComponentType, PropsWithChildren } from 'react';
import type { ClockService } from './clock';
import type { NetworkService } from './network';
import type { PermissionService } from './permissions';
import type { StorageService, TokenStoreService } from './storage';
import type { LoggerService, SystemService } from './system';
import type { WindowService } from './windows';

export interface CoreServices {
  clock: ClockService;
  logger: LoggerService;
  network: NetworkService;
  permissions: PermissionService;
  storage: StorageService;
  system: SystemService;
  tokenStore: TokenStoreService;
  windows: WindowService;
}

export interface CoreViews {
  /** Provides the window's frame and insets to react-native-safe-area-context. */
  SafeAreaProvider: ComponentType<PropsWithChildren>;
}
