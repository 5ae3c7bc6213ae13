import { useMemo } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { computeGeometry, type HomeGeometry } from '../../../domain/layout/geometry';
import { selectGridSize, selectHomeMode } from '../../../store/layout/slice';

export function useHomeGeometry(): HomeGeometry {
  const { width, height } = useSafeAreaFrame();
  const { top: topInset, bottom: bottomInset } = useSafeAreaInsets();
  const gridSize = useSelector(selectGridSize);
  const mode = useSelector(selectHomeMode);
  return useMemo(
    () => computeGeometry({ width, height, topInset, bottomInset }, { ...gridSize, mode }),
    [bottomInset, gridSize, height, mode, topInset, width],
  );
}
