import { createElement } from 'react';
import type { WidgetServices } from '../../../src/services/widgets';
import type { FakePhone } from '../../fakes';
import { HostedWidgetView } from './HostedWidgetView';

export function createWidgetViews(phone: FakePhone): Omit<WidgetServices, keyof FakePhone> {
  return { HostedWidgetView: props => createElement(HostedWidgetView, { ...props, phone }) };
}
