import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import { ValidationError } from './errors.js';

dayjs.extend(utc);
dayjs.extend(timezone);

export const MAX_PERIOD_DAYS = 366;

function countDays({ startDate, endDate }) {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'day') + 1;
}

/** The first instant of `date` in `timeZone`. */
export function getDayStart(date, timeZone) {
  return dayjs.tz(date, timeZone).toDate();
}

/** The first instant after `date` in `timeZone`. */
export function getDayEnd(date, timeZone) {
  return getDayStart(dayjs.utc(date).add(1, 'day').format('YYYY-MM-DD'), timeZone);
}

export function assertDatesInOrder({ startDate, endDate }) {
  if (endDate < startDate) {
    throw new ValidationError({ path: 'endDate', message: `must not be before startDate (${startDate})` });
  }
}

/** @param {{ startDate: string, endDate: string }} period Both dates are inclusive. */
export function assertValidPeriod(period) {
  assertDatesInOrder(period);
  const dayCount = countDays(period);
  if (dayCount > MAX_PERIOD_DAYS) {
    throw new ValidationError({
      path: 'endDate',
      message: `must give a period of at most ${MAX_PERIOD_DAYS} days, received ${dayCount}`,
    });
  }
}

export function listPeriodDates(period) {
  const startDate = dayjs.utc(period.startDate);
  return Array.from({ length: countDays(period) }, (value, index) =>
    startDate.add(index, 'day').format('YYYY-MM-DD'),
  );
}
