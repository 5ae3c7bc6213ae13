import Maximize from 'lucide-react-native/icons/maximize';
import Play from 'lucide-react-native/icons/play';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { Image, Pressable, StyleSheet, View } from 'react-native';
import { DeleteDialog } from '../../../components/files/DeleteDialog';
import { Thumbnail, useThumbnailUri } from '../../../components/files/Thumbnail';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useRuntime } from '../../../components/hooks/useRuntime';
import { useBackHandler } from '../../../components/hooks/useWindow';
import { Icon } from '../../../components/Icon';
import { Screen } from '../../../components/Screen';
import { Toolbar } from '../../../components/Toolbar';
import { getFileCategory } from '../../../domain/files/categories';
import type { DirectoryEntry } from '../../../services/files/fileSystem';
import { deleteCapture } from '../../../store/camera/sagas';
import { openFile, shareFiles } from '../../../store/fileManager/sagas';
import { STRIP_THUMBNAIL_SIZE, ThumbnailStrip } from '../components/ThumbnailStrip';

const PREVIEW_SIZE_PX = 1280;

/** `captures` is not empty. */
export function CaptureReview({
  captures,
  onClose,
}: {
  captures: DirectoryEntry[];
  onClose: () => void;
}): ReactElement {
  const t = useTranslator('camera');
  const tFiles = useTranslator('files');
  const tCommon = useTranslator('common');
  const { runSaga } = useRuntime();
  const [requestedIndex, setRequestedIndex] = useState(0);
  const [isConfirming, setIsConfirming] = useState(false);
  const index = Math.min(requestedIndex, captures.length - 1);
  const capture = captures[index]!;
  const uri = useThumbnailUri(capture, PREVIEW_SIZE_PX);
  const isVideo = getFileCategory(capture.name) === 'video';
  const openCapture = (): void => void runSaga(openFile, capture);
  useBackHandler(true, onClose);
  return (
    <Screen title={capture.name}>
      <Pressable
        role="button"
        aria-label={capture.name}
        onPress={openCapture}
        className="mb-3 flex-1 items-center justify-center bg-black active:opacity-80"
      >
        {uri !== null && <Image source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />}
        {isVideo && (
          <View className="rounded-full bg-black/60 p-5">
            <Icon icon={Play} color="white" size={28} />
          </View>
        )}
      </Pressable>
      <ThumbnailStrip
        items={captures}
        selectedIndex={index}
        getLabel={entry => entry.name}
        renderThumbnail={entry => <Thumbnail entry={entry} size={STRIP_THUMBNAIL_SIZE} />}
        onSelect={setRequestedIndex}
      />
      <Toolbar
        actions={[
          { label: isVideo ? t('play') : tCommon('open'), icon: isVideo ? Play : Maximize, onPress: openCapture },
          { label: tCommon('share'), icon: Share2, onPress: () => runSaga(shareFiles, [capture.path]) },
          { label: tCommon('delete'), icon: Trash, isDestructive: true, onPress: () => setIsConfirming(true) },
        ]}
      />
      {isConfirming && (
        <DeleteDialog
          title={tFiles('deleteTitle', { count: 1, name: capture.name })}
          onConfirm={() => runSaga(deleteCapture, capture.path)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
