import type { ReactNode } from 'react';
import type { SectionProps } from '../controls';

export function StorageSection(_props: SectionProps): ReactNode {
  return null;
}
