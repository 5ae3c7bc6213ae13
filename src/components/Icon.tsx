import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ACCENTS, useTheme, type AccentName, type ColorName } from './theme/theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

export function Icon({ icon: Glyph, color = 'foreground', size = 22 }: IconProps): ReactElement {
  return <Glyph aria-hidden color={useTheme().colors[color]} size={size} />;
}

/** A white icon on a colored rounded square. */
export function IconBadge({ icon, color, size = 32 }: Omit<IconProps, 'color'> & { color: AccentName }): ReactElement {
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.28, backgroundColor: ACCENTS[color] }}
    >
      <Icon icon={icon} color="white" size={size * 0.56} />
    </View>
  );
}
