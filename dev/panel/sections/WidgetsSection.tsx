import type { ReactNode } from 'react';
import type { SectionProps } from '../controls';

export function WidgetsSection(_props: SectionProps): ReactNode {
  return null;
}
