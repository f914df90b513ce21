import { once } from 'node:events';
import http from 'node:http';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { enqueueTask } from '../../src/database/tasks.js';
import { createAdminFixture, createClient, requestCode } from '../support/accountFixtures.js';
import { createJobFixture } from '../support/jobFixtures.js';
import { buildPosition, fetchRoute, postPositions } from '../support/trackingFixtures.js';
import { useDeployment } from '../support/useDeployment.js';

const deployment = useDeployment();
const hungRouteProvider = http.createServer();
let server;

beforeAll(async () => {
  await once(hungRouteProvider.listen(0, '127.0.0.1'), 'listening');
  server = await deployment.startProcess({
    ROUTE_PROVIDER_URL: `http://127.0.0.1:${hungRouteProvider.address().port}`,
  });
  return () => hungRouteProvider.close().closeAllConnections();
});

beforeEach(() => {
  server.dependencies.smsGateway.isResponding = true;
});

function requestCodeFromHungGateway(phone) {
  server.dependencies.smsGateway.isResponding = false;
  return createClient(server).post('/auth/request-code').send({ phone });
}

test('responds with 503 when the SMS gateway hangs', async () => {
  const { phone } = await createAdminFixture(server);

  expect(await requestCodeFromHungGateway(phone)).toMatchObject({
    status: 503,
    body: { code: 'sms_unavailable', message: 'The SMS gateway did not respond' },
  });
});

test('keeps the previous code valid when the SMS gateway hangs', async () => {
  const { phone } = await createAdminFixture(server);
  const code = await requestCode(server, phone);
  await requestCodeFromHungGateway(phone).expect(503);

  const response = await createClient(server).post('/auth/verify').send({ phone, code });

  expect(response.status).toBe(200);
});

test('keeps tracking with an estimated route when the route provider hangs', async () => {
  const providerRequest = once(hungRouteProvider, 'request');
  const { driver, job } = await createJobFixture(server, { status: 'en_route_to_load' });
  await enqueueTask(server.dependencies.db, 'refreshRoutes', {});
  await providerRequest;

  await postPositions(driver, job, [buildPosition(server)]).expect(200);
  await server.waitForLogEntry('Cannot reach the route provider (ROUTE_PROVIDER_URL)');

  expect(await fetchRoute(driver, job)).toMatchObject({
    positionCount: 1,
    isRouteEstimated: true,
    etaAt: expect.any(String),
  });
});
