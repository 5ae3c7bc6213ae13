import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import House from 'lucide-react-native/icons/house';
import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { useIsHomeRoleHeld } from '../../../components/hooks/useHomeRole';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useRuntime } from '../../../components/hooks/useRuntime';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { getAreaFrame, type HomeGeometry } from '../../../domain/layout/geometry';
import { getPageRowCount } from '../../../domain/layout/grid';
import { FIRST_CELL } from '../../../domain/layout/operations';
import { DOCK_PAGE, MAIN_PAGE } from '../../../domain/layout/schemas';
import { selectRecentApps } from '../../../store/appUsage/slice';
import { requestHomeRole } from '../../../store/homeSetup/sagas';
import { selectHomeItems } from '../../../store/layout/slice';
import { getFrameStyle } from '../frameStyle';

const TIPS = [
  ['drawer', ArrowUp],
  ['tools', ArrowLeft],
  ['edit', Pointer],
] as const;
const EXPERIENCED_APP_COUNT = 5;
const MIN_HEIGHT = 120;
const MIN_HEIGHT_WITH_BUTTON = 190;

function HomeRoleButton(): ReactElement | null {
  const t = useTranslator('settings');
  const { runSaga } = useRuntime();
  if (useIsHomeRoleHeld() !== false) return null;
  return (
    <Button
      icon={House}
      label={t('homeRole.request')}
      variant="surface"
      className="mt-2 border border-track"
      onPress={() => runSaga(requestHomeRole)}
    />
  );
}

/** Explains the gestures on an empty home screen, until the user has placed an item or opened several apps. */
export function GestureTips({ geometry }: { geometry: HomeGeometry }): ReactElement | null {
  const t = useTranslator('home');
  const hasItems = useSelector(selectHomeItems).some(item => item.page !== DOCK_PAGE);
  const launchedAppCount = useSelector(selectRecentApps).length;
  const frame = getAreaFrame(geometry, {
    ...FIRST_CELL,
    w: geometry.columnCount,
    h: getPageRowCount(geometry, MAIN_PAGE),
  });
  if (hasItems || launchedAppCount >= EXPERIENCED_APP_COUNT || frame.height < MIN_HEIGHT) return null;
  return (
    <View className="items-center justify-center gap-2" style={getFrameStyle(frame)}>
      {TIPS.map(([name, icon]) => (
        <View key={name} className="flex-row items-center gap-2 rounded-full bg-[#0B0D2680] py-2 pl-3 pr-4">
          <Icon icon={icon} color="link" size={15} />
          <Text variant="footnote" maxFontSizeMultiplier={1.25}>
            {t(`tips.${name}`)}
          </Text>
        </View>
      ))}
      {frame.height >= MIN_HEIGHT_WITH_BUTTON && <HomeRoleButton />}
    </View>
  );
}
