import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../../components/hooks/useAppNavigation';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { ListRow, ListSection } from '../../../components/List';

export function ActivitySection(): ReactElement {
  const t = useTranslator('settings');
  const tAssistant = useTranslator('assistant');
  const tSchedule = useTranslator('schedule');
  const navigation = useAppNavigation();
  return (
    <ListSection title={t('section.activity')}>
      <ListRow
        title={tAssistant('conversations')}
        icon={MessagesSquare}
        onPress={() => navigation.navigate('Conversations')}
      />
      <ListRow
        title={tSchedule('title')}
        icon={AlarmClock}
        iconColor="warning"
        onPress={() => navigation.navigate('Schedule')}
      />
    </ListSection>
  );
}
