import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { TextTone } from '../../components/Text';
import { clampNumber } from '../../domain/widgets/fitting';
import { useWidget } from '../context';
import { Card, PressArea, RoundButton, type WidgetAction } from './frame';
import { WidgetText } from './WidgetText';

const MIN_DIAL_SIZE = 90;
const GAP = 8;

interface DialLayoutProps {
  value: string;
  caption: string;
  captionTone?: TextTone;
  renderDial: (size: number) => ReactNode;
  actions: [secondary: WidgetAction, primary: WidgetAction];
  onPress?: () => void;
}

/** A running time within a dial, and two buttons. The smallest widgets leave the dial out. */
export function DialLayout({
  value,
  caption,
  captionTone,
  renderDial,
  actions,
  onPress,
}: DialLayoutProps): ReactElement {
  const { width, height } = useWidget();
  const isWide = width > height * 1.2;
  const [longSide, shortSide] = isWide ? [width, height] : [height, width];
  const buttonSize = Math.min(clampNumber(longSide * 0.2, 44, 60), (shortSide - GAP) / 2);
  const areaLength = longSide - buttonSize - GAP;
  const dialSize = Math.min(shortSide, areaLength);
  const hasDial = dialSize >= MIN_DIAL_SIZE;
  const textWidth = hasDial ? dialSize * 0.7 : isWide ? areaLength : width;
  return (
    <Card className={`items-center justify-evenly gap-2 ${isWide ? 'flex-row' : 'flex-col'}`}>
      <PressArea
        onPress={onPress}
        className="items-center justify-center"
        style={hasDial ? { width: dialSize, height: dialSize } : { width: textWidth }}
      >
        {hasDial && <View className="absolute inset-0">{renderDial(dialSize)}</View>}
        <WidgetText
          size={hasDial ? dialSize * 0.24 : 28}
          fitWidth={textWidth}
          weight="semibold"
          style={{ fontVariant: ['tabular-nums'] }}
        >
          {value}
        </WidgetText>
        <WidgetText
          size={clampNumber(dialSize * 0.08, 11, 15)}
          fitWidth={textWidth}
          tone={captionTone ?? 'muted'}
          style={{ maxWidth: textWidth * (hasDial ? 1.1 : 1) }}
        >
          {caption}
        </WidgetText>
      </PressArea>
      <View
        className={isWide ? 'flex-col-reverse' : 'flex-row'}
        style={{ gap: Math.min(16, shortSide - 2 * buttonSize) }}
      >
        {actions.map((action, index) => (
          <RoundButton key={index} {...action} size={buttonSize} />
        ))}
      </View>
    </Card>
  );
}
