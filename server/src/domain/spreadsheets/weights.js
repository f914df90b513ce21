import { normalizeDigits, toSearchKey } from '../text.js';

const KILOGRAMS_PER_TONNE = 1000;
const MAX_LOAD_WEIGHT_T = 200;
const UNIT_PATTERN = /(?<![a-z])(?:(?<kilograms>kgs?|kilo(?:gram)?s?)|m?t|tons?|tonnes?)(?![a-z])\.?/i;
const UNSUPPORTED_UNIT_PATTERN = /(?<![a-z])(lbs?|pounds?|qtls?|quintals?)(?![a-z])/i;
// "52,640.00" and "1,05,200", or "52.640,00".
const COMMA_GROUPED_PATTERN = /^[1-9]\d{0,2}(,\d{2,3})*,\d{3}(\.\d+)?$/;
const POINT_GROUPED_PATTERN = /^[1-9]\d{0,2}(\.\d{3})+(,\d+)?$/;
const DECIMAL_PATTERN = /^\d+([.,]\d+)?(e[+-]?\d+)?$/i;

/** @returns {'kg' | 't' | null} */
export function findWeightUnit(text) {
  const match = text.normalize('NFKC').match(UNIT_PATTERN);
  if (!match) return null;
  return match.groups.kilograms ? 'kg' : 't';
}

export function isWeightUnit(text) {
  return findWeightUnit(text) !== null && toSearchKey(text).replace(UNIT_PATTERN, '') === '';
}

function parseNumber(text) {
  if (COMMA_GROUPED_PATTERN.test(text)) return Number(text.replaceAll(',', ''));
  if (POINT_GROUPED_PATTERN.test(text)) return Number(text.replaceAll('.', '').replace(',', '.'));
  return DECIMAL_PATTERN.test(text) ? Number(text.replace(',', '.')) : NaN;
}

/**
 * The parser returns tonnes. A number is kilograms when its cell or header says so, or when it is 1,000 or more.
 * "34,180" is therefore 34.18 t, whether its comma marks decimals or thousands.
 */
export function createWeightParser({ header }) {
  if (UNSUPPORTED_UNIT_PATTERN.test(header)) return () => ({ errorCode: 'invalid_weight' });
  const headerUnit = findWeightUnit(header);

  return function parseWeight(text) {
    const numberText = normalizeDigits(text.normalize('NFKC')).replace(UNIT_PATTERN, '').trim();
    const number = parseNumber(numberText.replace(/[ '’](?=\d{3}\b)/g, ''));
    const isKilograms = (findWeightUnit(text) ?? headerUnit) === 'kg' || number >= KILOGRAMS_PER_TONNE;
    const weightT = Math.round(isKilograms ? number : number * KILOGRAMS_PER_TONNE) / KILOGRAMS_PER_TONNE;
    return weightT > 0 && weightT <= MAX_LOAD_WEIGHT_T ? { value: weightT } : { errorCode: 'invalid_weight' };
  };
}
