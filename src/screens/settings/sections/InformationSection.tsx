import Info from 'lucide-react-native/icons/info';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../../components/hooks/useAppNavigation';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useServices } from '../../../components/hooks/useRuntime';
import { ListRow, ListSection } from '../../../components/List';

export function InformationSection(): ReactElement {
  const t = useTranslator('settings');
  const tAssistant = useTranslator('assistant');
  const navigation = useAppNavigation();
  const { system } = useServices();
  return (
    <ListSection title={t('section.about')} footer={t('aboutFooter')}>
      <ListRow
        title={tAssistant('whatCanISay')}
        icon={Lightbulb}
        iconColor="gold"
        onPress={() => navigation.navigate('Help')}
      />
      <ListRow
        title={t('privacy.title')}
        subtitle={t('privacy.detail')}
        icon={ShieldCheck}
        iconColor="teal"
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow
        title={t('licenses')}
        icon={Scale}
        iconColor="graphite"
        onPress={() => navigation.navigate('Licenses')}
      />
      <ListRow title={t('version')} value={system.appVersion} icon={Info} />
    </ListSection>
  );
}
