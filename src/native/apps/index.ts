import type { AppServices } from '../../services/apps';
import { adaptEventEmitter } from '../adaptEventEmitter';
import { NativeApps } from '../specs/NativeApps';

export function createAppServices(): AppServices {
  return {
    apps: {
      listApps: () => NativeApps.listApps(),
      launchApp: appId => NativeApps.launchApp(appId),
      onAppsChange: adaptEventEmitter(NativeApps.onAppsChange),
    },
  };
}
