const TOKEN_PATTERN = /\d*\.?\d+(?:e[-+]?\d+)?|[?$]?\w+|\S/gi;

const FUNCTIONS = new Map<string, (...operands: number[]) => number>([
  ['if', (condition, positiveValue, otherValue) => (condition > 0 ? positiveValue : otherValue)],
  ...(['abs', 'atan', 'atan2', 'cos', 'max', 'min', 'sin', 'sqrt', 'tan'] as const).map(
    name => [name, Math[name].bind(Math)] as const,
  ),
]);

/** Evaluates a `draw:formula`. `getVariable` resolves `?f0`, `$0` and names such as `width`. A malformed formula is 0. */
export function evaluateFormula(formula: string, getVariable: (name: string) => number): number {
  const tokens = [...(formula.match(TOKEN_PATTERN) ?? [])].reverse();
  const acceptToken = (token: string): boolean => tokens.at(-1) === token && Boolean(tokens.pop());

  function parseOperands(): number[] {
    const operands = [parseSum()];
    while (acceptToken(',')) operands.push(parseSum());
    acceptToken(')');
    return operands;
  }

  function parseFactor(): number {
    const token = tokens.pop() ?? '0';
    if (token === '-') return -parseFactor();
    if (token === '+') return parseFactor();
    if (token === '(') return parseOperands()[0]!;
    if (/^[\d.]/.test(token)) return Number(token);
    return acceptToken('(') ? (FUNCTIONS.get(token)?.(...parseOperands()) ?? 0) : getVariable(token);
  }

  function parseProduct(): number {
    let value = parseFactor();
    while (/^[*/]$/.test(tokens.at(-1) ?? ''))
      value = tokens.pop() === '*' ? value * parseFactor() : value / parseFactor();
    return value;
  }

  function parseSum(): number {
    let value = parseProduct();
    while (/^[-+]$/.test(tokens.at(-1) ?? ''))
      value = tokens.pop() === '+' ? value + parseProduct() : value - parseProduct();
    return value;
  }

  const value = parseSum();
  return Number.isFinite(value) ? value : 0;
}
