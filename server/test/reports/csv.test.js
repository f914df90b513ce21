import { once } from 'node:events';
import http from 'node:http';
import { expect, test } from 'vitest';
import {
  createAdminFixture,
  createOrganisationFixture,
  createTransporterFixture,
} from '../support/accountFixtures.js';
import { addDelivery } from '../support/deliveryFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const CSV_PATH = '/reports/deliveries.csv?startDate=2025-03-01&endDate=2025-03-31';

const server = useTestServer();

async function createDeliveryFixture(fields) {
  const users = await createOrganisationFixture(server);
  return {
    ...users,
    job: await addDelivery(server, users, { deliveredAt: '2025-03-05T22:30:00Z', ...fields }),
  };
}

async function fetchDataRows(user) {
  const { text } = await user.client.get(CSV_PATH).expect(200);
  return text.split('\r\n').slice(1, -1);
}

async function copyJob(job, copyCount) {
  const columns = `org_id, transporter_id, driver_id, cargo, planned_weight_t, vehicle_reg, loading, offloading,
    pickup_at, status, status_changed_at, created_at, updated_at`;
  await server.dependencies.db.raw(
    `insert into jobs (id, ref, ${columns})
     select gen_random_uuid(), 'J-' || (100000 + copy_number), ${columns}
     from jobs, generate_series(1, ?) as copy_number where jobs.id = ?`,
    [copyCount, job.id],
  );
}

test('writes a job as one row in local time', async () => {
  const { admin } = await createDeliveryFixture({ cargo: 'कोयला, "A"', deliveredWeightT: 33.75 });

  expect(await fetchDataRows(admin)).toEqual([
    'J-000001,2025-03-06 00:30,Ridgeway Haulage,Sipho Mahlangu,KX42RT MP,,"कोयला, ""A""",' +
      '"Highveld Colliery, Gate 3",eMalahleni,Dry Bulk Terminal,Richards Bay,2025-03-05 18:30,' +
      '34,34,33.75,0.25,Yes,30,60,No,No,,,,No,,,,',
  ]);
});

test('leaves a missing delivered weight empty', async () => {
  const { admin } = await createDeliveryFixture({ deliveredWeightT: null });

  expect((await fetchDataRows(admin))[0]).toContain(',34,34,,,Yes,');
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])('escapes the formula %s', async (cargo) => {
  const { admin } = await createDeliveryFixture({ cargo });

  expect((await fetchDataRows(admin))[0]).toContain(`,'${cargo},`);
});

test('escapes a formula that follows a semicolon', async () => {
  const { admin } = await createDeliveryFixture({ cargo: 'Coal;=1+1' });

  expect((await fetchDataRows(admin))[0]).toContain(`,"Coal;'=1+1",`);
});

test('starts an empty export with a byte order mark before the header', async () => {
  const admin = await createAdminFixture(server);

  const { text } = await admin.client.get(CSV_PATH).expect('Content-Type', 'text/csv; charset=utf-8');

  expect(text).toMatch(/^\uFEFFReference,.*\r\n$/);
});

test("omits another transporter's jobs", async () => {
  const { admin } = await createDeliveryFixture();
  const { transporter } = await createTransporterFixture(server, admin, 'Karoo Bulk');

  expect(await fetchDataRows(transporter)).toEqual([]);
});

test('writes each of 2,500 jobs with equal delivery times once', async () => {
  const { admin, job } = await createDeliveryFixture();
  await copyJob(job, 2499);

  const rows = await fetchDataRows(admin);

  expect([rows.length, new Set(rows).size]).toEqual([2500, 2500]);
});

test('holds no database connection after the client aborts', async () => {
  const { admin, job } = await createDeliveryFixture();
  await copyJob(job, 5000);
  const request = http.get(server.url + CSV_PATH, { headers: { Authorization: `Bearer ${admin.token}` } });
  const [response] = await once(request, 'response');

  response.destroy();

  expect(response.statusCode).toBe(200);
  await expect
    .poll(() => server.dependencies.longRunningDb.client.pool.numUsed(), { timeout: 10_000 })
    .toBe(0);
});
