import Leaf from 'lucide-react-native/icons/leaf';
import type { ReactElement } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { ListSection, SwitchRow } from '../../../components/List';
import { selectIsBatterySaverOn, settingsChanged } from '../../../store/settings/slice';

export function BatterySection(): ReactElement {
  const t = useTranslator('settings');
  const dispatch = useDispatch();
  return (
    <ListSection title={t('section.battery')}>
      <SwitchRow
        title={t('batterySaver.title')}
        subtitle={t('batterySaver.detail')}
        icon={Leaf}
        iconColor="success"
        isOn={useSelector(selectIsBatterySaverOn)}
        onChange={batterySaver => dispatch(settingsChanged({ batterySaver }))}
      />
    </ListSection>
  );
}
