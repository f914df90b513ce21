import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { createOrganisationFixture, createTransporterFixture } from '../support/accountFixtures.js';
import { buildFieldError } from '../support/fieldErrors.js';
import { addJob, buildJobInput, buildSite, createJobFixture } from '../support/jobFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();
const PAST_WINDOW = { windowStart: '2020-01-01T08:00:00Z', windowEnd: '2020-01-01T09:00:00Z' };

function postJob({ transporter, driver }, fields) {
  return transporter.client.post('/jobs').send(buildJobInput(driver, fields));
}

function listNotificationKinds(user) {
  return server.dependencies
    .db('notifications')
    .where({ userId: user.id })
    .orderBy('createdAt')
    .pluck('kind');
}

describe('creating a job', () => {
  test('normalises the typed fields', async () => {
    const accounts = await createOrganisationFixture(server);

    const { body } = await postJob(accounts, {
      cargo: ' Yellow  maize ',
      vehicleReg: 'kx42rt  mp',
      trailerReg: ' ',
    });

    expect(body).toMatchObject({
      status: 'assigned',
      cargo: 'Yellow maize',
      vehicleReg: 'KX42RT MP',
      trailerReg: null,
    });
  });

  test('gives concurrent jobs consecutive references', async () => {
    const accounts = await createOrganisationFixture(server);

    const jobs = await Promise.all([1, 2, 3].map(() => addJob(accounts)));

    expect(jobs.map((job) => job.ref).sort()).toEqual(['J-000001', 'J-000002', 'J-000003']);
  });

  test('notifies the driver once for concurrent requests with the same id', async () => {
    const accounts = await createOrganisationFixture(server);
    const id = randomUUID();

    await Promise.all([1, 2, 3].map(() => addJob(accounts, { id })));

    expect(await listNotificationKinds(accounts.driver)).toEqual(['assigned']);
  });

  test("returns 409 for the id of another organisation's job", async () => {
    const { job } = await createJobFixture(server);

    const response = await postJob(await createOrganisationFixture(server), { id: job.id });

    expect(response).toMatchObject({ status: 409, body: { code: 'id_in_use' } });
  });

  test("returns 404 for another transporter's driver", async () => {
    const { admin, transporter } = await createOrganisationFixture(server);
    const { driver } = await createTransporterFixture(server, admin, 'Karoo Bulk');

    expect(await postJob({ transporter, driver })).toMatchObject({ status: 404 });
  });

  test('refuses a deactivated driver', async () => {
    const { transporter, driver } = await createOrganisationFixture(server);
    await transporter.client.post(`/users/${driver.id}/deactivate`).expect(200);

    expect(await postJob({ transporter, driver })).toMatchObject(buildFieldError('driverId'));
  });
});

describe('invalid input', () => {
  let accounts;
  beforeAll(async () => {
    accounts = await createOrganisationFixture(server);
  });

  test.each([
    ['driverId', 'is malformed', { driverId: '42' }],
    ['cargo', 'is missing', { cargo: undefined }],
    ['cargo', 'is blank', { cargo: ' \n' }],
    ['plannedWeightT', 'is 0', { plannedWeightT: 0 }],
    ['plannedWeightT', 'is above 200', { plannedWeightT: 34_000 }],
    ['plannedWeightT', 'is null', { plannedWeightT: null }],
    ['loading.lat', 'is above 90', { loading: buildSite({ lat: 91 }) }],
    ['loading.name', 'has an unpaired surrogate', { loading: buildSite({ name: 'Gate \ud83d' }) }],
    ['loading.instructions', 'is too long', { loading: buildSite({ instructions: 'a'.repeat(1001) }) }],
    ['loading.contactPhone', 'is not a number', { loading: buildSite({ contactPhone: 'Ask at the gate' }) }],
    [
      'loading.windowStart',
      'is 30 February',
      { loading: buildSite({ windowStart: '2027-02-30T08:00:00Z' }) },
    ],
    ['loading.windowStart', 'has no offset', { loading: buildSite({ windowStart: '2027-02-01T08:00:00' }) }],
    [
      'loading.windowStart',
      'has offset +99:99',
      { loading: buildSite({ windowStart: '2027-02-01T08:00:00+99:99' }) },
    ],
    ['loading.windowEnd', 'precedes its start', { loading: buildSite({ windowEnd: PAST_WINDOW.windowEnd }) }],
    ['offloading.windowEnd', 'precedes loading', { offloading: buildSite(PAST_WINDOW) }],
    ['status', 'is set by the client', { status: 'delivered' }],
  ])('names "%s" when it %s', async (path, description, fields) => {
    expect(await postJob(accounts, fields)).toMatchObject(buildFieldError(path));
  });

  test.each([
    ['truncated JSON', 'json', '{"cargo":'],
    ['a JSON array', 'json', '[]'],
    ['plain text', 'text', 'cargo'],
    ['an empty body', 'json', ''],
  ])('returns 400 for %s', async (description, contentType, body) => {
    const response = await accounts.transporter.client.post('/jobs').type(contentType).send(body);

    expect(response).toMatchObject({ status: 400, body: { code: 'validation_failed' } });
  });

  test('returns 413 for a JSON body above the size limit', async () => {
    const response = await postJob(accounts, { cargo: 'a'.repeat(300_000) });

    expect(response).toMatchObject({ status: 413, body: { code: 'body_too_large' } });
  });

  test.each(['42', '%00', '%E0%A4%A'])('returns 400 for the job id "%s"', async (id) => {
    expect(await accounts.transporter.client.get(`/jobs/${id}`)).toMatchObject({ status: 400 });
  });
});

describe('editing a job', () => {
  test('keeps the fields that the request leaves out', async () => {
    const { transporter, job } = await createJobFixture(server, { status: 'accepted' });

    const { body } = await transporter.client.patch(`/jobs/${job.id}`).send({ cargo: 'Sulphur' });

    expect(body).toMatchObject({ cargo: 'Sulphur', vehicleReg: job.vehicleReg, loading: job.loading });
  });

  test.each([
    ['Sulphur', ['assigned', 'job_changed']],
    ['Coal', ['assigned']],
  ])('from cargo "Coal" to "%s" leaves the notifications %j', async (cargo, expectedKinds) => {
    const { transporter, driver, job } = await createJobFixture(server);

    await transporter.client.patch(`/jobs/${job.id}`).send({ cargo, loading: job.loading }).expect(200);

    expect(await listNotificationKinds(driver)).toEqual(expectedKinds);
  });

  test.each(['en_route_to_load', 'cancelled'])('returns 409 at status "%s"', async (status) => {
    const { transporter, job } = await createJobFixture(server, { status });

    const response = await transporter.client.patch(`/jobs/${job.id}`).send({ cargo: 'Sulphur' });

    expect(response).toMatchObject({ status: 409, body: { code: 'job_not_editable' } });
  });
});
