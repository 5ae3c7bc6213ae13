import type { ReactNode } from 'react';
import type { SectionProps } from '../controls';

export function ScheduleSection(_props: SectionProps): ReactNode {
  return null;
}
