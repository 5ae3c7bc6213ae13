/** Props of the card bodies that the math, unit and random handlers produce. All text is already localized. */

/** `amount` is a decimal string. `from` and `to` are unit ids or ISO 4217 codes. */
export type ConversionRequest = { amount: string; from: string; to: string };

export type CalculationCardProps = {
  expression: string;
  result: string;
  /** Displayed after `result`, in smaller type. */
  unit?: string;
  chips: string[];
  clipboardText: string;
  footnote?: string;
  /** Not displayed. A follow-up such as "and in meters" continues from it. */
  conversion?: ConversionRequest;
};

export type CoinSide = 'heads' | 'tails';
export type CoinCardProps = { sides: CoinSide[]; label: string };
export type DiceCardProps = { rolls: number[]; sideCount: number; total: string };
