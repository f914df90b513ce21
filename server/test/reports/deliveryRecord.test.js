import PdfDocument from 'pdfkit';
import { afterEach, expect, test, vi } from 'vitest';
import { renderDeliveryRecord } from '../../src/exports/deliveryRecord.js';
import { createOrganisationFixture, createTransporterFixture } from '../support/accountFixtures.js';
import { createReassignedJobFixture, createTransferFixture } from '../support/assignmentFixtures.js';
import { addDelivery, postManualDelivery } from '../support/deliveryFixtures.js';
import { createJobFixture } from '../support/jobFixtures.js';
import { completeRoadTrip } from '../support/laneFixtures.js';
import { addBill, createReviewFixture } from '../support/reviewFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

afterEach(() => vi.restoreAllMocks());

function getRecord(user, job) {
  return user.client.get(`/jobs/${job.id}/delivery-record.pdf`);
}

/** Embedded fonts store glyph IDs, so the text is read on its way into pdfkit, which must run in this thread. */
async function fetchRecordTexts(user, job) {
  vi.spyOn(server.dependencies.pdfWorkers, 'renderPdf').mockImplementation((name, record) =>
    renderDeliveryRecord(record),
  );
  const textSpy = vi.spyOn(PdfDocument.prototype, 'text');
  await getRecord(user, job).expect(200).expect('Content-Type', 'application/pdf');
  return textSpy.mock.calls.map(([text]) => text);
}

async function createShortDeliveryFixture() {
  const users = await createOrganisationFixture(server);
  return {
    ...users,
    job: await addDelivery(server, users, { deliveredAt: '2025-03-05T22:30:00Z', deliveredWeightT: 33.2 }),
  };
}

test("states the figures of a delivery in the organisation's time zone", async () => {
  const { admin, job } = await createShortDeliveryFixture();

  expect(await fetchRecordTexts(admin, job)).toEqual(
    expect.arrayContaining([
      job.ref,
      'Dry Bulk Terminal',
      '33.20 t',
      '0.80 t',
      '6 Mar 2025, 00:30',
      'Time on site: 30 min',
    ]),
  );
});

test.each([
  ['transporter', true],
  ['driver', false],
])('shows the shortfall warning to a %s: %s', async (role, isShown) => {
  const fixture = await createShortDeliveryFixture();

  const texts = await fetchRecordTexts(fixture[role], fixture.job);

  expect(texts.some((text) => text.includes('0.5% below'))).toBe(isShown);
});

test('embeds each proof image', async () => {
  const { admin, job } = await createJobFixture(server, { status: 'delivered' });

  const { body } = await getRecord(admin, job);

  expect(body.toString('latin1').match(/\/Subtype \/Image/g)).toHaveLength(2);
});

test('embeds a Devanagari font for Hindi text', async () => {
  const { admin, job } = await createJobFixture(server, { cargo: 'लौह अयस्क (ग्रेड A)' });

  const { body } = await getRecord(admin, job).expect(200);

  expect(body.includes('Hind-SemiBold')).toBe(true);
});

test.each([
  ['Coal 🚚', 'Coal :truck:'],
  ['深圳', 'ShenZhen'],
  ['Carvão, Уголь', 'Carvão, Уголь'],
])('prints the cargo "%s" as "%s"', async (cargo, expectedText) => {
  const { admin, job } = await createJobFixture(server, { cargo });

  expect(await fetchRecordTexts(admin, job)).toContain(expectedText);
});

test("returns 404 for another transporter's job", async () => {
  const { admin, job } = await createJobFixture(server);
  const { transporter } = await createTransporterFixture(server, admin, 'Karoo Bulk');

  expect((await getRecord(transporter, job)).status).toBe(404);
});

test("lists the job's issues", async () => {
  const { admin, driver, job } = await createJobFixture(server);
  const issue = { category: 'road_closure', severity: 'high', text: 'The N2 is closed.' };
  await driver.client.post(`/jobs/${job.id}/issues`).send(issue).expect(201);

  expect(await fetchRecordTexts(admin, job)).toEqual(
    expect.arrayContaining(['Road closure · High', issue.text]),
  );
});

test('lists a change of vehicle with both registrations', async () => {
  const { admin, job } = await createReassignedJobFixture(server);

  expect(await fetchRecordTexts(admin, job)).toEqual(
    expect.arrayContaining(['Changes', 'Truck', 'KX42RT MP', 'JC80PW NW']),
  );
});

test('calls a manual delivery "Closed by office"', async () => {
  const { admin, job } = await createReviewFixture(server, { type: 'offloading_receipt' });
  await postManualDelivery(admin, job).expect(200);

  expect(await fetchRecordTexts(admin, job)).toEqual(
    expect.arrayContaining(['Closed by office', 'The phone was dead.']),
  );
});

test('has nothing of the previous transporter for the next one', async () => {
  const { driver, nextTransporter, job, transferJob } = await createTransferFixture(server);
  await addBill(driver, job);
  await transferJob();

  expect((await fetchRecordTexts(nextTransporter, job)).join()).not.toMatch(/Sipho|Ridgeway|KX42RT|LT09VB/);
});

test('states the totals and stops of the trip', async () => {
  const users = await createOrganisationFixture(server);
  const { job } = await completeRoadTrip(server, users, 45);

  expect(await fetchRecordTexts(users.admin, job)).toEqual(
    expect.arrayContaining(['106 km', '1 h 40 min', '45 min', 'Not a usual stop']),
  );
});
