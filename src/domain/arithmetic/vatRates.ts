/** Standard value-added tax rates in percent, by ISO 3166-1 code. */
const VAT_RATES: Partial<Record<string, number>> = {
  AR: 21,
  CL: 19,
  CO: 19,
  CR: 13,
  DO: 18,
  EC: 15,
  ES: 21,
  GB: 20,
  GT: 12,
  HN: 15,
  IE: 23,
  MX: 16,
  NI: 15,
  PA: 7,
  PE: 18,
  PY: 10,
  SV: 13,
  UY: 22,
  VE: 16,
};

export function getVatRate(region: string): number | undefined {
  return VAT_RATES[region];
}
