import { afterEach, describe, expect, test } from 'vitest';
import { advanceJob, buildSite, postStatus } from '../support/jobFixtures.js';
import { addOrderJob, createOrderFixture } from '../support/orderFixtures.js';
import { addReceipt, postReview } from '../support/reviewFixtures.js';
import { createTrackedJobFixture, MINUTE_MS } from '../support/trackingFixtures.js';
import {
  createSharedJobFixture,
  fetchPageText,
  requestPage,
  shareJob,
} from '../support/trackingLinkFixtures.js';
import { useDeployment } from '../support/useDeployment.js';
import { useTestServer } from '../support/useTestServer.js';

const NEAR_ERMELO = { lat: -26.4812, lng: 29.9634 };

const server = useTestServer({ TRUST_PROXY: '1' });

test("shows no user's name or number, and no internal text", async () => {
  const loading = buildSite({ contactPhone: '+27825550142', instructions: 'Ask for Johan' });
  const { job, path, ...users } = await createSharedJobFixture(server, { status: 'delivered', loading });
  const receipt = await addReceipt(users.driver, job, { receivedBy: 'N. Zulu', note: 'Wet load' });
  await postReview(users.admin, receipt).expect(200);

  const { text } = await requestPage(server, path).expect(200);

  const userTexts = Object.values(users).flatMap(({ name, phone }) => [...name.split(' '), phone.slice(-7)]);
  const privateTexts = [...userTexts, '5550142', 'Johan', 'N. Zulu', 'Wet load', 'Ridgeway', job.id];
  expect(privateTexts.filter((privateText) => text.includes(privateText))).toEqual([]);
});

test("shows no rate of the job's order", async () => {
  const fixture = await createOrderFixture(server, { ratePerT: '417' });
  const path = await shareJob(fixture.admin, await addOrderJob(fixture));

  expect(await fetchPageText(server, path)).not.toContain('417');
});

test('hides the position before loading', async () => {
  const { admin, job } = await createTrackedJobFixture(server, [NEAR_ERMELO]);

  expect(await fetchPageText(server, await shareJob(admin, job))).not.toContain('Near');
});

test('hides a position that was already stale at loading', async () => {
  const { admin, driver, job } = await createTrackedJobFixture(server, [NEAR_ERMELO]);
  server.dependencies.clock.advanceTime(60 * MINUTE_MS);

  await advanceJob(driver, job, 'loaded');

  expect(await fetchPageText(server, await shareJob(admin, job))).not.toContain('Near');
});

test('hides a position away from the offloading site after the arrival', async () => {
  const { admin, job } = await createTrackedJobFixture(server, [NEAR_ERMELO], { status: 'at_offloading' });

  expect(await fetchPageText(server, await shareJob(admin, job))).not.toContain('Near');
});

test('shows a position at the offloading site after the arrival', async () => {
  const { admin, job } = await createTrackedJobFixture(server, [NEAR_ERMELO], {
    status: 'at_offloading',
    offloading: buildSite(NEAR_ERMELO),
  });

  expect(await fetchPageText(server, await shareJob(admin, job))).toContain('Near Ermelo');
});

test('hides the position after a cancellation', async () => {
  const { admin, job } = await createTrackedJobFixture(server, [NEAR_ERMELO], { status: 'loaded' });

  await postStatus(admin, job, 'cancelled').expect(200);

  expect(await fetchPageText(server, await shareJob(admin, job))).not.toContain('Near');
});

test("escapes users' text", async () => {
  const markup = '"></title><script>alert(1)</script>';
  const { path } = await createSharedJobFixture(server, {
    cargo: markup,
    loading: buildSite({ name: markup, town: markup }),
  });

  const { text } = await requestPage(server, path).expect(200);

  expect(text).toContain('&lt;script&gt;');
  expect(text).not.toContain('<script');
});

test('refers to no other host', async () => {
  const { path } = await createSharedJobFixture(server);

  const { text } = await requestPage(server, path).expect(200);

  expect(text).not.toMatch(/https?:|="\/\//);
});

test('forbids indexing, caching and referrers', async () => {
  const { path } = await createSharedJobFixture(server);

  const { headers } = await requestPage(server, path);

  expect(headers).toMatchObject({
    'x-robots-tag': 'noindex, nofollow',
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
  });
});

test('limits each address to 120 requests a minute', async () => {
  const requestFrom = (address) => requestPage(server, '/track/guess').set('X-Forwarded-For', address);
  for (let index = 0; index < 120; index += 1) await requestFrom('192.0.2.1').expect(404);

  expect((await requestFrom('192.0.2.1')).status).toBe(429);
  expect((await requestFrom('192.0.2.2')).status).toBe(404);
});

describe('the log', () => {
  const deployment = useDeployment();
  afterEach(deployment.killProcesses);

  test('holds no token at level debug', async () => {
    const serverProcess = await deployment.startProcess({ LOG_LEVEL: 'debug' });
    const { path } = await createSharedJobFixture(serverProcess);

    for (const variant of [path, `${path}/receipt`, `${path}%E0`, `/${path}`, path.toUpperCase()]) {
      await requestPage(serverProcess, variant);
    }
    await serverProcess.dependencies.db.raw('alter table tracking_links rename token_hash to missing_column');
    await requestPage(serverProcess, path).expect(500);
    await serverProcess.sendSignal('SIGTERM');

    const log = serverProcess.outputLines.join('\n').toLowerCase();
    expect(log).toContain('/track/{token}');
    expect(log).not.toContain(path.split('/').at(-1));
  });
});
