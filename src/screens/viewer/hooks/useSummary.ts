import { useState } from 'react';
import { put, select, type SagaGenerator } from 'typed-redux-saga';
import { useSagaTask } from '../../../components/hooks/useSagaTask';
import { requestSummary, type CloudOutcome } from '../../../store/cloud/sagas';
import { readerPreferencesChanged, selectReaderPreferences } from '../../../store/documents/slice';
import type { PageConnection } from '../../../store/viewer/pageConnection';
import { getSummaryText } from '../../../store/viewer/sagas';

interface SummaryState {
  status: 'working' | 'needsConsent' | 'noText' | CloudOutcome;
  /** The number of words that are used, if the document has more. */
  partialWordCount?: number;
}

export interface Summary extends SummaryState {
  /** Requests a summary unless there is one already. The first request ever waits for `confirmSummary`. */
  prepareSummary: () => void;
  confirmSummary: () => void;
  cancelSummary: () => void;
}

export function useSummary(connection: PageConnection): Summary {
  const { startTask, cancelTask } = useSagaTask();
  const [state, setState] = useState<SummaryState>({ status: 'working' });

  function* summarizeDocument(): SagaGenerator<void> {
    setState({ status: 'working' });
    const { text, isTruncated } = yield* getSummaryText(connection);
    if (text === '') return setState({ status: 'noText' });
    const partialWordCount = isTruncated ? text.trim().split(/\s+/).length : undefined;
    const { hasSummaryConsent } = yield* select(selectReaderPreferences);
    setState({
      partialWordCount,
      status: hasSummaryConsent ? yield* requestSummary('document', text) : 'needsConsent',
    });
  }

  return {
    ...state,
    cancelSummary: cancelTask,
    prepareSummary() {
      if (typeof state.status === 'string' || 'failure' in state.status) startTask(summarizeDocument);
    },
    confirmSummary: () =>
      startTask(function* () {
        yield* put(readerPreferencesChanged({ hasSummaryConsent: true }));
        yield* summarizeDocument();
      }),
  };
}
