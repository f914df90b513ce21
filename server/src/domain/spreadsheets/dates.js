import { addDays } from '../expiry.js';
import { normalizeDigits } from '../text.js';

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(' ');
const TIME_PATTERN = /[t\s]\d{1,2}:\d\d.*$/;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const ORDINAL_SUFFIX_PATTERN = /(?<=\d)(st|nd|rd|th)\b/;
const COMPACT_DATE_PATTERN = /^(20\d\d)(\d\d)(\d\d)$/;
// Days since SERIAL_EPOCH, for the years 1982 to 2091.
const SERIAL_PATTERN = /^[3-6]\d{4}([.,]\d+)?$/;
const SERIAL_EPOCH = '1899-12-30';

/** Null when the calendar has no such day. */
function toIsoDate(year, month, day) {
  const date = `${year.length === 2 ? '20' : ''}${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return /^(19|2\d)\d\d-\d\d-\d\d$/.test(date) && new Date(date).toJSON()?.startsWith(date) ? date : null;
}

function parseNamedMonthDate(parts) {
  const word = parts.find((part) => /[a-z]{3}/.test(part));
  const month = String(MONTH_NAMES.findIndex((name) => name.startsWith(word)) + 1);
  const [first, second] = parts.toSpliced(parts.indexOf(word), 1);
  return first.length === 4 ? toIsoDate(first, month, second) : toIsoDate(second, month, first);
}

/** The date that `text` names as `[day first, month first]`. Each is null when that order gives no date. */
function listDateReadings(text) {
  const dateText = normalizeDigits(text.normalize('NFKC'))
    .toLowerCase()
    .replace(TIME_PATTERN, '')
    .replace(WEEKDAY_PATTERN, '')
    .replace(ORDINAL_SUFFIX_PATTERN, '')
    .replace(COMPACT_DATE_PATTERN, '$1-$2-$3');
  const repeatReading = (date) => [date, date];
  if (SERIAL_PATTERN.test(dateText)) {
    return repeatReading(addDays(SERIAL_EPOCH, Number.parseInt(dateText, 10)));
  }

  const parts = dateText.match(/\d+|\p{L}+/gu) ?? [];
  if (parts.length !== 3) return repeatReading(null);
  if (/[a-z]{3}/.test(dateText)) return repeatReading(parseNamedMonthDate(parts));

  const [first, second, third] = parts;
  if (first.length === 4) return repeatReading(toIsoDate(first, second, third));
  return [toIsoDate(third, second, first), toIsoDate(third, first, second)];
}

/** 03/04/2027 is read only when the column's other dates, such as 25/04/2027, all show the same order. */
export function createDateParser({ texts }) {
  const readingsByText = new Map([...new Set(texts)].map((text) => [text, listDateReadings(text)]));
  const readings = [...readingsByText.values()];
  const hasDayFirstDate = readings.some(([dayFirst, monthFirst]) => dayFirst && !monthFirst);
  const hasMonthFirstDate = readings.some(([dayFirst, monthFirst]) => monthFirst && !dayFirst);

  return function parseDate(text) {
    const [dayFirst, monthFirst] = readingsByText.get(text);
    if (!dayFirst && !monthFirst) return { errorCode: 'invalid_date' };
    if (!dayFirst || !monthFirst || dayFirst === monthFirst) return { value: dayFirst ?? monthFirst };
    if (hasDayFirstDate === hasMonthFirstDate) return { errorCode: 'ambiguous_date' };
    return { value: hasDayFirstDate ? dayFirst : monthFirst };
  };
}
