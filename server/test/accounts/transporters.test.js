import { expect, test } from 'vitest';
import { createAdminFixture, createInvitationFixture, generatePhone } from '../support/accountFixtures.js';
import { fetchAllPages } from '../support/pages.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

async function createInvitedTransporterFixture() {
  const admin = await createAdminFixture(server);
  const invitation = await createInvitationFixture(admin, {
    transporterName: 'Karoo Bulk',
    registrationNo: '2011/004512',
  });
  return { admin, invitation, path: `/transporters/${invitation.transporterId}` };
}

test.each([
  ['2011 004512', 201],
  ['2019/777000', 409],
])(
  'an invitation with an existing name and registrationNo "%s" gets %i',
  async (registrationNo, expectedStatus) => {
    const { admin } = await createInvitedTransporterFixture();
    const input = {
      name: 'Zola',
      phone: generatePhone(),
      role: 'transporter',
      transporterName: 'karoo bulk',
      registrationNo,
    };

    expect((await admin.client.post('/invitations').send(input)).status).toBe(expectedStatus);
  },
);

test('a renamed transporter is listed under its new name', async () => {
  const { admin, path } = await createInvitedTransporterFixture();

  await admin.client.patch(path).send({ name: ' Karoo  Freight ' }).expect(200);

  expect(await fetchAllPages(admin, '/transporters')).toMatchObject([
    { name: 'Karoo Freight', registrationNo: '2011/004512' },
  ]);
});

test("a transporter cannot take another's name", async () => {
  const { admin, path } = await createInvitedTransporterFixture();
  await createInvitationFixture(admin, { transporterName: 'Ridgeway Haulage' });

  const { body } = await admin.client.patch(path).send({ name: 'RIDGEWAY haulage' });

  expect(body.code).toBe('transporter_exists');
});

test('a transporter with a pending invitation cannot be removed', async () => {
  const { admin, path } = await createInvitedTransporterFixture();

  expect((await admin.client.delete(path)).body.code).toBe('transporter_in_use');
});

test('a transporter whose invitations are revoked can be removed', async () => {
  const { admin, invitation, path } = await createInvitedTransporterFixture();
  await admin.client.post(`/invitations/${invitation.id}/revoke`).expect(200);

  await admin.client.delete(path).expect(204);

  expect(await fetchAllPages(admin, '/transporters')).toEqual([]);
});
