import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useDictation, type Dictation } from '../../../components/hooks/useDictation';
import { useNumberLocale } from '../../../components/hooks/useNumberLocale';
import { usePersisted } from '../../../components/hooks/usePersisted';
import { useRetainedValues } from '../../../components/hooks/useRetainedState';
import { useServices } from '../../../components/hooks/useRuntime';
import { formatCalculationValue } from '../../../domain/arithmetic/calculationFormat';
import {
  applyTranscript,
  EMPTY_KEYPAD,
  formatKeypad,
  insertValue,
  pressKey,
  type KeypadKey,
  type KeypadState,
} from '../../../store/calculator/keypad';
import { calculationRecorded, calculatorHistoryBinding } from '../../../store/calculator/slice';

const RETENTION_KEY = 'calculator/keypad';

export interface CalculatorController {
  state: KeypadState;
  dictation: Dictation;
  /** The result of the live transcript, or an empty string. */
  spokenResult: string;
  /** The last transcript, while it has no answer. */
  rejectedTranscript: string | null;
  handleKey: (key: KeypadKey) => void;
  enterValue: (value: string) => void;
}

export function useCalculator(): CalculatorController {
  const { clock, system } = useServices();
  const dispatch = useDispatch();
  const locale = useNumberLocale();
  const retainedValues = useRetainedValues();
  const [initialState] = useState((retainedValues.get(RETENTION_KEY) as KeypadState | undefined) ?? EMPTY_KEYPAD);
  const [state, setState] = useState(initialState);
  const [rejectedTranscript, setRejectedTranscript] = useState<string | null>(null);
  const parseTranscript = (transcript: string): KeypadState | null =>
    applyTranscript(state, transcript, { ...locale, now: clock.getNow() });
  const dictation = useDictation(transcript => {
    const nextState = parseTranscript(transcript);
    setRejectedTranscript(!nextState || nextState.errorCode ? transcript : null);
    setState(nextState ?? { ...state, errorCode: undefined });
  });

  usePersisted(calculatorHistoryBinding);
  const recordAnswer = useEffectEvent((value: string) => {
    const { primaryText, secondaryText } = formatKeypad(state, locale);
    if (secondaryText !== primaryText)
      dispatch(calculationRecorded({ expression: secondaryText, result: primaryText, value }));
  });
  useEffect(() => {
    if (state.answer && state.answer !== initialState.answer) recordAnswer(state.answer.outcome.value);
  }, [initialState, state.answer]);
  useEffect(() => void retainedValues.set(RETENTION_KEY, state), [retainedValues, state]);

  const handleKey = useCallback(
    (key: KeypadKey) => {
      system.playHaptic('tick');
      setRejectedTranscript(null);
      setState(currentState => pressKey(currentState, key));
    },
    [system],
  );

  const spokenAnswer = dictation.partialTranscript ? parseTranscript(dictation.partialTranscript)?.answer : undefined;
  return {
    state,
    dictation,
    spokenResult: spokenAnswer ? formatCalculationValue(spokenAnswer.outcome, locale) : '',
    rejectedTranscript,
    handleKey,
    enterValue(value) {
      setRejectedTranscript(null);
      setState(insertValue(state, value));
    },
  };
}
