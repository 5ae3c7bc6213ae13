import type { converter as english } from '../../en/tools/converter';

export const converter: typeof english = {
  title: 'Conversor',
  currencyCategory: 'Divisas',
  from: 'De',
  to: 'A',
  amountLabel: 'Cantidad',
  swap: 'Intercambiar',
  otherUnits: 'En otras unidades',
  otherCurrencies: 'En otras divisas',
  invalidAmount: 'Escribe un número, como {{example}}.',
  belowAbsoluteZero: 'Eso está por debajo del cero absoluto.',
  noMatchesTitle: 'Sin resultados',
  noMatchesMessage: 'Prueba con otro nombre o con su abreviatura.',
  staleRates: 'Tipos de cambio del {{date}}',
  currentRates: 'Tipos de cambio al día',
  refresh: 'Actualizar',
  noRatesTitle: 'Aún no hay tipos de cambio',
  noRatesOffline: 'Conéctate a internet para obtener los tipos de cambio. Después podrás convertir sin conexión.',
  noRatesOnline: 'Los tipos de cambio no están disponibles ahora. Vuelve a intentarlo en un momento.',
  missingRate: 'No hay tipo de cambio para {{currency}}.',
  attribution:
    'Fuente: tipos de referencia del Banco Central Europeo y otras fuentes para las divisas que no publica. Nimbo calcula los tipos cruzados. El de tu banco puede variar.',
  shortAttribution: 'Calculado con tipos de referencia del Banco Central Europeo y otras fuentes.',
  whichSource: '¿Desde qué moneda?',
  whichTarget: '¿A qué moneda convierto {{currency}}?',
};
