import type { ReactElement } from 'react';
import { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';
import { ACCENTS, FONTS } from '../../../components/theme/theme';
import type { HomeMode } from '../../../domain/layout/schemas';
import { PhonePreview, PreviewIcons, PreviewOrb } from './PhonePreview';

const SAMPLE_TIME = { hour: '10', minute: '08' };
const ORBIT_CENTERS = Array.from({ length: 7 }, (_, index): [number, number] => {
  const angle = (2 * Math.PI * index) / 7;
  return [50 + 32 * Math.sin(angle), 90 - 32 * Math.cos(angle)];
});
const WAVES = [
  ['M0 130 Q16 104 36 128 T72 128 T100 130 Q80 144 60 130 T24 132 T0 130', ACCENTS.primary],
  ['M0 130 Q20 150 40 128 T80 130 T100 130 Q84 124 66 134 T30 128 T0 130', '#A55BFF'],
  ['M0 130 Q26 116 46 132 T84 126 T100 130 Q76 132 58 126 T22 134 T0 130', ACCENTS.cyan],
];

function IconRow({ y }: { y: number }): ReactElement {
  return <PreviewIcons centers={[20, 40, 60, 80].map(x => [x, y])} radius={6.5} />;
}

function Bar({
  x,
  y,
  width,
  height = 4,
  opacity = 0.9,
}: Record<'x' | 'y' | 'width', number> & { height?: number; opacity?: number }): ReactElement {
  return <Rect x={x} y={y} width={width} height={height} rx={Math.min(height / 2, 8)} fill="#fff" opacity={opacity} />;
}

function Time({ x, y, size, isBold = false }: { x: number; y: number; size: number; isBold?: boolean }): ReactElement {
  return (
    <SvgText
      x={x}
      y={y}
      fill="#fff"
      fontSize={size}
      fontFamily={isBold ? FONTS.strong : FONTS.display}
      textAnchor={isBold ? 'start' : 'middle'}
    >
      {`${SAMPLE_TIME.hour}:${SAMPLE_TIME.minute}`}
    </SvgText>
  );
}

const MODE_ELEMENTS: Record<HomeMode, ReactElement> = {
  orb: (
    <G>
      <Time x={50} y={38} size={24} />
      <IconRow y={64} />
      <PreviewOrb x={50} y={118} radius={18} />
    </G>
  ),
  orbit: (
    <G>
      <Time x={50} y={32} size={18} />
      <Circle cx={50} cy={90} r={32} fill="none" stroke="#fff" strokeOpacity={0.3} />
      <PreviewIcons centers={ORBIT_CENTERS} radius={6.5} />
      <PreviewOrb x={50} y={90} radius={15} />
    </G>
  ),
  conversation: (
    <G>
      <PreviewOrb x={18} y={24} radius={7} />
      <Bar x={31} y={19} width={42} />
      <Bar x={31} y={27} width={28} height={2.5} opacity={0.6} />
      <Rect x={42} y={72} width={50} height={14} rx={7} fill={ACCENTS.primary} />
      <Bar x={8} y={91} width={66} height={30} opacity={0.18} />
      <Bar x={15} y={99} width={44} height={3} />
      <Bar x={15} y={108} width={26} height={6} />
      <Bar x={8} y={128} width={67} height={14} opacity={0.18} />
      <Circle cx={85} cy={135} r={7} fill={ACCENTS.primary} />
    </G>
  ),
  wave: (
    <G>
      <Time isBold x={12} y={32} size={17} />
      <IconRow y={56} />
      <IconRow y={80} />
      {WAVES.map(([path, color]) => (
        <Path key={color} d={path} fill={color} opacity={0.8} />
      ))}
    </G>
  ),
  minimal: (
    <G>
      <Rect width={100} height={180} rx={15} fill="#090B22" opacity={0.65} />
      <SvgText x={11} y={40} fill="#fff" fontSize={30} fontFamily={FONTS.heading}>
        {SAMPLE_TIME.hour}
      </SvgText>
      <SvgText x={11} y={66} fill="#fff" fontSize={30} fontFamily={FONTS.display}>
        {SAMPLE_TIME.minute}
      </SvgText>
      {[22, 28, 30, 20].map((width, index) => (
        <Bar key={width} x={12 + 42 * (index % 2)} y={86 + 14 * Math.floor(index / 2)} width={width} />
      ))}
      <PreviewOrb x={50} y={142} radius={6.5} />
      {[12, 33, 54, 75].map(x => (
        <Bar key={x} x={x} y={163} width={13} height={2.5} opacity={0.7} />
      ))}
    </G>
  ),
};

export function ModePreview({ mode, width }: { mode: HomeMode; width: number }): ReactElement {
  return (
    <PhonePreview width={width}>
      {MODE_ELEMENTS[mode]}
      {mode !== 'minimal' && (
        <G>
          <Bar x={8} y={150} width={84} height={21} opacity={0.14} />
          <IconRow y={160.5} />
        </G>
      )}
    </PhonePreview>
  );
}
