import type { Dependencies } from '../dependencies';
import { hashText } from '../hash';
import { ApiError } from '../http/errors';
import type { Handlers } from '../http/routes';
import { mergeRates } from './mergeRates';

export function createRateHandlers({ repositories, rateSources }: Dependencies): Handlers<'getRates'> {
  return {
    async getRates() {
      const rates = mergeRates(await repositories.rates.listSnapshots(rateSources.map(hashText)));
      if (!rates) {
        throw new ApiError('rates_unavailable', 'No entry of RATES_SOURCES has been loaded.');
      }
      return rates;
    },
  };
}
