import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { TextTone } from '../../components/Text';
import { clampNumber } from '../../domain/numbers';
import { type Size } from '../../domain/widgets/fitting';
import { useWidget } from '../context';
import { Card, PressArea, RoundButton, type WidgetAction } from './frame';
import { WidgetText } from './WidgetText';

const MIN_DIAL_SIZE = 84;
const GAP = 8;

interface DialLayoutProps {
  value: string;
  caption: string;
  captionTone?: TextTone;
  renderDial: (size: number) => ReactNode;
  actions: [secondary: WidgetAction, primary: WidgetAction];
  onPress?: () => void;
}

/** Returns the diameter of the largest dial at the top of `area` that is clear of a button in each bottom corner. */
function fitDialAboveButtons({ width, height }: Size, buttonSize: number): number {
  const offsetX = (width - buttonSize) / 2;
  const centerY = height - buttonSize / 2;
  const clearance = (buttonSize + GAP) / 2;
  return Math.min(height, (offsetX ** 2 + centerY ** 2 - clearance ** 2) / (centerY + clearance));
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
  const isWide = width > height * 1.35;
  const buttonSize = Math.min(clampNumber(Math.max(width, height) * 0.2, 44, 60), (Math.min(width, height) - GAP) / 2);
  const areaWidth = isWide ? width - buttonSize - GAP : width;
  const dialSize = Math.min(areaWidth, isWide ? height : fitDialAboveButtons({ width, height }, buttonSize));
  const hasDial = dialSize >= MIN_DIAL_SIZE;
  const textWidth = hasDial ? dialSize * 0.7 : areaWidth;
  return (
    <Card
      className={`items-center justify-evenly ${isWide ? 'flex-row' : 'flex-col'}`}
      style={{ paddingBottom: isWide ? 0 : Math.min(buttonSize, height - dialSize) }}
    >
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
      <View className={isWide ? 'flex-col-reverse gap-2' : 'absolute bottom-0 left-0 right-0 flex-row justify-between'}>
        {actions.map((action, index) => (
          <RoundButton key={index} {...action} size={buttonSize} />
        ))}
      </View>
    </Card>
  );
}
