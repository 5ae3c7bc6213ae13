export const launcherNamespaces = {};
