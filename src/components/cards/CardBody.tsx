import { createContext, useContext, type ComponentType, type ReactElement } from 'react';
import type { AssistantResult } from '../../domain/assistantResult';
import { ErrorBoundary } from '../ErrorBoundary';
import { Text } from '../Text';

export const CardBodiesContext = createContext<ReadonlyMap<string, () => ComponentType>>(new Map());

/** Renders a result's sentence and rich body. A body that is unknown or fails to render leaves the sentence. */
export function CardBody({ result: { text, body } }: { result: AssistantResult }): ReactElement {
  const Body = useContext(CardBodiesContext).get(body?.type ?? '')?.();
  const sentence = <Text selectable>{text}</Text>;
  if (!body || !Body) return sentence;
  return (
    <ErrorBoundary renderFallback={() => sentence}>
      {!body.replacesText && sentence}
      <Body {...body.props} />
    </ErrorBoundary>
  );
}
