import { useId, type ReactElement, type ReactNode } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Rect, Stop } from 'react-native-svg';
import { ACCENTS } from '../../../components/theme/theme';

const ICON_COLORS = [
  ACCENTS.danger,
  ACCENTS.teal,
  ACCENTS.pink,
  ACCENTS.warning,
  ACCENTS.success,
  ACCENTS.primary,
  ACCENTS.cyan,
];

/** A miniature home screen. `children` are SVG elements in a coordinate system of 100 by 180. */
export function PhonePreview({ width, children }: { width: number; children: ReactNode }): ReactElement {
  const gradientId = useId();
  return (
    <Svg aria-hidden width={width} height={width * 1.8} viewBox="0 0 100 180">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0.3" y2="1">
          <Stop offset="0" stopColor="#0B0D2E" />
          <Stop offset="0.4" stopColor="#14386B" />
          <Stop offset="0.65" stopColor="#2A2377" />
          <Stop offset="1" stopColor="#0B0D26" />
        </LinearGradient>
      </Defs>
      <Rect width={100} height={180} rx={15} fill={`url(#${gradientId})`} />
      {children}
    </Svg>
  );
}

export function PreviewIcons({ centers, radius }: { centers: [x: number, y: number][]; radius: number }): ReactElement {
  return (
    <G>
      {centers.map(([x, y], index) => (
        <Circle key={index} cx={x} cy={y} r={radius} fill={ICON_COLORS[index % ICON_COLORS.length]} />
      ))}
    </G>
  );
}

export function PreviewOrb({ x, y, radius }: { x: number; y: number; radius: number }): ReactElement {
  const gradientId = useId();
  return (
    <G>
      <Defs>
        <LinearGradient id={gradientId} x1="0.1" y1="0.1" x2="0.9" y2="0.9">
          <Stop offset="0" stopColor="#6FE7FF" />
          <Stop offset="0.5" stopColor="#3F78FF" />
          <Stop offset="1" stopColor="#A55BFF" />
        </LinearGradient>
      </Defs>
      <Circle cx={x} cy={y} r={radius * 1.25} fill="#3F78FF" opacity={0.22} />
      <Circle cx={x} cy={y} r={radius} fill={`url(#${gradientId})`} />
    </G>
  );
}
