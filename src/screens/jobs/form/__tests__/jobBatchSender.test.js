import { createTestRuntime } from '../../../../../test/createTestRuntime';
import { createJobBatchSender } from '../jobBatchSender';

const BATCH_ROUTE = 'POST /job-batches';
const ASSIGNMENT = { driverId: 'driver-1', vehicleReg: 'KX42RT MP', trailerReg: null };
const BATCH = { cargo: 'Coal', assignments: [ASSIGNMENT] };

/** Sends BATCH once with no response. The server responds to later attempts. */
async function sendUnansweredBatch() {
  const runtime = createTestRuntime();
  const { server } = runtime;
  const sendJobBatch = createJobBatchSender(runtime);
  await expect(sendJobBatch(BATCH)).rejects.toMatchObject({ code: 'unreachable' });

  const [{ id: jobId }] = server.listRequests(BATCH_ROUTE)[0].body.assignments;
  server.setData(BATCH_ROUTE, { items: [] });
  server.setData(`PATCH /jobs/${jobId}`, {});
  return { server, sendJobBatch, jobId };
}

test("repeats a driver's job ID when another driver is added before the retry", async () => {
  const { server, sendJobBatch, jobId } = await sendUnansweredBatch();

  await sendJobBatch({ ...BATCH, assignments: [{ ...ASSIGNMENT, driverId: 'driver-2' }, ASSIGNMENT] });

  const jobIds = server.listRequests(BATCH_ROUTE)[1].body.assignments.map(({ id }) => id);
  expect(jobIds).toEqual([expect.not.stringMatching(jobId), jobId]);
});

test('sends no edit for a retry with the same input', async () => {
  const { server, sendJobBatch, jobId } = await sendUnansweredBatch();

  await sendJobBatch(BATCH);

  expect(server.listRequests(`PATCH /jobs/${jobId}`)).toEqual([]);
});

test('sends an edit for input that changed before the retry', async () => {
  const { server, sendJobBatch, jobId } = await sendUnansweredBatch();

  await sendJobBatch({ ...BATCH, cargo: 'Chrome ore' });

  expect(server.listRequests(`PATCH /jobs/${jobId}`)).toMatchObject([{ body: { cargo: 'Chrome ore' } }]);
});

describe('a driver who is removed before the retry', () => {
  const OTHER_DRIVER_BATCH = { ...BATCH, assignments: [{ ...ASSIGNMENT, driverId: 'driver-2' }] };

  test('has their stored job cancelled', async () => {
    const { server, sendJobBatch, jobId } = await sendUnansweredBatch();
    server.setHandler(`POST /jobs/${jobId}/status`, ({ body }) => ({ data: { id: jobId, status: body.to } }));

    const { cancelledJobs } = await sendJobBatch(OTHER_DRIVER_BATCH);

    expect(cancelledJobs).toEqual([{ id: jobId, status: 'cancelled' }]);
  });

  test('causes no error when their job was never stored', async () => {
    const { server, sendJobBatch, jobId } = await sendUnansweredBatch();
    server.setError(`POST /jobs/${jobId}/status`, 404, 'not_found');

    await expect(sendJobBatch(OTHER_DRIVER_BATCH)).resolves.toMatchObject({ cancelledJobs: [] });
  });

  test('gets a new job ID when added again after a cancellation with no response', async () => {
    const { server, sendJobBatch, jobId } = await sendUnansweredBatch();
    await expect(sendJobBatch(OTHER_DRIVER_BATCH)).rejects.toMatchObject({ code: 'unreachable' });

    await expect(sendJobBatch(BATCH)).rejects.toMatchObject({ code: 'unreachable' });

    expect(server.listRequests(BATCH_ROUTE)[2].body.assignments[0].id).not.toBe(jobId);
  });
});
