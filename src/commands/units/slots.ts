import type { UnitId } from '../../domain/units';
import type { Quantity } from '../../nlu/slots/conversion';

interface UnitConvertSlots {
  quantity?: Quantity;
  /** Set instead of `quantity` when no amount was said. */
  from?: UnitId;
  to?: UnitId;
}

/** Rejects a request that names one unit twice: "how many cups of water per cup of rice" is no conversion. */
export function buildUnitSlots(slots: UnitConvertSlots): UnitConvertSlots | null {
  return slots.to && slots.to === (slots.quantity?.unit ?? slots.from) ? null : slots;
}
