import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { CoreServices, CoreViews } from '../../services/core';
import { deferService } from '../deferService';
import { NativeSystem } from '../specs/NativeSystem';
import { createClockService } from './clock';
import { createLoggerService } from './logger';
import { createStorageService } from './storage';
import { createSystemService } from './system';
import { createWindowService } from './windows';

export function createCoreServices(): CoreServices & CoreViews {
  const { appVersion, backendUrl } = NativeSystem.getBuildSettings();
  const windows = createWindowService();
  return {
    clock: createClockService(NativeSystem),
    logger: createLoggerService(console.error),
    network: deferService(() => (require('./network') as typeof import('./network')).createNetworkService(backendUrl)),
    permissions: deferService(() =>
      (require('./permissions') as typeof import('./permissions')).createPermissionService(
        require('react-native-permissions') as typeof import('react-native-permissions'),
        (require('../specs/NativeSpecialPermissions') as typeof import('../specs/NativeSpecialPermissions'))
          .NativeSpecialPermissions,
        windows,
      ),
    ),
    storage: createStorageService(),
    system: createSystemService(appVersion, () => require('./sharing')),
    tokenStore: deferService(() =>
      (require('./tokenStore') as typeof import('./tokenStore')).createTokenStoreService(),
    ),
    windows,
    SafeAreaProvider,
  };
}
