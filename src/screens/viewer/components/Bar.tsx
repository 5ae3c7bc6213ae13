import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** A row of controls below the document. */
export function Bar({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="min-h-[60px] flex-row items-center justify-between gap-1 border-t border-separator px-2 py-1">
      {children}
    </View>
  );
}
