import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ACCENTS, type AccentName } from '../theme/theme';

interface UsageBarProps {
  /** Each has its own color. */
  segments: readonly { color: AccentName; size: number }[];
  totalBytes: number;
}

/** A stacked bar. It is decorative, so its figures must also appear as text. */
export function UsageBar({ segments, totalBytes }: UsageBarProps): ReactElement {
  return (
    <View aria-hidden className="h-3 flex-row gap-px overflow-hidden rounded-full bg-control">
      {segments
        .filter(segment => segment.size > 0)
        .map(({ color, size }) => (
          <View
            key={color}
            className="min-w-1 shrink"
            style={{ width: `${(100 * size) / totalBytes}%`, backgroundColor: ACCENTS[color] }}
          />
        ))}
    </View>
  );
}
