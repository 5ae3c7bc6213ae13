import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import type { ScheduledItem } from '../../domain/schedule/item';
import type { ItemAction } from '../../domain/schedule/transitions';
import { itemActionRequested } from '../../store/schedule/slice';
import { TimedItemView } from './TimedItemView';
import { TimerView } from './TimerView';

interface ScheduledItemViewProps {
  item: ScheduledItem;
  isInCard?: boolean;
  onEdit: (item: ScheduledItem) => void;
}

export function ScheduledItemView({ item, isInCard = false, onEdit }: ScheduledItemViewProps): ReactElement {
  const dispatch = useDispatch();
  const requestAction = (action: ItemAction): void => void dispatch(itemActionRequested({ id: item.id, action }));
  return (
    <View testID={`item-${item.kind}`} className={isInCard ? 'rounded-xl bg-background' : 'rounded-card bg-card'}>
      {item.kind === 'timer' ? (
        <TimerView item={item} onAction={requestAction} />
      ) : (
        <TimedItemView item={item} isInCard={isInCard} onAction={requestAction} onEdit={() => onEdit(item)} />
      )}
    </View>
  );
}
