import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDispatch } from 'react-redux';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useServices } from '../../../components/hooks/useRuntime';
import { AppTile } from '../../../components/launcher/AppTile';
import { containsPoint, type Frame, type Point } from '../../../domain/layout/geometry';
import type { AppFolder, AppReference } from '../../../domain/layout/schemas';
import { folderReordered } from '../../../store/layout/slice';
import { useLongPressDrag } from '../hooks/useLongPressDrag';
import { DragPreview } from './DragPreview';
import { MovingFrame } from './MovingFrame';

const COLUMN_COUNT = 3;
const CELL_HEIGHT = 100;
const ICON_SIZE = 56;
/** A drop this far outside the grid moves the app out of the app folder. */
const EXIT_DISTANCE = 24;

interface FolderDrag {
  app: AppReference;
  startIndex: number;
  /** `null` outside the grid. */
  targetIndex: number | null;
  frame: Frame;
  hasMoved: boolean;
}

/** Returns the index at which the app at `index` is shown while `drag` is in progress. */
function getShiftedIndex(index: number, drag: FolderDrag | null): number {
  if (!drag || drag.targetIndex === null) return index;
  if (index === drag.startIndex) return drag.targetIndex;
  const compactedIndex = index - Number(index > drag.startIndex);
  return compactedIndex + Number(compactedIndex >= drag.targetIndex);
}

interface FolderGridProps {
  appFolder: AppFolder;
  width: number;
  maxHeight: number;
  onOpenMenu: (app: AppReference) => void;
  onDragOut: (app: AppReference) => void;
}

export function FolderGrid({
  appFolder: { id, apps },
  width,
  maxHeight,
  onOpenMenu,
  onDragOut,
}: FolderGridProps): ReactElement {
  const t = useTranslator('home');
  const dispatch = useDispatch();
  const { system } = useServices();
  const [drag, setDrag] = useState<FolderDrag | null>(null);
  const activeDrag = useRef<FolderDrag | null>(null);
  const scrollOffset = useRef(0);
  const cellWidth = width / COLUMN_COUNT;
  const contentHeight = Math.ceil(apps.length / COLUMN_COUNT) * CELL_HEIGHT;
  const height = Math.min(contentHeight, maxHeight);

  function getCellFrame(index: number, offsetY = 0): Frame {
    const y = Math.floor(index / COLUMN_COUNT) * CELL_HEIGHT - offsetY;
    return { x: (index % COLUMN_COUNT) * cellWidth, y, width: cellWidth, height: CELL_HEIGHT };
  }

  function findIndexAt(point: Point): number {
    return apps.findIndex((_, index) => containsPoint(getCellFrame(index, scrollOffset.current), point));
  }

  function findTargetIndex({ startIndex }: FolderDrag, point: Point): number | null {
    if (Math.max(-point.x, -point.y, point.x - width, point.y - height) > EXIT_DISTANCE) return null;
    const index = findIndexAt(point);
    if (index >= 0) return index;
    return containsPoint({ x: 0, y: 0, width, height }, point) ? apps.length - 1 : startIndex;
  }

  function updateDrag(newDrag: FolderDrag | null): void {
    activeDrag.current = newDrag;
    setDrag(newDrag);
  }

  function moveApp({ appId }: AppReference, index: number): void {
    dispatch(folderReordered({ id, appId, index }));
  }

  const { gesture, translation } = useLongPressDrag(true, {
    onStart(point) {
      const index = findIndexAt(point);
      const app = apps[index];
      if (!app) return;
      system.playHaptic('press');
      updateDrag({
        app,
        startIndex: index,
        targetIndex: index,
        frame: getCellFrame(index, scrollOffset.current),
        hasMoved: false,
      });
    },
    onMove(point) {
      const movedDrag = activeDrag.current;
      if (movedDrag) updateDrag({ ...movedDrag, hasMoved: true, targetIndex: findTargetIndex(movedDrag, point) });
    },
    onEnd(point) {
      const endedDrag = activeDrag.current;
      updateDrag(null);
      if (!endedDrag) return;
      const index = findTargetIndex(endedDrag, point);
      if (!endedDrag.hasMoved) onOpenMenu(endedDrag.app);
      else if (index === null) onDragOut(endedDrag.app);
      else moveApp(endedDrag.app, index);
    },
    onCancel: () => updateDrag(null),
  });

  function renderApp(app: AppReference, index: number): ReactNode {
    const actions = [
      { label: t('action.options'), onPress: () => onOpenMenu(app) },
      { label: t('action.moveLeft'), onPress: () => moveApp(app, index - 1) },
      { label: t('action.moveRight'), onPress: () => moveApp(app, index + 1) },
    ];
    return (
      <MovingFrame key={app.appId} frame={getCellFrame(getShiftedIndex(index, drag))} isTransparent={app === drag?.app}>
        <AppTile {...app} iconSize={ICON_SIZE} actions={actions} />
      </MovingFrame>
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <View testID="folder-grid" collapsable={false} style={{ width, height }}>
        <ScrollView
          scrollEventThrottle={32}
          contentContainerStyle={{ height: contentHeight }}
          onScroll={({ nativeEvent }) => {
            scrollOffset.current = nativeEvent.contentOffset.y;
          }}
        >
          {apps.map(renderApp)}
        </ScrollView>
        {drag && (
          <DragPreview frame={drag.frame} translation={translation}>
            <AppTile {...drag.app} iconSize={ICON_SIZE} />
          </DragPreview>
        )}
      </View>
    </GestureDetector>
  );
}
