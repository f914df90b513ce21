import Big from 'big.js';
import countryToCurrency from 'country-to-currency';

// For the few territories that have a dialling code but no ISO 3166 entry.
const FALLBACK_CURRENCY = 'USD';

function getCurrencyFormat(currency) {
  return new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay: 'narrowSymbol' });
}

export function getCountryCurrency(country) {
  return countryToCurrency[country] ?? FALLBACK_CURRENCY;
}

/** The decimals of the currency's minor unit: 2 for ZAR, 0 for UGX. */
export function getDecimalCount(currency) {
  return getCurrencyFormat(currency).resolvedOptions().maximumFractionDigits;
}

/** The contract's `Currency`. */
export function describeCurrency(currency) {
  const parts = getCurrencyFormat(currency).formatToParts(0);
  return { currency, currencySymbol: parts.find(({ type }) => type === 'currency').value };
}

/** Gives equal rates one spelling, with at least `decimalCount` decimals: "0410.5" becomes "410.50". */
export function normalizeRate(rate, decimalCount) {
  if (!rate) return null;
  const paddedRate = new Big(rate).toFixed(decimalCount);
  return new Big(rate).eq(paddedRate) ? paddedRate : new Big(rate).toFixed();
}

/** The exact sum of decimal strings or numbers. @returns {Big} */
export function sumDecimals(values) {
  return values.reduce((total, value) => total.plus(value), new Big(0));
}
