import AudioLines from 'lucide-react-native/icons/audio-lines';
import Play from 'lucide-react-native/icons/play';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useCallback, useState, type ReactElement } from 'react';
import { useSelector } from 'react-redux';
import { put } from 'typed-redux-saga';
import { Button } from '../../../components/Button';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useRuntime } from '../../../components/hooks/useRuntime';
import { useSagaTask } from '../../../components/hooks/useSagaTask';
import { useServiceQuery } from '../../../components/hooks/useServiceQuery';
import { CheckRow, ListSection } from '../../../components/List';
import { Sheet } from '../../../components/overlays/Sheet';
import { EmptyState, ErrorState, LoadingState } from '../../../components/States';
import type { Services } from '../../../services';
import type { Voice } from '../../../services/assistant/speech';
import { runDeviceAction } from '../../../store/layout/deviceAction';
import { selectLanguage, selectSettings, settingsChanged } from '../../../store/settings/slice';
import { speakText } from '../../../store/speech/sagas';
import type { SettingSheetProps } from './SheetRow';

function VoiceOptions({ voices }: { voices: Voice[] }): ReactElement {
  const t = useTranslator('settings');
  const { startTask } = useSagaTask();
  const { voiceId } = useSelector(selectSettings);
  const [previewStatus, setPreviewStatus] = useState<'speaking' | 'finished' | 'interrupted' | 'failed'>('finished');
  const selectedId = voices.find(voice => voice.id === voiceId)?.id ?? null;
  const regionNames = new Map(Object.entries(t('voice.regions', { returnObjects: true })));
  const options = [
    { id: null, title: t('voice.automatic'), subtitle: t('voice.automaticDetail') },
    ...voices.map(({ id, languageTag }, index) => ({
      id,
      title: t('voice.name', { number: index + 1 }),
      subtitle: regionNames.get(languageTag.split('-')[1] ?? '') ?? languageTag,
    })),
  ];

  function previewVoice(id: string | null): void {
    startTask(function* () {
      yield* put(settingsChanged({ voiceId: id }));
      setPreviewStatus('speaking');
      setPreviewStatus(yield* speakText(t('voice.sample')));
    });
  }

  return (
    <ListSection footer={t(previewStatus === 'failed' ? 'voice.previewFailed' : 'voice.footer')}>
      {options.map(({ id, ...rowProps }) => (
        <CheckRow
          key={id ?? ''}
          {...rowProps}
          icon={id === selectedId && previewStatus === 'speaking' ? AudioLines : Play}
          iconColor={id === selectedId ? 'violet' : 'graphite'}
          isChecked={id === selectedId}
          onPress={() => previewVoice(id)}
        />
      ))}
    </ListSection>
  );
}

function VoiceList(): ReactElement {
  const t = useTranslator('settings');
  const language = useSelector(selectLanguage);
  const {
    data: voices,
    hasFailed,
    retryQuery,
  } = useServiceQuery(
    useCallback(({ speechSynthesizer }: Services) => speechSynthesizer.listVoices(language), [language]),
  );
  if (hasFailed) return <ErrorState onRetry={retryQuery} />;
  if (!voices) return <LoadingState />;
  if (voices.length > 0) return <VoiceOptions voices={voices} />;
  return (
    <EmptyState icon={VolumeX} iconColor="violet" title={t('voice.emptyTitle')} message={t('voice.emptyMessage')} />
  );
}

export function VoiceSheet({ onClose }: SettingSheetProps): ReactElement {
  const t = useTranslator('settings');
  const { runSaga } = useRuntime();
  const footer = (
    <Button
      label={t('voice.getMore')}
      variant="secondary"
      onPress={() =>
        runSaga(runDeviceAction, 'open speech settings', ({ system }) => system.openSettingsPage('speechOutput'))
      }
    />
  );
  return (
    <Sheet title={t('voice.title')} footer={footer} onClose={onClose}>
      <VoiceList />
    </Sheet>
  );
}
