import type { ReactNode } from 'react';
import type { HostedWidgetViewProps } from '../../../src/services/widgets';
import type { FakePhone } from '../../fakes';
import { drawSampleWidget } from '../../samples/widgetProviders';

/** Stands in for the views that another app draws. A click opens that app. */
export function HostedWidgetView({
  phone,
  widgetId,
  width,
  height,
}: HostedWidgetViewProps & { phone: FakePhone }): ReactNode {
  const sample = phone.widgetHost.getBoundSample(widgetId);
  if (!sample) return null;
  const { languageCode } = phone.system.getLocale();
  const label = sample.labels[languageCode === 'es' ? 'es' : 'en'];
  return (
    <img
      alt={label}
      draggable={false}
      src={drawSampleWidget(sample, languageCode, width, height)}
      style={{ width, height }}
      onClick={() => phone.windows.openExternalScreen({ title: label })}
    />
  );
}
