import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { SentenceStep } from '../../../../contracts/viewer';
import { commandRequested } from '../../../assistant/slice';
import { createSystemSettingsAction } from '../../../commands/cardActions';
import { useAppNavigation } from '../../../components/hooks/useAppNavigation';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useSagaTask } from '../../../components/hooks/useSagaTask';
import { readerPreferencesChanged, selectReaderPreferences } from '../../../store/documents/slice';
import { toastShown } from '../../../store/toasts/slice';
import type { PageConnection } from '../../../store/viewer/pageConnection';
import { readSentences, type ReadingOutcome } from '../../../store/viewer/sagas';

const SPEECH_RATES = [1, 1.25, 1.5, 2, 0.75];

export interface ReadAloud {
  status: 'stopped' | 'playing' | 'paused';
  rate: number;
  /** Reads on from the sentence `step` away from the current one. */
  startReading: (step: SentenceStep) => void;
  /** Shows the player, paused. */
  prepareReading: () => void;
  pauseReading: () => void;
  stopReading: () => void;
  cycleRate: () => void;
}

export function useReadAloud(connection: PageConnection): ReadAloud {
  const t = useTranslator('viewer');
  const dispatch = useDispatch();
  const navigation = useAppNavigation();
  const { speechRate } = useSelector(selectReaderPreferences);
  const { startTask, cancelTask } = useSagaTask();
  const [status, setStatus] = useState<ReadAloud['status']>('stopped');

  function pauseReading(): void {
    cancelTask();
    setStatus(current => (current === 'playing' ? 'paused' : current));
  }

  function resetReading(): void {
    setStatus('stopped');
    connection.postMessage({ type: 'clearSentence' });
  }

  function handleOutcome(outcome: ReadingOutcome): void {
    if (outcome === 'interrupted') return setStatus('paused');
    resetReading();
    if (outcome === 'noText') dispatch(toastShown({ text: t('noText') }));
    if (outcome !== 'failed') return;
    const { label, command } = createSystemSettingsAction(t('speech.settings'), 'speechOutput');
    dispatch(toastShown({ text: t('speech.failed'), button: { label, action: commandRequested(command) } }));
  }

  function startReading(step: SentenceStep, rate = speechRate): void {
    setStatus('playing');
    startTask(function* () {
      handleOutcome(yield* readSentences(connection, step, rate));
    });
  }

  const handleBlur = useEffectEvent(pauseReading);
  useEffect(() => navigation.addListener('blur', () => handleBlur()), [navigation]);

  return {
    status,
    rate: speechRate,
    startReading,
    prepareReading() {
      cancelTask();
      setStatus('paused');
    },
    pauseReading,
    stopReading() {
      cancelTask();
      resetReading();
    },
    cycleRate() {
      const nextRate = SPEECH_RATES[SPEECH_RATES.indexOf(speechRate) + 1] ?? 1;
      dispatch(readerPreferencesChanged({ speechRate: nextRate }));
      if (status === 'playing') startReading(0, nextRate);
    },
  };
}
