import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button } from './Button';
import { useTranslator } from './hooks/useLocalization';
import { IconBadge } from './Icon';
import { Text } from './Text';
import { ACCENTS, useTheme, type AccentName } from './theme/theme';

interface EmptyStateProps {
  icon: LucideIcon;
  iconColor?: AccentName;
  title: string;
  message: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, iconColor = 'primary', title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-8 py-10">
      <View className="mb-3 rounded-[32px] p-3.5" style={{ backgroundColor: `${ACCENTS[iconColor]}24` }}>
        <IconBadge icon={icon} color={iconColor} size={64} />
      </View>
      <Text role="heading" variant="header" className="text-center">
        {title}
      </Text>
      <Text tone="muted" className="max-w-full text-center">
        {message}
      </Text>
      {children !== undefined && <View className="mt-3 max-w-full gap-2">{children}</View>}
    </View>
  );
}

export function LoadingState(): ReactElement {
  const t = useTranslator('common');
  return (
    <View className="grow items-center justify-center p-10">
      <ActivityIndicator aria-label={t('loading')} size="large" color={useTheme().colors.link} />
    </View>
  );
}

export function ErrorState({ message, onRetry }: { message?: string; onRetry: () => void }): ReactElement {
  const t = useTranslator('common');
  return (
    <EmptyState icon={TriangleAlert} iconColor="warning" title={t('errorTitle')} message={message ?? t('errorMessage')}>
      <Button label={t('retry')} onPress={onRetry} />
    </EmptyState>
  );
}
