import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { useIsHomeRoleHeld } from '../../../components/hooks/useHomeRole';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useRuntime } from '../../../components/hooks/useRuntime';
import { ListRow } from '../../../components/List';
import { requestHomeRole } from '../../../store/homeSetup/sagas';

export function HomeRoleBanner(): ReactElement | null {
  const t = useTranslator('settings');
  const { runSaga } = useRuntime();
  if (useIsHomeRoleHeld() !== false) return null;
  return (
    <View className="rounded-card bg-card pt-1">
      <ListRow icon={House} title={t('homeRole.title')} subtitle={t('homeRole.message')} />
      <Button label={t('homeRole.request')} className="m-3.5 mt-1" onPress={() => runSaga(requestHomeRole)} />
    </View>
  );
}
