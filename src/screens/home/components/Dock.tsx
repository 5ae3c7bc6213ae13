import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppIcon } from '../../../components/AppIcon';
import { Button, IconButton } from '../../../components/Button';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useRuntime } from '../../../components/hooks/useRuntime';
import { useServiceQuery } from '../../../components/hooks/useServiceQuery';
import { suggestDockApps } from '../../../domain/layout/appList';
import type { HomeGeometry } from '../../../domain/layout/geometry';
import { DOCK_PAGE } from '../../../domain/layout/schemas';
import type { Services } from '../../../services';
import { selectVisibleApps } from '../../../store/drawer/slice';
import { acceptDockSuggestion } from '../../../store/homeSetup/sagas';
import { dockSuggestionDismissed, selectIsDockSuggestionDismissed } from '../../../store/homeSetup/slice';
import { selectHomeItems } from '../../../store/layout/slice';
import { PageItems } from './PageItems';

function listDefaultPackages({ appManager }: Services): Promise<string[]> {
  return appManager.listDefaultPackages();
}

function DockSuggestion({ iconSize }: { iconSize: number }): ReactElement | null {
  const t = useTranslator('home');
  const dispatch = useDispatch();
  const { runSaga } = useRuntime();
  const { data: defaultPackages, hasFailed } = useServiceQuery(listDefaultPackages);
  const apps = suggestDockApps(useSelector(selectVisibleApps), defaultPackages ?? []);
  if (apps.length === 0 || !(defaultPackages || hasFailed)) return null;
  return (
    <View className="flex-1 flex-row items-center pl-3.5 pr-1">
      <View
        accessible
        role="img"
        aria-label={t('dockSuggestion.message', { names: apps.map(app => app.label).join(', ') })}
        className="flex-1 flex-row overflow-hidden"
      >
        {apps.map(({ id }) => (
          <View key={id} className="-mr-2.5 rounded-full border-2 border-[#141734]">
            <AppIcon appId={id} size={iconSize} />
          </View>
        ))}
      </View>
      <Button label={t('dockSuggestion.accept')} onPress={() => runSaga(acceptDockSuggestion, apps)} />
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
          {showsSuggestion && <DockSuggestion iconSize={geometry.width < 380 ? 36 : 44} />}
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
