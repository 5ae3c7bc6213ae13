import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppIcon } from '../AppIcon';
import type { AppFolder } from '../../domain/layout/schemas';

const PREVIEW_APP_COUNT = 4;

export function FolderIcon({ appFolder, size }: { appFolder: AppFolder; size: number }): ReactElement {
  return (
    <View
      className="flex-row flex-wrap content-center justify-center rounded-full border border-track bg-[#2A3066D9]"
      style={{ width: size, height: size, gap: size * 0.04, padding: size * 0.1 }}
    >
      {appFolder.apps.slice(0, PREVIEW_APP_COUNT).map(({ appId }) => (
        <AppIcon key={appId} appId={appId} size={Math.floor(size * 0.33)} />
      ))}
    </View>
  );
}
