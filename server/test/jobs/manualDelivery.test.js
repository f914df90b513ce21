import { describe, expect, test } from 'vitest';
import { CURRENT_PERIOD, fetchCurrentReport, postManualDelivery } from '../support/deliveryFixtures.js';
import { buildFieldError } from '../support/fieldErrors.js';
import { createJobFixture, postStatus } from '../support/jobFixtures.js';
import { fetchNotificationTitles } from '../support/notificationFixtures.js';
import { addReceipt } from '../support/reviewFixtures.js';
import { getServerTime } from '../support/trackingFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

/** A loaded job whose receipt staff have added from paper. */
async function createPaperFixture() {
  const fixture = await createJobFixture(server, { status: 'loaded' });
  await addReceipt(fixture.transporter, fixture.job, {
    weightT: 33.9,
    ticketNo: '0048213',
    receivedBy: 'N. Zulu',
  });
  return fixture;
}

/** A cancelled job whose receipt arrived afterwards. */
async function createCrossedFixture() {
  const fixture = await createJobFixture(server, { status: 'at_offloading' });
  await postStatus(fixture.transporter, fixture.job, 'cancelled').expect(200);
  await addReceipt(fixture.driver, fixture.job);
  return fixture;
}

test('ends an open job with status "cancelled"', async () => {
  const { admin, job } = await createPaperFixture();

  const { body } = await postManualDelivery(admin, job);

  expect(body).toMatchObject({
    status: 'cancelled',
    isManuallyDelivered: true,
    deliveredAt: job.createdAt,
    manualDeliveryByName: admin.name,
  });
});

test('counts the load once when two requests run concurrently', async () => {
  const { admin, job } = await createPaperFixture();

  await Promise.all([1, 2].map(() => postManualDelivery(admin, job).expect(200)));

  expect(await fetchCurrentReport(admin)).toMatchObject({ jobCount: 1, deliveredWeightT: 33.9 });
});

test('tells the driver "Closed by office"', async () => {
  const { admin, driver, job } = await createPaperFixture();

  await postManualDelivery(admin, job).expect(200);

  expect(await fetchNotificationTitles(driver)).toEqual(['Closed by office', 'New job for you']);
});

test('exports the load with its ticket', async () => {
  const { admin, job } = await createPaperFixture();
  await postManualDelivery(admin, job).expect(200);

  const { text } = await admin.client.get('/reports/deliveries.csv').query(CURRENT_PERIOD);

  expect(text).toContain(',,0048213,N. Zulu,Yes');
});

test('a withdrawal removes the load from the report', async () => {
  const { admin, job } = await createPaperFixture();
  await postManualDelivery(admin, job).expect(200);

  await admin.client.delete(`/jobs/${job.id}/manual-delivery`).expect(200);

  expect(await fetchCurrentReport(admin)).toMatchObject({ jobCount: 0, cancelledWithReceiptCount: 1 });
});

test.each([
  ['at_loading', 'proof_required'],
  ['loaded', 'proof_required'],
  ['delivered', 'job_delivered'],
])('refuses a job with only the proof of status "%s" with %s', async (status, expectedCode) => {
  const { admin, job } = await createJobFixture(server, { status });

  expect((await postManualDelivery(admin, job)).body.code).toBe(expectedCode);
});

test.each([60, -48 * 60])('refuses a time %i minutes from now', async (offsetMinutes) => {
  const { admin, job } = await createPaperFixture();

  const response = await postManualDelivery(admin, job, {
    deliveredAt: getServerTime(server, offsetMinutes),
  });

  expect(response).toMatchObject(buildFieldError('deliveredAt'));
});

describe('a receipt for a cancelled job', () => {
  test("notifies the transporter's staff", async () => {
    const { transporter } = await createCrossedFixture();

    expect(await fetchNotificationTitles(transporter)).toEqual(['Receipt for a cancelled job']);
  });

  test('lists the job in the group "cancelled_with_receipt"', async () => {
    const { admin, job } = await createCrossedFixture();

    const { body } = await admin.client
      .get('/reports/deliveries/jobs')
      .query({ ...CURRENT_PERIOD, group: 'cancelled_with_receipt' });

    expect(body.items).toMatchObject([{ id: job.id }]);
  });

  test('adds its tonnes after a manual delivery', async () => {
    const { admin, job } = await createCrossedFixture();

    await postManualDelivery(admin, job).expect(200);

    expect(await fetchCurrentReport(admin)).toMatchObject({
      deliveredWeightT: 34,
      cancelledWithReceiptCount: 0,
    });
  });
});
