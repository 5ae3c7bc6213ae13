import { useRef, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Button } from '../../../components/Button';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { ACCENTS } from '../../../components/theme/theme';
import { FULL_QUAD, moveCorner, type Point, type Quad, type Size } from '../../../domain/scanner/geometry';
import type { ScanPage } from '../../../store/camera/slice';
import { FittedFrame } from '../components/FittedFrame';
import { usePageImage } from '../hooks/usePageImage';

const CORNER_NAMES = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;
const ACCESSIBILITY_STEPS = [
  { name: 'up', x: 0, y: -0.02 },
  { name: 'down', x: 0, y: 0.02 },
  { name: 'left', x: -0.02, y: 0 },
  { name: 'right', x: 0.02, y: 0 },
] as const;

interface CornerHandleProps {
  label: string;
  corner: Point;
  frame: Size;
  onMove: (corner: Point) => void;
}

function CornerHandle({ label, corner, frame: { width, height }, onMove }: CornerHandleProps): ReactElement {
  const t = useTranslator('camera');
  /** From the corner's position in the frame to the touch's position on the page. */
  const touchOffset = useRef({ x: 0, y: 0 });
  const position = { left: corner.x * width, top: corner.y * height };
  return (
    <View
      accessible
      role="button"
      aria-label={label}
      accessibilityActions={ACCESSIBILITY_STEPS.map(({ name }) => ({ name, label: t(`direction.${name}`) }))}
      onAccessibilityAction={({ nativeEvent }) => {
        const step = ACCESSIBILITY_STEPS.find(({ name }) => name === nativeEvent.actionName);
        if (step) onMove({ x: corner.x + step.x, y: corner.y + step.y });
      }}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent: { pageX, pageY } }) => {
        touchOffset.current = { x: pageX - position.left, y: pageY - position.top };
      }}
      onResponderMove={({ nativeEvent: { pageX, pageY } }) =>
        onMove({ x: (pageX - touchOffset.current.x) / width, y: (pageY - touchOffset.current.y) / height })
      }
      className="absolute -ml-6 -mt-6 h-12 w-12 items-center justify-center"
      style={position}
    >
      <View className="h-7 w-7 rounded-full border-[3px] border-white bg-primary/50" />
    </View>
  );
}

export function CornerEditor({ page, onApply }: { page: ScanPage; onApply: (corners: Quad) => void }): ReactElement {
  const t = useTranslator('camera');
  const uri = usePageImage(page).data;
  const [corners, setCorners] = useState(page.corners);
  return (
    <Screen title={t('adjustTitle')}>
      {/* The margin keeps the handles clear of the system's back gesture. */}
      <FittedFrame proportions={page.photoSize} className="m-7">
        {frame => {
          const outline = `M${corners.map(({ x, y }) => `${x * frame.width} ${y * frame.height}`).join('L')}Z`;
          return (
            <>
              {uri !== undefined && <Image source={{ uri }} style={StyleSheet.absoluteFill} />}
              <View>
                <Svg {...frame}>
                  <Path d={`M0 0H${frame.width}V${frame.height}H0Z${outline}`} fill="#00000080" fillRule="evenodd" />
                  <Path d={outline} fill="none" stroke={ACCENTS.cyan} strokeWidth={2} />
                </Svg>
              </View>
              {CORNER_NAMES.map((name, index) => (
                <CornerHandle
                  key={name}
                  label={t(`corner.${name}`)}
                  corner={corners[index]!}
                  frame={frame}
                  onMove={point => setCorners(quad => moveCorner(quad, index, point))}
                />
              ))}
            </>
          );
        }}
      </FittedFrame>
      <Text variant="footnote" tone="muted" className="px-4 text-center">
        {t('adjustHint')}
      </Text>
      <View className="flex-row gap-2 p-4">
        <Button label={t('wholePhoto')} variant="secondary" className="flex-1" onPress={() => setCorners(FULL_QUAD)} />
        <Button label={t('applyCorners')} className="flex-1" onPress={() => onApply(corners)} />
      </View>
    </Screen>
  );
}
