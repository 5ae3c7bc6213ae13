import Crown from 'lucide-react-native/icons/crown';
import Sparkle from 'lucide-react-native/icons/sparkle';
import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';
import type { CoinCardProps, CoinSide } from '../../../domain/calculationCards';
import { Text } from '../../Text';

const FACES = {
  heads: { Emblem: Crown, highlight: '#FFE79A', shade: '#D99A12', relief: '#805400' },
  tails: { Emblem: Sparkle, highlight: '#F6F8FC', shade: '#9AA3B5', relief: '#4A5366' },
};

function Coin({ side, size }: { side: CoinSide; size: number }): ReactElement {
  const gradientId = useId();
  const { Emblem, highlight, shade, relief } = FACES[side];
  return (
    <View aria-hidden testID={`coin-${side}`}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={highlight} />
            <Stop offset="1" stopColor={shade} />
          </LinearGradient>
        </Defs>
        <Circle cx={50} cy={50} r={48} fill={`url(#${gradientId})`} stroke={shade} strokeWidth={3} />
        <Circle
          cx={50}
          cy={50}
          r={42}
          fill="none"
          stroke={relief}
          strokeOpacity={0.35}
          strokeWidth={4}
          strokeDasharray="1.4 3"
        />
        <Circle cx={50} cy={50} r={36} fill="none" stroke={relief} strokeOpacity={0.45} strokeWidth={1.5} />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Emblem color={relief} fill={highlight} size={size * 0.44} strokeWidth={1.6} />
      </View>
    </View>
  );
}

export function CoinBody({ sides, label }: CoinCardProps): ReactElement {
  const isSingle = sides.length === 1;
  return (
    <View className={isSingle ? 'flex-row items-center gap-4' : 'gap-3'}>
      <View className="flex-row flex-wrap gap-2">
        {sides.map((side, index) => (
          <Coin key={index} side={side} size={isSingle ? 76 : 44} />
        ))}
      </View>
      <Text variant={isSingle ? 'result' : 'header'} className="shrink">
        {label}
      </Text>
    </View>
  );
}
