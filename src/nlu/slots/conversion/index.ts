export { parseCurrency } from './currency';
export { parseMoney, type Money } from './money';
export { parseQuantity, type Quantity } from './quantity';
export { parseUnit } from './unit';
