import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type ViewStyle } from 'react-native';
import { Icon } from '../../components/Icon';
import { useTheme, type ColorName } from '../../components/theme/theme';
import { estimateTextWidth } from '../../domain/widgets/fitting';
import { useWidget } from '../context';
import { WidgetText } from './WidgetText';

export const HEADER_HEIGHT = 16;
export const TOUCH_TARGET_SIZE = 48;
const HEADER_FONT_SIZE = 12;
const HEADER_ICON_WIDTH = 19;

export interface PressAreaProps {
  /** Without it, or in a preview, the area is a plain view. */
  onPress?: () => void;
  /** Defaults to the text within the area. */
  label?: string;
  /** Makes the area a checkbox. */
  isChecked?: boolean;
  hitSlop?: number;
  className?: string;
  style?: ViewStyle;
  children?: ReactNode;
}

export function PressArea({ onPress, label, isChecked, className = '', ...viewProps }: PressAreaProps): ReactElement {
  if (useWidget().isPreview || !onPress) return <View {...viewProps} className={className} />;
  return (
    <Pressable
      {...viewProps}
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      aria-label={label}
      onPress={() => onPress()}
      className={`active:opacity-70 ${className}`}
    />
  );
}

interface CardProps extends PressAreaProps {
  /** Omits the fill and the border. */
  isTransparent?: boolean;
  /** Fills the card behind the content. */
  backdrop?: ReactNode;
}

/** The root of a widget. `className` and `style` apply to its content area. */
export function Card({ isTransparent, backdrop, className, style, children, ...pressProps }: CardProps): ReactElement {
  const { width, height } = useWidget();
  return (
    <PressArea {...pressProps} className="flex-1 items-center justify-center rounded-widget">
      {!isTransparent && (
        <View className="absolute inset-0 overflow-hidden rounded-widget border border-separator bg-card">
          {backdrop}
        </View>
      )}
      <View className={className} style={{ width, height, ...style }}>
        {children}
      </View>
    </PressArea>
  );
}

interface HeaderProps {
  /** Defaults to the widget's name. */
  title?: string;
  /** A short text at the end, such as a count. */
  detail?: string;
  width?: number;
}

export function Header(props: HeaderProps): ReactElement {
  const widget = useWidget();
  const { title = widget.name, detail = '', width = widget.width } = props;
  const titleWidth = width - (detail ? estimateTextWidth(detail) * HEADER_FONT_SIZE + 6 : 0);
  const hasIcon =
    titleWidth > 130 || estimateTextWidth(title) * (HEADER_FONT_SIZE - 1) <= titleWidth - HEADER_ICON_WIDTH;
  return (
    <View className="flex-row items-center gap-1.5" style={{ width, height: HEADER_HEIGHT }}>
      {hasIcon && <Icon icon={widget.definition.icon} color="muted" size={13} />}
      <WidgetText
        size={HEADER_FONT_SIZE}
        fitWidth={titleWidth > 130 ? undefined : titleWidth - (hasIcon ? HEADER_ICON_WIDTH : 0)}
        weight="semibold"
        tone="muted"
        className="flex-1"
      >
        {title}
      </WidgetText>
      {detail !== '' && (
        <WidgetText size={HEADER_FONT_SIZE} weight="semibold">
          {detail}
        </WidgetText>
      )}
    </View>
  );
}

export interface WidgetAction {
  label: string;
  icon: LucideIcon;
  /** Of the button's circle. */
  color?: ColorName;
  /** Fills the icon's shapes. */
  isSolid?: boolean;
  onPress: () => void;
}

export function RoundButton({
  icon: Glyph,
  color = 'control',
  isSolid,
  size,
  ...pressProps
}: WidgetAction & { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <PressArea
      {...pressProps}
      hitSlop={Math.max(0, (TOUCH_TARGET_SIZE - size) / 2)}
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[color] }}
    >
      <Glyph aria-hidden size={Math.max(15, size * 0.42)} color={colors.white} fill={isSolid ? colors.white : 'none'} />
    </PressArea>
  );
}
