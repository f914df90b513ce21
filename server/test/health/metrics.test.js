import { expect, test, vi } from 'vitest';
import { enqueueTask } from '../../src/database/tasks.js';
import { countSmsFailures } from '../../src/metrics.js';
import { createAdminFixture } from '../support/accountFixtures.js';
import { createJobFixture, fetchJob } from '../support/jobFixtures.js';
import { fetchMetrics } from '../support/metrics.js';
import { connectSocket } from '../support/sockets.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer({ METRICS_PORT: '0' });

test("labels a request's latency with its route, and not its path", async () => {
  const { driver, job } = await createJobFixture(server);

  await fetchJob(driver, job);

  expect(await fetchMetrics(server)).toContain(
    'haulnote_http_request_duration_seconds_count{method="GET",route="/jobs/:id",status="200"} 1',
  );
});

test('counts a failure of the SMS gateway', async () => {
  const smsGateway = { sendSms: vi.fn().mockRejectedValue(new Error('Refused')) };

  await expect(countSmsFailures(smsGateway, server.dependencies.metrics).sendSms({})).rejects.toThrow(
    'Refused',
  );

  expect(await fetchMetrics(server)).toContain('haulnote_sms_failures_total 1');
});

test('counts connected sockets', async () => {
  await connectSocket(server, await createAdminFixture(server));

  expect(await fetchMetrics(server)).toContain('haulnote_sockets 1');
});

test('counts the tasks that are due', async () => {
  await enqueueTask(server.dependencies.db, 'removePendingFiles', {});

  expect(await fetchMetrics(server)).toContain('haulnote_tasks{task="removePendingFiles",state="waiting"} 1');
});

test.each(['haulnote_database_connections{pool="request",state="used"}', 'nodejs_eventloop_lag_p99_seconds'])(
  'reports %s',
  async (series) => {
    expect(await fetchMetrics(server)).toContain(`\n${series} `);
  },
);

test("serves no metrics on the API's port", async () => {
  const admin = await createAdminFixture(server);

  expect((await admin.client.get('/metrics')).status).toBe(404);
});
