import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { Icon } from '../../../components/Icon';
import { SectionHeading } from '../../../components/List';
import { Text } from '../../../components/Text';

const MIN_COLUMN_COUNT = 3;
const MAX_TILE_WIDTH = 160;

export function TileSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-1">
      <SectionHeading title={title} />
      <View className="-mx-1 flex-row flex-wrap gap-y-2">{children}</View>
    </View>
  );
}

interface BackgroundTileProps {
  name: string;
  isInUse?: boolean;
  onPress: () => void;
  /** The thumbnail. */
  children: ReactNode;
}

export function BackgroundTile({ name, isInUse = false, onPress, children }: BackgroundTileProps): ReactElement {
  const t = useTranslator('backgrounds');
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.ceil(useSafeAreaFrame().width / MAX_TILE_WIDTH));
  return (
    <Pressable
      role="button"
      aria-label={isInUse ? t('tileInUse', { name }) : name}
      onPress={() => onPress()}
      className="gap-0.5 active:opacity-70"
      style={{ width: `${Math.floor(10_000 / columnCount) / 100}%` }}
    >
      <View className={`rounded-[20px] border-2 p-0.5 ${isInUse ? 'border-link' : 'border-transparent'}`}>
        <View className="items-center justify-center overflow-hidden rounded-card bg-card" style={{ aspectRatio: 0.6 }}>
          {children}
          {isInUse && (
            <View className="absolute bottom-2 right-2 h-6 w-6 items-center justify-center rounded-full bg-primary">
              <Icon icon={Check} color="white" size={15} />
            </View>
          )}
        </View>
      </View>
      <Text
        variant="caption"
        weight={isInUse ? 'semibold' : 'medium'}
        tone={isInUse ? 'link' : 'foreground'}
        numberOfLines={2}
        className="px-1 text-center"
      >
        {name}
      </Text>
    </Pressable>
  );
}
