import type { ReactElement } from 'react';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useRuntime } from '../../../components/hooks/useRuntime';
import type { AccessibilityAction } from '../../../components/launcher/accessibility';
import { AppTile } from '../../../components/launcher/AppTile';
import { FolderIcon } from '../../../components/launcher/FolderIcon';
import { ShortcutIcon } from '../../../components/launcher/ShortcutIcon';
import { Tile, type TileProps } from '../../../components/launcher/Tile';
import { useHasNotificationDot } from '../../../components/launcher/useHasNotificationDot';
import type { Frame, HomeGeometry } from '../../../domain/layout/geometry';
import { DOCK_PAGE, type AppFolder, type IconItem } from '../../../domain/layout/schemas';
import { launchShortcut } from '../../../store/layout/shortcutSagas';
import { useOpenItemOverlay } from '../hooks/useItemOverlay';

function FolderTile({ appFolder, ...tileProps }: TileProps & { appFolder: AppFolder }): ReactElement {
  const t = useTranslator('home');
  const openOverlay = useOpenItemOverlay();
  const name = appFolder.name || t('folder.defaultName');
  return (
    <Tile
      {...tileProps}
      icon={<FolderIcon appFolder={appFolder} size={tileProps.iconSize} />}
      label={name}
      accessibleName={t('folder.label', { name, count: appFolder.apps.length })}
      hasDot={useHasNotificationDot(appFolder.apps.map(app => app.appId))}
      onPress={() => openOverlay({ kind: 'folder', itemId: appFolder.id })}
    />
  );
}

interface IconItemTileProps {
  item: IconItem;
  frame: Frame;
  geometry: HomeGeometry;
  actions?: AccessibilityAction[];
}

function getTileProps({ item, frame, geometry, actions }: IconItemTileProps): TileProps {
  const { mode, iconSize, cellWidth } = geometry;
  const isInDock = item.page === DOCK_PAGE;
  if (mode === 'minimal')
    return { actions, iconSize, variant: !isInDock && frame.width > cellWidth ? 'textLine' : 'textCell' };
  if (isInDock) return { actions, iconSize: Math.min(56, frame.height - 20, frame.width - 14), variant: 'icon' };
  return { actions, iconSize };
}

export function IconItemTile(props: IconItemTileProps): ReactElement {
  const { runSaga } = useRuntime();
  const { item } = props;
  const tileProps = getTileProps(props);
  if (item.type === 'app') return <AppTile {...tileProps} appId={item.ref} label={item.label} />;
  if (item.type === 'folder') return <FolderTile {...tileProps} appFolder={item} />;
  return (
    <Tile
      {...tileProps}
      icon={<ShortcutIcon hasAppBadge appId={item.ref} iconUri={item.iconUri} size={tileProps.iconSize} />}
      label={item.label}
      onPress={() => runSaga(launchShortcut, item.ref, item.shortcutId)}
    />
  );
}
