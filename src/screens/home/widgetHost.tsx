import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { HomeItem } from '../../domain/layout/schemas';

// Provisional, until src/widgets provides these exports.

declare module '../../store/navigation/routes' {
  interface RouteParams {
    WidgetSettings: { itemId: string };
  }
}

export function HomeWidget({
  width,
  height,
}: {
  item: HomeItem;
  width: number;
  height: number;
  isVisible: boolean;
}): ReactElement {
  return <View className="rounded-widget border border-separator bg-card" style={{ width, height }} />;
}

export function getWidgetSizeLimits(_item: HomeItem): Record<'minW' | 'minH' | 'maxW' | 'maxH', number> {
  return { minW: 1, minH: 1, maxW: 4, maxH: 4 };
}

export function isWidgetConfigurable(_item: HomeItem): boolean {
  return false;
}

export function useWidgetName(item: HomeItem): string {
  return item.ref;
}
