import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { useTranslator } from './hooks/useLocalization';
import { useStatusBarStyle, useWindow } from './hooks/useWindow';
import { Text } from './Text';
import { useTheme } from './theme/theme';

/** Fills its parent and keeps `children` clear of the system bars and the keyboard. */
export function SafeArea({ children }: { children: ReactNode }): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    // The window is edge-to-edge, so Android does not resize it for the keyboard.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={{ flex: 1 }}>
      <View className="flex-1" style={{ marginTop: top, marginRight: right, marginBottom: bottom, marginLeft: left }}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

interface ScreenProps {
  /** A string, or a custom element for the header. Without it the screen has no header. */
  title?: ReactNode;
  /** `IconButton`s at the end of the header. */
  headerActions?: ReactNode;
  /** Puts `children` in a padded scroll view. Leave it off for a virtualized list. */
  isScrollable?: boolean;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, headerActions, isScrollable = false, footer, children }: ScreenProps): ReactElement {
  const t = useTranslator('common');
  const { goBack } = useWindow();
  useStatusBarStyle(useTheme().isDark);
  return (
    <View className="flex-1 bg-background">
      <SafeArea>
        {title !== undefined && (
          <View className="min-h-14 flex-row items-center border-b border-separator px-1">
            <IconButton icon={ArrowLeft} label={t('back')} onPress={goBack} />
            <View className="flex-1 px-1">
              {typeof title === 'string' ? (
                <Text role="heading" variant="header" numberOfLines={1}>
                  {title}
                </Text>
              ) : (
                title
              )}
            </View>
            {headerActions}
          </View>
        )}
        {isScrollable ? (
          <ScrollView
            tabIndex={0}
            className="flex-1"
            contentContainerClassName="grow gap-5 p-4"
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer}
      </SafeArea>
    </View>
  );
}
