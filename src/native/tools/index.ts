import type { ToolServices } from '../../services/tools';

export function createToolServices(): ToolServices {
  return {};
}
