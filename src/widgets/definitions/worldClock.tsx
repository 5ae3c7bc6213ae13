import Globe from 'lucide-react-native/icons/globe';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useFormatter, useTranslator } from '../../components/hooks/useLocalization';
import { capitalizeText } from '../../domain/text';
import { getPlaceLabel } from '../../domain/time/places';
import { getUtcOffsetMinutes, getZonedDate } from '../../domain/time/zonedTime';
import { clampNumber } from '../../domain/numbers';
import { type Size } from '../../domain/widgets/fitting';
import { resolvePlaces } from '../../domain/widgets/places';
import { Card } from '../components/frame';
import { Notice } from '../components/states';
import { WidgetText } from '../components/WidgetText';
import { useRouteOpener, useWidget, useWidgetConfig } from '../context';
import { ClockFace, getMinutesOfDay } from '../graphics/ClockFace';
import { useWidgetNow } from '../refresh/hooks';
import type { WidgetDefinition } from '../types';

const MINUTES_PER_DAY = 1440;
const MIN_COLUMN_WIDTH = 80;
const MIN_ROW_HEIGHT = 20;

interface ZoneTime {
  name: string;
  timeText: string;
  offsetText: string;
  renderFace: (size: number) => ReactElement;
}

function useZoneTimes(): ZoneTime[] {
  const t = useTranslator('widgets');
  const { language, formatDay, formatNumber, formatTime } = useFormatter();
  const now = useWidgetNow();
  const { placeNames } = useWidgetConfig('worldClock');
  return useMemo(() => resolvePlaces(placeNames), [placeNames]).map(place => {
    const offsetMinutes = getUtcOffsetMinutes(now, place.timeZone) - getUtcOffsetMinutes(now);
    const minutes = (getMinutesOfDay(now) + offsetMinutes + 2 * MINUTES_PER_DAY) % MINUTES_PER_DAY;
    const dayText = capitalizeText(formatDay(getZonedDate(now, place.timeZone).getTime(), now));
    const hours = `${offsetMinutes < 0 ? '−' : '+'}${formatNumber(Math.abs(offsetMinutes) / 60)}`;
    return {
      name: getPlaceLabel(place, language),
      timeText: formatTime(now, place.timeZone),
      offsetText: offsetMinutes === 0 ? dayText : t('worldClock.offset', { day: dayText, hours }),
      renderFace: size => <ClockFace size={size} minutes={minutes} isLight={minutes >= 6 * 60 && minutes < 18 * 60} />,
    };
  });
}

function ZoneColumn({ zone, width, height }: Size & { zone: ZoneTime }): ReactElement {
  const faceSize = Math.min(width - 14, height - 62);
  return (
    <View className="items-center justify-center" style={{ width, height }}>
      {faceSize >= 32 && <View className="mb-2">{zone.renderFace(faceSize)}</View>}
      <WidgetText size={12} fitWidth={width - 4} weight="semibold" tone="muted" className="max-w-full">
        {zone.name}
      </WidgetText>
      <WidgetText size={faceSize >= 32 ? 17 : 20} fitWidth={width - 8} weight="semibold">
        {zone.timeText}
      </WidgetText>
      {height >= 56 && (
        <WidgetText size={11} fitWidth={width} tone="muted" className="max-w-full">
          {zone.offsetText}
        </WidgetText>
      )}
    </View>
  );
}

function ZoneRow({ zone, width, height }: Size & { zone: ZoneTime }): ReactElement {
  const size = clampNumber(Math.min(width * 0.052, height * 0.3), 12, 18);
  const isTimeBelowName = width < 240 && height >= 54;
  const time = (
    <WidgetText size={isTimeBelowName || width >= 170 ? size * 1.25 : size} weight="semibold">
      {zone.timeText}
    </WidgetText>
  );
  return (
    <View className="flex-row items-center" style={{ height, gap: isTimeBelowName ? 10 : size - 8 }}>
      {(isTimeBelowName || (width >= 240 && height >= 40)) && zone.renderFace(Math.min(height - 10, width * 0.26))}
      <View className="flex-1">
        <WidgetText size={size} weight="medium">
          {zone.name}
        </WidgetText>
        {isTimeBelowName && time}
        {height >= 36 && (isTimeBelowName || width >= 160) && (
          <WidgetText size={size * 0.8} tone="muted">
            {zone.offsetText}
          </WidgetText>
        )}
      </View>
      {!isTimeBelowName && time}
    </View>
  );
}

function WorldClock(): ReactElement {
  const t = useTranslator('widgets');
  const { width, height } = useWidget();
  const openSettings = useRouteOpener();
  const zones = useZoneTimes();
  if (zones.length === 0) return <Notice actionLabel={t('worldClock.add')} onPress={openSettings} />;

  const columnCount = Math.min(zones.length, Math.floor(width / MIN_COLUMN_WIDTH));
  const rowCount = Math.min(zones.length, Math.floor(height / MIN_ROW_HEIGHT));
  const hasColumns = columnCount >= rowCount && (width > height * 1.1 || zones.length === 1);
  return (
    <Card onPress={openSettings} className={hasColumns ? 'flex-row' : 'flex-col'}>
      {zones
        .slice(0, hasColumns ? columnCount : rowCount)
        .map((zone, index) =>
          hasColumns ? (
            <ZoneColumn key={index} zone={zone} width={width / columnCount} height={height} />
          ) : (
            <ZoneRow key={index} zone={zone} width={width} height={height / rowCount} />
          ),
        )}
    </Card>
  );
}

export const worldClock: WidgetDefinition = { icon: Globe, color: 'primary', Content: WorldClock };
