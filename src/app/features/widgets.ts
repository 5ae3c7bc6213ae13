import { widgetsModule } from '../../store/widgets';
import { stopwatchBinding, stopwatchSlice } from '../../store/widgets/stopwatch';
import type { Feature } from './types';

declare module '../../store/navigation/routes' {
  interface RouteParams {
    WidgetSettings: { itemId: string };
  }
}

export const widgetsFeature: Feature = {
  storeModules: [widgetsModule, { slice: stopwatchSlice, persistence: [stopwatchBinding] }],
  screens: {
    WidgetPicker: { getComponent: () => require('../../screens/widgetPicker/WidgetPickerScreen').WidgetPickerScreen },
    WidgetSettings: {
      getComponent: () => require('../../screens/widgetSettings/WidgetSettingsScreen').WidgetSettingsScreen,
    },
  },
};
