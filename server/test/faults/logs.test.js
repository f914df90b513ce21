import { afterEach, expect, onTestFinished, test } from 'vitest';
import { createClient, generatePhone } from '../support/accountFixtures.js';
import { addIssue, postIssue } from '../support/issueFixtures.js';
import { createJobFixture, postProof, postStatus } from '../support/jobFixtures.js';
import { connectToThread } from '../support/messageFixtures.js';
import { buildPosition, postPositions } from '../support/trackingFixtures.js';
import { useDeployment } from '../support/useDeployment.js';

const LOCATION = { lat: -26.135791, lng: 28.246802 };

const deployment = useDeployment();
afterEach(deployment.killProcesses);

async function sendPersonalData(server, { transporter, driver, job }) {
  await connectToThread(server, driver, job);
  await postStatus(driver, job, 'accepted', LOCATION).expect(200);
  await postPositions(driver, job, [buildPosition(server, LOCATION)]).expect(200);
  await postProof(driver, job, LOCATION).expect(201);
  await addIssue(driver, job, LOCATION);
  await transporter.client.get('/users').query({ query: driver.phone }).expect(200);
  await transporter.client
    .get('/geocode')
    .query({ query: `${LOCATION.lat}, ${LOCATION.lng}` })
    .expect(200);
  await createClient(server).post('/auth/verify').type('json').send(`{"phone":${driver.phone}`).expect(400);
}

/** PostgreSQL quotes the failing row in its error, and the URL of an SMS request holds the number and the code. */
async function causeServerErrors(server, { transporter, driver, job }, invitedPhone) {
  const { db, smsGateway } = server.dependencies;
  await db.raw('alter table issues add check (false) not valid');
  await db.raw('alter table invitations add check (false) not valid');
  smsGateway.isResponding = false;
  onTestFinished(() => {
    smsGateway.isResponding = true;
  });

  await postIssue(driver, job, LOCATION).expect(500);
  await transporter.client
    .post('/invitations')
    .send({ phone: invitedPhone, name: 'Thabo', role: 'driver' })
    .expect(500);
  await createClient(server).post('/auth/request-code').send({ phone: driver.phone }).expect(503);
}

test('gives an error response the request ID of its log line', async () => {
  const server = await deployment.startProcess();

  const { headers } = await createClient(server).get('/vehicles').expect(401);
  await server.sendSignal('SIGTERM');

  const logLine = server.outputLines.find((line) => line.includes('/vehicles'));
  expect(headers['x-request-id']).toHaveLength(36);
  expect(logLine).toContain(headers['x-request-id']);
});

test('logs no token, code, phone number, coordinate or secret at level debug', async () => {
  const server = await deployment.startProcess({ LOG_LEVEL: 'debug' });
  const { job, ...users } = await createJobFixture(server);
  const invitedPhone = generatePhone();

  await sendPersonalData(server, { job, ...users });
  await causeServerErrors(server, { job, ...users }, invitedPhone);
  await server.sendSignal('SIGTERM');

  const log = server.outputLines.join('\n');
  const codes = server.dependencies.smsGateway
    .listMessages()
    .flatMap(({ text }) => text.match(/^\d{6}/) ?? []);
  const sensitiveValues = [
    ...Object.values(users).flatMap(({ token, phone }) => [token, phone.slice(-9)]),
    ...Object.values(LOCATION).map((coordinate) => String(coordinate).slice(0, -2)),
    invitedPhone.slice(-9),
    deployment.settings.AUTH_SECRET,
    new URL(deployment.settings.SMS_GATEWAY_URL).searchParams.get('password'),
  ];
  expect(log).toContain('violates check constraint');
  expect(sensitiveValues.filter((value) => log.includes(value))).toEqual([]);
  expect(log).not.toMatch(new RegExp(`\\b(${codes.join('|')})\\b`));
});
