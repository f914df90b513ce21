import { normalizeDigits, normalizeLine } from '../text.js';

// How exports keep a leading zero, and quotes that follow a space, which a CSV parser leaves in the value.
const TEXT_WRAPPER_PATTERN = /^=?"([^"]*)"$|^'([+\d].*)$/;
const PLACEHOLDER_PATTERN = /^(\p{Pd}+|\?+|n\/a|n\.a\.?|none|null|tb[ac])$/iu;
const FORMULA_ERROR_PATTERN = /^#(N\/A|[A-Z/0]+[!?]|#+)$/;
const EXPONENT_PATTERN = /^(\d)(?:[.,](\d+))?e\+(\d+)$/i;

/** @param {string | number | boolean | Date | null} [cell] A workbook's date is in UTC. */
export function getCellText(cell) {
  if (cell === null || cell === undefined || cell === '') return '';
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? '###';
  // A spreadsheet keeps 15 digits of a number.
  if (typeof cell === 'number' && cell >= 1e15) return cell.toExponential(5);
  return normalizeLine(String(cell)).replace(TEXT_WRAPPER_PATTERN, '$1$2').trim();
}

export function isBlankText(text) {
  return text === '' || PLACEHOLDER_PATTERN.test(text);
}

/** A failed formula, or text whose letters an earlier conversion has lost. */
export function isDamagedText(text) {
  return FORMULA_ERROR_PATTERN.test(text) || text.includes('\ufffd');
}

/** A phone, ticket or registration number, which a spreadsheet may have formatted as a quantity. */
export function parseIdentifier(text) {
  const value = normalizeDigits(text.normalize('NFKC')).replace(/^(\d+)[.,]00?$/, '$1');
  const [, firstDigit, otherDigits = '', exponent] = value.match(EXPONENT_PATTERN) ?? [];
  if (!exponent) return { value };
  return otherDigits.length === Number(exponent)
    ? { value: firstDigit + otherDigits }
    : { errorCode: 'damaged_value' };
}
