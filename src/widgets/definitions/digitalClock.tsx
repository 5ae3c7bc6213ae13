import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useFormatter } from '../../components/hooks/useLocalization';
import { TEXT_SHADOW } from '../../components/launcher/Tile';
import { capitalizeText } from '../../domain/text';
import { clampNumber } from '../../domain/numbers';
import { Card } from '../components/frame';
import { getLineHeight, WidgetText } from '../components/WidgetText';
import { useRouteOpener, useWidget, useWidgetConfig } from '../context';
import { useWidgetNow } from '../refresh/hooks';
import type { WidgetDefinition } from '../types';

const STACKED_LINE_HEIGHT = 0.98;

function DigitalClock(): ReactElement {
  const { width, height } = useWidget();
  const { formatDate, formatTime } = useFormatter();
  const { showsDate, hasCard } = useWidgetConfig('digitalClock');
  const now = useWidgetNow();
  const [hour = '', minute = ''] = formatTime(now).match(/\d+/g) ?? [];
  const nameWidth = width >= 220 ? 'long' : 'short';
  const dateText = capitalizeText(formatDate(now, { weekday: nameWidth, month: nameWidth, day: 'numeric' }));
  const dateSize = clampNumber(Math.min(height * 0.17, width * 0.1), 11, 18);
  const timeHeight = height - (showsDate ? getLineHeight(dateSize) : 0);
  const stackedSize = Math.min(timeHeight / 2.25, width / 1.35);
  const shadow = hasCard ? '' : TEXT_SHADOW;
  return (
    <Card
      key={shadow}
      isTransparent={!hasCard}
      label={`${formatTime(now)}, ${dateText}`}
      onPress={useRouteOpener({ name: 'Schedule' })}
      className="items-center justify-center"
    >
      {timeHeight > width * 0.85 ? (
        <>
          <WidgetText size={stackedSize} weight="semibold" className={shadow} style={{ fontVariant: ['tabular-nums'] }}>
            {hour.padStart(2, '0')}
          </WidgetText>
          <WidgetText
            size={stackedSize}
            weight="semibold"
            tone="link"
            className={shadow}
            style={{
              fontVariant: ['tabular-nums'],
              marginTop: stackedSize * STACKED_LINE_HEIGHT - getLineHeight(stackedSize),
            }}
          >
            {minute}
          </WidgetText>
        </>
      ) : (
        <WidgetText
          size={timeHeight / 1.25}
          fitWidth={width}
          weight={timeHeight > 50 ? 'thin' : 'medium'}
          className={shadow}
        >
          {`${hour}:${minute}`}
        </WidgetText>
      )}
      {showsDate && (
        <WidgetText
          size={dateSize}
          fitWidth={width}
          weight="medium"
          tone={hasCard ? 'muted' : 'foreground'}
          className={shadow}
        >
          {dateText}
        </WidgetText>
      )}
    </Card>
  );
}

export const digitalClock: WidgetDefinition = { icon: Clock, color: 'primary', Content: DigitalClock };
