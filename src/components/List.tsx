import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import { Icon, IconBadge } from './Icon';
import { CheckIndicator, SwitchIndicator } from './Indicators';
import { Text } from './Text';
import type { AccentName } from './theme/theme';

export function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" variant="footnote" tone="muted" weight="semibold" className="px-1 uppercase tracking-[0.3px]">
      {title}
    </Text>
  );
}

interface ListSectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A card of rows with separators, under a small capital heading. */
export function ListSection({ title, footer, children }: ListSectionProps): ReactElement {
  return (
    <View className="gap-2">
      {title !== undefined && <SectionHeading title={title} />}
      <View className="overflow-hidden rounded-card bg-card">
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <View key={row.key} className={`border-separator ${index > 0 ? 'border-t' : ''}`}>
              {row}
            </View>
          ))}
      </View>
      {footer !== undefined && (
        <Text variant="caption" tone="muted" className="px-1">
          {footer}
        </Text>
      )}
    </View>
  );
}

interface RowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  iconColor?: AccentName;
  /** Replaces the icon. */
  leading?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

function Row({
  title,
  subtitle,
  icon,
  iconColor = 'primary',
  leading,
  isDestructive,
  isDisabled,
  children,
  ...pressableProps
}: RowProps & Omit<PressableProps, 'children'> & { children: ReactNode }): ReactElement {
  const layout = `min-h-14 flex-row items-center gap-3 px-3.5 py-2.5 ${isDisabled ? 'opacity-40' : 'opacity-100'}`;
  const content = (
    <>
      {leading ?? (icon && <IconBadge icon={icon} color={iconColor} />)}
      <View className="flex-1">
        <Text weight="medium" tone={isDestructive ? 'critical' : 'foreground'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </>
  );
  if (!pressableProps.onPress) return <View className={layout}>{content}</View>;
  return (
    <Pressable role="button" disabled={isDisabled} {...pressableProps} className={`${layout} active:opacity-60`}>
      {content}
    </Pressable>
  );
}

interface ListRowProps extends RowProps {
  value?: string;
  /** Replaces the chevron. In a pressable row it must not be a control. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ value, trailing, onPress, ...rowProps }: ListRowProps): ReactElement {
  return (
    <Row {...rowProps} onPress={onPress && (() => onPress())}>
      {value !== undefined && (
        <Text tone="muted" numberOfLines={2} className="max-w-[45%] text-right">
          {value}
        </Text>
      )}
      {trailing === undefined ? onPress && <Icon icon={ChevronRight} color="muted" size={18} /> : trailing}
    </Row>
  );
}

export function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: RowProps & { isOn: boolean; onChange: (isOn: boolean) => void }): ReactElement {
  return (
    <Row {...rowProps} role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <SwitchIndicator isOn={isOn} />
    </Row>
  );
}

export function CheckRow({
  isChecked,
  onPress,
  role = 'radio',
  ...rowProps
}: RowProps & { isChecked: boolean; onPress: () => void; role?: 'radio' | 'checkbox' }): ReactElement {
  return (
    <Row {...rowProps} role={role} aria-checked={isChecked} onPress={() => onPress()}>
      <CheckIndicator isChecked={isChecked} />
    </Row>
  );
}
