import ChevronRight from 'lucide-react-native/icons/chevron-right';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Palette from 'lucide-react-native/icons/palette';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useIsHomeRoleHeld } from '../../../components/hooks/useHomeRole';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useRuntime } from '../../../components/hooks/useRuntime';
import { Icon, IconBadge } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { getAreaFrame, WIDGET_MARGIN, type HomeGeometry } from '../../../domain/layout/geometry';
import { getPageRowCount } from '../../../domain/layout/grid';
import { FIRST_CELL } from '../../../domain/layout/operations';
import { DOCK_PAGE, MAIN_PAGE } from '../../../domain/layout/schemas';
import { selectRecentApps } from '../../../store/appUsage/slice';
import { requestHomeRole } from '../../../store/homeSetup/sagas';
import { selectHomeItems } from '../../../store/layout/slice';
import { getFrameStyle } from '../frameStyle';
import { TOOLS_PAGE, type HomeControls } from '../hooks/useHomeNavigation';

const EXPERIENCED_APP_COUNT = 5;
const MIN_HEIGHT = 140;
const MIN_HEIGHT_WITH_ROLE_ROW = 190;
const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.1 };

function HomeRoleRow(): ReactElement | null {
  const t = useTranslator('settings');
  const { runSaga } = useRuntime();
  if (useIsHomeRoleHeld() !== false) return null;
  return (
    <Pressable
      role="button"
      onPress={() => runSaga(requestHomeRole)}
      className="h-12 flex-row items-center gap-2.5 border-t border-separator px-5 active:opacity-60"
    >
      <Icon icon={House} color="link" size={18} />
      <Text {...TEXT_PROPS} weight="medium" className="flex-1">
        {t('homeRole.request')}
      </Text>
      <Icon icon={ChevronRight} color="muted" size={18} />
    </Pressable>
  );
}

interface GestureTipsProps {
  geometry: HomeGeometry;
  controls: HomeControls;
}

/** Explains the gestures on an empty home screen, until the user has placed an item or opened several apps. */
export function GestureTips({ geometry, controls }: GestureTipsProps): ReactElement | null {
  const t = useTranslator('home');
  const hasItems = useSelector(selectHomeItems).some(item => item.page !== DOCK_PAGE);
  const launchedAppCount = useSelector(selectRecentApps).length;
  const frame = getAreaFrame(geometry, {
    ...FIRST_CELL,
    w: geometry.columnCount,
    h: getPageRowCount(geometry, MAIN_PAGE),
  });
  if (hasItems || launchedAppCount >= EXPERIENCED_APP_COUNT || frame.height < MIN_HEIGHT) return null;

  const tips = [
    ['drawer', LayoutGrid, 'primary', () => controls.setDrawerOpen(true)],
    ['tools', Wrench, 'teal', () => controls.showPage(TOOLS_PAGE)],
    ['edit', Palette, 'pink', () => controls.setEditing(true)],
  ] as const;
  return (
    <View style={getFrameStyle(frame, WIDGET_MARGIN)}>
      <View className="rounded-widget border border-separator bg-card">
        <View className="flex-row">
          {tips.map(([name, icon, color, onPress]) => (
            <Pressable
              key={name}
              role="button"
              onPress={onPress}
              className="flex-1 items-center py-4 active:opacity-60"
            >
              <IconBadge icon={icon} color={color} size={44} />
              <Text {...TEXT_PROPS} variant="footnote" weight="semibold" className="pt-2.5">
                {t(`tips.${name}.title`)}
              </Text>
              <Text {...TEXT_PROPS} variant="caption" tone="muted">
                {t(`tips.${name}.gesture`)}
              </Text>
            </Pressable>
          ))}
        </View>
        {frame.height >= MIN_HEIGHT_WITH_ROLE_ROW && <HomeRoleRow />}
      </View>
    </View>
  );
}
