// ISO 4217's minor units other than 2. Intl's differ between platforms and versions, and totals must not.
const CURRENCIES_BY_DECIMAL_COUNT = {
  0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF',
  3: 'BHD IQD JOD KWD LYD OMR TND',
  4: 'CLF UYW',
};

const DECIMAL_COUNTS_BY_CURRENCY = new Map(
  Object.entries(CURRENCIES_BY_DECIMAL_COUNT).flatMap(([decimalCount, currencies]) =>
    currencies.split(' ').map((currency) => [currency, Number(decimalCount)]),
  ),
);

export function getCurrencyDecimalCount(currency) {
  return DECIMAL_COUNTS_BY_CURRENCY.get(currency) ?? 2;
}
