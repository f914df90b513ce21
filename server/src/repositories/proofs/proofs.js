import { NotFoundError } from '../../domain/errors.js';
import { getRecordFilter, getVisibilityFilter } from '../../domain/visibility.js';
import { selectUserNameById } from '../accounts/userNames.js';

const PROOF_FIELDS = [
  'id',
  'sequenceNumber',
  'jobId',
  'transporterId',
  'type',
  'ticketNo',
  'receivedBy',
  'isHandedIn',
  'isAfterStatement',
  'isReplacementRequired',
  'isAwaitingReplacement',
  'objectKey',
  'weightT',
  'originalWeightT',
  'weightEditedBy',
  'note',
  'lat',
  'lng',
  'uploadedBy',
  'review',
  'rejectReason',
  'reviewedBy',
  'reviewedAt',
  'createdAt',
  'receivedAt',
];

/** The contract's `isCounted` for the proof with alias `table`, in a query that also has its `jobs` row. */
export function getIsCountedSql(table) {
  return `(${table}.weight_t is not null and ${table}.id in (jobs.loading_proof_id, jobs.offloading_proof_id)) is true`;
}

/** Selects rows in the shape of the contract's `Proof`. */
function selectProofs(db, user) {
  return db('proofs')
    .join('jobs', 'jobs.id', 'proofs.jobId')
    .join('media', 'media.objectKey', 'proofs.objectKey')
    .select(PROOF_FIELDS.map((field) => `proofs.${field}`))
    .select('media.mime', 'media.sizeBytes')
    .select({
      uploadedByName: selectUserNameById(db, user, 'proofs.uploadedBy'),
      reviewedByName: selectUserNameById(db, user, 'proofs.reviewedBy'),
      weightEditedByName: selectUserNameById(db, user, 'proofs.weightEditedBy'),
      isCounted: db.raw(getIsCountedSql('proofs')),
      isFromPreviousTransporter: db.raw('proofs.transporter_id <> jobs.transporter_id'),
      isFrozen: db.raw('jobs.statement_id is not null and proofs.transporter_id = jobs.transporter_id'),
      uploadState: db.raw("'done'"),
    });
}

export function selectVisibleProofs(db, user) {
  return selectProofs(db, user).where({
    ...getVisibilityFilter(user, 'jobs'),
    ...getRecordFilter(user, 'proofs'),
  });
}

/** Oldest first. */
export function listProofs(db, user, jobId) {
  return selectVisibleProofs(db, user)
    .where('proofs.jobId', jobId)
    .orderBy(['proofs.createdAt', 'proofs.sequenceNumber']);
}

/** The plain `proofs` rows that can count for `job`: those of its transporter, in order of arrival. */
export function listProofRows(db, job) {
  return db('proofs')
    .where({ jobId: job.id, transporterId: job.transporterId, isAfterStatement: false })
    .orderBy('sequenceNumber');
}

/** A JSON array of the job's proofs for `summarizeTickets`, in a query on `jobs`. The filter is `listProofRows`'s. */
export function selectTicketProofs(db) {
  return db.raw(`(
    select coalesce(
      json_agg(
        json_build_object(
          'type', type, 'review', review, 'isHandedIn', is_handed_in,
          'ticketNo', ticket_no, 'ticketKey', ticket_key, 'receivedBy', received_by
        )
        order by id in (jobs.loading_proof_id, jobs.offloading_proof_id) is true desc, sequence_number desc
      ),
      '[]'
    )
    from proofs
    where job_id = jobs.id and transporter_id = jobs.transporter_id and not is_after_statement
  )`);
}

export async function getVisibleProof(db, user, proofId) {
  const proof = await selectVisibleProofs(db, user).where('proofs.id', proofId).first();
  if (!proof) throw new NotFoundError('Proof', proofId);
  return proof;
}

/** The response to an upload, which a previous driver receives too. */
export function getOwnProof(db, user, proofId) {
  return selectProofs(db, user).where({ 'proofs.id': proofId, 'proofs.uploadedBy': user.id }).first();
}

export async function hasProof(db, filter) {
  return Boolean(await db('proofs').where(filter).first('id'));
}

export async function getLastSequenceNumber(db, jobId) {
  const { max } = await db('proofs').where({ jobId }).max('sequenceNumber').first();
  return max;
}

/** Sets `isAwaitingReplacement` for exactly the job's proofs that are in `proofIds`. */
export async function setProofsAwaitingReplacement(db, jobId, proofIds) {
  const isListed = db.raw('(id = any(?))', [proofIds]);
  await db('proofs')
    .where({ jobId })
    .whereNot('isAwaitingReplacement', isListed)
    .update({ isAwaitingReplacement: isListed });
}

export async function insertProof(db, proof) {
  await db('proofs').insert(proof);
}

export async function updateProof(db, proofId, changes) {
  await db('proofs').where({ id: proofId }).update(changes);
}
