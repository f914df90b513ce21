import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { signInUser } from '../support/accountFixtures.js';
import { lockTable } from '../support/databaseFaults.js';
import { createJobFixture } from '../support/jobFixtures.js';
import { fetchMetrics } from '../support/metrics.js';
import { buildPosition, postPositions } from '../support/trackingFixtures.js';
import { useDeployment } from '../support/useDeployment.js';
import { waitUntil } from '../support/waitUntil.js';

const BACKLOG_POSITION_COUNT = 50;
// More than the backlogs that may run at once.
const PIPELINED_REQUEST_COUNT = 60;

const deployment = useDeployment();
let server;

beforeAll(async () => {
  server = await deployment.startProcess({ METRICS_PORT: '0' });
});

function buildBacklog() {
  return Array(BACKLOG_POSITION_COUNT).fill(buildPosition(server));
}

function postBacklog({ driver, job }) {
  return postPositions(driver, job, buildBacklog());
}

/** Writes PIPELINED_REQUEST_COUNT backlogs to one connection, without waiting for a response. Returns its socket. */
function pipelineBacklogs({ driver, job }) {
  const { hostname, port } = new URL(server.url);
  const body = JSON.stringify({ positions: buildBacklog() });
  const requestLines = [
    `POST /jobs/${job.id}/positions HTTP/1.1`,
    `Host: ${hostname}`,
    `Authorization: Bearer ${driver.token}`,
    'Content-Type: application/json',
    `Content-Length: ${body.length}`,
    '',
    body,
  ];
  const socket = net.connect(port, hostname);
  socket.write(requestLines.join('\r\n').repeat(PIPELINED_REQUEST_COUNT));
  onTestFinished(() => socket.destroy());
  return socket;
}

/**
 * Sends backlogs while no request can read its job, which holds them all in flight until `releaseLock`.
 * The job is not accepted yet, so the requests store nothing and cannot conflict.
 */
async function createFloodFixture(requestCount) {
  const fixture = await createJobFixture(server);
  const releaseLock = await lockTable(server, 'jobTracking', 'access exclusive');
  const responses = Array.from({ length: requestCount }, () => Promise.resolve(postBacklog(fixture)));
  onTestFinished(() => releaseLock().then(() => Promise.all(responses)));
  return { ...fixture, responses, releaseLock };
}

test('sheds surplus position requests with 503 and Retry-After', async () => {
  const { responses } = await createFloodFixture(100);

  expect(await Promise.race(responses)).toMatchObject({
    status: 503,
    headers: { 'retry-after': '5' },
    body: { code: 'overloaded' },
  });
});

test('sheds none of 64 position requests, however long they wait', async () => {
  const { responses, releaseLock } = await createFloodFixture(64);
  // The first response follows the lock timeout.
  await Promise.race(responses);

  await releaseLock();

  expect((await Promise.all(responses)).map(({ body }) => body.code)).not.toContain('overloaded');
});

test('signs a user in while position requests are shed', async () => {
  const { admin, responses } = await createFloodFixture(100);
  await Promise.race(responses);

  expect(await signInUser(server, admin.phone)).toMatchObject({ id: admin.id });
});

test('counts shed requests in the metrics', async () => {
  const { responses } = await createFloodFixture(100);
  await Promise.race(responses);

  expect(await fetchMetrics(server)).toMatch(/^haulnote_shed_requests_total [1-9]/m);
});

test('accepts a backlog while other phones have stalled in the middle of theirs', async () => {
  const { driver, job } = await createJobFixture(server, { status: 'accepted' });
  for (let index = 0; index < 20; index += 1) {
    const request = http.request(`${server.url}/jobs/${job.id}/positions`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${driver.token}`,
        'Content-Type': 'application/json',
        'Content-Length': 9000,
      },
    });
    // `destroy` emits ECONNRESET.
    request.on('error', () => {}).write('{"positions":[');
    onTestFinished(() => request.destroy());
  }

  expect((await postBacklog({ driver, job })).status).toBe(200);
});

test('responds to each pipelined request', async () => {
  const socket = pipelineBacklogs(await createJobFixture(server));
  let responseText = '';
  socket.on('data', (chunk) => (responseText += chunk));
  const listStatuses = () => responseText.match(/HTTP\/1\.1 \d+/g) ?? [];

  await waitUntil(() => listStatuses().length === PIPELINED_REQUEST_COUNT);

  expect(new Set(listStatuses())).toEqual(new Set(['HTTP/1.1 200']));
});

test('accepts a backlog after a client has disconnected from its pipelined requests', async () => {
  const fixture = await createJobFixture(server);
  const releaseLock = await lockTable(server, 'jobTracking', 'access exclusive');
  await once(pipelineBacklogs(fixture).end().resume(), 'close');
  await releaseLock();

  expect((await postBacklog(fixture)).status).toBe(200);
});
