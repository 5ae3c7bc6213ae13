import Download from 'lucide-react-native/icons/download';
import Move from 'lucide-react-native/icons/move';
import Pencil from 'lucide-react-native/icons/pencil';
import PanelBottom from 'lucide-react-native/icons/panel-bottom';
import Plus from 'lucide-react-native/icons/plus';
import Scaling from 'lucide-react-native/icons/scaling';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Smartphone from 'lucide-react-native/icons/smartphone';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useAppNavigation } from '../../../components/hooks/useAppNavigation';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useRuntime } from '../../../components/hooks/useRuntime';
import { AppMenu, type MenuAction } from '../../../components/launcher/AppMenu';
import { ActionSheet } from '../../../components/overlays/Sheet';
import { canMoveItem, findItem, moveItemToPage } from '../../../domain/layout/operations';
import {
  DOCK_PAGE,
  MAIN_PAGE,
  MAX_PAGE_COUNT,
  type HomeItem,
  type IconItem,
  type WidgetItem,
} from '../../../domain/layout/schemas';
import { openStoredApp, removeHomeItem } from '../../../store/layout/sagas';
import { itemMovedToPage, selectHomeLayout } from '../../../store/layout/slice';
import { selectAppResolver } from '../../../store/layout/storedApps';
import { getWidgetSizeLimits, isWidgetConfigurable, useWidgetName } from '../../../widgets/sizing';
import { useOpenItemOverlay } from '../hooks/useItemOverlay';

interface ItemMenuProps<Item> {
  item: Item;
  onClose: () => void;
}

function usePlacementActions(item: HomeItem): MenuAction[] {
  const t = useTranslator('home');
  const { runSaga } = useRuntime();
  const openOverlay = useOpenItemOverlay();
  return [
    { label: t('menu.moveTo'), icon: Move, onPress: () => openOverlay({ kind: 'destinations', itemId: item.id }) },
    { label: t('menu.remove'), icon: X, onPress: () => runSaga(removeHomeItem, item) },
  ];
}

export function WidgetMenu({ item, onClose }: ItemMenuProps<WidgetItem>): ReactElement {
  const t = useTranslator('home');
  const navigation = useAppNavigation();
  const openOverlay = useOpenItemOverlay();
  const actions = usePlacementActions(item);
  const { minW, minH, maxW, maxH } = getWidgetSizeLimits(item);
  const itemId = item.id;
  if (minW < maxW || minH < maxH) {
    actions.unshift({ label: t('menu.resize'), icon: Scaling, onPress: () => openOverlay({ kind: 'resize', itemId }) });
  }
  if (isWidgetConfigurable(item)) {
    actions.unshift({
      label: t('menu.configure'),
      icon: SlidersHorizontal,
      onPress: () => navigation.navigate('WidgetSettings', { itemId }),
    });
  }
  return <AppMenu title={useWidgetName(item)} page={item.page} actions={actions} onClose={onClose} />;
}

export function IconItemMenu({ item, onClose }: ItemMenuProps<IconItem>): ReactElement {
  const t = useTranslator('home');
  const tCommon = useTranslator('common');
  const { runSaga } = useRuntime();
  const openOverlay = useOpenItemOverlay();
  const resolveApp = useSelector(selectAppResolver);
  const actions = usePlacementActions(item);
  const app = item.type === 'app' ? resolveApp(item.ref) : undefined;
  if (item.type === 'folder') {
    actions.unshift({
      label: tCommon('rename'),
      icon: Pencil,
      onPress: () => openOverlay({ kind: 'rename', itemId: item.id }),
    });
  }
  if (item.type === 'app' && !app) {
    actions.unshift({ label: t('menu.install'), icon: Download, onPress: () => runSaga(openStoredApp, item.ref) });
  }
  const title = item.type === 'folder' ? item.name || t('folder.defaultName') : (app?.label ?? item.label);
  return <AppMenu title={title} app={app} page={Math.max(item.page, MAIN_PAGE)} actions={actions} onClose={onClose} />;
}

export function DestinationSheet({
  item,
  onClose,
  onShowPage,
}: ItemMenuProps<HomeItem> & { onShowPage: (page: number) => void }): ReactElement {
  const t = useTranslator('home');
  const dispatch = useDispatch();
  const layout = useSelector(selectHomeLayout);
  const destinations = [
    { page: DOCK_PAGE, label: t('dock'), icon: PanelBottom },
    ...Array.from({ length: layout.pageCount }, (_, page) => ({
      page,
      label: page === MAIN_PAGE ? t('mainPage') : t('pageName', { number: page + 1 }),
      icon: Smartphone,
    })),
    ...(layout.pageCount < MAX_PAGE_COUNT ? [{ page: layout.pageCount, label: t('newPage'), icon: Plus }] : []),
  ].filter(({ page }) => page !== item.page && canMoveItem(layout, item, { page, x: 0, y: 0 }));

  function moveToPage(page: number): void {
    const request = { id: item.id, page };
    dispatch(itemMovedToPage(request));
    // A full page passes the item on to a later one.
    if (page !== DOCK_PAGE) onShowPage(findItem(moveItemToPage(layout, request), item.id)?.page ?? page);
  }

  const actions = destinations.map(({ page, ...action }) => ({ ...action, onPress: () => moveToPage(page) }));
  return <ActionSheet title={t('menu.moveTo')} actions={actions} onClose={onClose} />;
}
