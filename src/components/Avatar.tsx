import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** Each has a contrast of at least 4.5:1 with white. */
const BACKGROUND_COLORS = ['#5856D6', '#0A68F0', '#C2255C', '#0B7A66', '#B4500F', '#7A3FC4'];

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactElement {
  const initials = (name.match(/\p{L}[\p{L}\p{M}]*/gu) ?? ['#'])
    .slice(0, 2)
    .map(word => [...word][0])
    .join('');
  const colorIndex = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0) % BACKGROUND_COLORS.length;
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: BACKGROUND_COLORS[colorIndex] }}
    >
      <Text variant="custom" tone="white" weight="semibold" allowFontScaling={false} style={{ fontSize: size * 0.38 }}>
        {initials.toUpperCase()}
      </Text>
    </View>
  );
}
