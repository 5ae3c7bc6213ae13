import type { Feature } from './types';

export const launcherFeature: Feature = {
  screens: {
    Home: { getComponent: () => require('../../screens/home/HomeScreen').HomeScreen },
    Onboarding: { getComponent: () => require('../../screens/home/HomeScreen').HomeScreen },
  },
};
