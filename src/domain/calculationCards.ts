/** Props of the card bodies that the math, unit and random handlers produce. All text is already localized. */

export type CalculationCardProps = {
  expression: string;
  result: string;
  /** Displayed after `result`, in smaller type. */
  unit?: string;
  chips: string[];
  clipboardText: string;
};

export type CoinSide = 'heads' | 'tails';
export type CoinCardProps = { sides: CoinSide[]; label: string };
export type DiceCardProps = { rolls: number[]; sideCount: number; total: string };
