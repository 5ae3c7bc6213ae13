import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useServices } from '../../../components/hooks/useRuntime';
import { getSliderProps } from '../../../components/sliderProps';
import { Text } from '../../../components/Text';

const MAX_LETTER_HEIGHT = 26;
const BUBBLE_SIZE = 60;

export function FastScroller({
  letters,
  onSelect,
}: {
  letters: string[];
  onSelect: (letter: string) => void;
}): ReactElement {
  const t = useTranslator('drawer');
  const { system } = useServices();
  const [availableHeight, setAvailableHeight] = useState(Infinity);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isTouched, setIsTouched] = useState(false);
  const touchedIndex = useSharedValue(-1);
  const lastIndex = letters.length - 1;
  const letterHeight = Math.min(MAX_LETTER_HEIGHT, availableHeight / letters.length);

  function selectIndex(index: number): void {
    const letter = letters[index];
    if (letter === undefined) return;
    system.playHaptic('tick');
    setSelectedIndex(index);
    onSelect(letter);
  }

  const trackTouch = ({ y }: { y: number }): void => {
    'worklet';
    const index = clamp(Math.floor(y / letterHeight), 0, lastIndex);
    if (index === touchedIndex.get()) return;
    touchedIndex.set(index);
    scheduleOnRN(selectIndex, index);
    scheduleOnRN(setIsTouched, true);
  };
  const gesture = usePanGesture({
    minDistance: 0,
    onBegin: trackTouch,
    onUpdate: trackTouch,
    onFinalize: () => {
      touchedIndex.set(-1);
      scheduleOnRN(setIsTouched, false);
    },
  });

  return (
    <View
      className="absolute inset-y-2 right-0 w-7 justify-center"
      onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height || Infinity)}
    >
      <GestureDetector gesture={gesture}>
        <View
          {...getSliderProps(direction => selectIndex(selectedIndex + direction))}
          aria-label={t('index')}
          aria-valuemin={0}
          aria-valuemax={lastIndex}
          aria-valuenow={selectedIndex}
          aria-valuetext={letters[selectedIndex]}
        >
          {letters.map(letter => (
            <Text
              key={letter}
              variant="custom"
              weight="semibold"
              tone="link"
              allowFontScaling={false}
              className="text-center text-[11px]"
              style={{ height: letterHeight, lineHeight: letterHeight }}
            >
              {letter}
            </Text>
          ))}
          {isTouched && (
            <View
              className="absolute right-11 items-center justify-center rounded-full bg-primary"
              style={{
                top: (selectedIndex + 0.5) * letterHeight - BUBBLE_SIZE / 2,
                width: BUBBLE_SIZE,
                height: BUBBLE_SIZE,
              }}
            >
              <Text variant="title" tone="white" allowFontScaling={false}>
                {letters[selectedIndex]}
              </Text>
            </View>
          )}
        </View>
      </GestureDetector>
    </View>
  );
}
