import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import type { ColorName } from './theme/theme';

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  iconColor?: ColorName;
  /** Makes a pressable chip a toggle. */
  isSelected?: boolean;
  onPress?: () => void;
}

export function Chip({ label, icon, iconColor = 'foreground', isSelected, onPress }: ChipProps): ReactElement {
  const content = (
    <View
      className={`max-w-full flex-row items-center gap-1.5 rounded-[18px] px-3 py-2 ${isSelected ? 'bg-primary' : 'bg-control'}`}
    >
      {icon && <Icon icon={icon} color={isSelected ? 'white' : iconColor} size={15} />}
      <Text variant="footnote" weight="medium" tone={isSelected ? 'white' : 'foreground'} className="shrink">
        {label}
      </Text>
    </View>
  );
  if (!onPress) return content;
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => onPress()}
      className="min-h-12 min-w-12 max-w-full items-center justify-center active:opacity-70"
    >
      {content}
    </Pressable>
  );
}
