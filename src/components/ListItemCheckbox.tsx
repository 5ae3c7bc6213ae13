import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { useDispatch } from 'react-redux';
import type { ListItem } from '../domain/lists';
import { listItemsChecked } from '../store/lists/slice';
import { useServices } from './hooks/useRuntime';
import { CheckIndicator } from './Indicators';
import { Text } from './Text';

interface ListItemCheckboxProps {
  listId: string;
  item: ListItem;
  isDisabled?: boolean;
  numberOfLines?: number;
  onLongPress?: () => void;
}

export function ListItemCheckbox({
  listId,
  item: { id, text, done },
  isDisabled,
  numberOfLines,
  onLongPress,
}: ListItemCheckboxProps): ReactElement {
  const { system } = useServices();
  const dispatch = useDispatch();
  return (
    <Pressable
      role="checkbox"
      aria-checked={done}
      disabled={isDisabled}
      onLongPress={onLongPress}
      onPress={() => {
        system.playHaptic('tick');
        dispatch(listItemsChecked({ listId, itemIds: [id], done: !done }));
      }}
      className="min-h-12 flex-row items-center gap-3 py-2 active:opacity-60"
    >
      <CheckIndicator isChecked={done} />
      <Text
        numberOfLines={numberOfLines}
        tone={done || isDisabled ? 'muted' : 'foreground'}
        className={`min-w-0 flex-1 ${done ? 'line-through' : 'no-underline'}`}
      >
        {text}
      </Text>
    </Pressable>
  );
}
