const DAY_MS = 24 * 60 * 60 * 1000;
const WARNING_PERIOD_DAYS = 30;
const NO_EXPIRY_SORT_KEY = '9999-12-31';

/** The calendar days from `currentDate` to `date`, both "YYYY-MM-DD". */
export function countDaysUntil(date, currentDate) {
  return (Date.parse(date) - Date.parse(currentDate)) / DAY_MS;
}

/** 'error' once expired, 'warning' in the last WARNING_PERIOD_DAYS, and otherwise null. */
export function getExpiryTone(daysUntilExpiry) {
  if (daysUntilExpiry === null || daysUntilExpiry > WARNING_PERIOD_DAYS) return null;
  return daysUntilExpiry < 0 ? 'error' : 'warning';
}

/** The earliest expiry first, and documents that never expire last. */
export function sortByExpiry(documents) {
  const getSortKey = (document) => Date.parse(document.expiresOn ?? NO_EXPIRY_SORT_KEY);
  return [...documents].sort(
    (first, second) => getSortKey(first) - getSortKey(second) || first.title.localeCompare(second.title),
  );
}
