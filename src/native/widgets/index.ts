import { createElement } from 'react';
import type { WidgetServices } from '../../services/widgets';
import { deferService } from '../deferService';

export function createWidgetServices(): WidgetServices {
  return {
    widgetHost: deferService(
      () => (require('../specs/NativeWidgetHost') as typeof import('../specs/NativeWidgetHost')).NativeWidgetHost,
    ),
    HostedWidgetView: props =>
      createElement(require('./HostedWidgetView').HostedWidgetView as WidgetServices['HostedWidgetView'], props),
  };
}
