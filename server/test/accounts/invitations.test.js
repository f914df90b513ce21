import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  createAdminFixture,
  createInvitationFixture,
  createOrganisationFixture,
  createTransporterFixture,
  generatePhone,
  signInUser,
} from '../support/accountFixtures.js';
import { buildFieldError } from '../support/fieldErrors.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();
const PHONE_IN_USE = { status: 409, body: { code: 'phone_in_use' } };

function postInvitation(inviter, fields) {
  return inviter.client
    .post('/invitations')
    .send({ name: 'Thabo Nkosi', phone: generatePhone(), role: 'driver', ...fields });
}

describe('inviting', () => {
  test("reads a national number in the organisation's country", async () => {
    const { transporter } = await createOrganisationFixture(server);
    await postInvitation(transporter, { phone: '082 123 4567', name: '  Thabo   Nkosi ' }).expect(201);

    const driver = await signInUser(server, '+27821234567');

    expect(driver).toMatchObject({
      name: 'Thabo Nkosi',
      role: 'driver',
      transporterId: transporter.transporterId,
    });
  });

  test('joins the existing transporter whose name differs only in case and spacing', async () => {
    const { admin, transporter } = await createOrganisationFixture(server);

    const { body } = await postInvitation(admin, {
      role: 'transporter',
      transporterName: ' ridgeway  HAULAGE',
    });

    expect(body).toMatchObject({
      transporterId: transporter.transporterId,
      transporterName: 'Ridgeway Haulage',
    });
  });

  test.each(['admin', 'transporter'])('returns 403 when a transporter invites role "%s"', async (role) => {
    const { transporter } = await createOrganisationFixture(server);

    expect(await postInvitation(transporter, { role })).toMatchObject({ status: 403 });
  });

  test('returns 404 when a transporter invites to another transporter', async () => {
    const { admin, transporter } = await createOrganisationFixture(server);
    const {
      driver: { transporterId },
    } = await createTransporterFixture(server, admin, 'Karoo Bulk');

    expect(await postInvitation(transporter, { transporterId })).toMatchObject({ status: 404 });
  });

  test('stores one invitation for concurrent requests with the same id', async () => {
    const admin = await createAdminFixture(server);
    const fields = { id: randomUUID(), phone: generatePhone(), role: 'admin' };

    await Promise.all([1, 2, 3].map(() => postInvitation(admin, fields).expect(201)));

    expect((await admin.client.get('/invitations')).body.items).toMatchObject([fields]);
  });

  test('accepts one of several concurrent invitations for the same phone', async () => {
    const admin = await createAdminFixture(server);
    const fields = { phone: generatePhone(), role: 'admin' };

    const responses = await Promise.all([1, 2, 3].map(() => postInvitation(admin, fields)));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  });

  test('returns 409 for the phone of an active user', async () => {
    const { transporter, driver } = await createOrganisationFixture(server);

    expect(await postInvitation(transporter, { phone: driver.phone })).toMatchObject(PHONE_IN_USE);
  });

  test("returns 409 for the phone of the transporter's deactivated driver", async () => {
    const { transporter, driver } = await createOrganisationFixture(server);
    await transporter.client.post(`/users/${driver.id}/deactivate`).expect(200);

    expect(await postInvitation(transporter, { phone: driver.phone })).toMatchObject(PHONE_IN_USE);
  });

  test.each([
    ['phone', { phone: '082 1' }],
    ['phone', { phone: '082 123 4567 890' }],
    ['phone', { phone: 821234567 }],
    ['name', { name: '   ' }],
    ['name', { name: 'a'.repeat(121) }],
    ['name', { name: 'Thabo\0' }],
    ['role', { role: 'owner' }],
    ['transporterId', { transporterId: 'not-a-uuid' }],
    ['transporterId', {}],
  ])('names "%s" for the invalid input %j', async (path, fields) => {
    const admin = await createAdminFixture(server);

    expect(await postInvitation(admin, fields)).toMatchObject(buildFieldError(path));
  });
});

describe('revoking', () => {
  test('removes the invitation from the list', async () => {
    const admin = await createAdminFixture(server);
    const { id } = await createInvitationFixture(admin, { role: 'admin' });

    await admin.client.post(`/invitations/${id}/revoke`).expect(200);

    expect((await admin.client.get('/invitations')).body.items).toEqual([]);
  });

  test('releases the phone for another invitation', async () => {
    const admin = await createAdminFixture(server);
    const { id, phone } = await createInvitationFixture(admin, { role: 'admin' });

    await admin.client.post(`/invitations/${id}/revoke`).expect(200);

    expect(await postInvitation(admin, { phone, role: 'admin' })).toMatchObject({ status: 201 });
  });

  test('succeeds for each of several concurrent requests', async () => {
    const admin = await createAdminFixture(server);
    const { id } = await createInvitationFixture(admin, { role: 'admin' });

    const responses = await Promise.all([1, 2, 3].map(() => admin.client.post(`/invitations/${id}/revoke`)));

    expect(responses.map(({ body }) => body.status)).toEqual(['revoked', 'revoked', 'revoked']);
  });

  test('returns 409 for an accepted invitation', async () => {
    const admin = await createAdminFixture(server);
    const { id, phone } = await createInvitationFixture(admin, { role: 'admin' });
    await signInUser(server, phone);

    const response = await admin.client.post(`/invitations/${id}/revoke`);

    expect(response).toMatchObject({ status: 409, body: { code: 'invitation_accepted' } });
  });
});

test.each(['082 123 456', '072 123 456', '082 123 45678', '+91 98765 4321'])(
  'refuses %s, which has a digit too few or too many',
  async (phone) => {
    const admin = await createAdminFixture(server);

    const response = await admin.client.post('/invitations').send({ phone, name: 'Thabo', role: 'admin' });

    expect(response).toMatchObject(buildFieldError('phone'));
  },
);
