import { useSelector } from 'react-redux';

/** `useSelector` for a selector that takes arguments after the state. */
export function useSelectorWith<State, Arguments extends unknown[], Result>(
  selector: (state: State, ...selectorArguments: Arguments) => Result,
  ...selectorArguments: Arguments
): Result {
  return useSelector((state: State) => selector(state, ...selectorArguments));
}
