import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from './Icon';
import type { SheetAction } from './overlays/Sheet';
import { Text } from './Text';

interface ActionLabelProps {
  action: SheetAction;
  iconColor: 'foreground' | 'link';
  iconSize?: number;
}

/** The content of an action's button: its icon above its label. */
export function ActionLabel({
  action: { label, icon, isDestructive },
  iconColor,
  iconSize,
}: ActionLabelProps): ReactElement {
  return (
    <>
      <Icon icon={icon} color={isDestructive ? 'critical' : iconColor} size={iconSize} />
      <Text variant="caption" weight="medium" tone={isDestructive ? 'critical' : 'foreground'} className="text-center">
        {label}
      </Text>
    </>
  );
}

/** A row of icon buttons with visible labels. */
export function Toolbar({ actions }: { actions: readonly (SheetAction & { isDisabled?: boolean })[] }): ReactElement {
  return (
    <View className="flex-row px-2">
      {actions.map(({ isDisabled, ...action }) => (
        <Pressable
          key={action.label}
          role="button"
          disabled={isDisabled}
          onPress={() => action.onPress()}
          className={`min-h-14 flex-1 items-center justify-center gap-1 py-2 active:opacity-60 ${isDisabled ? 'opacity-40' : 'opacity-100'}`}
        >
          <ActionLabel action={action} iconColor="foreground" iconSize={20} />
        </Pressable>
      ))}
    </View>
  );
}
