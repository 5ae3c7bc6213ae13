import { Fragment, type ReactElement } from 'react';
import { Text, type TextProps } from './Text';

interface HighlightedTextProps extends TextProps {
  text: string;
  /** Sorted, non-overlapping [start, end) offsets. */
  ranges?: readonly (readonly [number, number])[];
}

export function HighlightedText({ text, ranges = [], ...textProps }: HighlightedTextProps): ReactElement {
  return (
    <Text {...textProps}>
      {ranges.map(([startOffset, endOffset], index) => (
        <Fragment key={startOffset}>
          {text.slice(ranges[index - 1]?.[1] ?? 0, startOffset)}
          <Text variant={textProps.variant} tone="link" weight="semibold">
            {text.slice(startOffset, endOffset)}
          </Text>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.[1] ?? 0)}
    </Text>
  );
}
