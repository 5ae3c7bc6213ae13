import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton } from '../../../components/Button';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { usePermission } from '../../../components/hooks/usePermission';
import { useRuntime } from '../../../components/hooks/useRuntime';
import { useBackHandler, useIsScreenVisible, useStatusBarStyle } from '../../../components/hooks/useWindow';
import { SafeArea, Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { ErrorState } from '../../../components/States';
import type { CameraCapabilities, CameraHandle, CameraMode } from '../../../services/storage/camera';
import { MAX_PAGE_COUNT, selectCaptures, selectScanPages } from '../../../store/camera/slice';
import { requestPermission } from '../../../store/permissions/sagas';
import { toastShown } from '../../../store/toasts/slice';
import { CaptureButton, PagesButton, ShutterButton, ZoomPresets } from '../components/CaptureControls';
import { FittedFrame } from '../components/FittedFrame';
import { OptionBar, type CameraOptions } from '../components/OptionBar';
import { PreviewOverlay } from '../components/PreviewOverlay';
import { StatusChips } from '../components/StatusChips';
import { useShutter } from '../hooks/useShutter';

const MODES = ['photo', 'video', 'document'] as const;
const PHOTO_PROPORTIONS = { width: 3, height: 4 };
const VIDEO_PROPORTIONS = { width: 9, height: 16 };

export type ReviewName = 'captures' | 'newPage' | 'pages';

interface ViewfinderProps {
  mode: CameraMode;
  options: CameraOptions;
  onModeChange: (mode: CameraMode) => void;
  onOptionsChange: (options: CameraOptions) => void;
  onReview: (review: ReviewName) => void;
}

export function Viewfinder({ mode, options, onModeChange, onOptionsChange, onReview }: ViewfinderProps): ReactElement {
  const t = useTranslator('camera');
  const { runSaga, services } = useRuntime();
  const dispatch = useDispatch();
  const isVisible = useIsScreenVisible();
  const microphone = usePermission('microphone');
  const [latestCapture] = useSelector(selectCaptures);
  const pageCount = useSelector(selectScanPages).length;
  const camera = useRef<CameraHandle>(null);
  const [capabilities, setCapabilities] = useState<CameraCapabilities>();
  const [hasFailed, setHasFailed] = useState(false);
  const [requestedZoom, setRequestedZoom] = useState(1);
  const clampZoom = (value: number): number =>
    Math.min(capabilities?.maxZoom ?? 1, Math.max(capabilities?.minZoom ?? 1, value));
  const zoom = clampZoom(requestedZoom);
  const isDocument = mode === 'document';
  const { state, pressShutter } = useShutter({
    camera,
    mode,
    zoom,
    timerSeconds: options.timerSeconds,
    onPageAdd: () => onReview('newPage'),
  });
  const isIdle = state.phase === 'idle';

  useStatusBarStyle(true);
  useBackHandler(state.phase === 'recording' || state.phase === 'countdown', pressShutter);
  useEffect(() => {
    if (mode === 'video') runSaga(requestPermission, 'microphone');
  }, [mode, runSaga]);

  function changeMode(nextMode: CameraMode): void {
    if (!isIdle) return;
    setRequestedZoom(1);
    onModeChange(nextMode);
  }

  function flipCamera(): void {
    setRequestedZoom(1);
    onOptionsChange({ ...options, position: options.position === 'back' ? 'front' : 'back' });
  }

  function handleShutterPress(): void {
    if (isDocument && pageCount >= MAX_PAGE_COUNT)
      dispatch(toastShown({ text: t('pageLimit', { count: MAX_PAGE_COUNT }) }));
    else pressShutter();
  }

  function handleError(error: Error): void {
    services.logger.logError('open the camera', error);
    setCapabilities(undefined);
    setHasFailed(true);
  }

  if (hasFailed) {
    return (
      <Screen title={t('title')} isScrollable>
        <ErrorState message={t('unavailable')} onRetry={() => setHasFailed(false)} />
      </Screen>
    );
  }
  return (
    <SafeArea>
      <OptionBar mode={mode} options={options} hasFlash={capabilities?.hasFlash ?? false} onChange={onOptionsChange} />
      <FittedFrame proportions={mode === 'video' ? VIDEO_PROPORTIONS : PHOTO_PROPORTIONS}>
        {() => (
          <View className="flex-1 overflow-hidden rounded-card bg-background">
            <services.CameraView
              ref={camera}
              mode={mode}
              position={isDocument ? 'back' : options.position}
              flashMode={options.flashMode}
              zoom={zoom}
              recordsAudio={microphone.isGranted === true}
              isActive={isVisible}
              onReady={setCapabilities}
              onError={handleError}
            />
            <PreviewOverlay
              showsGrid={options.showsGrid}
              isDimmed={state.phase === 'saving'}
              onFocus={point => camera.current?.focusAt(point)}
              onPinch={scaleChange => setRequestedZoom(value => clampZoom(value * scaleChange))}
            />
            <StatusChips mode={mode} shutter={state} microphone={microphone} />
            {capabilities && <ZoomPresets {...capabilities} zoom={zoom} onChange={setRequestedZoom} />}
          </View>
        )}
      </FittedFrame>
      <View className="gap-3 px-6 py-3">
        <View className="flex-row items-center justify-around">
          <View className="w-12">
            {isIdle && isDocument && pageCount > 0 && (
              <PagesButton pageCount={pageCount} onPress={() => onReview('pages')} />
            )}
            {isIdle && !isDocument && latestCapture && (
              <CaptureButton capture={latestCapture} onPress={() => onReview('captures')} />
            )}
          </View>
          <ShutterButton
            mode={mode}
            phase={state.phase}
            isDisabled={!capabilities || state.phase === 'saving'}
            onPress={handleShutterPress}
          />
          <View className="w-12">
            {!isDocument && capabilities?.canFlip && (
              <IconButton
                icon={SwitchCamera}
                variant="secondary"
                label={t('flip')}
                isDisabled={!isIdle}
                onPress={flipCamera}
              />
            )}
          </View>
        </View>
        <View className="min-h-12">
          {state.phase !== 'recording' && (
            <SegmentedControl
              label={t('modeLabel')}
              options={MODES.map(value => ({ value, label: t(`mode.${value}`) }))}
              value={mode}
              onChange={changeMode}
            />
          )}
        </View>
      </View>
    </SafeArea>
  );
}
