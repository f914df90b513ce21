/** A subquery for the proofs, on the organisation's other jobs, with the same file as the outer `proofs` row. */
export function queryDuplicateProofs(db) {
  return db('proofs as duplicates')
    .where('duplicates.orgId', db.ref('proofs.orgId'))
    .where('duplicates.fileSha256', db.ref('proofs.fileSha256'))
    .whereNot('duplicates.jobId', db.ref('proofs.jobId'));
}

/** The contract's `hasDuplicateFile` for the outer `jobs` row. Rejecting the proof clears it. */
export function selectDuplicateFileFlag(db) {
  const duplicateCount = db('proofs')
    .where('proofs.jobId', db.ref('jobs.id'))
    .whereNot('proofs.review', 'rejected')
    .whereExists(queryDuplicateProofs(db))
    .count();
  return db.raw('? > 0', [duplicateCount]);
}
