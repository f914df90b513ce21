import { PHOTO_FILE } from '../../../../test/builders';
import { createOfflineFixture, reconnectRuntime } from '../../../../test/queueFixtures';

test.each([
  ['POST /proofs', { kind: 'proof', payload: { type: 'other' }, sourceFile: PHOTO_FILE }],
  ['POST /jobs/job-1/issues', { kind: 'issue', payload: { category: 'delay', severity: 'low' } }],
  ['POST /jobs/job-1/messages', { kind: 'message', payload: { text: 'Call me' } }],
  ['POST /media', { kind: 'message', payload: { text: '' }, sourceFile: PHOTO_FILE }],
])('%s names the transporter that the job had when the write was queued', async (route, write) => {
  const { runtime, job } = await createOfflineFixture({ id: 'job-1', transporterId: 'transporter-1' });
  await runtime.offlineQueue.enqueueWrite({ ...write, job });

  await reconnectRuntime(runtime, [{ ...job, transporterId: 'transporter-2' }]);

  expect(runtime.server.listRequests(route)[0].body.transporterId).toBe('transporter-1');
});
