import type { BaseFakes } from '../base';
import { createFakeWidgetHost, type FakeWidgetHost } from './widgetHost';

export interface WidgetFakes {
  widgetHost: FakeWidgetHost;
}

export function createWidgetFakes(base: BaseFakes): WidgetFakes {
  return { widgetHost: createFakeWidgetHost(base) };
}
