import { select, type SagaGenerator } from 'typed-redux-saga';
import type { CalculationCardProps, ConversionRequest } from '../domain/calculationCards';
import type { Message } from '../store/conversations/schemas';
import { selectMessages } from '../store/conversations/sessionSlice';

/** Returns the latest request as the user worded it. */
export function* getRequestText(): SagaGenerator<string> {
  return (yield* select(selectMessages)).findLast(({ role }) => role === 'user')?.text ?? '';
}

export function* getPreviousReply(): SagaGenerator<Message | undefined> {
  return (yield* select(selectMessages)).findLast(({ role }) => role === 'assistant');
}

/** Returns the body props of the conversation's last reply if its body has `bodyType`, for a follow-up request. */
export function* getPreviousCardProps<Props>(bodyType: string): SagaGenerator<Props | undefined> {
  const body = (yield* getPreviousReply())?.result?.body;
  return body?.type === bodyType ? (body.props as Props) : undefined;
}

export function* getPreviousConversion(): SagaGenerator<ConversionRequest | undefined> {
  return (yield* getPreviousCardProps<CalculationCardProps>('calculation'))?.conversion;
}
