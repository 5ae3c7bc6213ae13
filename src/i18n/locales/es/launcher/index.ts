import { home } from './home';

export const launcherNamespaces = { home };
