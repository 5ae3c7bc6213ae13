import type { ReactElement } from 'react';
import type { HomeGeometry } from '../../../domain/layout/geometry';
import type { HomeItem } from '../../../domain/layout/schemas';
import { useOpenItemOverlay, type ItemOverlayState } from '../hooks/useItemOverlay';
import { FolderOverlay, FolderRenameDialog } from './FolderOverlay';
import { DestinationSheet, IconItemMenu, WidgetMenu } from './ItemMenu';
import { ResizeFrame } from './ResizeFrame';

interface ItemOverlayProps {
  kind: ItemOverlayState['kind'];
  item: HomeItem;
  geometry: HomeGeometry;
  onShowPage: (page: number) => void;
}

export function ItemOverlay({ kind, item, geometry, onShowPage }: ItemOverlayProps): ReactElement | null {
  const openOverlay = useOpenItemOverlay();
  const onClose = (): void => openOverlay(null);
  if (kind === 'destinations') return <DestinationSheet item={item} onClose={onClose} onShowPage={onShowPage} />;
  if (item.type === 'widget') {
    return kind === 'resize' ? (
      <ResizeFrame item={item} geometry={geometry} onClose={onClose} />
    ) : (
      <WidgetMenu item={item} onClose={onClose} />
    );
  }
  if (kind === 'menu') return <IconItemMenu item={item} onClose={onClose} />;
  if (item.type !== 'folder') return null;
  return kind === 'rename' ? (
    <FolderRenameDialog appFolder={item} onClose={onClose} />
  ) : (
    <FolderOverlay appFolder={item} onClose={onClose} />
  );
}
