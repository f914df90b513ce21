import { expect, test } from 'vitest';
import { createJobFixture } from '../support/jobFixtures.js';
import { startPartialUpload } from '../support/partialUpload.js';
import { useDeployment } from '../support/useDeployment.js';

const deployment = useDeployment();

test('responds with 401 to an upload that ends after its user was deactivated', async () => {
  const server = await deployment.startProcess();
  const { admin, driver, job } = await createJobFixture(server);
  const { finishUpload } = await startPartialUpload(server, driver, {
    jobId: job.id,
    type: 'offloading_receipt',
  });

  await admin.client.post(`/users/${driver.id}/deactivate`).expect(200);

  expect(await finishUpload()).toBe(401);
});
