import { beforeAll, expect, test } from 'vitest';
import { buildFieldError } from '../support/fieldErrors.js';
import { createJobFixture } from '../support/jobFixtures.js';
import { buildPosition, postPositions } from '../support/trackingFixtures.js';
import { useDeployment } from '../support/useDeployment.js';
import { waitUntil } from '../support/waitUntil.js';

const ALLOWED_ORIGIN = 'https://app.example.com';

// Only a production process skips the general validator for a valid position request.
const deployment = useDeployment();
let server;
let fixture;

beforeAll(async () => {
  server = await deployment.startProcess({ CORS_ORIGINS: ALLOWED_ORIGIN });
  fixture = await createJobFixture(server, { status: 'accepted' });
});

test('stores a valid position', async () => {
  const { body } = await postPositions(fixture.driver, fixture.job, [buildPosition(server)]);

  expect(body.acceptedCount).toBe(1);
});

test.each([
  ['valid', {}],
  ['invalid', { lat: 'south' }],
])(
  'allows a configured origin to read the response to a position that is %s',
  async (description, fields) => {
    const request = postPositions(fixture.driver, fixture.job, [buildPosition(server, fields)]);

    const { headers } = await request.set('Origin', ALLOWED_ORIGIN);

    expect(headers['access-control-allow-origin']).toBe(ALLOWED_ORIGIN);
  },
);

test('names the invalid field of a position', async () => {
  const response = await postPositions(fixture.driver, fixture.job, [
    buildPosition(server, { lat: 'south' }),
  ]);

  expect(response).toMatchObject(buildFieldError('positions.0.lat'));
});

test('names an invalid job ID', async () => {
  const response = await postPositions(fixture.driver, { id: '42' }, [buildPosition(server)]);

  expect(response).toMatchObject(buildFieldError('id'));
});

test('logs a failed position request under its request ID', async () => {
  const { headers } = await postPositions(fixture.driver, fixture.job, []).expect(400);

  const logLine = await waitUntil(() =>
    server.outputLines.find((line) => line.includes(headers['x-request-id'])),
  );

  expect(JSON.parse(logLine).res).toEqual({ status: 400 });
});
