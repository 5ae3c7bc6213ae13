import type { ReactNode } from 'react';
import type { SectionProps } from '../controls';

export function CommunicationSection(_props: SectionProps): ReactNode {
  return null;
}
