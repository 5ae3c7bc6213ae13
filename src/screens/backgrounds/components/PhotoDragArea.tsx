import Move from 'lucide-react-native/icons/move';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture, usePinchGesture, useSimultaneousGestures } from 'react-native-gesture-handler';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';

/** The drag, in dp, that each screen reader action stands for. */
const ACTION_DRAGS = { moveLeft: [60, 0], moveRight: [-60, 0], moveUp: [0, 60], moveDown: [0, -60] } as const;
type ActionName = keyof typeof ACTION_DRAGS;

interface PhotoDragAreaProps {
  onDrag: (deltaX: number, deltaY: number) => void;
  onPinch: (scaleChange: number) => void;
}

export function PhotoDragArea({ onDrag, onPinch }: PhotoDragAreaProps): ReactElement {
  const t = useTranslator('backgrounds');
  const gesture = useSimultaneousGestures(
    usePanGesture({ runOnJS: true, onUpdate: ({ changeX, changeY }) => onDrag(changeX, changeY) }),
    usePinchGesture({ runOnJS: true, onUpdate: ({ scaleChange }) => onPinch(scaleChange) }),
  );
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <View
          accessible
          accessibilityActions={Object.keys(ACTION_DRAGS).map(name => ({
            name,
            label: t(`photo.${name as ActionName}`),
          }))}
          onAccessibilityAction={({ nativeEvent }) => {
            const [deltaX, deltaY] = ACTION_DRAGS[nativeEvent.actionName as ActionName];
            onDrag(deltaX, deltaY);
          }}
          className="mt-auto flex-row items-center gap-1.5 self-center rounded-full bg-card px-3 py-2"
        >
          <Icon icon={Move} size={15} />
          <Text variant="footnote" weight="medium">
            {t('photo.dragHint')}
          </Text>
        </View>
      </View>
    </GestureDetector>
  );
}
