import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { TextTone } from '../../components/Text';
import { clampNumber } from '../../domain/numbers';
import { fitFontSize, type Size } from '../../domain/widgets/fitting';
import { useWidget } from '../context';
import { Card, Header, HEADER_HEIGHT } from './frame';
import { getLineHeight, WidgetText } from './WidgetText';

export const MIN_CAPTIONED_HEIGHT = 42;
const MIN_SINGLE_LINE_SIZE = 15;
const MIN_TEXT_WIDTH = 80;
const GAP = 8;

interface FigureProps {
  value: string;
  /** Shown below `value` if there is room. */
  caption?: string;
  captionTone?: TextTone;
  /** Replaces `caption`. It is at most 16 dp high. */
  footer?: ReactNode;
}

/** A value at the largest size that fits, with its caption. A long value wraps. */
export function Figure({
  value,
  caption,
  captionTone = 'muted',
  footer,
  width,
  height,
  isCentered = false,
}: FigureProps & Size & { isCentered?: boolean }): ReactElement {
  const captionSize = height > 90 ? 15 : 12;
  const captionHeight = height >= MIN_CAPTIONED_HEIGHT && (caption ?? footer) ? getLineHeight(captionSize) : 0;
  const valueHeight = height - captionHeight;
  const singleLineSize = fitFontSize(value, width, Math.min(valueHeight / 1.25, clampNumber(height * 0.42, 22, 56)));
  const isWrapped = singleLineSize < MIN_SINGLE_LINE_SIZE && valueHeight >= 36;
  const alignment = isCentered ? 'text-center' : 'text-left';
  return (
    <View style={{ width }}>
      <WidgetText
        size={isWrapped ? Math.min(valueHeight / 2.7, width / 6, 18) : Math.max(singleLineSize, 12)}
        numberOfLines={isWrapped ? 2 : 1}
        weight="semibold"
        className={alignment}
      >
        {value}
      </WidgetText>
      {captionHeight > 0 &&
        (footer ?? (
          <WidgetText size={captionSize} fitWidth={width * 1.05} tone={captionTone} className={alignment}>
            {caption ?? ''}
          </WidgetText>
        ))}
    </View>
  );
}

interface FigureLayoutProps extends FigureProps {
  title?: string;
  /** The caption replaces the title where only one of them fits. */
  isCaptionEssential?: boolean;
  /** Draws a square graphic. It is above the figure in a tall widget, beside it in a wide one, or else left out. */
  renderGraphic?: (size: number) => ReactNode;
  backdrop?: ReactNode;
  onPress?: () => void;
}

/** A header, one main value and a graphic. */
export function FigureLayout(props: FigureLayoutProps): ReactElement {
  const { title, isCaptionEssential, renderGraphic, backdrop, onPress, ...figure } = props;
  const { name, width, height } = useWidget();
  const label = [title ?? name, figure.value, figure.caption].filter(Boolean).join(', ');

  const getTitle = (figureHeight: number): string | undefined =>
    isCaptionEssential && figureHeight < MIN_CAPTIONED_HEIGHT ? figure.caption : title;

  if (renderGraphic && height >= 100 && height >= width * 0.85) {
    const figureHeight = height < 130 ? 26 : clampNumber(height * 0.27, 44, 64);
    return (
      <Card {...{ backdrop, label, onPress }} className="items-center justify-between">
        <Header title={getTitle(figureHeight)} />
        {renderGraphic(Math.min(width, height - HEADER_HEIGHT - figureHeight - 1.5 * GAP))}
        <Figure {...figure} width={width} height={figureHeight} isCentered />
      </Card>
    );
  }

  const graphicSize = Math.floor(Math.min(height, width * (width < 200 ? 0.35 : 0.46)));
  const hasGraphic = renderGraphic && width - graphicSize - GAP >= MIN_TEXT_WIDTH;
  const textWidth = hasGraphic ? width - graphicSize - GAP : width;
  const isHeaderAbove = !hasGraphic || graphicSize <= height - HEADER_HEIGHT - 2;
  return (
    <Card {...{ backdrop, label, onPress }} className="justify-between">
      <Header title={getTitle(height - HEADER_HEIGHT)} width={isHeaderAbove ? width : textWidth} />
      <Figure {...figure} width={textWidth} height={height - HEADER_HEIGHT} />
      {hasGraphic && (
        <View
          className="absolute bottom-0 right-0 justify-center"
          style={{ top: isHeaderAbove ? HEADER_HEIGHT + 2 : 0 }}
        >
          {renderGraphic(graphicSize)}
        </View>
      )}
    </Card>
  );
}
