import type { ReactElement } from 'react';
import { Text, type TextProps } from '../../components/Text';
import { fitFontSize } from '../../domain/widgets/fitting';

export const MIN_FONT_SIZE = 10;
const DISPLAY_FONT_SIZE = 20;

export function getLineHeight(fontSize: number): number {
  return Math.ceil(fontSize * (fontSize < DISPLAY_FONT_SIZE ? 1.3 : 1.2));
}

interface WidgetTextProps extends Omit<TextProps, 'variant'> {
  size: number;
  /** Reduces the size until the text fits one line of this width. */
  fitWidth?: number;
  children: string;
}

/** Text whose size follows from the widget's size, so it ignores the system font scale. It has one line by default. */
export function WidgetText({ size, fitWidth, style, ...textProps }: WidgetTextProps): ReactElement {
  const fontSize = Math.max(MIN_FONT_SIZE, fitWidth ? fitFontSize(textProps.children, fitWidth, size) : size);
  const letterSpacing = fontSize < DISPLAY_FONT_SIZE ? 0 : -0.01 * fontSize;
  return (
    <Text
      numberOfLines={1}
      {...textProps}
      variant="custom"
      allowFontScaling={false}
      style={[{ fontSize, lineHeight: getLineHeight(fontSize), letterSpacing }, style]}
    />
  );
}
