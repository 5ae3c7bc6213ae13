import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useDispatch } from 'react-redux';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { getActionProps } from '../../../components/launcher/accessibility';
import { MAIN_PAGE } from '../../../domain/layout/schemas';
import { screenLockRequested } from '../../../store/screenAccess';
import { TOOLS_PAGE, type HomeNavigation } from '../hooks/useHomeNavigation';

function PageDot({ page, pagePosition }: { page: number; pagePosition: SharedValue<number> }): ReactElement {
  const style = useAnimatedStyle(() => {
    const proximity = Math.max(1 - Math.abs(pagePosition.get() - page), 0);
    return { opacity: 0.4 + 0.6 * proximity, transform: [{ scale: 1 + 0.3 * proximity }] };
  });
  return (
    <Animated.View style={style}>
      <View
        className={
          page === TOOLS_PAGE
            ? 'h-1.5 w-1.5 rounded-[1.5px] border border-white'
            : 'h-[5px] w-[5px] rounded-full bg-white'
        }
      />
    </Animated.View>
  );
}

/** Shows the current page, and offers each of Home's gestures as an accessibility action. */
export function PageIndicator({
  navigation,
  pageCount,
}: {
  navigation: HomeNavigation;
  pageCount: number;
}): ReactElement {
  const t = useTranslator('home');
  const dispatch = useDispatch();
  const { page, isEditing, controls } = navigation;
  const pages = Array.from({ length: pageCount }, (_, index) => index);
  const pageActions = [
    { label: t('action.nextPage'), targetPage: page + 1 },
    { label: t('action.previousPage'), targetPage: page - 1 },
  ]
    .filter(({ targetPage }) => pages.includes(targetPage))
    .map(({ label, targetPage }) => ({ label, onPress: () => controls.showPage(targetPage) }));
  const gestureActions = [
    { label: t('allApps'), onPress: () => controls.setDrawerOpen(true) },
    { label: t('action.openTools'), onPress: () => controls.showPage(TOOLS_PAGE) },
    { label: t('action.editHome'), onPress: () => controls.setEditing(true) },
    { label: t('action.lockScreen'), onPress: () => dispatch(screenLockRequested()) },
  ];
  return (
    <View
      {...getActionProps(isEditing ? pageActions : [...gestureActions, ...pageActions])}
      accessible
      role="img"
      aria-label={t('pageStatus', { number: Math.max(page, MAIN_PAGE) + 1, count: pageCount })}
      aria-live="polite"
      testID="page-indicator"
      className="flex-1 flex-row-reverse items-start justify-center gap-2 pt-0.5"
    >
      {(isEditing ? pages : [TOOLS_PAGE, ...pages]).map(dotPage => (
        <PageDot key={dotPage} page={dotPage} pagePosition={controls.pagePosition} />
      ))}
    </View>
  );
}
