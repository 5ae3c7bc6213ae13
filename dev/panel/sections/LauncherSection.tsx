import type { ReactNode } from 'react';
import type { SectionProps } from '../controls';

export function LauncherSection(_props: SectionProps): ReactNode {
  return null;
}
