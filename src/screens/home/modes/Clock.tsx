import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormatter } from '../../../components/hooks/useLocalization';
import { useNow } from '../../../components/hooks/useNow';
import { TEXT_SHADOW } from '../../../components/launcher/Tile';
import { Text, type TextProps } from '../../../components/Text';
import type { Frame } from '../../../domain/layout/geometry';
import { capitalizeText } from '../../../domain/text';
import { getFrameStyle } from '../frameStyle';

interface ClockText {
  now: number;
  /** Without the day period. */
  time: string;
  hour: string;
  minute: string;
  weekday: string;
  monthAndDay: string;
}

export function useClockText(): ClockText {
  const { formatDate, formatTime } = useFormatter();
  const now = useNow();
  const [hour = '', minute = ''] = formatTime(now).match(/\d+/g) ?? [];
  return {
    now,
    time: `${hour}:${minute}`,
    hour,
    minute,
    weekday: capitalizeText(formatDate(now, { weekday: 'long' })),
    monthAndDay: formatDate(now, { month: 'long', day: 'numeric' }),
  };
}

/** Text whose `size` is derived from its frame, so it ignores the system font scale. */
export function DisplayText({ size, weight = 'thin', ...textProps }: TextProps & { size: number }): ReactElement {
  return (
    <Text
      {...textProps}
      variant="custom"
      weight={weight}
      allowFontScaling={false}
      style={{ fontSize: size, lineHeight: size * 1.06, letterSpacing: -0.035 * size }}
    />
  );
}

export function ClockCaption({ className = '', ...textProps }: TextProps): ReactElement {
  return (
    <Text numberOfLines={1} maxFontSizeMultiplier={1.2} {...textProps} className={`${TEXT_SHADOW} ${className}`} />
  );
}

export function CenteredClock({ frame }: { frame: Frame }): ReactElement {
  const { time, weekday, monthAndDay } = useClockText();
  return (
    <View className="items-center justify-center" style={getFrameStyle(frame)}>
      <DisplayText size={Math.min(88, (frame.height - 24) * 0.8)}>{time}</DisplayText>
      <ClockCaption>{`${weekday}, ${monthAndDay}`}</ClockCaption>
    </View>
  );
}
