import { randomUUID } from 'node:crypto';
import { buildProof } from './builders';
import { buildErrorResponse, buildPage } from './fakeServer';

export function buildIssue(job, fields) {
  return {
    id: randomUUID(),
    jobId: job.id,
    jobRef: job.ref,
    transporterId: job.transporterId,
    loadingTown: job.loading.town,
    offloadingTown: job.offloading.town,
    driverName: job.driverName,
    vehicleReg: job.vehicleReg,
    category: 'breakdown',
    severity: 'critical',
    text: '',
    photoKeys: [],
    lat: -26.2,
    lng: 29.6,
    status: 'open',
    createdByName: job.driverName,
    createdAt: job.createdAt,
    ...fields,
  };
}

export function buildProofDetail(job, fields) {
  const { id: jobId, ref: jobRef, driverName, vehicleReg, plannedWeightT, loadedWeightT } = job;
  return buildProof({ jobId, jobRef, driverName, vehicleReg, plannedWeightT, loadedWeightT, ...fields });
}

/** Makes `server` list the unresolved ones of `issues`, as they are at the time of each request. */
export function serveIssues(server, issues) {
  server.setHandler('GET /issues', () => {
    const items = issues.filter(({ status }) => status !== 'resolved');
    const criticalIssues = items.filter(
      ({ severity, status }) => severity === 'critical' && status === 'open',
    );
    return {
      data: buildPage(items, {
        unresolvedCount: items.length,
        unacknowledgedCriticalCount: criticalIssues.length,
      }),
    };
  });
}

/** Gives `server` the API's review queue. It stores reviews in the `proofs` objects. */
export function serveProofReviews(server, proofs) {
  server.setHandler('GET /proofs', () => {
    const items = proofs.filter(({ review }) => review === 'pending').map((proof) => ({ ...proof }));
    return { data: buildPage(items, { pendingCount: items.length }) };
  });
  for (const proof of proofs) {
    server.setHandler(`GET /proofs/${proof.id}`, () => ({ data: { ...proof } }));
    server.setHandler(`POST /proofs/${proof.id}/review`, ({ body: { expectedReview, ...changes } }) => {
      if (expectedReview !== proof.review) return buildErrorResponse(409, 'proof_already_reviewed');
      Object.assign(proof, changes);
      return { data: { ...proof } };
    });
  }
}
