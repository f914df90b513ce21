import dayjs from 'dayjs';
import { describe, expect, test } from 'vitest';
import {
  createAdminFixture,
  createOrganisationFixture,
  createUserFixture,
} from '../support/accountFixtures.js';
import { buildFieldError } from '../support/fieldErrors.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();
const LAST_ADMIN = { status: 409, body: { code: 'last_admin' } };

function postDeletionRequest(user) {
  return user.client.post('/me/deletion-request');
}

test.each([
  ['hi', { status: 200, body: { language: 'hi' } }],
  ['fr', buildFieldError('language')],
])('answers a change of language to "%s" with %j', async (language, expectedResponse) => {
  const admin = await createAdminFixture(server);

  expect(await admin.client.patch('/me').send({ language })).toMatchObject(expectedResponse);
});

test.each([
  ['Asia/Kolkata', '2027-01-08', 330],
  ['Europe/London', '2027-01-08', 0],
  ['America/Chicago', '2027-01-08', -360],
  ['America/Chicago', '2027-07-08', -300],
])('gives the UTC offset of %s on %s as %i minutes', async (timeZone, date, expectedOffsetMinutes) => {
  server.dependencies.clock.setCurrentTime(new Date(date));
  const admin = await createAdminFixture(server, { timeZone });

  const { body } = await admin.client.get('/me');

  expect(body.utcOffsetMinutes).toBe(expectedOffsetMinutes);
});

describe('a deletion request', () => {
  test('shows staff a deletion time 14 days after the request', async () => {
    const { transporter, driver } = await createOrganisationFixture(server);
    await postDeletionRequest(driver).expect(200);

    const { body } = await transporter.client.get(`/users/${driver.id}`);

    expect(dayjs(body.deletionScheduledAt).diff(body.deletionRequestedAt, 'hour')).toBe(14 * 24);
  });

  test('keeps its date when it is repeated', async () => {
    const { driver } = await createOrganisationFixture(server);
    const { body: firstProfile } = await postDeletionRequest(driver).expect(200);
    server.dependencies.clock.setCurrentTime(dayjs().add(3, 'day'));

    const { body } = await postDeletionRequest(driver);

    expect(body.deletionScheduledAt).toBe(firstProfile.deletionScheduledAt);
  });

  test('can be withdrawn', async () => {
    const { driver } = await createOrganisationFixture(server);
    await postDeletionRequest(driver).expect(200);

    const { body } = await driver.client.delete('/me/deletion-request');

    expect(body).toMatchObject({ deletionRequestedAt: null, deletionScheduledAt: null });
  });

  test('is refused for the last admin', async () => {
    expect(await postDeletionRequest(await createAdminFixture(server))).toMatchObject(LAST_ADMIN);
  });

  test('is accepted from only one of two admins who send it concurrently', async () => {
    const firstAdmin = await createAdminFixture(server);
    const secondAdmin = await createUserFixture(server, firstAdmin, { role: 'admin' });

    const responses = await Promise.all([firstAdmin, secondAdmin].map(postDeletionRequest));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('from one admin prevents the deactivation of the other', async () => {
    const firstAdmin = await createAdminFixture(server);
    const secondAdmin = await createUserFixture(server, firstAdmin, { role: 'admin' });

    await postDeletionRequest(firstAdmin).expect(200);

    expect(await firstAdmin.client.post(`/users/${secondAdmin.id}/deactivate`)).toMatchObject(LAST_ADMIN);
  });
});
