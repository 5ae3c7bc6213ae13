import { useEffect, useState } from 'react';
import type { SagaGenerator } from 'typed-redux-saga';
import { useSagaTask } from '../../../components/hooks/useSagaTask';

/** Returns the result of `saga(input)`, or `undefined` while it runs. */
export function useSagaResult<Input, Result>(
  saga: (input: Input) => SagaGenerator<Result>,
  input: Input,
): Result | undefined {
  const { startTask } = useSagaTask();
  const [completion, setCompletion] = useState<{ input: Input; result: Result }>();
  useEffect(() => {
    startTask(function* () {
      setCompletion({ input, result: yield* saga(input) });
    });
  }, [input, saga, startTask]);
  return completion?.input === input ? completion.result : undefined;
}
