import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { AppIcon } from '../../components/AppIcon';
import { useTranslator } from '../../components/hooks/useLocalization';
import type { InstalledApp } from '../../services/apps/apps';
import { appLaunchRequested } from '../../store/apps/slice';
import { selectMostUsedApps, selectRecentApps } from '../../store/appUsage/slice';
import { drawerSearchRequested } from '../../store/drawer/actions';
import { selectVisibleApps } from '../../store/drawer/slice';
import { Notice } from '../components/states';
import { MAX_TILE_COUNT, TileLayout, type Tile } from '../components/TileLayout';
import { useWidgetConfig } from '../context';
import type { WidgetDefinition } from '../types';

function AppTiles({ apps }: { apps: InstalledApp[] }): ReactElement {
  const dispatch = useDispatch();
  const tiles = apps.slice(0, MAX_TILE_COUNT).map(({ id, label }): Tile => ({
    key: id,
    caption: label,
    renderGraphic: size => <AppIcon appId={id} size={size} />,
    onPress: () => dispatch(appLaunchRequested(id)),
  }));
  return <TileLayout tiles={tiles} />;
}

function RecentApps(): ReactElement {
  const t = useTranslator('widgets');
  const dispatch = useDispatch();
  const apps = useSelector(useWidgetConfig('recentApps').order === 'recent' ? selectRecentApps : selectMostUsedApps);
  if (apps.length === 0) {
    return (
      <Notice
        title={t('recentApps.empty')}
        actionLabel={t('recentApps.find')}
        onPress={() => dispatch(drawerSearchRequested())}
      />
    );
  }
  return <AppTiles apps={apps} />;
}

function RecentAppsExample(): ReactElement {
  return <AppTiles apps={useSelector(selectVisibleApps)} />;
}

export const recentApps: WidgetDefinition = {
  icon: LayoutGrid,
  color: 'primary',
  Content: RecentApps,
  Example: RecentAppsExample,
};
