import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

/** Heights of the system bars that the phone frame draws. */
const INSETS = { top: 40, right: 0, bottom: 20, left: 0 };

export function SafeAreaProvider({ children }: PropsWithChildren): ReactElement {
  const [frame, setFrame] = useState({ x: 0, y: 0, width: 390, height: 844 });
  return (
    <View style={{ flex: 1 }} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      <SafeAreaFrameContext value={frame}>
        <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
      </SafeAreaFrameContext>
    </View>
  );
}
