import { buildJob, buildProof } from '../../../../test/builders';
import { applyPendingWrites, mergeChangedJobs } from '../pendingWrites';

function buildStepItem(job, to) {
  return { id: `step-${to}`, kind: 'status', jobId: job.id, payload: { to } };
}

function buildProofItem(job, fields) {
  return {
    id: 'proof-1',
    kind: 'proof',
    jobId: job.id,
    payload: { type: 'weighbridge_bill', weightT: 33.5 },
    ...fields,
  };
}

describe('applyPendingWrites', () => {
  test.each([
    ['assigned', 'en_route_to_load'],
    ['accepted', 'en_route_to_load'],
    ['at_loading', 'at_loading'],
    ['cancelled', 'cancelled'],
  ])('shows a job that is "%s" on the server as "%s" with two steps queued', (status, expectedStatus) => {
    const job = buildJob({ status });
    const items = [buildStepItem(job, 'accepted'), buildStepItem(job, 'en_route_to_load')];

    expect(applyPendingWrites(job, items).status).toBe(expectedStatus);
  });

  test("ignores another job's items", () => {
    const job = buildJob();

    expect(applyPendingWrites(job, [buildStepItem(buildJob(), 'accepted')])).toBe(job);
  });

  test.each([
    [null, 33.5],
    ['unsupported_file', null],
  ])('gives a bill with rejectionCode %s the loaded weight %s', (rejectionCode, expectedWeightT) => {
    const job = buildJob();

    expect(applyPendingWrites(job, [buildProofItem(job, { rejectionCode })]).loadedWeightT).toBe(
      expectedWeightT,
    );
  });

  test('lists a proof once when the server already has it', () => {
    const job = buildJob({ proofs: [buildProof({ id: 'proof-1' })] });

    expect(applyPendingWrites(job, [buildProofItem(job)]).proofs).toHaveLength(1);
  });
});

describe('mergeChangedJobs', () => {
  test('removes a job that has left the segment', () => {
    const job = buildJob();

    expect(mergeChangedJobs([job], [{ ...job, status: 'accepted' }], 'assigned')).toEqual([]);
  });

  test('inserts a job that has entered the segment by pickup time', () => {
    const laterJob = buildJob({ status: 'accepted', pickupAt: '2027-01-10T06:00:00.000Z' });
    const earlierJob = buildJob({ status: 'accepted', pickupAt: '2027-01-09T06:00:00.000Z' });

    expect(mergeChangedJobs([laterJob], [earlierJob], 'in_progress')).toEqual([earlierJob, laterJob]);
  });
});
