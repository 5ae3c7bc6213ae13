import type { ViewProps } from 'react-native';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const KEY_DIRECTIONS: Record<string, number> = { ArrowRight: 1, ArrowUp: 1, ArrowLeft: -1, ArrowDown: -1 };

interface SliderViewProps extends ViewProps {
  onKeyDown: (event: { nativeEvent: { key: string }; preventDefault: () => void }) => void;
}

/** Makes a view a slider for screen readers and arrow keys. `direction` is 1 or -1. */
export function getSliderProps(onStep: (direction: number) => void): SliderViewProps {
  return {
    accessible: true,
    role: 'slider',
    tabIndex: 0,
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
    onKeyDown(event) {
      const direction = KEY_DIRECTIONS[event.nativeEvent.key];
      if (!direction) return;
      event.preventDefault();
      onStep(direction);
    },
  };
}
