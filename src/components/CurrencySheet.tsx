import { useMemo, type ReactElement } from 'react';
import { useSelector } from 'react-redux';
import { getCurrencyName } from '../domain/currencies';
import { listCurrencyCodes } from '../domain/exchangeRates';
import { capitalizeText } from '../domain/text';
import { selectRates } from '../store/rates/slice';
import { useNumberLocale } from './hooks/useNumberLocale';
import { SearchableSheet } from './overlays/SearchableSheet';

interface CurrencySheetProps {
  title: string;
  selectedCode: string;
  onSelect: (code: string) => void;
  onClose: () => void;
}

/** Selects one of the currencies that have a rate, or of all known currencies while there are no rates. */
export function CurrencySheet({ selectedCode, ...sheetProps }: CurrencySheetProps): ReactElement {
  const locale = useNumberLocale();
  const rates = useSelector(selectRates);
  const options = useMemo(
    () =>
      listCurrencyCodes(rates, locale.region).map(code => ({
        value: code,
        label: capitalizeText(getCurrencyName(code, locale.language)),
        abbreviation: code,
      })),
    [locale, rates],
  );
  return <SearchableSheet {...sheetProps} options={options} selectedValue={selectedCode} />;
}
