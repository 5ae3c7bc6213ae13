import type { WidgetServices } from '../../services/widgets';

export function createWidgetServices(): WidgetServices {
  return {};
}
