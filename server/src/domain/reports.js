import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import { ValidationError } from './errors.js';

dayjs.extend(utc);

export const MAX_PERIOD_DAYS = 366;

function countDays({ startDate, endDate }) {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'day') + 1;
}

/** @param {{ startDate: string, endDate: string }} period Both dates are inclusive. */
export function assertValidPeriod(period) {
  const dayCount = countDays(period);
  if (dayCount < 1) {
    throw new ValidationError({
      path: 'endDate',
      message: `must not be before startDate (${period.startDate})`,
    });
  }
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
