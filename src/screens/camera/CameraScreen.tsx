import Camera from 'lucide-react-native/icons/camera';
import { useEffect, useState, type ReactElement } from 'react';
import { useSelector } from 'react-redux';
import { PermissionGate, PersistedGate } from '../../components/Gates';
import { useAppNavigation, useRouteParams } from '../../components/hooks/useAppNavigation';
import { useTranslator } from '../../components/hooks/useLocalization';
import { usePermission } from '../../components/hooks/usePermission';
import { usePersisted } from '../../components/hooks/usePersisted';
import { useRuntime } from '../../components/hooks/useRuntime';
import { useIsScreenVisible } from '../../components/hooks/useWindow';
import { Screen } from '../../components/Screen';
import { ThemeScope } from '../../components/theme/theme';
import { pruneCaptures, publishPendingCaptures } from '../../store/camera/sagas';
import { scanBinding, selectCaptures, selectScanPages } from '../../store/camera/slice';
import { DEFAULT_OPTIONS } from './components/OptionBar';
import { CaptureReview } from './sections/CaptureReview';
import { ScanReview } from './sections/ScanReview';
import { Viewfinder, type ReviewName } from './sections/Viewfinder';

function CameraContent(): ReactElement {
  const { runSaga } = useRuntime();
  const navigation = useAppNavigation();
  const mode = useRouteParams<'Camera'>()?.mode ?? 'photo';
  const isVisible = useIsScreenVisible();
  const captures = useSelector(selectCaptures);
  const pages = useSelector(selectScanPages);
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const [review, setReview] = useState<ReviewName | null>(null);
  const isReviewEmpty = (review === 'captures' ? captures : pages).length === 0;
  const closeReview = (): void => setReview(null);
  if (review && isReviewEmpty) closeReview();

  useEffect(() => {
    if (!isVisible) return;
    runSaga(publishPendingCaptures);
    runSaga(pruneCaptures);
  }, [isVisible, runSaga]);

  if (!review || isReviewEmpty) {
    return (
      <Viewfinder
        mode={mode}
        options={options}
        onModeChange={nextMode => navigation.setParams({ mode: nextMode })}
        onOptionsChange={setOptions}
        onReview={setReview}
      />
    );
  }
  if (review === 'captures') return <CaptureReview captures={captures} onClose={closeReview} />;
  return <ScanReview pages={pages} startsWithCorners={review === 'newPage'} onClose={closeReview} />;
}

export function CameraScreen(): ReactElement {
  const t = useTranslator('camera');
  const { isGranted } = usePermission('camera');
  const isLoaded = usePersisted(scanBinding) === 'loaded';
  return (
    <ThemeScope name="dark" className="flex-1 bg-black">
      {isGranted && isLoaded ? (
        <CameraContent />
      ) : (
        <Screen title={t('title')} isScrollable>
          <PermissionGate permission="camera" icon={Camera}>
            <PersistedGate binding={scanBinding}>{null}</PersistedGate>
          </PermissionGate>
        </Screen>
      )}
    </ThemeScope>
  );
}
