import { describe, expect, test } from 'vitest';
import {
  createAdminFixture,
  createInvitationFixture,
  createOrganisationFixture,
  createUserFixture,
  generatePhone,
  signInUser,
} from '../support/accountFixtures.js';
import { deleteAccount } from '../support/deletionFixtures.js';
import { addJob } from '../support/jobFixtures.js';
import { addMessage } from '../support/messageFixtures.js';
import { fetchAllPages } from '../support/pages.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

function patchPhone(staffUser, user, phone) {
  return staffUser.client.patch(`/users/${user.id}`).send({ phone });
}

describe('a change of phone', () => {
  test("ends the driver's sessions", async () => {
    const { transporter, driver } = await createOrganisationFixture(server);

    await patchPhone(transporter, driver, generatePhone()).expect(200);

    expect((await driver.client.get('/me')).status).toBe(401);
  });

  test('keeps the sessions when only the spelling differs', async () => {
    const { transporter, driver } = await createOrganisationFixture(server);

    await patchPhone(transporter, driver, driver.phone.replace('+27', '0')).expect(200);

    expect((await driver.client.get('/me')).status).toBe(200);
  });

  test('lets the new phone sign in to the same account', async () => {
    const { transporter, driver } = await createOrganisationFixture(server);
    const phone = generatePhone();

    await patchPhone(transporter, driver, phone).expect(200);

    expect((await signInUser(server, phone)).id).toBe(driver.id);
  });

  test('returns 409 for a phone that is in use', async () => {
    const { admin, transporter, driver } = await createOrganisationFixture(server);

    expect((await patchPhone(transporter, driver, admin.phone)).body.code).toBe('phone_in_use');
  });

  test('returns 403 for a staff user', async () => {
    const { admin, transporter } = await createOrganisationFixture(server);

    expect((await patchPhone(admin, transporter, generatePhone())).status).toBe(403);
  });

  test("leaves no invitation under the earlier phone after the driver's deletion", async () => {
    const { transporter, driver } = await createOrganisationFixture(server);
    const { body } = await patchPhone(transporter, driver, generatePhone()).expect(200);

    await deleteAccount(server, await signInUser(server, body.phone));

    expect(await server.dependencies.db('invitations').where({ phone: driver.phone })).toEqual([]);
  });
});

test.each([
  ['transporter', { role: 'driver', transporterName: 'Karoo Bulk' }],
  ['role', { role: 'transporter', transporterName: 'Ridgeway Haulage' }],
])("a deactivated driver's phone can be invited to another %s", async (description, membership) => {
  const { admin, driver } = await createOrganisationFixture(server);
  await admin.client.post(`/users/${driver.id}/deactivate`).expect(200);

  expect(await createUserFixture(server, admin, { phone: driver.phone, ...membership })).toMatchObject(
    membership,
  );
});

test('a deletion redacts a Devanagari name only as a whole word', async () => {
  const { transporter } = await createOrganisationFixture(server);
  const driver = await createUserFixture(server, transporter, { name: 'राम' });
  const job = await addJob({ transporter, driver });
  await addMessage(driver, job, { text: 'मैं राम। 500 किलोग्राम, रामू' });

  await deleteAccount(server, driver);

  expect(await fetchAllPages(transporter, `/jobs/${job.id}/messages`)).toMatchObject([
    { text: 'मैं …। 500 किलोग्राम, रामू' },
  ]);
});

test.each(['٠٨٢ ٥٥٥ ٠١٨١', '০৮২ ৫৫৫ ০১৮২', '\u202a082\u200b5550183\u202c'])(
  'an invitation reads phone %j as clean text',
  async (phone) => {
    const admin = await createAdminFixture(server);

    const invitation = await createInvitationFixture(admin, { phone, role: 'admin' });

    expect(invitation.phone).toMatch(/^\+2782555018\d$/);
  },
);

test.each([
  ['\u200eAb\u200bel\u200d Khoza', { name: 'Abel Khoza' }],
  ['\u200b\u200e', { code: 'validation_failed' }],
])('an invitation with name %j gives %j', async (name, expectedBody) => {
  const admin = await createAdminFixture(server);

  const { body } = await admin.client
    .post('/invitations')
    .send({ name, phone: generatePhone(), role: 'admin' });

  expect(body).toMatchObject(expectedBody);
});
