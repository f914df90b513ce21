import { expect, test } from 'vitest';
import { createOrganisationFixture } from '../support/accountFixtures.js';
import { createDocumentFixture } from '../support/documentFixtures.js';
import { addIssue } from '../support/issueFixtures.js';
import { createJobFixture } from '../support/jobFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

async function fetchWarnings(user, registrations) {
  const { body } = await user.client.get('/vehicle-warnings').query({ registrations }).expect(200);
  return body.items;
}

test("lists a vehicle's expired document under the requested spelling", async () => {
  const users = await createOrganisationFixture(server);
  await createDocumentFixture(users, 'company', {
    title: 'Roadworthy',
    vehicleReg: 'HB44LM MP',
    expiresOn: '2020-01-01',
  });
  await createDocumentFixture(users, 'company', { vehicleReg: 'HB44LM MP', expiresOn: '2099-01-01' });

  expect(await fetchWarnings(users.transporter, 'hb 44 lm mp,DK71PL')).toMatchObject([
    { type: 'expired_document', registration: 'hb 44 lm mp', documentTitle: 'Roadworthy' },
  ]);
});

test('lists a job in progress with its driver', async () => {
  const { admin, driver, job } = await createJobFixture(server, { status: 'at_loading' });

  expect(await fetchWarnings(admin, job.vehicleReg)).toMatchObject([
    { type: 'job_in_progress', jobRef: job.ref, driverId: driver.id },
  ]);
});

test.each([
  ['acknowledge', true],
  ['resolve', false],
])('after action "%s" on a breakdown, its warning is %s', async (action, isWarningExpected) => {
  const { transporter, driver, job } = await createJobFixture(server, { status: 'accepted' });
  const issue = await addIssue(driver, job, { category: 'breakdown' });
  await transporter.client
    .post(`/issues/${issue.id}/${action}`)
    .send(action === 'resolve' ? {} : undefined)
    .expect(200);

  const warnings = await fetchWarnings(transporter, job.vehicleReg);

  expect(warnings.some(({ type }) => type === 'breakdown')).toBe(isWarningExpected);
});
