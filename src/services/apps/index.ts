import type { AppService } from './apps';

export interface AppServices {
  apps: AppService;
}
