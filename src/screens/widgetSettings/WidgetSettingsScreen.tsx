import Blocks from 'lucide-react-native/icons/blocks';
import { useEffect, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { useAppNavigation, useRouteParams } from '../../components/hooks/useAppNavigation';
import { useTranslator } from '../../components/hooks/useLocalization';
import { useRuntime } from '../../components/hooks/useRuntime';
import { useIsScreenVisible, useWindow } from '../../components/hooks/useWindow';
import { Screen } from '../../components/Screen';
import { EmptyState, LoadingState } from '../../components/States';
import { ThemeScope } from '../../components/theme/theme';
import { getAreaFrame, WIDGET_MARGIN } from '../../domain/layout/geometry';
import type { HomeItem } from '../../domain/layout/schemas';
import { isConfigurableType, parseWidgetConfig, type ConfigurableType } from '../../domain/widgets/configs';
import { selectHomeItems, widgetConfigured } from '../../store/layout/slice';
import { reconfigureHostedWidget } from '../../store/widgets/hostedSagas';
import { HomeWidget } from '../../widgets/HomeWidget';
import { PreviewBackground } from '../../widgets/PreviewBackground';
import { useWidgetName } from '../../widgets/sizing';
import { useHomeGeometry } from '../home/hooks/useHomeGeometry';
import type { SectionProps } from './sectionProps';
import {
  ChecklistSection,
  ConversationSection,
  NoteSection,
  PhotoFrameSection,
  QuickCommandsSection,
  RecentAppsSection,
} from './sections/contentSections';
import { ExchangeRateSection, UnitConverterSection } from './sections/conversionSections';
import {
  AnalogClockSection,
  CountdownSection,
  DigitalClockSection,
  MonthCalendarSection,
  MoonSection,
  TimerSection,
  WordClockSection,
  WorldClockSection,
} from './sections/timeSections';

const SECTIONS: { [Type in ConfigurableType]: ComponentType<SectionProps<Type>> } = {
  analogClock: AnalogClockSection,
  checklist: ChecklistSection,
  conversation: ConversationSection,
  countdown: CountdownSection,
  digitalClock: DigitalClockSection,
  exchangeRate: ExchangeRateSection,
  monthCalendar: MonthCalendarSection,
  moonPhase: MoonSection,
  note: NoteSection,
  photoFrame: PhotoFrameSection,
  quickCommands: QuickCommandsSection,
  recentApps: RecentAppsSection,
  timer: TimerSection,
  unitConverter: UnitConverterSection,
  wordClock: WordClockSection,
  worldClock: WorldClockSection,
};

const MAX_PREVIEW_HEIGHT = 200;
const PREVIEW_MARGIN = 16;

function SettingsPreview({ item }: { item: HomeItem }): ReactElement {
  const geometry = useHomeGeometry();
  const frame = getAreaFrame(geometry, item);
  const width = Math.min(frame.width - 2 * WIDGET_MARGIN, geometry.width - 4 * PREVIEW_MARGIN);
  const height = Math.min(frame.height - 2 * WIDGET_MARGIN, MAX_PREVIEW_HEIGHT);
  return (
    <ThemeScope aria-hidden name="wallpaper" className="items-center overflow-hidden rounded-card py-4">
      <PreviewBackground height={height + 2 * PREVIEW_MARGIN} />
      <HomeWidget item={item} width={width} height={height} isVisible={useIsScreenVisible()} isPreview />
    </ThemeScope>
  );
}

function ConfigForm<Type extends ConfigurableType>({ type, item }: { type: Type; item: HomeItem }): ReactElement {
  const dispatch = useDispatch();
  const Section: ComponentType<SectionProps<Type>> = SECTIONS[type];
  return (
    <Section
      itemId={item.id}
      config={parseWidgetConfig(type, item.config)}
      onChange={changes => dispatch(widgetConfigured({ id: item.id, config: { ...item.config, ...changes } }))}
    />
  );
}

/** Another app's widget is configured in that app's own activity. */
function HostedConfiguration({ itemId }: { itemId: string }): ReactElement {
  const { runSaga } = useRuntime();
  const navigation = useAppNavigation();
  useEffect(() => {
    navigation.goBack();
    runSaga(reconfigureHostedWidget, itemId);
  }, [itemId, navigation, runSaga]);
  return <LoadingState />;
}

function ItemSettings({ item }: { item: HomeItem }): ReactElement {
  const t = useTranslator('common');
  const { goBack } = useWindow();
  return (
    <Screen
      title={useWidgetName(item)}
      isScrollable
      footer={
        <View className="border-t border-separator px-4 py-3">
          <Button label={t('done')} onPress={goBack} />
        </View>
      }
    >
      {isConfigurableType(item.ref) ? (
        <>
          <SettingsPreview item={item} />
          <ConfigForm type={item.ref} item={item} />
        </>
      ) : (
        <HostedConfiguration itemId={item.id} />
      )}
    </Screen>
  );
}

export function WidgetSettingsScreen(): ReactElement {
  const t = useTranslator('widgets');
  const { itemId } = useRouteParams<'WidgetSettings'>();
  const item = useSelector(selectHomeItems).find(({ id }) => id === itemId);
  if (item) return <ItemSettings key={itemId} item={item} />;
  return (
    <Screen title={t('unnamed')}>
      <EmptyState
        icon={Blocks}
        iconColor="graphite"
        title={t('settings.removedTitle')}
        message={t('settings.removedMessage')}
      />
    </Screen>
  );
}
