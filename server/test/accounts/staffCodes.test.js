import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { SmsTimeoutError } from '../../src/domain/errors.js';
import {
  createClient,
  createInvitationFixture,
  createOrganisationFixture,
  generatePhone,
  requestCode,
} from '../support/accountFixtures.js';
import { createJobFixture, fetchJob, postStatus } from '../support/jobFixtures.js';
import { fetchNotifications } from '../support/notificationFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer({ LOG_LEVEL: 'silent' });

async function issueCode({ transporter, driver }) {
  const { body } = await transporter.client.post(`/users/${driver.id}/sign-in-code`).expect(200);
  return body.code;
}

function postCode({ phone }, code, fields) {
  return createClient(server)
    .post('/auth/verify')
    .send({ phone, code, ...fields });
}

function postCodeRequest({ phone }) {
  return createClient(server).post('/auth/request-code').send({ phone });
}

function repeatFiveTimes(sendRequest) {
  return Promise.all(Array.from({ length: 5 }, sendRequest));
}

async function signInWithStaffCode(fixture) {
  const { body } = await postCode(fixture.driver, await issueCode(fixture)).expect(200);
  return { ...body.user, client: createClient(server, body.token) };
}

describe('a code from staff', () => {
  test('signs in a driver whose SMS quota and attempts are used up', async () => {
    const fixture = await createOrganisationFixture(server);
    await repeatFiveTimes(() => postCodeRequest(fixture.driver));
    await repeatFiveTimes(() => postCode(fixture.driver, '1'));
    await postCodeRequest(fixture.driver).expect(429);

    expect((await signInWithStaffCode(fixture)).id).toBe(fixture.driver.id);
  });

  test('is not replaced by a later SMS code', async () => {
    const fixture = await createOrganisationFixture(server);
    const code = await issueCode(fixture);

    await requestCode(server, fixture.driver.phone);

    expect((await postCode(fixture.driver, code)).status).toBe(200);
  });

  test.each([
    ['one use', ({ driver }, code) => postCode(driver, code).expect(200)],
    ['10 minutes', () => server.dependencies.clock.advanceTime(10 * 60 * 1000)],
    ['five incorrect attempts', ({ driver }) => repeatFiveTimes(() => postCode(driver, '1'))],
    [
      "its issuer's deactivation",
      ({ admin, transporter }) => admin.client.post(`/users/${transporter.id}/deactivate`),
    ],
    [
      'a deactivation that was undone',
      async ({ admin, driver }) => {
        await admin.client.post(`/users/${driver.id}/deactivate`).expect(200);
        await admin.client.post(`/users/${driver.id}/reactivate`).expect(200);
      },
    ],
    [
      'a change of phone that was undone',
      async ({ admin, driver }) => {
        await admin.client.patch(`/users/${driver.id}`).send({ phone: generatePhone() }).expect(200);
        await admin.client.patch(`/users/${driver.id}`).send({ phone: driver.phone }).expect(200);
      },
    ],
  ])('is invalid after %s', async (description, invalidateCode) => {
    const fixture = await createOrganisationFixture(server);
    const code = await issueCode(fixture);

    await invalidateCode(fixture, code);

    expect((await postCode(fixture.driver, code)).body.code).toBe('invalid_code');
  });

  test('is refused for a staff user', async () => {
    const { admin, transporter } = await createOrganisationFixture(server);

    expect((await admin.client.post(`/users/${transporter.id}/sign-in-code`)).status).toBe(403);
  });

  test("names its issuer in the driver's record", async () => {
    const fixture = await createOrganisationFixture(server);
    await issueCode(fixture);

    const { body } = await fixture.admin.client.get(`/users/${fixture.driver.id}`);

    expect(body.lastCodeIssuerName).toBe('Lerato Mokoena');
  });

  test("of an invitation names its issuer in the new driver's notifications", async () => {
    const { transporter } = await createOrganisationFixture(server);
    const invitation = await createInvitationFixture(transporter);
    const {
      body: { code },
    } = await transporter.client.post(`/invitations/${invitation.id}/sign-in-code`);

    const { body } = await postCode(invitation, code).expect(200);

    expect(
      await fetchNotifications({ client: createClient(server, body.token) }, 'job_changed'),
    ).toMatchObject([{ body: expect.stringContaining('Lerato Mokoena'), target: { type: 'profile' } }]);
  });

  test('starts a session that cannot request deletion', async () => {
    const driver = await signInWithStaffCode(await createOrganisationFixture(server));

    expect((await driver.client.post('/me/deletion-request')).status).toBe(403);
  });

  test.each([
    ['admin', 'Lerato Mokoena'],
    ['transporter', null],
  ])("shows the %s %j as the issuer beside its session's step", async (reader, expectedName) => {
    const fixture = await createJobFixture(server);
    await postStatus(await signInWithStaffCode(fixture), fixture.job, 'accepted').expect(200);

    const { events } = await fetchJob(fixture[reader], fixture.job);

    expect(events.at(-1).codeIssuerName).toBe(expectedName);
  });
});

describe('an SMS code whose gateway times out', () => {
  async function createSlowGatewayFixture() {
    const { driver } = await createOrganisationFixture(server);
    const { smsGateway } = server.dependencies;
    const { sendSms } = smsGateway;
    const spy = vi.spyOn(smsGateway, 'sendSms').mockImplementation(async (sms) => {
      await sendSms(sms);
      throw new SmsTimeoutError();
    });
    onTestFinished(() => spy.mockRestore());
    return { driver, smsGateway };
  }

  test('is valid', async () => {
    const { driver, smsGateway } = await createSlowGatewayFixture();
    await postCodeRequest(driver).expect(503);

    expect((await postCode(driver, smsGateway.getLatestCode(driver.phone))).status).toBe(200);
  });

  test('counts towards the quota', async () => {
    const { driver } = await createSlowGatewayFixture();
    await repeatFiveTimes(() => postCodeRequest(driver));

    expect((await postCodeRequest(driver)).status).toBe(429);
  });
});

test('a first sign-in stores its language', async () => {
  const { transporter } = await createOrganisationFixture(server);
  const invitation = await createInvitationFixture(transporter);

  const { body } = await postCode(invitation, await requestCode(server, invitation.phone), {
    language: 'hi',
  });

  expect(body.user.language).toBe('hi');
});
