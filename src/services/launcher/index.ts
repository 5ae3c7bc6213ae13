export type LauncherServices = object;
