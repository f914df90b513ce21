import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);
dayjs.extend(timezone);

const DAY_MS = 24 * 60 * 60 * 1000;

/**
 * The calendar date of an instant in `timeZone`, as `YYYY-MM-DD`. PostgreSQL does not compute it, because its
 * time zone data can lack names that Intl returns, such as Asia/Calcutta.
 */
export function getLocalDate(time, timeZone) {
  // The Swedish date format is ISO 8601.
  return time.toLocaleDateString('sv-SE', { timeZone });
}

export function getUtcOffsetMinutes(time, timeZone) {
  return dayjs(time).tz(timeZone).utcOffset();
}

export function addDays(date, dayCount) {
  return getLocalDate(new Date(Date.parse(date) + dayCount * DAY_MS), 'UTC');
}

/** A document is valid through `expiresOn`, which is null when it never expires. */
export function getExpiryState(expiresOn, currentDate) {
  if (expiresOn === null) return { isExpired: false, daysUntilExpiry: null };
  const daysUntilExpiry = (Date.parse(expiresOn) - Date.parse(currentDate)) / DAY_MS;
  return { isExpired: daysUntilExpiry < 0, daysUntilExpiry };
}
