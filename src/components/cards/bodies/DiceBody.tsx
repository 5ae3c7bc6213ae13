import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop, Text as SvgText } from 'react-native-svg';
import type { DiceCardProps } from '../../../domain/calculationCards';
import { useTranslator } from '../../hooks/useLocalization';
import { Text } from '../../Text';
import { ACCENTS, FONTS } from '../../theme/theme';

/** The cells of a 3 × 3 grid that hold a pip, for the values 1 to 6. */
const PIP_CELLS = [[4], [2, 6], [2, 4, 6], [0, 2, 6, 8], [0, 2, 4, 6, 8], [0, 2, 3, 5, 6, 8]];

function Die({ value, sideCount, size }: { value: number; sideCount: number; size: number }): ReactElement {
  const gradientId = useId();
  const paint = `url(#${gradientId})`;
  return (
    <View accessible role="img" aria-label={String(value)} testID="die">
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={ACCENTS.primary} />
            <Stop offset="1" stopColor={ACCENTS.violet} />
          </LinearGradient>
        </Defs>
        {sideCount === PIP_CELLS.length ? (
          <>
            <Rect width={100} height={100} rx={24} fill={paint} />
            {PIP_CELLS[value - 1]?.map(cell => (
              <Circle key={cell} cx={27 + (cell % 3) * 23} cy={27 + Math.floor(cell / 3) * 23} r={8.5} fill="white" />
            ))}
          </>
        ) : (
          <>
            <Path
              d="M50 6 88 28V72L50 94 12 72V28Z"
              fill={paint}
              stroke={paint}
              strokeWidth={12}
              strokeLinejoin="round"
            />
            <Path d="M50 6 88 72H12Z" fill="white" fillOpacity={0.12} />
            <SvgText
              x={50}
              y={value < 100 ? 63 : 60}
              textAnchor="middle"
              fontFamily={FONTS.heading}
              fontSize={value < 100 ? 36 : 28}
              fill="white"
            >
              {value}
            </SvgText>
          </>
        )}
      </Svg>
    </View>
  );
}

export function DiceBody({ rolls, sideCount, total }: DiceCardProps): ReactElement {
  const t = useTranslator('random');
  return (
    <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2">
      <View className="max-w-full flex-row flex-wrap gap-2">
        {rolls.map((value, index) => (
          <Die key={index} value={value} sideCount={sideCount} size={rolls.length <= 2 ? 68 : 44} />
        ))}
      </View>
      <View>
        {rolls.length > 1 && (
          <Text variant="caption" tone="muted">
            {t('total')}
          </Text>
        )}
        <Text variant="result" testID="dice-total">
          {total}
        </Text>
      </View>
    </View>
  );
}
