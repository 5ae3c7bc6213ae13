import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { RouteName } from '../../store/navigation/routes';
import type { StoreModule } from '../../store/types';

/** Calls `require`, so that the module is evaluated on first use and never by the headless runtime. */
type ComponentLoader = () => ComponentType;

interface ScreenDefinition {
  getComponent: ComponentLoader;
  options?: NativeStackNavigationOptions;
}

export interface Feature {
  storeModules?: StoreModule[];
  screens?: Partial<Record<RouteName, ScreenDefinition>>;
  /** Components by `AssistantResult.body.type`. */
  cardBodies?: Record<string, ComponentLoader>;
}
