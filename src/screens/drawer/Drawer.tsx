import Settings from 'lucide-react-native/icons/settings';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton } from '../../components/Button';
import { useAppNavigation } from '../../components/hooks/useAppNavigation';
import { useAssistantEntry } from '../../components/hooks/useAssistantEntry';
import { useTranslator } from '../../components/hooks/useLocalization';
import { useBackHandler } from '../../components/hooks/useWindow';
import { getHiddenProps } from '../../components/launcher/accessibility';
import { SafeArea } from '../../components/Screen';
import { SearchField, type TextInputHandle } from '../../components/TextField';
import type { InstalledApp } from '../../services/apps/apps';
import { appLaunchRequested } from '../../store/apps/slice';
import { selectAppSearch } from '../../store/drawer/selectors';
import { AppBrowser } from './components/AppBrowser';
import { DrawerAppMenu } from './components/DrawerAppMenu';
import { SearchResults } from './components/SearchResults';
import { DRAWER_TRAVEL_DISTANCE, useDrawerSwipe } from './drawerMotion';

const MAX_QUERY_LENGTH = 300;

interface DrawerProps {
  isOpen: boolean;
  focusesSearch: boolean;
  progress: SharedValue<number>;
  /** The page that receives the apps added to Home. */
  homePage: number;
  onOpenChange: (isOpen: boolean) => void;
}

export const Drawer = memo(function Drawer({
  isOpen,
  focusesSearch,
  progress,
  homePage,
  onOpenChange,
}: DrawerProps): ReactElement {
  const t = useTranslator('drawer');
  const dispatch = useDispatch();
  const navigation = useAppNavigation();
  const { submitRequest } = useAssistantEntry();
  const [input, setInput] = useState('');
  const [isAtTop, setIsAtTop] = useState(true);
  const [menuApp, setMenuApp] = useState<InstalledApp | null>(null);
  const searchField = useRef<TextInputHandle>(null);
  const searchApps = useSelector(selectAppSearch);
  const query = input.trim();
  const isSearching = query !== '';
  const matches = isSearching ? searchApps(query) : [];

  useBackHandler(isOpen, () => (input === '' ? onOpenChange(false) : setInput('')));
  useEffect(() => {
    if (!isOpen) setInput('');
  }, [isOpen]);
  useEffect(() => {
    if (focusesSearch) searchField.current?.focus();
  }, [focusesSearch]);

  const swipeOptions = { isOpen: true, progress, onStart: () => Keyboard.dismiss(), onSettle: onOpenChange };
  const headerSwipe = useDrawerSwipe({ ...swipeOptions, isEnabled: isOpen });
  const listSwipe = useDrawerSwipe({ ...swipeOptions, isEnabled: isOpen && isAtTop && !isSearching });
  const style = useAnimatedStyle(() => ({
    opacity: Math.max(1.4 * progress.get() - 0.4, 0),
    transform: [{ translateY: (1 - progress.get()) * DRAWER_TRAVEL_DISTANCE }],
  }));

  function submitQuery(): void {
    if (matches[0]) dispatch(appLaunchRequested(matches[0].item.id));
    else if (isSearching) submitRequest(query);
  }

  return (
    <Animated.View
      {...getHiddenProps(!isOpen)}
      testID="drawer"
      style={[StyleSheet.absoluteFill, { pointerEvents: isOpen ? 'auto' : 'none' }, style]}
    >
      <SafeArea>
        <GestureDetector gesture={headerSwipe}>
          <View collapsable={false}>
            <Pressable
              role="button"
              aria-label={t('close')}
              hitSlop={{ top: 24 }}
              onPress={() => onOpenChange(false)}
              className="h-6 items-center justify-center active:opacity-60"
            >
              <View className="h-1 w-9 rounded-full bg-track" />
            </Pressable>
            <View className="flex-row items-center gap-2 px-4">
              <View className="flex-1 rounded-[25px] border border-separator">
                <SearchField
                  ref={searchField}
                  label={t('search')}
                  value={input}
                  maxLength={MAX_QUERY_LENGTH}
                  enterKeyHint="go"
                  onChangeText={setInput}
                  onSubmitEditing={submitQuery}
                />
              </View>
              <IconButton
                icon={Settings}
                size={20}
                variant="surface"
                label={t('settings')}
                className="border border-separator"
                onPress={() => navigation.navigate('Settings')}
              />
            </View>
          </View>
        </GestureDetector>
        <GestureDetector gesture={listSwipe}>
          <View collapsable={false} className="flex-1">
            <View
              {...getHiddenProps(isSearching)}
              collapsable={false}
              className={`flex-1 ${isSearching ? 'pointer-events-none opacity-0' : 'opacity-100'}`}
            >
              <AppBrowser isOpen={isOpen} onTopChange={setIsAtTop} onOpenMenu={setMenuApp} />
            </View>
            {isSearching && <SearchResults query={query} matches={matches} onOpenMenu={setMenuApp} />}
          </View>
        </GestureDetector>
      </SafeArea>
      {menuApp && <DrawerAppMenu app={menuApp} homePage={homePage} onClose={() => setMenuApp(null)} />}
    </Animated.View>
  );
});
