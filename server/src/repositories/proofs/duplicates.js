import { DUPLICATE_TICKET_PERIOD_DAYS, DUPLICATE_TICKET_RADIUS_KM } from '../../domain/proofs/tickets.js';
import { getDistanceKmSql } from '../geography/distance.js';

// The functions of this module are subqueries that refer to an outer `proofs` row and its `jobs` row.

/** The SQL of the coordinates of the site at which the outer proof's ticket was issued. */
function getSiteLocationSql(jobTable) {
  const siteSql = `case proofs.type when 'weighbridge_bill' then ${jobTable}.loading else ${jobTable}.offloading end`;
  return { lat: `(${siteSql} ->> 'lat')::float8`, lng: `(${siteSql} ->> 'lng')::float8` };
}

const SITE_DISTANCE_KM_SQL = getDistanceKmSql(
  getSiteLocationSql('duplicate_jobs'),
  getSiteLocationSql('jobs'),
);

// Clearing either proof clears the pair, unless one of the two numbers was entered afterwards.
const IS_PAIR_CLEARED_SQL = `greatest(proofs.duplicate_cleared_at, duplicates.duplicate_cleared_at)
  >= greatest(proofs.ticket_set_at, duplicates.ticket_set_at)`;

/** Rejecting either proof of a pair resolves it. */
function queryOtherJobsProofs(db) {
  return db('proofs as duplicates')
    .join('jobs as duplicateJobs', 'duplicateJobs.id', 'duplicates.jobId')
    .where('duplicates.orgId', db.ref('proofs.orgId'))
    .whereNot('duplicates.jobId', db.ref('proofs.jobId'))
    .whereRaw("'rejected' not in (proofs.review, duplicates.review)")
    .whereRaw('not proofs.is_after_statement and not duplicates.is_after_statement');
}

export function queryDuplicateFiles(db) {
  return queryOtherJobsProofs(db).where('duplicates.fileSha256', db.ref('proofs.fileSha256'));
}

export function queryDuplicateTickets(db) {
  const periodSql = `interval '${DUPLICATE_TICKET_PERIOD_DAYS} days'`;
  return queryOtherJobsProofs(db)
    .whereRaw(
      '(duplicates.ticket_serial, duplicates.ticket_key, duplicates.type) = (proofs.ticket_serial, proofs.ticket_key, proofs.type)',
    )
    .whereRaw(
      `duplicates.created_at between proofs.created_at - ${periodSql} and proofs.created_at + ${periodSql}`,
    )
    .whereRaw(`(${IS_PAIR_CLEARED_SQL}) is not true`)
    .whereRaw(`${SITE_DISTANCE_KM_SQL} <= ${DUPLICATE_TICKET_RADIUS_KM}`);
}

/** Whether `duplicatesQuery` has a row for any proof of an outer `jobs` row. */
export function selectDuplicateFlag(db, duplicatesQuery) {
  const duplicateCount = db('proofs')
    .where({ 'proofs.jobId': db.ref('jobs.id'), 'proofs.transporterId': db.ref('jobs.transporterId') })
    .whereExists(duplicatesQuery)
    .count();
  return db.raw('? > 0', [duplicateCount]);
}

/** The contract's `hasDuplicateFile` and `hasDuplicateTicket` for an outer `jobs` row, as an argument for `select`. */
export function buildDuplicateFlags(db) {
  return {
    hasDuplicateFile: selectDuplicateFlag(db, queryDuplicateFiles(db)),
    hasDuplicateTicket: selectDuplicateFlag(db, queryDuplicateTickets(db)),
  };
}
