import { normalizeDigits } from '../../../utils/text';

const MAX_ORDER_WEIGHT_T = 10_000_000;
const MAX_FREE_SITE_MINUTES = 7 * 24 * 60;
const MAX_RATE_DECIMAL_COUNT = 4;
const MAX_RATE = 999_999_999;

// "1,250" and "1.250" are a thousand times more in one country than in another.
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const COMMA_GROUPED_PATTERN = /^[1-9]\d{0,2}(,\d{2,3})*,\d{3}(\.\d*)?$/;
const POINT_GROUPED_PATTERN = /^[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;
const PLAIN_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
// The point of an abbreviation, as in "Ksh. 410", is not a decimal point.
const CURRENCY_PATTERN = /^(([a-z]{1,4}|रु|रू)\.|[^\d.,\-−–]{1,3})/;

function compactText(text) {
  return normalizeDigits(text)
    .toLowerCase()
    .replace(/[\s'’]/g, '');
}

/** `{ value }`, a decimal string with a point and no grouping, or `{ errorCode }`. */
function parseDecimal(text) {
  if (AMBIGUOUS_PATTERN.test(text)) return { errorCode: 'ambiguous' };
  let digits = text;
  if (COMMA_GROUPED_PATTERN.test(text)) digits = text.replaceAll(',', '');
  if (POINT_GROUPED_PATTERN.test(text)) digits = text.replaceAll('.', '');
  if (!PLAIN_PATTERN.test(digits)) return { errorCode: 'invalid' };

  const [integerDigits, decimals] = digits.split(/[.,]/);
  return { value: decimals ? `${Number(integerDigits)}.${decimals}` : String(Number(integerDigits)) };
}

/** The text of a stored number in a form. A zero follows three decimals, which would read as ambiguous. */
export function toQuantityText(value) {
  const text = String(value ?? '').replace(/\.0+$/, '');
  return AMBIGUOUS_PATTERN.test(text) ? `${text}0` : text;
}

/** The tonnes of an order or an allocation. "3,000" is three thousand, as the app itself writes it. */
export function parseTonnes(text) {
  const numberText = compactText(text)
    .replace(/(m?t|tons?|tonnes?|टन)$/, '')
    .replace(/^([1-9]\d*),(\d{3})$/, '$1$2');
  const { value, errorCode } = parseDecimal(numberText);
  if (errorCode) return { errorCode };
  const weightT = Math.round(Number(value) * 1000) / 1000;
  return weightT > 0 && weightT <= MAX_ORDER_WEIGHT_T ? { value: weightT } : { errorCode: 'outOfRange' };
}

/** A rate as a decimal string. A currency symbol before it is ignored. */
export function parseRate(text) {
  const { value, errorCode } = parseDecimal(compactText(text).replace(CURRENCY_PATTERN, ''));
  if (errorCode) return { errorCode };
  if (value.split('.')[1]?.length > MAX_RATE_DECIMAL_COUNT) return { errorCode: 'tooPrecise' };
  return Number(value) <= MAX_RATE ? { value } : { errorCode: 'outOfRange' };
}

/** Hours, such as "2", "1,5" or "1:30", as minutes. */
export function parseHours(text) {
  const hoursText = compactText(text).replace(/(h|hrs?|hours?|घंटे)$/, '');
  const [, wholeHours, extraMinutes = 0] = hoursText.match(/^(\d+)[:h]([0-5]\d)$/) ?? [];
  const { value, errorCode } = parseDecimal(wholeHours ?? hoursText);
  if (errorCode) return { errorCode };
  const minutes = Math.round(Number(value) * 60) + Number(extraMinutes);
  return minutes <= MAX_FREE_SITE_MINUTES ? { value: minutes } : { errorCode: 'outOfRange' };
}
