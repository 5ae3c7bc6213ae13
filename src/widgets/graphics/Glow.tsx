import { memo, useId, type ReactElement } from 'react';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { ACCENTS, type AccentName } from '../../components/theme/theme';

/** A tint that spreads from the top right corner of its parent. */
export const Glow = memo(function Glow({ color }: { color: AccentName }): ReactElement {
  const gradientId = useId();
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
      <Defs>
        <RadialGradient id={gradientId} cx={100} cy={0} r={125} gradientUnits="userSpaceOnUse">
          <Stop offset={0} stopColor={ACCENTS[color]} stopOpacity={0.42} />
          <Stop offset={1} stopColor={ACCENTS[color]} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={100} height={100} fill={`url(#${gradientId})`} />
    </Svg>
  );
});
