import { expect, test } from 'vitest';
import { createTransporterFixture } from '../support/accountFixtures.js';
import { addJob, buildSite, createJobFixture } from '../support/jobFixtures.js';
import { addBill, fetchProof, postReview, REJECTION } from '../support/reviewFixtures.js';
import { MINUTE_MS } from '../support/trackingFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const DAY_MS = 24 * 60 * MINUTE_MS;

const server = useTestServer();

/** Two jobs, each with a bill of ticket WB-0048213, spelt differently. */
async function createDuplicateFixture({ jobFields, proofFields } = {}) {
  const fixture = await createJobFixture(server);
  const proof = await addBill(fixture.driver, fixture.job, { ticketNo: 'WB-0048213' });
  const otherJob = await addJob(fixture, jobFields);
  await addBill(fixture.driver, otherJob, { ticketNo: 'wb 48213', ...proofFields });
  return { ...fixture, proof, otherJob };
}

async function fetchFlags(user) {
  const { body } = await user.client.get('/jobs').expect(200);
  return body.items.map((job) => job.hasDuplicateTicket);
}

test.each([
  ['at the same site', {}, true],
  ['1.9 km apart', { jobFields: { loading: buildSite({ lat: -25.887 }) } }, true],
  ['2.1 km apart', { jobFields: { loading: buildSite({ lng: 29.251 }) } }, false],
  ['on another type of proof', { proofFields: { type: 'offloading_receipt' } }, false],
])("the same number %s sets both jobs' flags correctly", async (description, options, isFlagged) => {
  const { admin } = await createDuplicateFixture(options);

  expect(await fetchFlags(admin)).toEqual([isFlagged, isFlagged]);
});

test('two pages of one job are no duplicate', async () => {
  const { admin, driver, job } = await createJobFixture(server);

  await Promise.all([1, 2].map(() => addBill(driver, job, { ticketNo: '48213' })));

  expect(await fetchFlags(admin)).toEqual([false]);
});

test('a number that returns after 90 days is no duplicate', async () => {
  const fixture = await createJobFixture(server);
  await addBill(fixture.driver, fixture.job, {
    ticketNo: '48213',
    at: new Date(Date.now() - 20 * DAY_MS).toISOString(),
  });
  server.dependencies.clock.advanceTime(71 * DAY_MS);

  await addBill(fixture.driver, await addJob(fixture), { ticketNo: '48213' });

  expect(await fetchFlags(fixture.admin)).toEqual([false, false]);
});

test.each([
  ['a rejection', REJECTION],
  ['a corrected number', { ticketNo: '48214' }],
  ['clearing the flag', { isDuplicateTicketCleared: true }],
])('%s removes the flag from both jobs', async (description, reviewFields) => {
  const { admin, proof } = await createDuplicateFixture();

  await postReview(admin, proof, reviewFields).expect(200);

  expect(await fetchFlags(admin)).toEqual([false, false]);
});

test('a third use flags a cleared ticket again', async () => {
  const fixture = await createDuplicateFixture();
  await postReview(fixture.admin, fixture.proof, { isDuplicateTicketCleared: true }).expect(200);

  await addBill(fixture.driver, await addJob(fixture), { ticketNo: 'WB48213' });

  expect(await fetchFlags(fixture.admin)).toEqual([true, true, true]);
});

test('names the other job', async () => {
  const { transporter, proof, otherJob } = await createDuplicateFixture();

  expect((await fetchProof(transporter, proof)).duplicateTicketJobRef).toBe(otherJob.ref);
});

test("does not name another transporter's job", async () => {
  const { admin, transporter, driver, job } = await createJobFixture(server);
  const otherFixture = await createTransporterFixture(server, admin, 'Karoo Bulk');
  await addBill(otherFixture.driver, await addJob(otherFixture), { ticketNo: '48213' });

  const proof = await addBill(driver, job, { ticketNo: '48213' });

  expect(await fetchProof(transporter, proof)).toMatchObject({
    hasDuplicateTicket: true,
    duplicateTicketJobId: null,
    duplicateTicketJobRef: null,
  });
});

test.each(['WB-0048213', 'wb48213', '48213'])('the search "%s" finds both jobs', async (query) => {
  const { admin } = await createDuplicateFixture();

  const { body } = await admin.client.get('/jobs').query({ query });

  expect(body.items).toHaveLength(2);
});
