const WEIGHT_FORMAT = new Intl.NumberFormat('en', { minimumFractionDigits: 3 });
const DATE_OPTIONS = { day: 'numeric', month: 'short', year: 'numeric' };

export function formatLoadCount(loadCount) {
  return `${loadCount.toLocaleString('en')} ${loadCount === 1 ? 'load' : 'loads'}`;
}

/** The formatters of one statement. Each is built once, because a statement can have thousands of lines. */
export function createStatementFormatters({ currency, currencySymbol }, timeZone) {
  const integerFormat = new Intl.NumberFormat(currency === 'INR' ? 'en-IN' : 'en');
  const calendarDateFormat = new Intl.DateTimeFormat('en-GB', { ...DATE_OPTIONS, timeZone: 'UTC' });

  /** Groups the digits of a decimal string, and keeps its decimals. */
  function formatDecimal(decimal) {
    const [integerDigits, ...decimals] = decimal.split('.');
    return [integerFormat.format(BigInt(integerDigits)), ...decimals].join('.');
  }

  return {
    formatDecimal,
    formatMoney: (amount) => `${currencySymbol} ${formatDecimal(amount)}`,
    formatWeight: WEIGHT_FORMAT.format,
    formatDay: new Intl.DateTimeFormat('en-GB', { ...DATE_OPTIONS, timeZone }).format,
    formatDate: (date) => calendarDateFormat.format(new Date(date)),
  };
}
