import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/** Returns the keyboard's height above the navigation bar, or 0 unless `isEnabled`. */
export function useKeyboardHeight(isEnabled: boolean): number {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    if (!isEnabled) return;
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) => setHeight(endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => {
      subscriptions.forEach(subscription => subscription.remove());
      setHeight(0);
    };
  }, [isEnabled]);
  return height;
}
