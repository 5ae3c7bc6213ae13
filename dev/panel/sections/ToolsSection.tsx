import type { ReactNode } from 'react';
import type { SectionProps } from '../controls';

export function ToolsSection(_props: SectionProps): ReactNode {
  return null;
}
