export async function findTrackingLinkId(db, jobId) {
  const link = await db('trackingLinks').where({ jobId }).first('id');
  return link?.id;
}

export async function upsertTrackingLink(db, link) {
  await db('trackingLinks').insert(link).onConflict('id').merge();
}

export async function deleteTrackingLink(db, jobId) {
  await db('trackingLinks').where({ jobId }).delete();
}

/** The plain `jobs` row of a link, plus the fields of other tables that its page shows. */
export function findLinkedJob(db, tokenHash) {
  const loadedAt = db('statusEvents')
    .where({ jobId: db.ref('jobs.id'), toStatus: 'loaded', newDriverId: null })
    .select('at');
  return db('trackingLinks')
    .join('jobs', 'jobs.id', 'trackingLinks.jobId')
    .join('organisations', 'organisations.id', 'jobs.orgId')
    .leftJoin('orders', 'orders.id', 'jobs.orderId')
    .where({ tokenHash })
    .first('jobs.*', 'orders.customerRef', 'organisations.timeZone', {
      organisationName: 'organisations.name',
      loadedAt,
    });
}

/** The accepted receipt that supplies the job's weight, or else the newest accepted one. */
export function findAcceptedReceipt(db, job) {
  return db('proofs')
    .join('media', 'media.objectKey', 'proofs.objectKey')
    .where({ 'proofs.jobId': job.id, 'proofs.transporterId': job.transporterId })
    .where({ type: 'offloading_receipt', review: 'accepted' })
    .orderByRaw('proofs.id = ? desc, proofs.sequence_number desc', [job.offloadingProofId])
    .first('proofs.objectKey', 'proofs.ticketNo', 'media.mime');
}
