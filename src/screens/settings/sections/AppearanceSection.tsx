import Hand from 'lucide-react-native/icons/hand';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Orbit from 'lucide-react-native/icons/orbit';
import Shapes from 'lucide-react-native/icons/shapes';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';
import { useAppNavigation } from '../../../components/hooks/useAppNavigation';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useServiceQuery } from '../../../components/hooks/useServiceQuery';
import { ListRow, ListSection } from '../../../components/List';
import { selectHomeLayout } from '../../../store/layout/slice';
import { selectThemePreference } from '../../../store/settings/slice';
import { BackgroundRow, LockScreenRow } from '../../backgrounds/BackgroundRows';
import { GridSheet } from '../components/GridSheet';
import { HomeModeSheet } from '../components/HomeModeSheet';
import { IconPackSheet, listIconPacks } from '../components/IconPackSheet';
import { SheetRow } from '../components/SheetRow';
import { ThemeSheet } from '../components/ThemeSheet';

export function AppearanceSection(): ReactElement {
  const t = useTranslator('settings');
  const navigation = useAppNavigation();
  const { mode, columnCount, rowCount, iconPack } = useSelector(selectHomeLayout);
  const theme = useSelector(selectThemePreference);
  const packLabel = useServiceQuery(listIconPacks).data?.find(pack => pack.packageName === iconPack)?.label;
  return (
    <ListSection title={t('section.appearance')}>
      <SheetRow title={t('homeMode.title')} value={t(`homeMode.name.${mode}`)} icon={Orbit} sheet={HomeModeSheet} />
      <BackgroundRow />
      <LockScreenRow />
      <SheetRow
        title={t('grid.title')}
        value={`${columnCount} × ${rowCount}`}
        icon={LayoutGrid}
        iconColor="warning"
        sheet={GridSheet}
      />
      <SheetRow
        title={t('iconPack.title')}
        value={packLabel ?? t('iconPack.original')}
        icon={Shapes}
        iconColor="pink"
        sheet={IconPackSheet}
      />
      <SheetRow
        title={t('theme.title')}
        value={t(`theme.${theme}`)}
        icon={SunMoon}
        iconColor="violet"
        sheet={ThemeSheet}
      />
      <ListRow
        title={t('gestures.title')}
        subtitle={t('gestures.detail')}
        icon={Hand}
        iconColor="graphite"
        onPress={() => navigation.navigate('Gestures')}
      />
    </ListSection>
  );
}
