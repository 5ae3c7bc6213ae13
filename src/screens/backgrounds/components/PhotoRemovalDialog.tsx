import type { ReactElement } from 'react';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { Dialog } from '../../../components/overlays/Dialog';

/** Asks before the app's copy of a photo is deleted. */
export function PhotoRemovalDialog(handlers: { onConfirm: () => void; onClose: () => void }): ReactElement {
  const t = useTranslator('backgrounds');
  return (
    <Dialog
      {...handlers}
      title={t('photo.removeTitle')}
      message={t('photo.removeMessage')}
      confirmLabel={t('photo.removeConfirm')}
      isDestructive
    />
  );
}
