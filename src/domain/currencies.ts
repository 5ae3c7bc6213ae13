import type { Language } from '../../contracts/language';

export interface Currency {
  /** ISO 4217 code. */
  code: string;
  symbol: string;
  /** ISO 3166-1 codes of the regions that use the currency. */
  regions: readonly string[];
  /** Singular and plural names. */
  names: Record<Language, readonly string[]>;
}

type CurrencyRow = [code: string, symbol: string, regions: string, englishNames: string, spanishNames: string];

const CURRENCY_ROWS: readonly CurrencyRow[] = [
  ['USD', '$', 'US EC SV PR', 'US dollar,US dollars', 'dólar estadounidense,dólares estadounidenses'],
  ['EUR', '€', 'ES AD AT BE BG CY DE EE FI FR GR HR IE IT LT LU LV MC MT NL PT SI SK', 'euro,euros', 'euro,euros'],
  ['GBP', '£', 'GB', 'British pound,British pounds', 'libra esterlina,libras esterlinas'],
  ['MXN', '$', 'MX', 'Mexican peso,Mexican pesos', 'peso mexicano,pesos mexicanos'],
  ['ARS', '$', 'AR', 'Argentine peso,Argentine pesos', 'peso argentino,pesos argentinos'],
  ['COP', '$', 'CO', 'Colombian peso,Colombian pesos', 'peso colombiano,pesos colombianos'],
  ['CLP', '$', 'CL', 'Chilean peso,Chilean pesos', 'peso chileno,pesos chilenos'],
  ['UYU', '$', 'UY', 'Uruguayan peso,Uruguayan pesos', 'peso uruguayo,pesos uruguayos'],
  ['DOP', 'RD$', 'DO', 'Dominican peso,Dominican pesos', 'peso dominicano,pesos dominicanos'],
  ['CUP', '$', 'CU', 'Cuban peso,Cuban pesos', 'peso cubano,pesos cubanos'],
  ['PEN', 'S/', 'PE', 'Peruvian sol,Peruvian soles', 'sol peruano,soles peruanos'],
  ['BRL', 'R$', 'BR', 'Brazilian real,Brazilian reais', 'real brasileño,reales brasileños'],
  ['BOB', 'Bs', 'BO', 'boliviano,bolivianos', 'boliviano,bolivianos'],
  ['VES', 'Bs', 'VE', 'Venezuelan bolívar,Venezuelan bolívars', 'bolívar venezolano,bolívares venezolanos'],
  ['PYG', '₲', 'PY', 'Paraguayan guaraní,Paraguayan guaranís', 'guaraní paraguayo,guaraníes paraguayos'],
  ['CRC', '₡', 'CR', 'Costa Rican colón,Costa Rican colones', 'colón costarricense,colones costarricenses'],
  ['GTQ', 'Q', 'GT', 'Guatemalan quetzal,Guatemalan quetzales', 'quetzal guatemalteco,quetzales guatemaltecos'],
  ['HNL', 'L', 'HN', 'Honduran lempira,Honduran lempiras', 'lempira hondureño,lempiras hondureños'],
  ['NIO', 'C$', 'NI', 'Nicaraguan córdoba,Nicaraguan córdobas', 'córdoba nicaragüense,córdobas nicaragüenses'],
  ['PAB', 'B/.', 'PA', 'Panamanian balboa,Panamanian balboas', 'balboa panameño,balboas panameños'],
  ['HTG', 'G', 'HT', 'Haitian gourde,Haitian gourdes', 'gourde haitiano,gourdes haitianos'],
  ['CAD', '$', 'CA', 'Canadian dollar,Canadian dollars', 'dólar canadiense,dólares canadienses'],
  ['AUD', '$', 'AU', 'Australian dollar,Australian dollars', 'dólar australiano,dólares australianos'],
  ['NZD', '$', 'NZ', 'New Zealand dollar,New Zealand dollars', 'dólar neozelandés,dólares neozelandeses'],
  ['SGD', '$', 'SG', 'Singapore dollar,Singapore dollars', 'dólar de Singapur,dólares de Singapur'],
  ['HKD', 'HK$', 'HK', 'Hong Kong dollar,Hong Kong dollars', 'dólar de Hong Kong,dólares de Hong Kong'],
  ['TWD', 'NT$', 'TW', 'Taiwan dollar,Taiwan dollars', 'dólar taiwanés,dólares taiwaneses'],
  ['JMD', '$', 'JM', 'Jamaican dollar,Jamaican dollars', 'dólar jamaicano,dólares jamaicanos'],
  ['BZD', '$', 'BZ', 'Belize dollar,Belize dollars', 'dólar beliceño,dólares beliceños'],
  ['JPY', '¥', 'JP', 'Japanese yen,Japanese yen', 'yen japonés,yenes japoneses'],
  ['CNY', '¥', 'CN', 'Chinese yuan,Chinese yuan', 'yuan chino,yuanes chinos'],
  ['KRW', '₩', 'KR', 'South Korean won,South Korean won', 'won surcoreano,wones surcoreanos'],
  ['INR', '₹', 'IN', 'Indian rupee,Indian rupees', 'rupia india,rupias indias'],
  ['PKR', 'Rs', 'PK', 'Pakistani rupee,Pakistani rupees', 'rupia pakistaní,rupias pakistaníes'],
  ['IDR', 'Rp', 'ID', 'Indonesian rupiah,Indonesian rupiahs', 'rupia indonesia,rupias indonesias'],
  ['PHP', '₱', 'PH', 'Philippine peso,Philippine pesos', 'peso filipino,pesos filipinos'],
  ['THB', '฿', 'TH', 'Thai baht,Thai baht', 'baht tailandés,bahts tailandeses'],
  ['VND', '₫', 'VN', 'Vietnamese dong,Vietnamese dong', 'dong vietnamita,dongs vietnamitas'],
  ['MYR', 'RM', 'MY', 'Malaysian ringgit,Malaysian ringgits', 'ringgit malayo,ringgits malayos'],
  ['CHF', 'CHF', 'CH LI', 'Swiss franc,Swiss francs', 'franco suizo,francos suizos'],
  ['SEK', 'kr', 'SE', 'Swedish krona,Swedish kronor', 'corona sueca,coronas suecas'],
  ['NOK', 'kr', 'NO', 'Norwegian krone,Norwegian kroner', 'corona noruega,coronas noruegas'],
  ['DKK', 'kr', 'DK', 'Danish krone,Danish kroner', 'corona danesa,coronas danesas'],
  ['ISK', 'kr', 'IS', 'Icelandic króna,Icelandic krónur', 'corona islandesa,coronas islandesas'],
  ['CZK', 'Kč', 'CZ', 'Czech koruna,Czech korunas', 'corona checa,coronas checas'],
  ['PLN', 'zł', 'PL', 'Polish zloty,Polish zlotys', 'esloti polaco,eslotis polacos'],
  ['HUF', 'Ft', 'HU', 'Hungarian forint,Hungarian forints', 'forinto húngaro,forintos húngaros'],
  ['RON', 'lei', 'RO', 'Romanian leu,Romanian lei', 'leu rumano,leus rumanos'],
  ['TRY', '₺', 'TR', 'Turkish lira,Turkish liras', 'lira turca,liras turcas'],
  ['RUB', '₽', 'RU', 'Russian ruble,Russian rubles', 'rublo ruso,rublos rusos'],
  ['UAH', '₴', 'UA', 'Ukrainian hryvnia,Ukrainian hryvnias', 'grivna ucraniana,grivnas ucranianas'],
  ['ILS', '₪', 'IL', 'Israeli shekel,Israeli shekels', 'séquel israelí,séqueles israelíes'],
  ['AED', 'AED', 'AE', 'UAE dirham,UAE dirhams', 'dírham emiratí,dírhams emiratíes'],
  ['MAD', 'MAD', 'MA', 'Moroccan dirham,Moroccan dirhams', 'dírham marroquí,dírhams marroquíes'],
  ['SAR', 'SAR', 'SA', 'Saudi riyal,Saudi riyals', 'rial saudí,riales saudíes'],
  ['EGP', 'E£', 'EG', 'Egyptian pound,Egyptian pounds', 'libra egipcia,libras egipcias'],
  ['ZAR', 'R', 'ZA', 'South African rand,South African rand', 'rand sudafricano,rands sudafricanos'],
  ['NGN', '₦', 'NG', 'Nigerian naira,Nigerian naira', 'naira nigeriano,nairas nigerianos'],
  ['KES', 'KSh', 'KE', 'Kenyan shilling,Kenyan shillings', 'chelín keniano,chelines kenianos'],
  ['XAF', 'FCFA', 'GQ CM', 'CFA franc,CFA francs', 'franco CFA,francos CFA'],
];

/** Among currencies that share a noun or symbol, the first is the default outside the regions of the others. */
export const CURRENCIES: readonly Currency[] = CURRENCY_ROWS.map(
  ([code, symbol, regions, englishNames, spanishNames]) => ({
    code,
    symbol,
    regions: regions.split(' '),
    names: { en: englishNames.split(','), es: spanishNames.split(',') },
  }),
);

function findCurrency(code: string): Currency | undefined {
  return CURRENCIES.find(currency => currency.code === code);
}

/** Returns the name that agrees with `amount`, a decimal string, or `code` for an unlisted currency. */
export function getCurrencyName(code: string, language: Language, amount = '1'): string {
  return findCurrency(code)?.names[language][Math.abs(Number(amount)) === 1 ? 0 : 1] ?? code;
}

export function getCurrencySymbol(code: string): string {
  return findCurrency(code)?.symbol ?? code;
}

/** Returns the ISO code of the currency of `region`, or USD for an unlisted region. */
export function getRegionCurrency(region: string): string {
  return CURRENCIES.find(currency => currency.regions.includes(region))?.code ?? 'USD';
}
