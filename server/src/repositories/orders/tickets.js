import { selectUserName } from '../accounts/userNames.js';
import { filterPeriod } from '../jobs/filters.js';
import { getIsCountedSql } from '../proofs/proofs.js';

const TICKET_TYPES = ['weighbridge_bill', 'offloading_receipt'];
const SITE_NAME_SQL =
  "(case proofs.type when 'weighbridge_bill' then jobs.loading else jobs.offloading end ->> 'name')";
// `site_search_text`, which has an index, holds the search keys of both site names, separated by a space.
const SITE_FILTER_SQL_BY_TYPE = {
  weighbridge_bill: "jobs.site_search_text like to_search_key(?) || ' %'",
  offloading_receipt: "jobs.site_search_text like '% ' || to_search_key(?)",
};
const SCANNED_PENDING_COUNT = 10_000;
const SCANNED_RECENT_COUNT = 1000;

/** The bills and receipts that can count for their job. */
function queryTickets(db) {
  return (
    db('proofs')
      .join('jobs', 'jobs.id', 'proofs.jobId')
      .whereIn('proofs.type', TICKET_TYPES)
      .whereNot('proofs.review', 'rejected')
      .where('proofs.isAfterStatement', false)
      // With `=`, the planner would take this for a selective join and expect almost no rows.
      .whereRaw('(proofs.transporter_id <> jobs.transporter_id)::integer < 1')
  );
}

/** The contract's `TicketSite`. Names that differ only in letter case, spaces or punctuation are one site. */
export function selectTicketSites(db, orgId) {
  const queryProofIds = () => db('proofs').where({ orgId }).select('id');
  const proofIds = db.union(
    [
      queryProofIds().where({ review: 'pending' }).orderBy('createdAt').limit(SCANNED_PENDING_COUNT),
      ...TICKET_TYPES.map((type) =>
        queryProofIds().where({ type }).orderBy('createdAt', 'desc').limit(SCANNED_RECENT_COUNT),
      ),
    ],
    true,
  );
  return queryTickets(db)
    .whereRaw('proofs.id = any(array ?)', [proofIds])
    .groupByRaw(`proofs.type, to_search_key(${SITE_NAME_SQL})`)
    .select('proofs.type', {
      siteName: db.raw(`min(${SITE_NAME_SQL})`),
      pendingCount: db.raw("count(*) filter (where proofs.review = 'pending')"),
      firstPendingAt: db.raw("min(proofs.created_at) filter (where proofs.review = 'pending')"),
    })
    .orderBy([{ column: 'pendingCount', order: 'desc' }, 'siteName']);
}

/** The proofs that `matchTickets` takes: up to `limit` that were captured for the site in the period, oldest first. */
export function listSiteTickets(db, admin, { type, siteName, ...period }, limit) {
  return queryTickets(db)
    .join('jobAssignments as assignments', 'assignments.id', 'proofs.assignmentId')
    .join('users as drivers', 'drivers.id', 'assignments.driverId')
    .join('media', 'media.objectKey', 'proofs.objectKey')
    .where({ 'proofs.orgId': admin.orgId, 'proofs.type': type })
    .modify(filterPeriod, 'proofs.createdAt', admin.timeZone, period)
    .whereRaw(SITE_FILTER_SQL_BY_TYPE[type], [siteName])
    .orderBy(['proofs.createdAt', 'proofs.sequenceNumber'])
    .limit(limit)
    .select(
      'proofs.id',
      'proofs.jobId',
      'proofs.ticketNo',
      'proofs.ticketKey',
      'proofs.weightT',
      'proofs.review',
    )
    .select('proofs.objectKey', 'media.mime', 'assignments.vehicleReg')
    .select({
      jobRef: 'jobs.ref',
      driverName: selectUserName(db, admin, 'drivers'),
      isFrozen: db.raw('jobs.statement_id is not null'),
    });
}

/** The tickets of the jobs in `jobIdsQuery`, for `createTicketsArchive`. */
export function listArchivedTickets(db, jobIdsQuery) {
  return queryTickets(db)
    .join('media', 'media.objectKey', 'proofs.objectKey')
    .join('transporters', 'transporters.id', 'jobs.transporterId')
    .join('jobAssignments as assignments', 'assignments.id', 'proofs.assignmentId')
    .whereRaw('proofs.job_id = any(array ?)', [jobIdsQuery])
    .orderBy(['jobs.ref', 'proofs.sequenceNumber'])
    .select(
      'proofs.type',
      'proofs.ticketNo',
      'proofs.weightT',
      'proofs.review',
      'proofs.createdAt',
      'proofs.objectKey',
    )
    .select('media.mime', 'media.sizeBytes', 'assignments.vehicleReg')
    .select({
      jobRef: 'jobs.ref',
      transporterName: 'transporters.name',
      siteName: db.raw(SITE_NAME_SQL),
      isCounted: db.raw(getIsCountedSql('proofs')),
    });
}

/** Locks, in a fixed order, the organisation's jobs that have one of `proofIds`. */
export function lockProofJobs(transaction, orgId, proofIds) {
  return transaction('jobs')
    .whereIn('id', transaction('proofs').where({ orgId }).whereIn('id', proofIds).select('jobId'))
    .orderBy('id')
    .forNoKeyUpdate();
}

export function listProofsByIds(db, orgId, proofIds) {
  return db('proofs').where({ orgId }).whereIn('id', proofIds);
}

export async function updateProofs(db, proofIds, changes) {
  await db('proofs').whereIn('id', proofIds).update(changes);
}
