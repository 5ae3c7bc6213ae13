import { useId, type ReactElement } from 'react';
import { Circle, Defs, Ellipse, G, Path, RadialGradient, Stop } from 'react-native-svg';
import { clampNumber } from '../../domain/numbers';
import { createRayPath, Drawing } from './Drawing';

const RADIUS = 46;

/** The dark plains of the near side, north up. */
const MARIA: [x: number, y: number, radiusX: number, radiusY: number][] = [
  [-12, -24, 16, 13],
  [-31, -12, 12, 20],
  [-28, 2, 13, 14],
  [-20, -13, 12, 10],
  [-17, 8, 10, 9],
  [-11, 17, 11, 9],
  [-26, 19, 7, 7],
  [-2, -38, 18, 4],
  [2, -10, 7, 6],
  [12, -21, 11, 11],
  [23, -7, 13, 12],
  [19, -12, 8, 8],
  [37, -14, 6, 8],
  [35, 6, 7, 11],
  [25, 12, 6, 7],
];
const CRATERS: [x: number, y: number, radius: number][] = [
  [-6, 32, 2.2],
  [-15, -7, 2],
  [-28, -6, 1.1],
  [-31, -19, 1.1],
  [-1, 8, 2.6],
  [-6, 39, 2.8],
  [9, 31, 2],
  [19, 27, 1.5],
  [14, 19, 1.3],
  [30, 24, 1.6],
  [3, 22, 1.4],
  [17, 37, 1.4],
  [21, -33, 1.5],
];
const TYCHO_RAYS = [0.02, 0.08, 0.15, 0.22, 0.3, 0.8, 0.9]
  .map((turns, index) => createRayPath(4, index < 3 ? 30 : 16, turns))
  .join('');
/** Overlapping shadows at these offsets, in degrees, soften the terminator. */
const SHADOW_OFFSETS = [-6, -4, -2, 0, 2, 4];

/** Returns the unlit part of a waxing moon. `angle` is from 0 (new) to 180 (full). */
function createShadowPath(angle: number): string {
  const radius = RADIUS + 0.3;
  const terminatorRadius = radius * Math.cos((clampNumber(angle, 0, 180) * Math.PI) / 180);
  const terminator = `A${Math.abs(terminatorRadius).toFixed(2)} ${radius} 0 0 ${Number(terminatorRadius < 0)} 0 ${-radius}`;
  return `M0 ${-radius}A${radius} ${radius} 0 0 0 0 ${radius}${terminator}Z`;
}

interface MoonProps {
  size: number;
  /** In degrees, as `getElongation` returns it. */
  elongation: number;
  /** The Moon appears upside down from the southern hemisphere. */
  isSouthern: boolean;
}

export function Moon({ size, elongation, isSouthern }: MoonProps): ReactElement {
  const id = useId();
  const isWaning = elongation > 180;
  return (
    <Drawing size={size}>
      <Defs>
        <RadialGradient id={`${id}surface`}>
          <Stop offset={0.55} stopColor="#F6F3EA" />
          <Stop offset={1} stopColor="#D2D0CC" />
        </RadialGradient>
        <RadialGradient id={`${id}mare`}>
          <Stop offset={0.55} stopColor="#747B8C" stopOpacity={0.52} />
          <Stop offset={1} stopColor="#747B8C" stopOpacity={0} />
        </RadialGradient>
        <RadialGradient id={`${id}halo`}>
          <Stop offset={0.8} stopColor="#A9C4FF" stopOpacity={0.4} />
          <Stop offset={1} stopColor="#A9C4FF" stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle r={50} fill={`url(#${id}halo)`} />
      <G transform={`rotate(${isSouthern ? 180 : 0}) scale(0.93)`}>
        <Circle r={RADIUS} fill={`url(#${id}surface)`} />
        {MARIA.map(([x, y, radiusX, radiusY], index) => (
          <Ellipse key={index} cx={x} cy={y} rx={radiusX} ry={radiusY} fill={`url(#${id}mare)`} />
        ))}
        <Path d={TYCHO_RAYS} transform="translate(-6 32)" stroke="#FFFFFF" strokeOpacity={0.4} strokeWidth={1} />
        {CRATERS.map(([x, y, radius], index) => (
          <Circle key={index} cx={x} cy={y} r={radius} fill="#8A8E9A40" stroke="#FFFFFF8C" strokeWidth={0.6} />
        ))}
        <G transform={`scale(${isWaning ? -1 : 1} 1)`} fill="#081040" fillOpacity={0.245}>
          {SHADOW_OFFSETS.map(offset => (
            <Path key={offset} d={createShadowPath((isWaning ? 360 - elongation : elongation) + offset)} />
          ))}
        </G>
      </G>
    </Drawing>
  );
}
