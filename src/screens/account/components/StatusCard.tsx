import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconBadge } from '../../../components/Icon';
import { Text } from '../../../components/Text';

interface StatusCardProps extends Pick<ComponentProps<typeof IconBadge>, 'icon' | 'color'> {
  title: string;
  message: string;
  children?: ReactNode;
}

export function StatusCard({ icon, color, title, message, children }: StatusCardProps): ReactElement {
  return (
    <View className="gap-3 rounded-card bg-card p-4">
      <View className="flex-row items-center gap-3">
        <IconBadge icon={icon} color={color} size={44} />
        <View className="flex-1">
          <Text aria-live="polite" weight="semibold">
            {title}
          </Text>
          <Text variant="footnote" tone="muted">
            {message}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}
