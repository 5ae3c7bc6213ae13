import { readCurrency } from './currency';
import { readMoney } from './money';
import { readQuantity } from './quantity';
import { requireSoleAmount } from './soleAmount';
import { readUnit } from './unit';

export type { Money } from './money';
export type { Quantity } from './quantity';

export const [parseQuantity, parseUnit] = requireSoleAmount(readQuantity, readUnit);
export const [parseMoney, parseCurrency] = requireSoleAmount(readMoney, readCurrency);
