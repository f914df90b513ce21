import dayjs from 'dayjs';
import { describe, expect, test, vi } from 'vitest';
import { UnavailableError } from '../../src/domain/errors.js';
import {
  createAdminFixture,
  createClient,
  createInvitationFixture,
  generatePhone,
  requestCode,
  signInUser,
} from '../support/accountFixtures.js';
import { buildFieldError } from '../support/fieldErrors.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

function postCodeRequest(phone, country) {
  return createClient(server).post('/auth/request-code').send({ phone, country });
}

function postCode(phone, code, country) {
  return createClient(server).post('/auth/verify').send({ phone, code, country });
}

function postIncorrectCodes(phone, correctCode, attemptCount) {
  const incorrectCode = correctCode === '000000' ? '000001' : '000000';
  return Promise.all(Array.from({ length: attemptCount }, () => postCode(phone, incorrectCode).expect(400)));
}

function requestCodes(phone, codeCount) {
  return Promise.all(Array.from({ length: codeCount }, () => requestCode(server, phone)));
}

// rate-limiter-flexible reads the system time, so the adjustable clock cannot end a window.
async function endHourlyWindow() {
  await server.dependencies.db('rateLimits').whereLike('key', 'codes-per-hour:%').update({ expire: 1 });
}

function failNextSms() {
  vi.spyOn(server.dependencies.smsGateway, 'sendSms').mockRejectedValueOnce(
    new UnavailableError('sms_unavailable', 'The SMS gateway did not respond'),
  );
}

describe('phone numbers', () => {
  test.each([
    ['082 123 4561', 'ZA', '+27821234561'],
    ['(082) 123-4562', 'ZA', '+27821234562'],
    ['27821234563', 'ZA', '+27821234563'],
    [' +27 (0)82 123 4564 ', undefined, '+27821234564'],
    ['0027 82 123 4565', undefined, '+27821234565'],
    ['\u202a+27\u00a082\u2011123\u20114566\u202c', 'IN', '+27821234566'],
    ['९८७६५ ४३२१०', 'IN', '+919876543210'],
  ])('signs in with "%s" and country %s', async (typedPhone, country, storedPhone) => {
    const admin = await createAdminFixture(server, { adminPhone: storedPhone });
    await postCodeRequest(typedPhone, country).expect(204);

    const response = await postCode(
      typedPhone,
      server.dependencies.smsGateway.getLatestCode(storedPhone),
      country,
    );

    expect(response.body.user.id).toBe(admin.id);
  });

  test.each(['', 'abc', '+27 82', '082 123 4567'])('refuses phone "%s" without a country', async (phone) => {
    expect(await postCodeRequest(phone)).toMatchObject(buildFieldError('phone'));
  });

  test('returns 403 for a number with no invitation', async () => {
    expect(await postCodeRequest(generatePhone())).toMatchObject({
      status: 403,
      body: { code: 'no_account' },
    });
  });

  test('returns 403 when the invitation is revoked after the code was sent', async () => {
    const admin = await createAdminFixture(server);
    const { id, phone } = await createInvitationFixture(admin, { role: 'admin' });
    const code = await requestCode(server, phone);
    await admin.client.post(`/invitations/${id}/revoke`).expect(200);

    expect(await postCode(phone, code)).toMatchObject({ status: 403, body: { code: 'no_account' } });
  });
});

describe('a code', () => {
  test('is stored only as a hash', async () => {
    const { phone } = await createAdminFixture(server);
    await requestCode(server, phone);

    const { codeHash } = await server.dependencies.db('signInCodes').where({ phone }).first();

    expect(codeHash).toMatch(/^[0-9a-f]{64}$/);
  });

  test('is accepted with a space between its digits', async () => {
    const { phone } = await createAdminFixture(server);
    const code = await requestCode(server, phone);

    expect(await postCode(phone, `${code.slice(0, 3)} ${code.slice(3)}`)).toMatchObject({ status: 200 });
  });

  test.each([
    [200, 9],
    [400, 10],
  ])('returns %i after %i minutes', async (status, minuteCount) => {
    const { phone } = await createAdminFixture(server);
    const code = await requestCode(server, phone);

    server.dependencies.clock.setCurrentTime(dayjs().add(minuteCount, 'minute'));

    expect(await postCode(phone, code)).toMatchObject({ status });
  });

  test.each([
    [200, 4],
    [400, 5],
    [400, 20],
  ])('returns %i after %i concurrent incorrect attempts', async (status, attemptCount) => {
    const { phone } = await createAdminFixture(server);
    const code = await requestCode(server, phone);

    await postIncorrectCodes(phone, code, attemptCount);

    expect(await postCode(phone, code)).toMatchObject({ status });
  });

  test('creates one session when it is sent concurrently', async () => {
    const { phone } = await createAdminFixture(server);
    const code = await requestCode(server, phone);

    const responses = await Promise.all([1, 2, 3].map(() => postCode(phone, code)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  test('is replaced by a new code', async () => {
    const { phone } = await createAdminFixture(server);
    const previousCode = await requestCode(server, phone);

    await requestCode(server, phone);

    expect(await postCode(phone, previousCode)).toMatchObject({
      status: 400,
      body: { code: 'invalid_code' },
    });
  });
});

describe('code limits', () => {
  test('sends five codes for eight concurrent requests', async () => {
    const { phone } = await createAdminFixture(server);

    const responses = await Promise.all(Array.from({ length: 8 }, () => postCodeRequest(phone)));

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 204, 204, 204, 204, 429, 429, 429]);
  });

  test('refuses the eleventh code of a day for longer than an hour', async () => {
    const { phone } = await createAdminFixture(server);
    await requestCodes(phone, 5);
    await endHourlyWindow();
    await requestCodes(phone, 5);
    await endHourlyWindow();

    const response = await postCodeRequest(phone);

    expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
    expect(Number(response.get('Retry-After'))).toBeGreaterThan(60 * 60);
  });

  test('are reset by a successful sign-in', async () => {
    const { phone } = await createAdminFixture(server);
    await requestCodes(phone, 4);

    await signInUser(server, phone);

    expect(await postCodeRequest(phone)).toMatchObject({ status: 204 });
  });

  test('do not count a code that the SMS gateway failed to send', async () => {
    const { phone } = await createAdminFixture(server);
    await requestCodes(phone, 4);
    failNextSms();

    expect(await postCodeRequest(phone)).toMatchObject({ status: 503, body: { code: 'sms_unavailable' } });
    expect(await postCodeRequest(phone)).toMatchObject({ status: 204 });
  });
});
