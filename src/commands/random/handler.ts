import type { SagaGenerator } from 'typed-redux-saga';
import type { CalculationCardProps, CoinCardProps, CoinSide, DiceCardProps } from '../../domain/calculationCards';
import { getFormatter, getParseContext, getTranslator } from '../../store/settings/localization';
import type { CommandHandlers, CommandResult } from '../types';

type RandomSlots = {
  kind?: 'coin' | 'dice' | 'number';
  count?: number;
  sideCount?: number;
  minimum?: number;
  maximum?: number;
};

const MAX_COUNT = 20;
const MAX_SIDE_COUNT = 1000;
const MAX_MAGNITUDE = 1e12;
const DEFAULT_MAXIMUM = 100;
const COIN_SIDES = ['heads', 'tails'] as const;
const COIN_DIALECTS: Partial<Record<string, 'mexican' | 'andean' | 'argentine'>> = {
  MX: 'mexican',
  AR: 'argentine',
  CL: 'andean',
  CO: 'andean',
  EC: 'andean',
  PE: 'andean',
  VE: 'andean',
};

/** Returns `count` independent integers from `minimum` to `maximum`, both inclusive. */
function generateIntegers(count: number, minimum: number, maximum: number): number[] {
  return Array.from({ length: count }, () => minimum + Math.floor(Math.random() * (maximum - minimum + 1)));
}

function* flipCoins(count: number): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('random');
  const sides = generateIntegers(count, 0, 1).map((bit): CoinSide => (bit === 0 ? 'heads' : 'tails'));
  const { region } = yield* getParseContext();
  const getSideName = (side: CoinSide): string => t(`side.${COIN_DIALECTS[region] ?? 'standard'}.${side}`);
  const label =
    count === 1
      ? sides.map(getSideName).join()
      : COIN_SIDES.map(side => `${getSideName(side)}: ${sides.filter(other => other === side).length}`).join(', ');
  const props: CoinCardProps = { sides, label };
  return { kind: 'answer', text: `${label}.`, body: { type: 'coin', props, replacesText: true } };
}

function* rollDice(count: number, { sideCount = 6 }: RandomSlots): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('random');
  const { formatList, formatNumber } = yield* getFormatter();
  if (sideCount < 2 || sideCount > MAX_SIDE_COUNT) {
    return { kind: 'error', text: t('invalidSideCount', { maximum: formatNumber(MAX_SIDE_COUNT) }) };
  }
  const rolls = generateIntegers(count, 1, sideCount);
  const value = rolls.reduce((sum, roll) => sum + roll);
  const props: DiceCardProps = { rolls, sideCount, total: formatNumber(value) };
  return {
    kind: 'answer',
    text: t(count === 1 ? 'dieResult' : 'diceResult', { rolls: formatList(rolls.map(String)), total: props.total }),
    body: { type: 'dice', props, replacesText: true },
    resolvedSlots: { value },
    followUpValue: String(value),
  };
}

function* pickNumbers(count: number, slots: RandomSlots): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('random');
  const { formatList, formatNumber } = yield* getFormatter();
  const bounds = [slots.minimum ?? 1, slots.maximum ?? (slots.minimum ?? 0) + DEFAULT_MAXIMUM];
  if (!bounds.every(bound => Number.isInteger(bound) && Math.abs(bound) <= MAX_MAGNITUDE)) {
    return { kind: 'error', text: t('invalidRange', { maximum: formatNumber(MAX_MAGNITUDE) }) };
  }
  const minimum = Math.min(...bounds);
  const maximum = Math.max(...bounds);
  const values = generateIntegers(count, minimum, maximum);
  const props: CalculationCardProps = {
    expression: t('range', { minimum: formatNumber(minimum), maximum: formatNumber(maximum) }),
    result: formatList(values.map(value => formatNumber(value))),
    chips: [],
    clipboardText: values.join(' '),
  };
  return {
    kind: 'answer',
    text: t('numberResult', { value: props.result }),
    body: { type: 'calculation', props, replacesText: true },
    ...(count === 1 && { resolvedSlots: { value: values[0] }, followUpValue: String(values[0]) }),
  };
}

const GENERATORS = { coin: flipCoins, dice: rollDice, number: pickNumbers };

function* handleRandomRequest(slots: RandomSlots): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('random');
  const { kind = 'number', count = 1 } = slots;
  if (count < 1 || count > MAX_COUNT) return { kind: 'error', text: t('invalidCount', { maximum: MAX_COUNT }) };
  const result = yield* GENERATORS[kind](count, slots);
  if (result.kind === 'error') return result;
  return { ...result, actions: [{ label: t(`again.${kind}`), command: { intent: 'random.generate', slots } }] };
}

export const handlers: CommandHandlers = { 'random.generate': handleRandomRequest };
