import { createTestRuntime } from '../../../test/createTestRuntime';
import { createJobBatchSender } from '../jobBatchSender';

const BATCH_ROUTE = 'POST /job-batches';
const ASSIGNMENT = { driverId: 'driver-1', vehicleReg: 'KX42RT MP', trailerReg: null };
const BATCH = { cargo: 'Coal', assignments: [ASSIGNMENT] };

/** Sends BATCH once with no response. The server answers later attempts. */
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
