import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { getActionProps, type AccessibilityAction } from '../../../components/launcher/accessibility';
import { getItemFrame, WIDGET_MARGIN, type Frame, type HomeGeometry } from '../../../domain/layout/geometry';
import { listPageItems } from '../../../domain/layout/grid';
import type { HomeItem, WidgetItem } from '../../../domain/layout/schemas';
import { itemMoved, selectHomeItems } from '../../../store/layout/slice';
import { HomeWidget } from '../../../widgets/HomeWidget';
import { useWidgetName } from '../../../widgets/sizing';
import { useOpenItemOverlay } from '../hooks/useItemOverlay';
import { IconItemTile } from './IconItemTile';
import { MovingFrame } from './MovingFrame';

const MOVE_STEPS = [
  ['moveLeft', -1, 0],
  ['moveRight', 1, 0],
  ['moveUp', 0, -1],
  ['moveDown', 0, 1],
] as const;

/** The screen reader's equivalents of long-press and drag. The first action opens the item's menu. */
function useItemActions({ id, page, x, y }: HomeItem): [AccessibilityAction, ...AccessibilityAction[]] {
  const t = useTranslator('home');
  const dispatch = useDispatch();
  const openOverlay = useOpenItemOverlay();
  return [
    { label: t('action.options'), onPress: () => openOverlay({ kind: 'menu', itemId: id }) },
    ...MOVE_STEPS.map(([name, stepX, stepY]) => ({
      label: t(`action.${name}`),
      onPress: () => dispatch(itemMoved({ id, position: { page, x: x + stepX, y: y + stepY } })),
    })),
  ];
}

export function WidgetSlot({
  item,
  frame,
  isVisible,
}: {
  item: WidgetItem;
  frame: Frame;
  isVisible: boolean;
}): ReactElement {
  return (
    <View style={{ margin: WIDGET_MARGIN }}>
      <HomeWidget
        item={item}
        width={frame.width - 2 * WIDGET_MARGIN}
        height={frame.height - 2 * WIDGET_MARGIN}
        isVisible={isVisible}
      />
    </View>
  );
}

/** Lies behind a widget, whose own controls must stay reachable, and takes only screen reader and keyboard input. */
function WidgetOptionsButton({
  item,
  actions,
}: {
  item: WidgetItem;
  actions: ReturnType<typeof useItemActions>;
}): ReactElement {
  const t = useTranslator('home');
  return (
    <Pressable
      {...getActionProps(actions)}
      role="button"
      aria-label={t('menu.optionsFor', { name: useWidgetName(item) })}
      onPress={actions[0].onPress}
      className="absolute inset-3"
    />
  );
}

interface PlacedItemProps extends Frame {
  item: HomeItem;
  geometry: HomeGeometry;
  isVisible: boolean;
  isDragged: boolean;
}

const PlacedItem = memo(function PlacedItem({
  item,
  geometry,
  isVisible,
  isDragged,
  ...frame
}: PlacedItemProps): ReactElement {
  const actions = useItemActions(item);
  return (
    <MovingFrame testID={`home-item-${item.type}`} frame={frame} isTransparent={isDragged}>
      {item.type === 'widget' ? (
        <>
          <WidgetOptionsButton item={item} actions={actions} />
          <WidgetSlot item={item} frame={frame} isVisible={isVisible} />
        </>
      ) : (
        <IconItemTile item={item} frame={frame} geometry={geometry} actions={actions} />
      )}
    </MovingFrame>
  );
});

interface PageItemsProps {
  /** A page index or `DOCK_PAGE`. */
  page: number;
  geometry: HomeGeometry;
  isVisible: boolean;
  draggedItemId: string | undefined;
  /** Window coordinate of the parent's top edge. */
  parentTop?: number;
}

export function PageItems({ page, geometry, isVisible, draggedItemId, parentTop = 0 }: PageItemsProps): ReactElement[] {
  const items = useSelector(selectHomeItems);
  return listPageItems(items, page).map(item => {
    const frame = getItemFrame(geometry, items, item);
    return (
      <PlacedItem
        key={item.id}
        {...frame}
        y={frame.y - parentTop}
        item={item}
        geometry={geometry}
        isVisible={isVisible && item.type === 'widget'}
        isDragged={item.id === draggedItemId}
      />
    );
  });
}
