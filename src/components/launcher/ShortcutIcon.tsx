import { useState, type ReactElement } from 'react';
import { Image, View } from 'react-native';
import { AppIcon } from '../AppIcon';

interface ShortcutIconProps {
  appId: string;
  iconUri: string;
  size: number;
  hasAppBadge?: boolean;
}

/** Falls back to the app's icon when `iconUri` does not load, as after a restore on another phone. */
export function ShortcutIcon({ appId, iconUri, size, hasAppBadge = false }: ShortcutIconProps): ReactElement {
  const [hasFailed, setHasFailed] = useState(false);
  if (iconUri === '' || hasFailed) return <AppIcon appId={appId} size={size} />;
  return (
    <View>
      <Image
        aria-hidden
        source={{ uri: iconUri }}
        style={{ width: size, height: size }}
        onError={() => setHasFailed(true)}
      />
      {hasAppBadge && (
        <View className="absolute -bottom-0.5 -right-0.5">
          <AppIcon appId={appId} size={size * 0.4} />
        </View>
      )}
    </View>
  );
}
