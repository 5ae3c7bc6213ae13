import Folder from 'lucide-react-native/icons/folder';
import Play from 'lucide-react-native/icons/play';
import { useEffect, useState, type ReactElement } from 'react';
import { Image, View } from 'react-native';
import { getFileCategory } from '../../domain/files/categories';
import type { DirectoryEntry } from '../../services/files/fileSystem';
import { FileIcon } from '../FileIcon';
import { useServices } from '../hooks/useRuntime';
import { Icon, IconBadge } from '../Icon';

const THUMBNAIL_SIZE_PX = 400;
const MAX_ICON_SIZE = 56;
/** A row that is scrolled past faster than this requests no thumbnail. */
const LOAD_DELAY_MS = 60;

export function useThumbnailUri({ path, modifiedAt, isDirectory }: DirectoryEntry, sizePx: number): string | null {
  const { clock, logger, mediaLibrary } = useServices();
  const [thumbnail, setThumbnail] = useState<{ path: string; uri: string | null }>();
  useEffect(() => {
    if (isDirectory || !['image', 'video'].includes(getFileCategory(path))) return;
    let isCurrent = true;
    const cancelTimeout = clock.scheduleTimeout(() => {
      mediaLibrary.loadThumbnail(path, sizePx).then(
        uri => isCurrent && setThumbnail({ path, uri }),
        (error: unknown) => logger.logError('load a thumbnail', error),
      );
    }, LOAD_DELAY_MS);
    return () => {
      isCurrent = false;
      cancelTimeout();
    };
  }, [clock, isDirectory, logger, mediaLibrary, modifiedAt, path, sizePx]);
  // A recycled list row keeps the state of its previous entry.
  return thumbnail?.path === path ? thumbnail.uri : null;
}

/** A square preview of an image or video, or else the icon of the entry's type. */
export function Thumbnail({ entry, size }: { entry: DirectoryEntry; size: number }): ReactElement {
  const uri = useThumbnailUri(entry, THUMBNAIL_SIZE_PX);
  const iconSize = Math.min(size, MAX_ICON_SIZE);
  const square = { width: size, height: size };
  const icon = entry.isDirectory ? (
    <IconBadge icon={Folder} color="primary" size={iconSize} />
  ) : (
    <FileIcon fileName={entry.name} size={iconSize} />
  );
  return (
    <View aria-hidden className="items-center justify-center overflow-hidden rounded-xl bg-control" style={square}>
      {uri === null ? icon : <Image source={{ uri }} style={{ ...square, position: 'absolute' }} />}
      {uri !== null && getFileCategory(entry.name) === 'video' && (
        <View className="rounded-full bg-black/60 p-1.5">
          <Icon icon={Play} color="white" size={iconSize / 3.5} />
        </View>
      )}
    </View>
  );
}
