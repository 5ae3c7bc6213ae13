import type { Grammar } from '../../nlu/grammar/types';
import { createFollowUpRule } from '../units/followUpRules';
import { buildCurrencySlots } from './slots';

export const grammar: Grammar = {
  classes: {
    exchangeRate: `((~tipo|~tasa) (de|del) (cambio|conversión|intercambio)
      |(cambio|conversión|~tasa|~cotización) de [las] (~moneda|~divisa)) +2`,
    sourceCurrency: '{money}|{from:currency}',
    currencyWord: `<conversionWord>|cambio|intercambio|tasa|cotización|cotiza|vale|valen|valor|precio|cuesta|cuestan
      |está|hoy|actual|actualmente|obtener|conseguir|comprar|dan|moneda|dinero|diferencia|[se] compara|relación
      |mayor|<ask>|<show>|~averiguar|se cambia|divisa|monedas|frente|índice|ratio|tendencia|tarifa|fuerte|débil
      |~caro|cara|qué tal|va|más|menos`,
    comparedWith: `(frente|respecto|con respecto) (a|al)|(en comparación|comparado) con|contra|versus|vs
      |(más|menos) [fuerte|débil] que`,
  },
  rules: [
    {
      intent: 'currency.convert',
      examples: ['¿Cuánto son 50 dólares en euros?', 'Tipo de cambio de la libra al yen'],
      modifiers: '<currencyWord>',
      buildSlots: buildCurrencySlots,
      patterns: [
        '<sourceCurrency> (<convertTo>|por|<comparedWith>) [un|una] {to:currency} +0.9',
        '... <comparedWith> [el|la|un|una] {to:currency} $ -0.5',
        '<sourceCurrency> (y|con|o|<comparedWith>) ... {to:currency}',
        '<howMany> {to:currency} <sourceCurrency> +0.9',
        '<sourceCurrency> <howMany> {to:currency} +0.9',
        '... <exchangeRate> [... <sourceCurrency> [... {to:currency}]] ...',
        '... <sourceCurrency> [{to:currency}] <exchangeRate> ...',
        '(<convert>|cambio|intercambio|tasa|valor|compara|<whatIs>) <sourceCurrency> {to:currency}',
        `[<ask>|<show>] (valor|precio|tasa|cambio|intercambio|cotización|(ha|está) (subido|bajado|subiendo|bajando)
          |subió|bajó) {from:currency} [y ...] -0.5`,
        '[<ask>] {from:currency} ((ha|está) (subido|bajado|subiendo|bajando)|sube|baja|más (fuerte|débil)) ...',
        '^ (((cómo|a cuánto) está|cuál es) el cambio) $',
        `(cuál es|[a] cuánto (es|son|vale|valen|cuesta|está)|[a] cómo (está|va|amaneció|cerró)
          |cuánto me (dan|darían) por|a cuánto se cambia|~convertir) <sourceCurrency> [(<convertTo>
          |<comparedWith>) ...] -1.5`,
        '(cuántos|cuántas|cuánto dinero) ... ((hay en|por|son|tener|equivalen a) {money}) $ -1',
        '(valor|precio|cambio) {money} [en ...]',
        '^ (calculadora|conversor|convertidor|~convertir|~cambiar) ... (monedas|~divisa) $',
        `^ [es|está|vale] <sourceCurrency> [es|está|vale] ((más|menos|mejor|peor) [fuerte|débil|caro|barato|alto
          |bajo] que) ... +1`,
        '^ ({from:currency} [/|-] {to:currency}) $',
        '^ (cómo se (compara|cotiza|cambia)|~comparar +1) <sourceCurrency> [... {to:currency}] +3',
        '^ (tendencia|evolución|qué tal (va|está)|está (fuerte|débil|caro|barato|alto|bajo)) {from:currency} $',
        '^ [<whatIs>|<show>] ([el] valor de la (moneda|divisa)|el cambio (en|de|con|entre) {place}) ...',
        '{money} ((a|en) [la] (moneda|divisa|dinero)) ...',
        '^ {money} (cuánto (es|vale|son)) $',
      ],
    },
    createFollowUpRule('currency.convert', 'es'),
  ],
};
