import { useRef, useState, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { getSliderProps } from './sliderProps';
import { Text } from './Text';

const THUMB_SIZE = 24;
const ACCESSIBILITY_STEP_COUNT = 10;

interface SliderProps {
  label: string;
  value: number;
  /** The value as it is shown and announced. */
  valueText: string;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
}

export function Slider({ label, value, valueText, min, max, step, onChange }: SliderProps): ReactElement {
  const [trackWidth, setTrackWidth] = useState(1);
  const trackPageX = useRef(0);
  const fraction = (value - min) / (max - min);

  function changeValue(rawValue: number): void {
    const steppedValue = Number((min + Math.round((rawValue - min) / step) * step).toFixed(6));
    onChange(Math.min(max, Math.max(min, steppedValue)));
  }

  function handleMove({ nativeEvent }: GestureResponderEvent): void {
    changeValue(min + ((nativeEvent.pageX - trackPageX.current) / trackWidth) * (max - min));
  }

  /** Returns `true` to stop an enclosing native scroll view from taking the drag. */
  function handleGrant(event: GestureResponderEvent): boolean {
    trackPageX.current = event.nativeEvent.pageX - event.nativeEvent.locationX + THUMB_SIZE / 2;
    handleMove(event);
    return true;
  }

  return (
    <View>
      <View aria-hidden className="flex-row justify-between gap-3">
        <Text weight="medium" className="shrink">
          {label}
        </Text>
        <Text tone="muted">{valueText}</Text>
      </View>
      <View
        {...getSliderProps(direction =>
          changeValue(value + direction * Math.max(step, (max - min) / ACCESSIBILITY_STEP_COUNT)),
        )}
        aria-label={label}
        // Android's range values are integers.
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(fraction * 100)}
        aria-valuetext={valueText}
        onLayout={({ nativeEvent }) => setTrackWidth(Math.max(1, nativeEvent.layout.width - THUMB_SIZE))}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={handleGrant}
        onResponderMove={handleMove}
        className="h-12"
      >
        <View className="flex-1 justify-center" style={{ pointerEvents: 'none' }}>
          <View className="h-1.5 overflow-hidden rounded-full bg-track">
            <View className="h-full bg-primary" style={{ width: fraction * trackWidth + THUMB_SIZE / 2 }} />
          </View>
          <View
            className="absolute rounded-full border-2 border-primary bg-white"
            style={{ left: fraction * trackWidth, width: THUMB_SIZE, height: THUMB_SIZE }}
          />
        </View>
      </View>
    </View>
  );
}
