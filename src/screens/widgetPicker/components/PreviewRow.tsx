import Blocks from 'lucide-react-native/icons/blocks';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { Image, Pressable, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useServiceQuery } from '../../../components/hooks/useServiceQuery';
import { useIsScreenVisible } from '../../../components/hooks/useWindow';
import { Icon, IconBadge } from '../../../components/Icon';
import { SectionHeading } from '../../../components/List';
import { Text } from '../../../components/Text';
import { ThemeScope } from '../../../components/theme/theme';
import type { WidgetType } from '../../../domain/widgets/catalog';
import type { Size } from '../../../domain/widgets/fitting';
import type { WidgetProvider } from '../../../services/widgets';
import { HomeWidget } from '../../../widgets/HomeWidget';
import { PreviewBackground } from '../../../widgets/PreviewBackground';
import type { PickerEntry, PickerRow } from '../pickerRows';

const SCREEN_MARGIN = 16;
const GAP = 12;

function HostedPreview({ provider: { component, profile }, ...size }: Size & { provider: WidgetProvider }): ReactNode {
  const { data: uri, hasFailed } = useServiceQuery(
    useCallback(({ widgetHost }) => widgetHost.loadPreview(component, profile), [component, profile]),
  );
  if (hasFailed) return <IconBadge icon={Blocks} color="graphite" size={56} />;
  return uri ? <Image aria-hidden source={{ uri }} resizeMode="contain" style={size} /> : null;
}

function LivePreview({ type, ...size }: Size & { type: WidgetType }): ReactElement {
  const item = useMemo(() => ({ id: `preview ${type}`, ref: type, config: {} }), [type]);
  return <HomeWidget {...size} item={item} isVisible={useIsScreenVisible()} isPreview allowsExample />;
}

/** A card of one or two widgets on Home's background. */
export function PreviewRow({
  row,
  onSelect,
}: {
  row: PickerRow;
  onSelect: (entry: PickerEntry) => void;
}): ReactElement {
  const t = useTranslator('widgets');
  const fullWidth = useSafeAreaFrame().width - 2 * (SCREEN_MARGIN + GAP);
  const stageHeight = Math.max(...row.entries.map(entry => entry.previewHeight)) + 2 * GAP;

  function renderEntry(entry: PickerEntry): ReactElement {
    const { key, source, name, description, isWide, previewHeight } = entry;
    const size = { width: isWide ? fullWidth : (fullWidth - GAP) / 2, height: previewHeight };
    return (
      <Pressable
        key={key}
        role="button"
        aria-label={t('picker.add', { name })}
        accessibilityHint={description}
        onPress={() => onSelect(entry)}
        className="flex-1 px-1.5 active:opacity-70"
      >
        <ThemeScope
          aria-hidden
          name="wallpaper"
          className="items-center justify-center"
          style={{ height: stageHeight }}
        >
          {typeof source === 'string' ? (
            <LivePreview {...size} type={source} />
          ) : (
            <HostedPreview {...size} provider={source} />
          )}
        </ThemeScope>
        <View className="px-0.5 pb-3 pt-2.5">
          <View className="flex-row items-start gap-1">
            <Text weight="semibold" className="flex-1">
              {name}
            </Text>
            <Icon icon={Plus} color="link" size={20} />
          </View>
          <Text variant="caption" tone="muted">
            {description}
          </Text>
        </View>
      </Pressable>
    );
  }

  return (
    <View className="gap-2 px-4 pb-3">
      {row.sectionTitle !== undefined && (
        <View className="pt-2">
          <SectionHeading title={row.sectionTitle} />
        </View>
      )}
      <View className="flex-row overflow-hidden rounded-card bg-card px-1.5">
        <PreviewBackground height={stageHeight} />
        {row.entries.map(renderEntry)}
      </View>
    </View>
  );
}
