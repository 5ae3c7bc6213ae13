import Blocks from 'lucide-react-native/icons/blocks';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useTranslator } from '../../components/hooks/useLocalization';
import { useRuntime, useServices } from '../../components/hooks/useRuntime';
import { useSelectorWith } from '../../components/hooks/useSelectorWith';
import { getPackageName } from '../../domain/layout/appIds';
import { getProviderKey, parseHostedConfig } from '../../domain/widgets/hosted';
import type { Services } from '../../services';
import type { Unsubscribe } from '../../services/subscription';
import type { WidgetProvider } from '../../services/widgets';
import { openStorePage } from '../../store/layout/deviceAction';
import { bindHostedWidget } from '../../store/widgets/hostedSagas';
import { selectIsBindingPending, selectWidgetRecord, widgetRecordsBinding } from '../../store/widgets/slice';
import { Notice, PendingCard } from '../components/states';
import { useWidget } from '../context';
import { useWidgetQuery } from '../refresh/hooks';
import type { WidgetQuery } from '../refresh/queryCache';
import type { WidgetDefinition } from '../types';

function subscribeToApps({ apps }: Services, listener: () => void): Unsubscribe {
  return apps.onAppsChange(listener);
}

const PROVIDERS_QUERY: WidgetQuery<WidgetProvider[]> = {
  key: 'providers',
  loadData: ({ services }) => services.widgetHost.listProviders(),
  subscribe: subscribeToApps,
};

/** Stands in for a widget that has no bound id on this phone, as after a restore or an uninstall. */
function UnboundWidget(): ReactElement {
  const t = useTranslator('widgets');
  const { runSaga } = useRuntime();
  const { item } = useWidget();
  const isBindingPending = useSelector(selectIsBindingPending);
  const query = useWidgetQuery(PROVIDERS_QUERY);
  if (!query.data || isBindingPending) return <PendingCard {...query} />;

  const config = parseHostedConfig(item.config);
  const provider = query.data.find(candidate => getProviderKey(candidate) === getProviderKey(config));
  if (provider)
    return <Notice actionLabel={t('state.setUp')} onPress={() => runSaga(bindHostedWidget, item.id, provider)} />;
  return (
    <Notice
      actionLabel={t('hosted.install')}
      onPress={() => runSaga(openStorePage, getPackageName(config.component))}
    />
  );
}

function BoundWidget({ widgetId }: { widgetId: number }): ReactNode {
  const { HostedWidgetView } = useServices();
  const { cardSize } = useWidget();
  const query = useWidgetQuery(
    useMemo(
      (): WidgetQuery<boolean> => ({
        key: `isBound ${widgetId}`,
        loadData: ({ services }) => services.widgetHost.checkBound(widgetId),
        subscribe: subscribeToApps,
      }),
      [widgetId],
    ),
  );
  if (query.data === undefined) return <PendingCard {...query} />;
  if (!query.data) return <UnboundWidget />;
  return (
    <View className="overflow-hidden rounded-widget">
      <HostedWidgetView widgetId={widgetId} {...cardSize} />
    </View>
  );
}

function HostedWidget(): ReactElement {
  const widgetId = useSelectorWith(selectWidgetRecord, useWidget().item.id)?.widgetId;
  return widgetId === undefined ? <UnboundWidget /> : <BoundWidget widgetId={widgetId} />;
}

/** Another app's widget. */
export const hosted: WidgetDefinition = {
  icon: Blocks,
  color: 'graphite',
  binding: widgetRecordsBinding,
  Content: HostedWidget,
};
