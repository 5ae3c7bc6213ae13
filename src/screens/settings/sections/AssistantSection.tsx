import AudioLines from 'lucide-react-native/icons/audio-lines';
import Languages from 'lucide-react-native/icons/languages';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { usePermission } from '../../../components/hooks/usePermission';
import { ListSection, SwitchRow } from '../../../components/List';
import { selectSettings, settingsChanged } from '../../../store/settings/slice';
import { LanguageSheet } from '../components/LanguageSheet';
import { MemoryRow } from '../components/MemoryRow';
import { SheetRow } from '../components/SheetRow';
import { VoiceSheet } from '../components/VoiceSheet';

export function AssistantSection(): ReactElement {
  const t = useTranslator('settings');
  const dispatch = useDispatch();
  const { language, readAloud, announceMessages, batterySaver, voiceId } = useSelector(selectSettings);
  const notificationAccess = usePermission('notificationAccess');
  const isAnnouncingBlocked = announceMessages && notificationAccess.isGranted === false;

  function setAnnouncing(isOn: boolean): void {
    dispatch(settingsChanged({ announceMessages: isOn }));
    if (isOn && !notificationAccess.isGranted) notificationAccess.requestAccess();
  }

  return (
    <ListSection title={t('section.assistant')}>
      <SheetRow title={t('language.title')} value={t(`language.${language}`)} icon={Languages} sheet={LanguageSheet} />
      <SwitchRow
        title={t('readAloud.title')}
        subtitle={t(batterySaver && readAloud ? 'readAloud.paused' : 'readAloud.detail')}
        icon={Volume2}
        iconColor="violet"
        isOn={readAloud}
        onChange={isOn => dispatch(settingsChanged({ readAloud: isOn }))}
      />
      <SheetRow
        title={t('voice.title')}
        value={t(voiceId === null ? 'voice.automatic' : 'voice.custom')}
        icon={AudioLines}
        iconColor="teal"
        sheet={VoiceSheet}
      />
      <SwitchRow
        title={t('announceMessages.title')}
        subtitle={t(isAnnouncingBlocked ? 'needsNotificationAccess' : 'announceMessages.detail')}
        icon={MessageCircle}
        iconColor="success"
        isOn={announceMessages}
        onChange={setAnnouncing}
      />
      <MemoryRow />
    </ListSection>
  );
}
