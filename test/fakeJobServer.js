import { getNextStep } from '../src/utils/jobStatus';
import { findValidProof } from '../src/utils/proofs';
import { buildProof } from './builders';
import { buildErrorResponse } from './fakeServer';

function copyRecord(record) {
  return JSON.parse(JSON.stringify(record));
}

function changeStatus(job, { id, to, at }) {
  if (job.events.some((event) => event.id === id)) return { data: copyRecord(job) };
  if (job.status === 'cancelled') return buildErrorResponse(409, 'job_cancelled');

  const step = getNextStep(job);
  if (step?.status !== to) return buildErrorResponse(409, 'invalid_transition');
  if (step.requiredProofType && !findValidProof(job.proofs, step.requiredProofType)) {
    return buildErrorResponse(422, 'proof_required');
  }
  job.status = to;
  job.events.push({ id, to, at });
  return { data: copyRecord(job) };
}

function addProof(job, { id, type, at }) {
  if (!job.proofs.some((proof) => proof.id === id))
    job.proofs.push(buildProof({ id, jobId: job.id, type, createdAt: at }));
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
