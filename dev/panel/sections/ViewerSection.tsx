import type { ReactNode } from 'react';
import type { SectionProps } from '../controls';

export function ViewerSection(_props: SectionProps): ReactNode {
  return null;
}
