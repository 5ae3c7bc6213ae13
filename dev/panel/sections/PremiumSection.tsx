import type { ReactNode } from 'react';
import type { SectionProps } from '../controls';

export function PremiumSection(_props: SectionProps): ReactNode {
  return null;
}
