import type { ComponentType } from 'react';
import type { HomeMode } from '../../domain/layout/schemas';
import type { ModeProps } from './modes/modeProps';

// Home's first frame evaluates only the selected mode.

export const MODE_LOADERS: Record<HomeMode, () => ComponentType<ModeProps>> = {
  orb: () => require('./modes/OrbMode').OrbMode,
  orbit: () => require('./modes/OrbitMode').OrbitMode,
  conversation: () => require('./modes/ConversationMode').ConversationMode,
  wave: () => require('./modes/WaveMode').WaveMode,
  minimal: () => require('./modes/MinimalMode').MinimalMode,
};

export function loadDrawer(): typeof import('../drawer/Drawer').Drawer {
  return require('../drawer/Drawer').Drawer;
}

export function loadToolsPage(): typeof import('../tools/ToolsPage').ToolsPage {
  return require('../tools/ToolsPage').ToolsPage;
}
