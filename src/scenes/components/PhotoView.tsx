import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import type { BackgroundPhoto } from '../../store/background/slice';
import { getCoverLayout } from '../coverLayout';
import { BackgroundFrame } from './BackgroundFrame';

/** Fills its parent with the positioned and dimmed photo. */
export function PhotoView({ photo, onError }: { photo: BackgroundPhoto; onError?: () => void }): ReactElement {
  return (
    <BackgroundFrame testID="background-photo">
      {frame =>
        frame && (
          <>
            <Image
              source={{ uri: photo.uri }}
              // Otherwise Android downsamples the photo to 2048 pixels.
              resizeMethod="none"
              fadeDuration={0}
              onError={onError}
              style={{ position: 'absolute', ...getCoverLayout(photo, frame, photo.framing) }}
            />
            <View className="absolute inset-0 bg-black" style={{ opacity: photo.framing.dimming }} />
          </>
        )
      }
    </BackgroundFrame>
  );
}
