import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useDispatch } from 'react-redux';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useBackHandler } from '../../../components/hooks/useWindow';
import { getSliderProps } from '../../../components/sliderProps';
import { getAreaFrame, WIDGET_MARGIN, type Frame, type HomeGeometry } from '../../../domain/layout/geometry';
import { moveEdge, type Edge } from '../../../domain/layout/resizing';
import type { GridArea, WidgetItem } from '../../../domain/layout/schemas';
import { widgetResized } from '../../../store/layout/slice';
import { getWidgetSizeLimits } from '../../../widgets/sizing';
import { getFrameStyle } from '../frameStyle';

const HANDLE_SIZE = 48;
/** The position of each handle as fractions of the frame. */
const HANDLE_ANCHORS: Record<Edge, [number, number]> = {
  left: [0, 0.5],
  right: [1, 0.5],
  top: [0.5, 0],
  bottom: [0.5, 1],
};

interface ResizeHandleProps {
  edge: Edge;
  area: GridArea;
  geometry: HomeGeometry;
  /** `cellOffset` is positive to the right and downward. */
  onMove: (cellOffset: number, isFinal: boolean) => void;
}

function getHandleFrame({ x, y, width, height }: Frame, edge: Edge): Frame {
  const [anchorX, anchorY] = HANDLE_ANCHORS[edge];
  const offset = WIDGET_MARGIN - HANDLE_SIZE / 2;
  return {
    x: x + offset + anchorX * (width - 2 * WIDGET_MARGIN),
    y: y + offset + anchorY * (height - 2 * WIDGET_MARGIN),
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
  };
}

function ResizeHandle({ edge, area, geometry, onMove }: ResizeHandleProps): ReactElement {
  const t = useTranslator('home');
  const isHorizontal = edge === 'left' || edge === 'right';
  const cellSize = isHorizontal ? geometry.cellWidth : geometry.cellHeight;
  const growthOffset = edge === 'left' || edge === 'top' ? -1 : 1;
  const cellOffset = useSharedValue(0);
  const gesture = usePanGesture({
    minDistance: 2,
    onActivate: () => cellOffset.set(0),
    onUpdate: ({ translationX, translationY }) => {
      const newOffset = Math.round((isHorizontal ? translationX : translationY) / cellSize);
      if (newOffset !== cellOffset.get()) scheduleOnRN(onMove, newOffset, false);
      cellOffset.set(newOffset);
    },
    onDeactivate: () => scheduleOnRN(onMove, cellOffset.get(), true),
  });
  return (
    <View style={getFrameStyle(getHandleFrame(getAreaFrame(geometry, area), edge))}>
      <GestureDetector gesture={gesture}>
        <View
          {...getSliderProps(direction => onMove(direction * growthOffset, true))}
          aria-label={t(`resize.${edge}`)}
          aria-valuemin={1}
          aria-valuemax={isHorizontal ? geometry.columnCount : geometry.rowCount}
          aria-valuenow={isHorizontal ? area.w : area.h}
          className="flex-1 items-center justify-center"
        >
          <View className={`rounded-full border-2 border-cyan bg-white ${isHorizontal ? 'h-8 w-3' : 'h-3 w-8'}`} />
        </View>
      </GestureDetector>
    </View>
  );
}

interface ResizeFrameProps {
  item: WidgetItem;
  geometry: HomeGeometry;
  onClose: () => void;
}

/** The outline follows a handle, and the widget takes its size on release. */
export function ResizeFrame({ item, geometry, onClose }: ResizeFrameProps): ReactElement {
  const t = useTranslator('common');
  const dispatch = useDispatch();
  const [previewArea, setPreviewArea] = useState<GridArea | null>(null);
  const area = previewArea ?? item;
  useBackHandler(true, onClose);

  function resizeWidget(edge: Edge, cellOffset: number, isFinal: boolean): void {
    const newArea = moveEdge(geometry, item, getWidgetSizeLimits(item), edge, cellOffset);
    setPreviewArea(isFinal ? null : newArea);
    if (isFinal) dispatch(widgetResized({ id: item.id, area: newArea }));
  }

  return (
    <View className="absolute inset-0">
      <Pressable role="button" aria-label={t('done')} className="absolute inset-0" onPress={onClose} />
      <View
        className="pointer-events-none rounded-[24px] border-2 border-cyan bg-[#5AC8FA1A]"
        style={getFrameStyle(getAreaFrame(geometry, area), WIDGET_MARGIN - 1)}
      />
      {(Object.keys(HANDLE_ANCHORS) as Edge[]).map(edge => (
        <ResizeHandle
          key={edge}
          edge={edge}
          area={area}
          geometry={geometry}
          onMove={(cellOffset, isFinal) => resizeWidget(edge, cellOffset, isFinal)}
        />
      ))}
    </View>
  );
}
