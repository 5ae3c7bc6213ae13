import Accessibility from 'lucide-react-native/icons/person-standing';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Lock from 'lucide-react-native/icons/lock';
import Pointer from 'lucide-react-native/icons/pointer';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useAppNavigation } from '../../components/hooks/useAppNavigation';
import { useTranslator } from '../../components/hooks/useLocalization';
import { usePermission } from '../../components/hooks/usePermission';
import { ListRow, ListSection, SwitchRow } from '../../components/List';
import { Screen } from '../../components/Screen';
import { selectSettings, settingsChanged } from '../../store/settings/slice';

const GESTURES = [
  ['swipeUp', ArrowUp],
  ['swipeLeft', ArrowLeft],
  ['swipeRight', ArrowRight],
  ['longPress', Pointer],
  ['doubleTap', Lock],
] as const;

export function GesturesScreen(): ReactElement {
  const t = useTranslator('settings');
  const tPermissions = useTranslator('permissions');
  const dispatch = useDispatch();
  const navigation = useAppNavigation();
  const { readScreen } = useSelector(selectSettings);
  const { isGranted } = usePermission('accessibility');
  const serviceNote = isGranted === false ? t('gestures.needsService') : undefined;
  return (
    <Screen isScrollable title={t('gestures.title')}>
      <ListSection footer={t('gestures.serviceFooter')}>
        <ListRow
          title={tPermissions('name.accessibility')}
          subtitle={t(isGranted ? 'on' : 'off')}
          icon={Accessibility}
          onPress={() => navigation.navigate('AccessibilityDisclosure')}
        />
      </ListSection>
      <ListSection footer={t('readScreen.footer')}>
        <SwitchRow
          title={t('readScreen.title')}
          subtitle={(readScreen && serviceNote) || t('readScreen.detail')}
          icon={ScanText}
          iconColor="violet"
          isOn={readScreen}
          onChange={isOn => dispatch(settingsChanged({ readScreen: isOn }))}
        />
      </ListSection>
      <ListSection title={t('gestures.onHome')}>
        {GESTURES.map(([name, icon]) => (
          <ListRow
            key={name}
            title={t(`gestures.name.${name}`)}
            subtitle={[t(`gestures.effect.${name}`), name === 'doubleTap' && serviceNote].filter(Boolean).join(' · ')}
            icon={icon}
            iconColor="graphite"
          />
        ))}
      </ListSection>
    </Screen>
  );
}
