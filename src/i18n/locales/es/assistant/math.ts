import type { math as english } from '../../en/assistant/math';

export const math: typeof english = {
  whichCalculation: '¿Qué quieres calcular?',
  whichTaxRate: '¿Qué porcentaje de impuesto aplico?',
  whichTipRate: '¿Qué porcentaje de propina quieres dejar?',
  notUnderstood: 'No he entendido la operación. Prueba con algo como «el 15 % de 80» o «12 por 7».',
  resultSpeech: 'Da {{result}}',
  scientificSpeech: '{{mantissa}} por diez elevado a {{exponent}}',
  verdict: {
    equal: { true: 'Es correcto', false: 'No es correcto' },
    divisible: { true: 'Sí, es divisible', false: 'No es divisible' },
  },
  byProduct: {
    saved: 'Ahorras {{amount}}',
    finalPrice: 'Pagas {{amount}}',
    total: 'Total: {{amount}}',
    tip: 'Propina: {{amount}}',
    tax: 'Impuesto: {{amount}}',
    added: 'Sube {{amount}}',
    removed: 'Baja {{amount}}',
    each: '{{amount}} cada uno',
    remainder: 'Resto: {{amount}}',
    unrounded: 'Sin redondear: {{amount}}',
  },
  error: {
    divisionByZero: 'No se puede dividir entre cero.',
    negativeRoot: 'Esa raíz de un número negativo no es un número real.',
    overflow: 'Ese número es demasiado grande para calcularlo.',
    underflow: 'Ese número está demasiado cerca de cero para calcularlo.',
    undefinedResult: 'Esa operación no tiene un resultado definido.',
    integerRequired: 'Eso solo funciona con números enteros no negativos.',
    malformedNumber: 'No he podido leer uno de los números. Revisa sus puntos y comas.',
    missingRate: 'Necesito también el porcentaje, como en «60 más el 10 %».',
    mixedCurrencies: 'Esas cantidades están en monedas distintas. Convierte primero una de ellas.',
    tooLong: 'La operación es demasiado larga. Prueba a hacerla por pasos.',
  },
};
