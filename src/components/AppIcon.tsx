import Briefcase from 'lucide-react-native/icons/briefcase';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';
import { Image, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectAreAppsLoaded } from '../store/apps/slice';
import { selectPackIconUris } from '../store/iconPacks/slice';
import { selectAppResolver } from '../store/layout/storedApps';
import { selectIsWorkProfilePaused } from '../store/workProfile/slice';
import { Icon } from './Icon';
import { Text } from './Text';

const MIN_BADGED_SIZE = 24;

function MissingAppIcon({ size }: { size: number }): ReactElement {
  const areAppsLoaded = useSelector(selectAreAppsLoaded);
  return (
    <View className="items-center justify-center rounded-full bg-track" style={{ width: size, height: size }}>
      {areAppsLoaded && <Icon icon={Download} size={size * 0.42} />}
    </View>
  );
}

function WorkAppIcon({ size, children }: { size: number; children: ReactElement }): ReactElement {
  const isPaused = useSelector(selectIsWorkProfilePaused);
  return (
    <View>
      <View className={isPaused ? 'opacity-40' : 'opacity-100'}>{children}</View>
      {size >= MIN_BADGED_SIZE && (
        <View
          testID="work-badge"
          className="absolute -bottom-0.5 -right-0.5 items-center justify-center rounded-full bg-white"
          style={{ width: size * 0.38, height: size * 0.38 }}
        >
          <Icon icon={Briefcase} color={isPaused ? 'graphite' : 'primary'} size={size * 0.23} />
        </View>
      )}
    </View>
  );
}

/** An app's icon from the selected icon pack or from the app, or a placeholder while the app is not installed. */
export function AppIcon({ appId, size }: { appId: string; size: number }): ReactElement {
  const app = useSelector(selectAppResolver)(appId);
  const packIconUris = useSelector(selectPackIconUris);
  const [failedUris, setFailedUris] = useState<string[]>([]);
  if (!app) return <MissingAppIcon size={size} />;

  const style = { width: size, height: size };
  const uri = [packIconUris.get(app.id), app.iconUri].find(candidate => candidate && !failedUris.includes(candidate));
  const image = uri ? (
    <Image
      aria-hidden
      source={{ uri }}
      fadeDuration={0}
      style={style}
      onError={() => setFailedUris([...failedUris, uri])}
    />
  ) : (
    <View aria-hidden className="items-center justify-center rounded-full bg-graphite" style={style}>
      <Text variant="custom" weight="semibold" tone="white" allowFontScaling={false} style={{ fontSize: size * 0.42 }}>
        {[...app.label][0]}
      </Text>
    </View>
  );
  return app.profile === 'work' ? <WorkAppIcon size={size}>{image}</WorkAppIcon> : image;
}
