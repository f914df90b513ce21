import { NotFoundError } from '../../domain/errors.js';
import { getVisibilityFilter } from '../../domain/visibility.js';
import { selectUserName } from '../accounts/userNames.js';

const PROOF_FIELDS = [
  'id',
  'sequenceNumber',
  'jobId',
  'type',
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

/** Selects rows in the shape of the contract's `Proof`. */
export function selectProofs(db, user) {
  return db('proofs')
    .join('media', 'media.objectKey', 'proofs.objectKey')
    .join('users as uploaders', 'uploaders.id', 'proofs.uploadedBy')
    .leftJoin('users as reviewers', 'reviewers.id', 'proofs.reviewedBy')
    .leftJoin('users as weightEditors', 'weightEditors.id', 'proofs.weightEditedBy')
    .select(PROOF_FIELDS.map((field) => `proofs.${field}`))
    .select('media.mime', 'media.sizeBytes')
    .select({
      uploadedByName: selectUserName(db, user, 'uploaders'),
      reviewedByName: selectUserName(db, user, 'reviewers'),
      weightEditedByName: selectUserName(db, user, 'weightEditors'),
      uploadState: db.raw("'done'"),
    });
}

/** Oldest first. */
export function listProofs(db, user, jobId) {
  return selectProofs(db, user)
    .where('proofs.jobId', jobId)
    .orderBy(['proofs.createdAt', 'proofs.sequenceNumber']);
}

/** The plain `proofs` rows, oldest first. */
export function listProofRows(db, jobId) {
  return db('proofs').where({ jobId }).orderBy(['createdAt', 'sequenceNumber']);
}

export async function getVisibleProof(db, user, proofId) {
  const proof = await selectProofs(db, user)
    .join('jobs', 'jobs.id', 'proofs.jobId')
    .where(getVisibilityFilter(user, 'jobs'))
    .where('proofs.id', proofId)
    .first();
  if (!proof) throw new NotFoundError('Proof', proofId);
  return proof;
}

export async function hasProof(db, jobId, proofId) {
  return Boolean(await db('proofs').where({ id: proofId, jobId }).first('id'));
}

export async function insertProof(db, proof) {
  await db('proofs').insert(proof);
}

export async function updateProof(db, proofId, changes) {
  await db('proofs').where({ id: proofId }).update(changes);
}
