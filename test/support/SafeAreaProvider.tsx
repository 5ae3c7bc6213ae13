import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

export function SafeAreaProvider({ children }) {
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width: 390, height: 844 }}>
      <SafeAreaInsetsContext value={{ top: 24, right: 0, bottom: 24, left: 0 }}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
