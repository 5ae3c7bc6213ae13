import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Equal from 'lucide-react-native/icons/equal';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { IconButton } from '../../../components/Button';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { Icon } from '../../../components/Icon';
import { ListItemCheckbox } from '../../../components/ListItemCheckbox';
import type { ListItem } from '../../../domain/lists';
import type { ItemReordering } from '../hooks/useItemReordering';

interface ItemRowProps extends Pick<ItemReordering, 'onDrag' | 'onDrop' | 'onMeasure' | 'scrolledDistance'> {
  listId: string;
  item: ListItem;
  isFirst: boolean;
  isLast: boolean;
  isDragged: boolean;
  /** Vertical displacement that makes room for the dragged row. */
  offsetY: number;
  onShowOptions: (item: ListItem) => void;
}

export const ItemRow = memo(function ItemRow({
  listId,
  item,
  isFirst,
  isLast,
  isDragged,
  offsetY,
  scrolledDistance,
  onDrag,
  onDrop,
  onMeasure,
  onShowOptions,
}: ItemRowProps): ReactElement {
  const t = useTranslator('lists');
  const itemId = item.id;
  const translationY = useSharedValue(0);
  const gesture = usePanGesture({
    // Activates before the scroll view can claim the touch.
    minDistance: 1,
    onUpdate: event => {
      'worklet';
      translationY.set(event.translationY);
      scheduleOnRN(onDrag, itemId, event.translationY, event.absoluteY);
    },
    onDeactivate: event => {
      'worklet';
      scheduleOnRN(onDrop, itemId, event.canceled ? null : event.translationY);
    },
  });
  const style = useAnimatedStyle(
    () => ({ transform: [{ translateY: isDragged ? translationY.get() + scrolledDistance.get() : offsetY }] }),
    [isDragged, offsetY],
  );
  const shape = `${isFirst ? 'rounded-t-card' : ''} ${isLast ? 'rounded-b-card' : ''}`;
  return (
    <Animated.View style={style} onLayout={({ nativeEvent }) => onMeasure(itemId, nativeEvent.layout.height)}>
      <View
        testID="list-item"
        className={`flex-row items-center py-0.5 pl-4 ${isDragged ? 'rounded-card bg-control' : `bg-card ${shape}`}`}
      >
        <View className="flex-1">
          <ListItemCheckbox listId={listId} item={item} onLongPress={() => onShowOptions(item)} />
        </View>
        {!item.done && (
          <GestureDetector gesture={gesture}>
            <View
              aria-hidden
              collapsable={false}
              testID="drag-handle"
              className="h-12 w-12 items-center justify-center"
            >
              <Icon icon={Equal} color="muted" />
            </View>
          </GestureDetector>
        )}
        <IconButton
          icon={EllipsisVertical}
          color="muted"
          size={18}
          label={t('optionsLabel', { name: item.text })}
          onPress={() => onShowOptions(item)}
        />
      </View>
    </Animated.View>
  );
});
