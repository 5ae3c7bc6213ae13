import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface CardRowProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** One row of a virtualized list that looks like a `ListSection`. */
export function CardRow({ index, rowCount, children }: CardRowProps): ReactElement {
  const shape = `${index === 0 ? 'rounded-t-card' : 'border-t'} ${index === rowCount - 1 ? 'rounded-b-card' : ''}`;
  return <View className={`border-separator bg-card ${shape}`}>{children}</View>;
}
