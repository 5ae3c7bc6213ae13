import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button, IconButton } from '../../../components/Button';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useRuntime } from '../../../components/hooks/useRuntime';
import { Text } from '../../../components/Text';
import type { HomeGeometry } from '../../../domain/layout/geometry';
import { DOCK_PAGE } from '../../../domain/layout/schemas';
import { acceptDockSuggestion } from '../../../store/homeSetup/sagas';
import { dockSuggestionDismissed, selectIsDockSuggestionDismissed } from '../../../store/homeSetup/slice';
import { selectHomeItems } from '../../../store/layout/slice';
import { PageItems } from './PageItems';

function DockSuggestion(): ReactElement {
  const t = useTranslator('home');
  const dispatch = useDispatch();
  const { runSaga } = useRuntime();
  return (
    <View className="flex-1 flex-row items-center pl-5 pr-1">
      <Text variant="footnote" weight="medium" numberOfLines={3} maxFontSizeMultiplier={1.2} className="flex-1 pr-2">
        {t('dockSuggestion.message')}
      </Text>
      <Button label={t('dockSuggestion.accept')} onPress={() => runSaga(acceptDockSuggestion)} />
      <IconButton
        icon={X}
        size={18}
        color="muted"
        label={t('dockSuggestion.dismiss')}
        onPress={() => dispatch(dockSuggestionDismissed(true))}
      />
    </View>
  );
}

/** Fills a parent that has the dock's height and the window's width. */
export function Dock({
  geometry,
  draggedItemId,
}: {
  geometry: HomeGeometry;
  draggedItemId: string | undefined;
}): ReactElement {
  const isEmpty = !useSelector(selectHomeItems).some(item => item.page === DOCK_PAGE);
  const isDragging = draggedItemId !== undefined;
  const showsSuggestion = !useSelector(selectIsDockSuggestionDismissed) && isEmpty && !isDragging;
  const isBare = geometry.mode === 'minimal' && !showsSuggestion;
  return (
    <View testID="dock" className="flex-1">
      {(!isEmpty || isDragging || showsSuggestion) && (
        <View
          className={`flex-1 border-separator ${isBare ? 'mx-6 border-t' : 'mx-4 rounded-[32px] border bg-[#14173499]'}`}
        >
          {showsSuggestion && <DockSuggestion />}
        </View>
      )}
      <PageItems
        isVisible
        page={DOCK_PAGE}
        geometry={geometry}
        draggedItemId={draggedItemId}
        parentTop={geometry.dockFrame.y}
      />
    </View>
  );
}
