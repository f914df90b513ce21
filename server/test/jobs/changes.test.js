import { describe, expect, test } from 'vitest';
import { createOrganisationFixture, createUserFixture } from '../support/accountFixtures.js';
import { createReassignedJobFixture, postReassignment } from '../support/assignmentFixtures.js';
import { createJobFixture, fetchJob, postStatus } from '../support/jobFixtures.js';
import { fetchNotificationTitles } from '../support/notificationFixtures.js';
import { getServerTime, MINUTE_MS } from '../support/trackingFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

function patchJob(user, job, changes) {
  return user.client.patch(`/jobs/${job.id}`).send(changes);
}

test('records an edit with its old and new value', async () => {
  const { transporter, job } = await createJobFixture(server);

  const { body } = await patchJob(transporter, job, { cargo: 'Chrome', loading: job.loading });

  expect(body.changes).toMatchObject([
    { field: 'cargo', oldValue: 'Coal', newValue: 'Chrome', byUserName: transporter.name },
  ]);
});

describe('an edit with original values', () => {
  test("keeps a colleague's change to another part of the same site", async () => {
    const { admin, transporter, job } = await createJobFixture(server);
    await patchJob(admin, job, { loading: { ...job.loading, lat: -26 } }).expect(200);

    const { body } = await patchJob(transporter, job, {
      loading: { ...job.loading, instructions: 'Lane 2' },
      original: { loading: job.loading },
    });

    expect(body.loading).toMatchObject({ lat: -26, instructions: 'Lane 2' });
  });

  test.each([
    ['Maize', { status: 409, body: { code: 'edit_conflict', errors: [{ path: 'cargo' }] } }],
    ['Chrome', { status: 200 }],
  ])('that sets "%s" where a colleague has set "Chrome" gets %j', async (cargo, expectedResponse) => {
    const { admin, transporter, job } = await createJobFixture(server);
    await patchJob(admin, job, { cargo: 'Chrome' }).expect(200);

    expect(await patchJob(transporter, job, { cargo, original: { cargo: 'Coal' } })).toMatchObject(
      expectedResponse,
    );
  });

  test('does not give a vehicle to a driver whom the editor has not seen', async () => {
    const { transporter, driver, job } = await createJobFixture(server);
    await postReassignment(transporter, job, await createUserFixture(server, transporter)).expect(200);

    const { body } = await patchJob(transporter, job, {
      vehicleReg: 'FR20XC GP',
      original: { driverId: driver.id, vehicleReg: job.vehicleReg },
    });

    expect(body).toMatchObject({ code: 'edit_conflict', errors: [{ path: 'driverId' }] });
  });

  test("reports a conflict on a user's licence", async () => {
    const { admin, transporter, driver } = await createOrganisationFixture(server);
    await admin.client.patch(`/users/${driver.id}`).send({ licenceNo: 'A1' }).expect(200);

    const { body } = await transporter.client
      .patch(`/users/${driver.id}`)
      .send({ licenceNo: 'B2', original: { licenceNo: null } });

    expect(body).toMatchObject({ code: 'edit_conflict', errors: [{ path: 'licenceNo' }] });
  });
});

test('refuses a reassignment whose originalDriverId has lost the job', async () => {
  const { transporter, driver, job } = await createReassignedJobFixture(server);
  const thirdDriver = await createUserFixture(server, transporter);

  const { body } = await postReassignment(transporter, job, thirdDriver, { originalDriverId: driver.id });

  expect(body.code).toBe('edit_conflict');
});

describe('a departure that arrives after an edit', () => {
  async function editThenDepart(departureOffsetMinutes) {
    const fixture = await createJobFixture(server, { status: 'accepted' });
    const { transporter, driver, job } = fixture;
    server.dependencies.clock.advanceTime(60 * MINUTE_MS);
    await patchJob(transporter, job, {
      offloading: { ...job.offloading, town: 'Durban', lat: -29.86 },
    }).expect(200);
    await postStatus(driver, job, 'en_route_to_load', {
      at: getServerTime(server, departureOffsetMinutes),
    }).expect(200);
    return fixture;
  }

  test.each([
    [-30, true],
    [1, false],
  ])('dated %i minutes from it sets the flag to %s', async (offsetMinutes, isFlagged) => {
    const { admin, job } = await editThenDepart(offsetMinutes);

    expect(await fetchJob(admin, job)).toMatchObject({
      hasEditAfterDeparture: isFlagged,
      changes: [{ isAfterDeparture: isFlagged }],
    });
  });

  test('notifies the editor when it is dated earlier', async () => {
    const { transporter } = await editThenDepart(-30);

    expect(await fetchNotificationTitles(transporter)).toEqual(['The truck had left before your edit']);
  });
});

test('does not date a step before its job was created', async () => {
  const { driver, job } = await createJobFixture(server);

  const { body } = await postStatus(driver, job, 'accepted', { at: getServerTime(server, -180) });

  expect(body.events[0].at).toBe(job.createdAt);
});

test('does not date a step before the previous one', async () => {
  const { driver, job } = await createJobFixture(server);
  server.dependencies.clock.advanceTime(60 * MINUTE_MS);
  await postStatus(driver, job, 'accepted').expect(200);

  const { body } = await postStatus(driver, job, 'en_route_to_load', { at: getServerTime(server, -30) });

  expect(body.events[1].at).toBe(body.events[0].at);
});

test.each([
  [-25.9, false],
  [-25.92, true],
])(
  'an arrival at latitude %d, for a site at -25.87, sets hasDistantStep to %s',
  async (lat, hasDistantStep) => {
    const { transporter, driver, job } = await createJobFixture(server, { status: 'en_route_to_load' });

    await postStatus(driver, job, 'at_loading', { lat, lng: 29.23 }).expect(200);

    expect(await fetchJob(transporter, job)).toMatchObject({ hasDistantStep });
  },
);
