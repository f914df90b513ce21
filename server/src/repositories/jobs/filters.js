import { getDayEnd, getDayStart } from '../../domain/reports.js';

/** Limits the instant in `column` to the days from `startDate` to `endDate`. Both are optional. */
export function filterPeriod(query, column, timeZone, { startDate, endDate }) {
  if (startDate) query.where(column, '>=', getDayStart(startDate, timeZone));
  if (endDate) query.where(column, '<', getDayEnd(endDate, timeZone));
}

/** Narrows a query on `jobs` by the `orderId`, `transporterId` and `driverId` that `criteria` has. */
export function filterByIds(query, criteria) {
  for (const field of ['orderId', 'transporterId', 'driverId']) {
    if (criteria[field]) query.where(`jobs.${field}`, criteria[field]);
  }
}
