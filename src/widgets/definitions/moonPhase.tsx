import MoonStar from 'lucide-react-native/icons/moon-star';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormatter, useTranslator } from '../../components/hooks/useLocalization';
import { useNumberLocale } from '../../components/hooks/useNumberLocale';
import { clampNumber } from '../../domain/numbers';
import { estimateTextWidth } from '../../domain/widgets/fitting';
import { findNextFullMoon, getElongation, getIllumination, getMoonPhase } from '../../domain/widgets/moon';
import { isSouthernRegion } from '../../domain/widgets/regions';
import { Card, PressArea } from '../components/frame';
import { getLineHeight, MIN_FONT_SIZE, WidgetText } from '../components/WidgetText';
import { useRouteOpener, useWidget, useWidgetConfig } from '../context';
import { Moon } from '../graphics/Moon';
import { HOUR_MS, useWidgetNow } from '../refresh/hooks';
import type { WidgetDefinition } from '../types';

/** Fits the longest word of a phase name at the smallest font size. */
const MIN_TEXT_WIDTH = 57;

function MoonWidget(): ReactElement {
  const t = useTranslator('widgets');
  const { cardSize, width, height } = useWidget();
  const { formatDay, formatNumber } = useFormatter();
  const { region } = useNumberLocale();
  const isSouthern = useWidgetConfig('moonPhase').isSouthern ?? isSouthernRegion(region);
  const openSettings = useRouteOpener();
  const now = useWidgetNow(HOUR_MS);
  const elongation = getElongation(now);
  const phaseName = t(`moonPhase.phase.${getMoonPhase(elongation)}`);
  const percent = formatNumber(getIllumination(elongation), { style: 'percent' });
  const details = [
    t('moonPhase.lit', { percent }),
    t('moonPhase.nextFull', { day: formatDay(findNextFullMoon(now), now) }),
  ];
  const pressProps = { label: [phaseName, ...details].join(', '), onPress: openSettings };
  const renderMoon = (size: number): ReactElement => (
    <Moon size={size} elongation={elongation} isSouthern={isSouthern} />
  );

  if (cardSize.width < 100) {
    return (
      <PressArea {...pressProps} className="flex-1 items-center justify-center">
        {renderMoon(Math.min(cardSize.width, cardSize.height))}
      </PressArea>
    );
  }

  const isStacked = height >= width * 0.85;
  const textHeight = isStacked ? clampNumber(height * 0.3, 32, 80) : height;
  const gap = isStacked || width < 200 ? 5 : 16;
  const moonSize = isStacked
    ? Math.min(width, height - textHeight - gap)
    : Math.min(height, width * 0.42, width - gap - MIN_TEXT_WIDTH);
  const textWidth = isStacked ? width : width - moonSize - gap;
  const detailSize = textWidth > 170 && textHeight > 70 ? 14 : 11;
  const nameSize = clampNumber(textWidth / (textWidth < 140 ? 6.5 : 10), MIN_FONT_SIZE, Math.min(22, textHeight / 2.7));
  const nameHeight = getLineHeight(nameSize) * (estimateTextWidth(phaseName) * nameSize > textWidth ? 2 : 1);
  const detailCount = textWidth < 70 ? 0 : Math.floor((textHeight - nameHeight) / getLineHeight(detailSize));
  const alignment = isStacked ? 'text-center' : 'text-left';
  return (
    <Card
      {...pressProps}
      className={`items-center justify-center ${isStacked ? 'flex-col' : 'flex-row'}`}
      style={{ gap }}
    >
      {renderMoon(moonSize)}
      <View style={{ width: textWidth }}>
        <WidgetText size={nameSize} numberOfLines={2} weight="semibold" className={alignment}>
          {phaseName}
        </WidgetText>
        {details.slice(0, detailCount).map(detail => (
          <WidgetText key={detail} size={detailSize} fitWidth={textWidth} tone="muted" className={alignment}>
            {detail}
          </WidgetText>
        ))}
      </View>
    </Card>
  );
}

export const moonPhase: WidgetDefinition = { icon: MoonStar, color: 'violet', Content: MoonWidget };
