import http from 'node:http';
import net from 'node:net';
import { text } from 'node:stream/consumers';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startListening } from '../../src/httpServer.js';
import { createAdminFixture, createClient, generatePhone, signInUser } from '../support/accountFixtures.js';
import { buildFieldError } from '../support/fieldErrors.js';
import { postIssue } from '../support/issueFixtures.js';
import { createJobFixture, postProof, postStatus } from '../support/jobFixtures.js';
import { postMessage } from '../support/messageFixtures.js';
import { connectSocket } from '../support/sockets.js';
import { buildPosition, postPositions } from '../support/trackingFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const MAX_REQUEST_COUNT = 5;
const MAX_FAILURE_COUNT = 3;
const RETRY_HEADERS = { 'retry-after': expect.stringMatching(/^\d+$/) };
const RATE_LIMITED = { status: 429, headers: RETRY_HEADERS, body: { code: 'rate_limited' } };

const server = useTestServer({
  USER_REQUESTS_PER_MINUTE: String(MAX_REQUEST_COUNT),
  SIGN_IN_FAILURES_PER_MINUTE: String(MAX_FAILURE_COUNT),
  TRUST_PROXY: '1',
  LOG_LEVEL: 'silent',
});

function repeatRequest(count, sendRequest) {
  return Promise.all(Array.from({ length: count }, sendRequest));
}

describe('a user at the rate limit', () => {
  async function createLimitedDriverFixture() {
    const fixture = await createJobFixture(server);
    await repeatRequest(MAX_REQUEST_COUNT, () => fixture.driver.client.get('/me').expect(200));
    return fixture;
  }

  test('gets 429 for a read', async () => {
    const { driver } = await createLimitedDriverFixture();

    expect(await driver.client.get('/jobs')).toMatchObject(RATE_LIMITED);
  });

  test.each([
    ['a step', (driver, job) => postStatus(driver, job, 'accepted')],
    ['a proof', postProof],
    ['an issue', postIssue],
    ['a message', postMessage],
    ['a position', (driver, job) => postPositions(driver, job, [buildPosition(server)])],
  ])('gets 503 for %s', async (description, sendRequest) => {
    const { driver, job } = await createLimitedDriverFixture();

    const response = await sendRequest(driver, job);

    expect(response).toMatchObject({ status: 503, headers: RETRY_HEADERS, body: { code: 'overloaded' } });
  });

  test('does not affect another user at the same address', async () => {
    const { admin } = await createLimitedDriverFixture();

    expect(await admin.client.get('/jobs')).toMatchObject({ status: 200 });
  });

  test('gets an error acknowledgement for a socket event', async () => {
    const { driver, job } = await createJobFixture(server);
    const socket = await connectSocket(server, driver);
    const joinRoom = () => socket.emitWithAck('job:join', { jobId: job.id });
    await repeatRequest(MAX_REQUEST_COUNT, joinRoom);

    expect(await joinRoom()).toMatchObject({ error: { code: 'overloaded' } });
  });
});

describe('sign-in', () => {
  function requestUnknownCode(address) {
    return createClient(server)
      .post('/auth/request-code')
      .set('X-Forwarded-For', address)
      .send({ phone: generatePhone() });
  }

  test('refuses an address after too many failures', async () => {
    await repeatRequest(MAX_FAILURE_COUNT, () => requestUnknownCode('192.0.2.1').expect(403));

    expect(await requestUnknownCode('192.0.2.1')).toMatchObject(RATE_LIMITED);
  });

  test('counts the failures of each address separately', async () => {
    await repeatRequest(MAX_FAILURE_COUNT, () => requestUnknownCode('192.0.2.2').expect(403));

    expect(await requestUnknownCode('192.0.2.3')).toMatchObject({ status: 403 });
  });

  test('does not count successful requests', async () => {
    const [admin] = await repeatRequest(MAX_FAILURE_COUNT, () => createAdminFixture(server));

    expect(await signInUser(server, admin.phone)).toHaveProperty('token');
  });
});

describe('request size', () => {
  test('names a multipart field that exceeds its limit', async () => {
    const { driver, job } = await createJobFixture(server);

    expect(await postProof(driver, job, { note: 'a'.repeat(20_000) })).toMatchObject(buildFieldError('note'));
  });

  test('refuses a JSON body over 256 KB', async () => {
    const { driver, job } = await createJobFixture(server);

    const response = await postMessage(driver, job, { text: 'a'.repeat(256 * 1024) });

    expect(response).toMatchObject({ status: 413, body: { code: 'body_too_large' } });
  });

  test('refuses JSON that is nested 50,000 levels deep', async () => {
    const { driver, job } = await createJobFixture(server);
    const nestedArrays = '['.repeat(50_000) + ']'.repeat(50_000);
    const body = `{"positions":[{"lat":1,"lng":1,"at":"","extra":${nestedArrays}}]}`;

    const response = await driver.client.post(`/jobs/${job.id}/positions`).type('json').send(body);

    expect(response).toMatchObject({ status: 400, body: { code: 'validation_failed' } });
  });
});

describe('a request that never completes', () => {
  /** Resolves with everything that the server sends before it closes the connection. */
  async function sendRawRequest(rawRequest, timeouts) {
    const httpServer = http.createServer({ connectionsCheckingInterval: 10 });
    await startListening(httpServer, { host: '127.0.0.1', port: 0 });
    onTestFinished(() => httpServer.close());
    Object.assign(httpServer, timeouts);

    const socket = net.connect(httpServer.address().port, '127.0.0.1');
    socket.write(rawRequest);
    return text(socket);
  }

  test('is closed without a 408 at the timeout', async () => {
    const partialRequest = 'POST /proofs HTTP/1.1\r\nHost: localhost\r\nContent-Length: 100\r\n\r\npartial';

    expect(await sendRawRequest(partialRequest, { headersTimeout: 500, requestTimeout: 500 })).toBe('');
  });

  test('gets 400 when it is not HTTP', async () => {
    expect(await sendRawRequest('not HTTP\r\n\r\n')).toMatch(/^HTTP\/1.1 400/);
  });
});
