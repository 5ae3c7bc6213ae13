import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from './Icon';
import type { SheetAction } from './overlays/Sheet';
import { Text } from './Text';

/** A row of icon buttons with visible labels. */
export function Toolbar({ actions }: { actions: readonly (SheetAction & { isDisabled?: boolean })[] }): ReactElement {
  return (
    <View className="flex-row px-2">
      {actions.map(({ label, icon, isDestructive, isDisabled, onPress }) => (
        <Pressable
          key={label}
          role="button"
          disabled={isDisabled}
          onPress={() => onPress()}
          className={`min-h-14 flex-1 items-center justify-center gap-1 py-2 active:opacity-60 ${isDisabled ? 'opacity-40' : 'opacity-100'}`}
        >
          <Icon icon={icon} color={isDestructive ? 'critical' : 'foreground'} size={20} />
          <Text
            variant="caption"
            weight="medium"
            tone={isDestructive ? 'critical' : 'foreground'}
            className="text-center"
          >
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
