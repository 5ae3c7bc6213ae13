import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../Text';

interface SourceHeaderProps {
  icon: ReactElement;
  title: string;
  caption: string;
}

/** Names the person or app that a quoted text comes from. */
export function SourceHeader({ icon, title, caption }: SourceHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2.5 pb-0.5">
      {icon}
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      </View>
    </View>
  );
}
