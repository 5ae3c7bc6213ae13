import Blocks from 'lucide-react-native/icons/blocks';
import type { ReactElement } from 'react';
import { useTranslator } from '../../components/hooks/useLocalization';
import { Notice } from '../components/states';
import type { WidgetDefinition } from '../types';

function UnsupportedWidget(): ReactElement {
  const t = useTranslator('widgets');
  return <Notice title={t('state.unsupported')} actionLabel={t('state.update')} />;
}

/** Stands in for a widget type from the backup of a newer release. */
export const unsupported: WidgetDefinition = { icon: Blocks, color: 'graphite', Content: UnsupportedWidget };
