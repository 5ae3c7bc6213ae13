import Accessibility from 'lucide-react-native/icons/person-standing';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import ScanText from 'lucide-react-native/icons/scan-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { useTranslator } from '../../components/hooks/useLocalization';
import { usePermission } from '../../components/hooks/usePermission';
import { useRuntime } from '../../components/hooks/useRuntime';
import { useWindow } from '../../components/hooks/useWindow';
import { IconBadge } from '../../components/Icon';
import { ListRow, ListSection, SwitchRow } from '../../components/List';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { runDeviceAction } from '../../store/layout/deviceAction';
import { selectSettings, settingsChanged } from '../../store/settings/slice';

/** The disclosure and consent that Google Play requires before the accessibility settings are opened. */
export function AccessibilityDisclosureScreen(): ReactElement {
  const t = useTranslator('accessibility');
  const dispatch = useDispatch();
  const { runSaga } = useRuntime();
  const { goBack } = useWindow();
  const { isGranted } = usePermission('accessibility');
  const { readScreen } = useSelector(selectSettings);
  const openSettings = (): void =>
    void runSaga(runDeviceAction, 'open accessibility settings', ({ permissions }) =>
      permissions.openPermissionSettings('accessibility'),
    );
  const readingRow = { icon: ScanText, iconColor: 'violet', title: t('readTitle'), subtitle: t('readDetail') } as const;

  return (
    <Screen isScrollable title={t('title')}>
      <View className="flex-row items-center gap-4 px-1 pt-1">
        <IconBadge icon={Accessibility} color={isGranted ? 'success' : 'primary'} size={56} />
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="header">
            {t(isGranted ? 'headingOn' : 'headingOff')}
          </Text>
          <Text variant="footnote" tone="muted">
            {t(isGranted ? 'introOn' : 'introOff')}
          </Text>
        </View>
      </View>
      <ListSection title={t('usesHeading')}>
        <ListRow icon={Lock} iconColor="graphite" title={t('lockTitle')} subtitle={t('lockDetail')} />
        <ListRow icon={Mic} title={t('navigateTitle')} subtitle={t('navigateDetail')} />
        {isGranted ? (
          <SwitchRow
            {...readingRow}
            isOn={readScreen}
            onChange={isOn => dispatch(settingsChanged({ readScreen: isOn }))}
          />
        ) : (
          <ListRow {...readingRow} />
        )}
      </ListSection>
      <ListSection title={t('dataHeading')}>
        <ListRow icon={Eye} iconColor="teal" title={t('captureTitle')} subtitle={t('captureDetail')} />
        <ListRow icon={Timer} iconColor="warning" title={t('expiryTitle')} subtitle={t('expiryDetail')} />
        <ListRow icon={Sparkles} iconColor="pink" title={t('sharingTitle')} subtitle={t('sharingDetail')} />
      </ListSection>
      {isGranted ? (
        <Button variant="secondary" label={t('manage')} onPress={openSettings} />
      ) : (
        <View className="gap-2">
          <View className="flex-row flex-wrap-reverse gap-2">
            <Button variant="secondary" label={t('decline')} onPress={goBack} className="min-w-[45%] grow" />
            <Button label={t('agree')} onPress={openSettings} className="min-w-[45%] grow" />
          </View>
          <Text variant="caption" tone="muted" className="px-1 pt-1">
            {t('steps')}
          </Text>
        </View>
      )}
    </Screen>
  );
}
