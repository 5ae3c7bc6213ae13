import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme, type ColorName } from './theme/theme';

const VARIANTS = {
  primary: { background: 'bg-primary', tone: 'white' },
  secondary: { background: 'bg-control', tone: 'foreground' },
  surface: { background: 'bg-card', tone: 'foreground' },
  destructive: { background: 'bg-destructive', tone: 'white' },
  plain: { background: 'bg-transparent', tone: 'link' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  /** Layout classes only. */
  className?: string;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isLoading = false,
  isDisabled = false,
  className = '',
}: ButtonProps & { isLoading?: boolean }): ReactElement {
  const { colors } = useTheme();
  const { background, tone } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-3xl px-5 py-2 active:opacity-70 ${background} ${isDisabled ? 'opacity-40' : 'opacity-100'} ${className}`}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon icon={icon} color={tone} size={18} />
      )}
      <Text tone={tone} weight="semibold" className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

/** A round 48 dp button. `label` is its accessibility label. */
export function IconButton({
  label,
  onPress,
  icon,
  variant = 'plain',
  color,
  size,
  isDisabled = false,
  className = '',
}: ButtonProps & { icon: LucideIcon; color?: ColorName; size?: number }): ReactElement {
  const { background, tone } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-12 w-12 items-center justify-center rounded-full active:opacity-60 ${background} ${isDisabled ? 'opacity-40' : 'opacity-100'} ${className}`}
    >
      <Icon icon={icon} size={size} color={color ?? (variant === 'plain' ? 'foreground' : tone)} />
    </Pressable>
  );
}

/** The main action of a list screen. Leave 96 dp of padding at the end of the list. */
export function FloatingButton(props: Pick<ButtonProps, 'icon' | 'label' | 'onPress'>): ReactElement {
  return <Button {...props} className="absolute bottom-4 right-4 shadow-lg" />;
}
