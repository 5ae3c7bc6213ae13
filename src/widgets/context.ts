import { createContext, useContext, useMemo } from 'react';
import { useDispatch } from 'react-redux';
import type { HomeItem } from '../domain/layout/schemas';
import { parseWidgetConfig, type ConfigurableType, type WidgetConfig } from '../domain/widgets/configs';
import type { Size } from '../domain/widgets/fitting';
import { navigationRequested, type Route } from '../store/navigation/routes';
import type { WidgetDefinition } from './types';

export type WidgetSource = Pick<HomeItem, 'id' | 'ref' | 'config'>;

/** `width` and `height` are those of the content area, in dp. */
export interface WidgetEnvironment extends Size {
  item: WidgetSource;
  name: string;
  definition: WidgetDefinition;
  /** Includes the padding. */
  cardSize: Size;
  isVisible: boolean;
  /** A preview has no controls. */
  isPreview: boolean;
  /** The definition's `Example` replaces any notice. */
  allowsExample: boolean;
}

export const WidgetContext = createContext<WidgetEnvironment | null>(null);

export function useWidget(): WidgetEnvironment {
  const environment = useContext(WidgetContext);
  if (!environment) throw new Error('useWidget requires a WidgetContext provider');
  return environment;
}

export function useWidgetConfig<Type extends ConfigurableType>(type: Type): WidgetConfig<Type> {
  const { config } = useWidget().item;
  return useMemo(() => parseWidgetConfig(type, config), [config, type]);
}

/** Returns a press handler that opens `route`, which defaults to the widget's settings. */
export function useRouteOpener(route?: Route): () => void {
  const dispatch = useDispatch();
  const itemId = useWidget().item.id;
  return () => void dispatch(navigationRequested(route ?? { name: 'WidgetSettings', params: { itemId } }));
}
