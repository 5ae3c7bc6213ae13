import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import type { SagaGenerator } from 'typed-redux-saga';
import type { Unsubscribe } from '../../services/subscription';
import { selectFilePreferences, selectFilesRevision, selectIsOperationRunning } from '../../store/fileManager/slice';
import { useServices } from '../hooks/useRuntime';
import { useSagaTask } from '../hooks/useSagaTask';
import { useIsScreenVisible } from '../hooks/useWindow';

const CHANGE_DEBOUNCE_MS = 400;

export interface FileQuery<Input, Data> {
  /** The latest result, which stays while the next one loads. It has no `data` if the saga threw. */
  result?: { input: Input; data?: Data };
  reloadQuery: () => void;
}

/** Runs `saga(input)` while the screen is visible, and again whenever files or the display preferences change. */
export function useFileQuery<Input, Data>(
  saga: (input: Input) => SagaGenerator<Data>,
  input: Input,
): FileQuery<Input, Data> {
  const { clock, fileIndex, logger } = useServices();
  const { startTask } = useSagaTask();
  const isVisible = useIsScreenVisible();
  const revision = useSelector(selectFilesRevision);
  const preferences = useSelector(selectFilePreferences);
  const isOperationRunning = useSelector(selectIsOperationRunning);
  const [reloadCount, setReloadCount] = useState(0);
  const [result, setResult] = useState<FileQuery<Input, Data>['result']>();

  useEffect(() => {
    if (!isVisible) return;
    startTask(function* () {
      try {
        setResult({ input, data: yield* saga(input) });
      } catch (error) {
        logger.logError('read files', error);
        setResult({ input });
      }
    });
  }, [input, isVisible, logger, preferences, reloadCount, revision, saga, startTask]);

  useEffect(() => {
    if (!isVisible || isOperationRunning) return;
    let cancelTimeout: Unsubscribe | undefined;
    const unsubscribe = fileIndex.onChange(() => {
      cancelTimeout?.();
      cancelTimeout = clock.scheduleTimeout(() => setReloadCount(count => count + 1), CHANGE_DEBOUNCE_MS);
    });
    return () => {
      cancelTimeout?.();
      unsubscribe();
    };
  }, [clock, fileIndex, isOperationRunning, isVisible]);

  return { result, reloadQuery: () => setReloadCount(reloadCount + 1) };
}
