import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANTS = {
  caption: { size: 'text-[12px] leading-[17px]', weight: 'regular' },
  footnote: { size: 'text-[13px] leading-[18px]', weight: 'regular' },
  body: { size: 'text-[15px] leading-[21px]', weight: 'regular' },
  header: { size: 'text-[18px] leading-[24px]', weight: 'bold' },
  headline: { size: 'text-[22px] leading-[28px]', weight: 'semibold' },
  title: { size: 'text-[30px] leading-[38px] tracking-[-0.5px]', weight: 'bold' },
  result: { size: 'text-[42px] leading-[50px] tracking-[-1px]', weight: 'semibold' },
  /** For a size given in `style`. */
  custom: { size: '', weight: 'regular' },
} as const;

const WEIGHTS = {
  thin: 'font-display',
  regular: 'font-body',
  medium: 'font-label',
  semibold: 'font-strong',
  bold: 'font-heading',
};

/** Each tone has a contrast of at least 4.5:1 on `background` and `card`; `white` is for filled controls. */
const TONES = {
  foreground: 'text-foreground',
  muted: 'text-muted',
  link: 'text-link',
  positive: 'text-positive',
  caution: 'text-caution',
  critical: 'text-critical',
  white: 'text-white',
};

export type TextTone = keyof typeof TONES;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  weight?: keyof typeof WEIGHTS;
  tone?: TextTone;
}

export function Text({
  variant = 'body',
  weight = VARIANTS[variant].weight,
  tone = 'foreground',
  className = '',
  ...textProps
}: TextProps): ReactElement {
  return (
    <NativeText
      {...textProps}
      className={`min-w-0 ${VARIANTS[variant].size} ${WEIGHTS[weight]} ${TONES[tone]} ${className}`}
    />
  );
}
