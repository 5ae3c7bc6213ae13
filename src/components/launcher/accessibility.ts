import type { ViewProps } from 'react-native';

export interface AccessibilityAction {
  label: string;
  onPress: () => void;
}

/** Offers `actions` in the screen reader's actions menu. */
export function getActionProps(
  actions: AccessibilityAction[],
): Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };
}

/** Removes a mounted subtree from screen readers and from the keyboard focus order. */
export function getHiddenProps(isHidden: boolean): { 'aria-hidden': boolean; inert: boolean } {
  return { 'aria-hidden': isHidden, inert: isHidden };
}
