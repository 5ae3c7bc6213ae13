import type { ParseContext, SlotMatch, Token } from '../types';

/** Shares a value between consecutive calls with the same `tokens` and `context` objects, as in one match. */
export function memoizeByTokens<Value, Context = ParseContext>(
  computeValue: (tokens: readonly Token[], context: Context) => Value,
): typeof computeValue {
  let lastTokens: readonly Token[] | undefined;
  let lastContext: Context | undefined;
  let value: Value;
  return (tokens, context) => {
    if (tokens !== lastTokens || context !== lastContext) {
      value = computeValue(tokens, context);
      lastTokens = tokens;
      lastContext = context;
    }
    return value;
  };
}

/** Calls `parse` once for each start index of a token array. Callers must not modify the matches. */
export function memoizeParser<Match extends SlotMatch<unknown>>(
  parse: (tokens: readonly Token[], startIndex: number, context: ParseContext) => Match | null,
): typeof parse {
  const getMatches = memoizeByTokens(tokens => new Array<Match | null>(tokens.length));
  return (tokens, startIndex, context) => {
    const matches = getMatches(tokens, context);
    const match = matches[startIndex];
    return match === undefined ? (matches[startIndex] = parse(tokens, startIndex, context)) : match;
  };
}
