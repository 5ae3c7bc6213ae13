import { drawer } from './drawer';
import { home } from './home';
import { onboarding } from './onboarding';
import { settings } from './settings';

export const launcherNamespaces = { drawer, home, onboarding, settings };
