import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { AppTile } from '../../../components/launcher/AppTile';
import type { HighlightRange } from '../../../domain/names/highlightRanges';
import type { InstalledApp } from '../../../services/apps/apps';

export const ROW_HEIGHT = 100;
const ICON_SIZE = 56;
const MIN_CELL_WIDTH = 88;

export type OpenMenu = (app: InstalledApp) => void;

export function useColumnCount(): number {
  return Math.max(4, Math.floor(useSafeAreaFrame().width / MIN_CELL_WIDTH));
}

interface AppCellProps {
  app: InstalledApp;
  highlightRanges?: HighlightRange[];
  onOpenMenu: OpenMenu;
}

export const AppCell = memo(function AppCell({ app, highlightRanges, onOpenMenu }: AppCellProps): ReactElement {
  const t = useTranslator('home');
  const openMenu = (): void => onOpenMenu(app);
  return (
    <View style={{ width: `${100 / useColumnCount()}%`, height: ROW_HEIGHT }}>
      <AppTile
        appId={app.id}
        label={app.label}
        iconSize={ICON_SIZE}
        highlightRanges={highlightRanges}
        actions={[{ label: t('action.options'), onPress: openMenu }]}
        onLongPress={openMenu}
      />
    </View>
  );
});

export function AppRow({ apps, onOpenMenu }: { apps: InstalledApp[]; onOpenMenu: OpenMenu }): ReactElement {
  return (
    <View className="flex-row">
      {/* Index keys let the list recycle the cells. */}
      {apps.map((app, index) => (
        <AppCell key={index} app={app} onOpenMenu={onOpenMenu} />
      ))}
    </View>
  );
}
