import type { AppServices } from './apps';
import type { AssistantServices } from './assistant';
import type { CoreServices, CoreViews } from './core';
import type { FileServices } from './files';
import type { CommunicationServices } from './communication';
import type { ScheduleServices } from './schedule';
import type { LauncherServices } from './launcher';
import type { ViewerServices } from './viewer';
import type { ToolServices } from './tools';
import type { StorageServices } from './storage';
import type { SceneServices } from './scenes';
import type { WidgetServices } from './widgets';
import type { PremiumServices } from './premium';

/** Every device capability and native view that the app uses. The entry point injects an implementation. */
export type Services = CoreServices &
  CoreViews &
  AppServices &
  AssistantServices &
  FileServices &
  CommunicationServices &
  ScheduleServices &
  LauncherServices &
  ViewerServices &
  ToolServices &
  StorageServices &
  SceneServices &
  WidgetServices &
  PremiumServices;
