import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import type { HomeGeometry, Point } from '../../../domain/layout/geometry';
import { getFrameStyle } from '../frameStyle';
import type { ItemDrag } from '../hooks/useItemDrag';
import { DragPreview } from './DragPreview';
import { IconItemTile } from './IconItemTile';
import { WidgetSlot } from './PageItems';

interface DragLayerProps {
  drag: ItemDrag;
  geometry: HomeGeometry;
  translation: SharedValue<Point>;
}

export function DragLayer({
  drag: { item, frame, hasMoved, target },
  geometry,
  translation,
}: DragLayerProps): ReactElement {
  const t = useTranslator('home');
  const iconScale = target && target.kind !== 'move' ? 0.75 : undefined;
  return (
    <View className="pointer-events-none absolute inset-0">
      {target && target.kind !== 'remove' && (
        <View
          testID={`drop-target-${target.kind}`}
          className={`rounded-widget border-[1.5px] ${target.kind === 'merge' ? 'border-cyan bg-[#5AC8FA33]' : 'border-track bg-[#FFFFFF14]'}`}
          style={getFrameStyle(target.frame, 3)}
        />
      )}
      <DragPreview frame={frame} translation={translation} scale={item.type === 'widget' ? 1.03 : iconScale}>
        {item.type === 'widget' ? (
          <WidgetSlot item={item} frame={frame} isVisible={false} />
        ) : (
          <IconItemTile item={item} frame={frame} geometry={geometry} />
        )}
      </DragPreview>
      {hasMoved && (
        <View className="justify-end" style={getFrameStyle(geometry.removalFrame)}>
          <View
            testID="removal-target"
            className={`h-10 flex-row items-center justify-center gap-2 rounded-full border ${target?.kind === 'remove' ? 'border-destructive bg-destructive' : 'border-track bg-background'}`}
          >
            <Icon icon={X} size={18} />
            <Text weight="semibold">{t('menu.remove')}</Text>
          </View>
        </View>
      )}
    </View>
  );
}
