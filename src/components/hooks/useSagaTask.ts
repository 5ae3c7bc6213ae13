import { useEffect, useMemo } from 'react';
import type { Task } from 'redux-saga';
import type { SagaGenerator } from 'typed-redux-saga';
import { useRuntime } from './useRuntime';

interface SagaTask {
  /** Runs `saga` and cancels the previous one. */
  startTask: (saga: () => SagaGenerator<unknown>) => void;
  cancelTask: () => void;
}

/** Runs one saga at a time for a component, and cancels it when the component unmounts. */
export function useSagaTask(): SagaTask {
  const { runSaga } = useRuntime();
  const sagaTask = useMemo((): SagaTask => {
    let task: Pick<Task, 'cancel'> | undefined;
    return {
      startTask(saga) {
        task?.cancel();
        task = runSaga(saga);
      },
      cancelTask: () => task?.cancel(),
    };
  }, [runSaga]);
  useEffect(() => sagaTask.cancelTask, [sagaTask]);
  return sagaTask;
}
