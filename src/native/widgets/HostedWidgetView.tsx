import type { ReactElement } from 'react';
import type { HostedWidgetViewProps } from '../../services/widgets';
import NativeHostedWidget from '../specs/HostedWidgetNativeComponent';

export function HostedWidgetView({ widgetId, width, height }: HostedWidgetViewProps): ReactElement {
  return <NativeHostedWidget widgetId={widgetId} style={{ width, height }} />;
}
