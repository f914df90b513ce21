import { buildProof } from './builders';
import { buildErrorResponse } from './fakeServer';

// Stated here and not imported, so that a test fails when the app's rules differ from the API's.
const NEXT_STATUS = {
  assigned: 'accepted',
  accepted: 'en_route_to_load',
  en_route_to_load: 'at_loading',
  at_loading: 'loaded',
  loaded: 'en_route_to_offload',
  en_route_to_offload: 'at_offloading',
  at_offloading: 'delivered',
};
const REQUIRED_PROOF_BY_STATUS = { loaded: 'weighbridge_bill', delivered: 'offloading_receipt' };

function copyRecord(record) {
  return JSON.parse(JSON.stringify(record));
}

function changeStatus(job, { id, to, at }) {
  if (job.events.some((event) => event.id === id)) return { data: copyRecord(job) };
  if (job.status === 'cancelled') return buildErrorResponse(409, 'job_cancelled');

  if (NEXT_STATUS[job.status] !== to) return buildErrorResponse(409, 'invalid_transition');
  const requiredType = REQUIRED_PROOF_BY_STATUS[to];
  if (
    requiredType &&
    !job.proofs.some(({ type, review }) => type === requiredType && review !== 'rejected')
  ) {
    return buildErrorResponse(422, 'proof_required');
  }
  job.status = to;
  job.events.push({ id, to, at });
  return { data: copyRecord(job) };
}

function addProof(job, { id, type, at }) {
  if (!job.proofs.some((proof) => proof.id === id)) {
    job.proofs.push(buildProof({ id, jobId: job.id, type, createdAt: at }));
  }
  return { status: 201, data: copyRecord(job.proofs.find((proof) => proof.id === id)) };
}

/**
 * Gives `server` the API's rules for steps and proofs: order, gates, cancellation and idempotency by ID. It stores
 * writes in the `jobs` objects. `interceptWrite(request, applyWrite)` returns the response, and so can fail a write
 * before or after it is applied.
 */
export function serveJobWrites(server, jobs, interceptWrite = (request, applyWrite) => applyWrite()) {
  for (const job of jobs) {
    server.setHandler(`GET /jobs/${job.id}`, () => ({ data: copyRecord(job) }));
    server.setHandler(`POST /jobs/${job.id}/status`, (request) =>
      interceptWrite(request, () => changeStatus(job, request.body)),
    );
  }
  server.setHandler('POST /proofs', (request) => {
    const job = jobs.find(({ id }) => id === request.body.jobId);
    return interceptWrite(request, () => addProof(job, request.body));
  });
}
