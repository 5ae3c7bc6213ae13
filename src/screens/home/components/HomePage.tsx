import { memo, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { getHiddenProps } from '../../../components/launcher/accessibility';
import { getAreaFrame, getFrameCenter, type HomeGeometry } from '../../../domain/layout/geometry';
import { listAreas } from '../../../domain/layout/grid';
import { MAIN_PAGE } from '../../../domain/layout/schemas';
import { getFrameStyle } from '../frameStyle';
import type { HomeControls } from '../hooks/useHomeNavigation';
import { MODE_LOADERS } from '../registry';
import { GestureTips } from './GestureTips';
import { PageItems } from './PageItems';

interface PagerSlotProps {
  page: number;
  pageWidth: number;
  pagePosition: SharedValue<number>;
  children: ReactNode;
}

export function PagerSlot({ page, pageWidth, pagePosition, children }: PagerSlotProps): ReactElement {
  const style = useAnimatedStyle(() => ({ transform: [{ translateX: (pagePosition.get() - page) * pageWidth }] }));
  return <Animated.View style={[StyleSheet.absoluteFill, style]}>{children}</Animated.View>;
}

function EditBackdrop({ page, geometry }: { page: number; geometry: HomeGeometry }): ReactElement {
  return (
    <>
      <View
        className="rounded-[32px] border border-track bg-[#FFFFFF12]"
        style={getFrameStyle(geometry.pageFrame, -4)}
      />
      {listAreas(geometry, page).map(cell => {
        const { x, y } = getFrameCenter(getAreaFrame(geometry, cell));
        return (
          <View
            key={`${cell.x} ${cell.y}`}
            className="absolute h-1 w-1 rounded-full bg-track"
            style={{ left: x - 2, top: y - 2 }}
          />
        );
      })}
    </>
  );
}

interface HomePageProps {
  page: number;
  geometry: HomeGeometry;
  controls: HomeControls;
  isVisible: boolean;
  isInteractive: boolean;
  isEditing: boolean;
  draggedItemId: string | undefined;
}

export const HomePage = memo(function HomePage({
  page,
  geometry,
  controls,
  isVisible,
  isInteractive,
  isEditing,
  draggedItemId,
}: HomePageProps): ReactElement {
  const ModeContent = MODE_LOADERS[geometry.mode]();
  return (
    <PagerSlot page={page} pageWidth={geometry.width} pagePosition={controls.pagePosition}>
      {isEditing && <EditBackdrop page={page} geometry={geometry} />}
      <View {...getHiddenProps(!isInteractive)} testID={`home-page-${page}`} className="flex-1">
        {page === MAIN_PAGE && (
          <>
            <View collapsable={false} style={[StyleSheet.absoluteFill, { opacity: draggedItemId ? 0.25 : 1 }]}>
              <ModeContent
                geometry={geometry}
                isPaused={!isVisible}
                onOpenDrawer={() => controls.setDrawerOpen(true)}
              />
            </View>
            {!isEditing && !draggedItemId && <GestureTips geometry={geometry} controls={controls} />}
          </>
        )}
        <PageItems page={page} geometry={geometry} isVisible={isVisible} draggedItemId={draggedItemId} />
      </View>
      {isEditing && (
        <Pressable
          aria-hidden
          tabIndex={-1}
          className="absolute inset-0"
          onPress={() => {
            controls.showPage(page);
            controls.setEditing(false);
          }}
        />
      )}
    </PagerSlot>
  );
});
