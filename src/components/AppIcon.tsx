import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectAppsById } from '../store/apps/slice';

/** The icon of an installed app, or a neutral disc while the app is unavailable. */
export function AppIcon({ appId, size }: { appId: string; size: number }): ReactElement {
  const app = useSelector(selectAppsById).get(appId);
  const style = { width: size, height: size };
  return app ? (
    <Image aria-hidden source={{ uri: app.iconUri }} style={style} />
  ) : (
    <View className="rounded-full bg-track" style={style} />
  );
}
