const INTEGER_FORMATS = { default: new Intl.NumberFormat('en'), INR: new Intl.NumberFormat('en-IN') };

/**
 * "R 994,482.00". The decimals are copied from the text, so the amount never becomes a float.
 * @param {string} amount A decimal string.
 * @param {{ currency: string, currencySymbol: string }} currencyFields
 */
export function formatMoney(amount, { currency, currencySymbol }) {
  const [integerDigits, ...decimals] = amount.split('.');
  const integerText = (INTEGER_FORMATS[currency] ?? INTEGER_FORMATS.default).format(Number(integerDigits));
  return `${currencySymbol}\u00a0${[integerText, ...decimals].join('.')}`;
}

/** "R 410" or "R 395.50" */
export function formatRate(rate, currencyFields) {
  return formatMoney(rate.replace(/\.0+$/, ''), currencyFields);
}
