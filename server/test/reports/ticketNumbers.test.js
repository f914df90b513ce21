import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { CURRENT_PERIOD } from '../support/deliveryFixtures.js';
import { createJobFixture } from '../support/jobFixtures.js';
import { addBill, addReceipt, postReview, REJECTION } from '../support/reviewFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

/** A delivered load with two weighings, and a receipt whose number is on a second page without a weight. */
async function createTicketFixture() {
  const fixture = await createJobFixture(server, { status: 'delivered' });
  const { driver, job } = fixture;
  const firstBill = await addBill(driver, job, { ticketNo: 'WB-7001' });
  await addBill(driver, job, { ticketNo: 'WB-7002' });
  await addReceipt(driver, job, { ticketNo: 'RB-8001', receivedBy: 'Nomsa', weightT: undefined });
  return { ...fixture, firstBill };
}

async function fetchCsvRow(user) {
  const { text } = await user.client.get('/reports/deliveries.csv').query(CURRENT_PERIOD).expect(200);
  return Papa.parse(text, { header: true }).data[0];
}

test.each(['WB-7001', 'wb 7002', '8001'])('the search "%s" finds the load', async (query) => {
  const { admin, job } = await createTicketFixture();

  const { body } = await admin.client.get('/jobs').query({ query, segment: 'completed' });

  expect(body.items).toMatchObject([{ id: job.id }]);
});

describe('the deliveries CSV', () => {
  test("has the counted proof's number as the ticket of its type", async () => {
    const { admin, firstBill } = await createTicketFixture();

    await postReview(admin, firstBill).expect(200);

    expect((await fetchCsvRow(admin))['Loading ticket']).toBe('WB-7001');
  });

  test.each([
    ['Offloading ticket', 'RB-8001'],
    ['Received by', 'Nomsa'],
  ])('takes "%s" from another page when the counted one has none', async (header, expectedValue) => {
    const { admin } = await createTicketFixture();

    expect((await fetchCsvRow(admin))[header]).toBe(expectedValue);
  });

  test('lists the remaining numbers as other tickets', async () => {
    const { admin, driver, job } = await createTicketFixture();

    await addReceipt(driver, job, { ticketNo: 'RB-8002' });

    expect((await fetchCsvRow(admin))['Other tickets']).toBe('WB-7001, RB-8001');
  });

  test('lists a number that is on two pages once', async () => {
    const { admin, driver, job } = await createTicketFixture();

    await addReceipt(driver, job, { ticketNo: 'rb 8001' });

    expect((await fetchCsvRow(admin))['Other tickets']).toBe('WB-7001');
  });

  test("omits a rejected proof's number", async () => {
    const { admin, firstBill } = await createTicketFixture();

    await postReview(admin, firstBill, REJECTION).expect(200);

    expect((await fetchCsvRow(admin))['Other tickets']).toBe('');
  });
});
