import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { Button, IconButton } from '../../components/Button';
import { useAppNavigation, useRouteParams } from '../../components/hooks/useAppNavigation';
import { useFormatter, useTranslator } from '../../components/hooks/useLocalization';
import { Slider } from '../../components/Slider';
import { PhotoView } from '../../scenes/components/PhotoView';
import { panFraming, zoomFraming } from '../../scenes/coverLayout';
import { photoPreviewClosed } from '../../store/background/previewPhoto';
import { MAX_DIMMING, MAX_ZOOM, photoRemoved, photoSelected, selectSavedPhoto } from '../../store/background/slice';
import { PhotoDragArea } from './components/PhotoDragArea';
import { PhotoRemovalDialog } from './components/PhotoRemovalDialog';
import { PreviewLayout } from './components/PreviewLayout';

export function PhotoPreviewScreen(): ReactElement {
  const t = useTranslator('backgrounds');
  const { formatNumber } = useFormatter();
  const dispatch = useDispatch();
  const navigation = useAppNavigation();
  const frame = useSafeAreaFrame();
  const { photo } = useRouteParams<'PhotoPreview'>();
  const isSaved = useSelector(selectSavedPhoto)?.uri === photo.uri;
  const [framing, setFraming] = useState(photo.framing);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  useEffect(() => () => void dispatch(photoPreviewClosed(photo.uri)), [dispatch, photo.uri]);

  function renderSlider(name: 'zoom' | 'dimming', min: number, max: number): ReactElement {
    return (
      <Slider
        label={t(`photo.${name}`)}
        value={framing[name]}
        valueText={formatNumber(framing[name], { style: 'percent', maximumFractionDigits: 0 })}
        min={min}
        max={max}
        step={0.01}
        onChange={value => setFraming(current => ({ ...current, [name]: value }))}
      />
    );
  }

  return (
    <>
      <PreviewLayout
        background={<PhotoView photo={{ ...photo, framing }} />}
        headerAction={
          isSaved && (
            <IconButton
              icon={Trash}
              label={t('photo.remove')}
              variant="surface"
              onPress={() => setIsConfirmingRemoval(true)}
            />
          )
        }
        gestureArea={
          <PhotoDragArea
            onDrag={(deltaX, deltaY) => setFraming(current => panFraming(photo, frame, current, deltaX, deltaY))}
            onPinch={scaleChange => setFraming(current => zoomFraming(current, scaleChange))}
          />
        }
      >
        <View className="px-2 pt-2">
          {renderSlider('zoom', 1, MAX_ZOOM)}
          {renderSlider('dimming', 0, MAX_DIMMING)}
        </View>
        <Button
          label={t('apply')}
          onPress={() => {
            dispatch(photoSelected({ ...photo, framing }));
            navigation.goBack();
          }}
        />
      </PreviewLayout>
      {isConfirmingRemoval && (
        <PhotoRemovalDialog
          onClose={() => setIsConfirmingRemoval(false)}
          onConfirm={() => {
            dispatch(photoRemoved());
            navigation.goBack();
          }}
        />
      )}
    </>
  );
}
