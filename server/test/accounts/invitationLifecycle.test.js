import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { UnavailableError } from '../../src/domain/errors.js';
import { sendInvitationSms } from '../../src/services/accounts/invitationSms.js';
import { startTaskRunner } from '../../src/tasks/taskRunner.js';
import {
  createAdminFixture,
  createClient,
  createInvitationFixture,
  signInUser,
} from '../support/accountFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const server = useTestServer({ APP_DOWNLOAD_URL: 'https://example.com/app' });

async function createInvitedDriverFixture({ ageDays = 0, ...fields } = {}) {
  const admin = await createAdminFixture(server);
  const invitation = await createInvitationFixture(admin, { transporterName: 'Karoo Bulk', ...fields });
  server.dependencies.clock.advanceTime(ageDays * DAY_MS);
  return { admin, invitation };
}

function postAction({ admin, invitation }, action) {
  return admin.client.post(`/invitations/${invitation.id}/${action}`);
}

function listSmsTexts({ invitation }) {
  return server.dependencies.smsGateway.listMessages(invitation.phone).map(({ text }) => text);
}

describe('an invitation', () => {
  test.each([
    [29, 204],
    [30, 403],
  ])('of %i days answers a code request with %i', async (ageDays, expectedStatus) => {
    const { invitation } = await createInvitedDriverFixture({ ageDays });

    const response = await createClient(server).post('/auth/request-code').send({ phone: invitation.phone });

    expect(response.status).toBe(expectedStatus);
  });

  test('signs in after its renewal', async () => {
    const fixture = await createInvitedDriverFixture({ ageDays: 45 });

    await postAction(fixture, 'renew').expect(200);

    expect(await signInUser(server, fixture.invitation.phone)).toMatchObject({ role: 'driver' });
  });

  test('releases its phone to another organisation once expired', async () => {
    const { invitation } = await createInvitedDriverFixture({ ageDays: 730 });

    const { admin } = await createInvitedDriverFixture({ phone: invitation.phone });

    expect(await signInUser(server, invitation.phone)).toMatchObject({ orgId: admin.orgId });
  });

  test('cannot be renewed after another organisation has taken its phone', async () => {
    const fixture = await createInvitedDriverFixture({ ageDays: 31 });
    await createInvitedDriverFixture({ phone: fixture.invitation.phone });

    expect((await postAction(fixture, 'renew')).body.code).toBe('invitation_revoked');
  });
});

describe('the invitation SMS', () => {
  test('is sent by its task, with the download URL', async () => {
    const fixture = await createInvitedDriverFixture({ isSmsRequested: true });
    const taskRunner = await startTaskRunner(server.dependencies);
    onTestFinished(() => taskRunner.stop());

    await expect
      .poll(() => listSmsTexts(fixture), { timeout: 10_000 })
      .toEqual([
        'Karoo Bulk has invited you to Haulnote. Get the app and sign in with this number: https://example.com/app',
      ]);
  });

  test('is sent once for concurrent requests', async () => {
    const fixture = await createInvitedDriverFixture();

    await Promise.all([postAction(fixture, 'sms'), postAction(fixture, 'sms')]);

    expect(listSmsTexts(fixture)).toHaveLength(1);
  });

  test.each([
    [0, 409],
    [1, 200],
  ])('of a new invitation for the phone after %i days gets %i', async (ageDays, expectedStatus) => {
    const fixture = await createInvitedDriverFixture();
    await postAction(fixture, 'sms').expect(200);
    await postAction(fixture, 'revoke').expect(200);

    const nextFixture = await createInvitedDriverFixture({ phone: fixture.invitation.phone, ageDays });

    expect((await postAction(nextFixture, 'sms')).status).toBe(expectedStatus);
  });

  test('can be repeated after the gateway refused it', async () => {
    const fixture = await createInvitedDriverFixture();
    vi.spyOn(server.dependencies.smsGateway, 'sendSms').mockRejectedValueOnce(
      new UnavailableError('sms_unavailable', 'Refused'),
    );
    await expect(
      sendInvitationSms(server.dependencies, fixture.admin, fixture.invitation.id),
    ).rejects.toThrow();

    expect((await postAction(fixture, 'sms')).status).toBe(200);
  });
});
