import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useAppNavigation } from '../../../components/hooks/useAppNavigation';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useRuntime } from '../../../components/hooks/useRuntime';
import { importPreviewPhoto, photoPreviewClosed } from '../../../store/background/previewPhoto';
import { DEFAULT_FRAMING } from '../../../store/background/slice';
import { toastShown } from '../../../store/toasts/slice';

/** Opens the system's photo picker, then the preview of the chosen photo. */
export function usePhotoImport(): { isImporting: boolean; importPhoto: () => void } {
  const t = useTranslator('backgrounds');
  const dispatch = useDispatch();
  const navigation = useAppNavigation();
  const { runSaga, services } = useRuntime();
  const [isImporting, setIsImporting] = useState(false);

  function importPhoto(): void {
    if (isImporting) return;
    setIsImporting(true);
    runSaga(importPreviewPhoto)
      .toPromise()
      .then(photo => {
        if (!photo) return;
        if (navigation.isFocused())
          navigation.navigate('PhotoPreview', { photo: { ...photo, framing: DEFAULT_FRAMING } });
        else dispatch(photoPreviewClosed(photo.uri));
      })
      .catch((error: unknown) => {
        services.logger.logError('importPhoto', error);
        dispatch(toastShown({ text: t('photo.importFailure') }));
      })
      .finally(() => setIsImporting(false));
  }

  return { isImporting, importPhoto };
}
