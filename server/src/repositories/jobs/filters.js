import { getOpenIssueColumn } from '../../domain/issues.js';
import { getDayEnd, getDayStart } from '../../domain/reports.js';
import { ALERT_FILTERS, filterLateJobs, filterNoSignalJobs } from '../tracking/fields.js';

export const HAS_ROUTE_WARNING_SQL = '(jobs.has_distant_step or jobs.has_edit_after_departure)';

/** The contract's `JobFilter`. Each function receives `(query, currentTime, user)` and narrows a query on `jobs`. */
export const JOB_FILTERS = {
  problems: (query, currentTime, user) =>
    query.whereRaw('jobs.open_issue_count > 0').whereNotNull(getOpenIssueColumn(user)),
  late: filterLateJobs,
  no_signal: filterNoSignalJobs,
  ...ALERT_FILTERS,
  rejected_proof: (query) => query.whereRaw('jobs.has_rejected_proof'),
  weight_warning: (query) =>
    query.whereRaw('(jobs.has_weight_warning or jobs.has_weight_shortfall or jobs.has_weight_surplus)'),
  route_warning: (query) => query.whereRaw(HAS_ROUTE_WARNING_SQL),
  declined: (query) =>
    query
      .whereRaw("jobs.segment <> 'completed'")
      .whereRaw(
        'jobs.id in (select job_id from job_assignments where ended_at is null and declined_at is not null)',
      ),
};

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
