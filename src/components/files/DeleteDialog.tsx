import type { ComponentProps, ReactElement } from 'react';
import { useTranslator } from '../hooks/useLocalization';
import { Dialog } from '../overlays/Dialog';

/** Asks before a deletion that cannot be undone. */
export function DeleteDialog(props: Omit<ComponentProps<typeof Dialog>, 'confirmLabel'>): ReactElement {
  const t = useTranslator('files');
  const tCommon = useTranslator('common');
  return <Dialog isDestructive message={t('deleteMessage')} confirmLabel={tCommon('delete')} {...props} />;
}
