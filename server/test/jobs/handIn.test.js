import { describe, expect, test } from 'vitest';
import { HAND_IN_PERIOD_MS } from '../../src/domain/jobs/assignments.js';
import { createUserFixture } from '../support/accountFixtures.js';
import { createReassignedJobFixture, reassignLater } from '../support/assignmentFixtures.js';
import { addIssue, postIssue, postPhoto } from '../support/issueFixtures.js';
import { createJobFixture, fetchJob, postProof, postStatus } from '../support/jobFixtures.js';
import { postMessage } from '../support/messageFixtures.js';
import { fetchNotifications, fetchNotificationTitles } from '../support/notificationFixtures.js';
import { addBill, fetchProof, postReview } from '../support/reviewFixtures.js';
import { buildPosition, fetchRoute, postPositions } from '../support/trackingFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

const WRITES = {
  proof: (driver, job, at) => postProof(driver, job, { at }),
  issue: (driver, job, at) => postIssue(driver, job, { at }),
  message: (driver, job, sentAt) => postMessage(driver, job, { sentAt }),
  position: (driver, job, at) => postPositions(driver, job, [buildPosition(server, { at })]),
  step: (driver, job, at) => postStatus(driver, job, 'loaded', { at }),
};

describe('a previous driver', () => {
  test.each([
    ['proof', 'timeBefore', 201],
    ['proof', 'timeAfter', 201],
    ['proof', 'no time', 404],
    ['issue', 'timeAfter', 201],
    ['issue', 'no time', 404],
    ['message', 'timeBefore', 201],
    ['message', 'timeAfter', 404],
    ['message', 'no time', 404],
    ['position', 'timeBefore', 200],
    ['position', 'timeAfter', 404],
    ['step', 'timeBefore', 404],
  ])('who sends a %s with %s gets %i', async (kind, timeName, expectedStatus) => {
    const { driver, job, ...fixture } = await createReassignedJobFixture(server);

    const response = await WRITES[kind](driver, job, fixture[timeName]);

    expect(response.status).toBe(expectedStatus);
  });

  test.each(['proof', 'issue', 'message', 'position'])('gets 404 for a %s after 7 days', async (kind) => {
    const { driver, job, timeBefore } = await createReassignedJobFixture(server);
    server.dependencies.clock.advanceTime(HAND_IN_PERIOD_MS);

    const response = await WRITES[kind](driver, job, timeBefore);

    expect(response.status).toBe(404);
  });

  test('cannot read back a proof that they handed in', async () => {
    const { driver, job, timeBefore } = await createReassignedJobFixture(server);
    const proof = await addBill(driver, job, { at: timeBefore });

    const responses = await Promise.all(
      [`/proofs/${proof.id}`, `/media/${proof.objectKey}`].map((path) => driver.client.get(path)),
    );

    expect(responses.map(({ status }) => status)).toEqual([404, 404]);
  });

  test("does not receive the relief driver's proof by repeating its ID", async () => {
    const { driver, reliefDriver, job, timeBefore } = await createReassignedJobFixture(server);
    const { id } = await addBill(reliefDriver, job);

    const response = await postProof(driver, job, { id, at: timeBefore });

    expect(response.body.code).toBe('id_in_use');
  });

  test('adds a photo to an issue that they handed in', async () => {
    const { admin, driver, job, timeBefore } = await createReassignedJobFixture(server);
    const issue = await addIssue(driver, job, { at: timeBefore });

    const { body: photo } = await postPhoto(driver, job, { issueId: issue.id }).expect(201);

    expect((await fetchJob(admin, job)).issues).toMatchObject([{ photoKeys: [photo.objectKey] }]);
  });

  test('gets the status at hand-over for their positions', async () => {
    const { transporter, driver, job, timeBefore, timeAfter } = await createReassignedJobFixture(server);
    await postStatus(transporter, job, 'cancelled').expect(200);

    const { body } = await postPositions(
      driver,
      job,
      [timeBefore, timeAfter].map((at) => buildPosition(server, { at })),
    );

    expect(body).toEqual({ acceptedCount: 1, jobStatus: 'at_loading' });
  });

  test('hands in positions although their acceptance never arrived', async () => {
    const { transporter, driver, job } = await createJobFixture(server, { status: 'assigned' });
    const reliefDriver = await createUserFixture(server, transporter);
    const { timeBefore } = await reassignLater(server, transporter, job, reliefDriver);

    const { body } = await WRITES.position(driver, job, timeBefore);

    expect(body).toEqual({ acceptedCount: 1, jobStatus: 'assigned' });
  });

  test("does not move the job's marker", async () => {
    const { admin, driver, job, timeBefore } = await createReassignedJobFixture(server);

    await WRITES.position(driver, job, timeBefore).expect(200);

    expect(await fetchRoute(admin, job)).toMatchObject({ lastPosition: null, positionCount: 1 });
  });
});

describe('a handed-in bill', () => {
  async function createHandInFixture() {
    const fixture = await createReassignedJobFixture(server);
    return { ...fixture, proof: await addBill(fixture.driver, fixture.job, { at: fixture.timeBefore }) };
  }

  test('satisfies no gate', async () => {
    const { reliefDriver, job } = await createHandInFixture();

    expect((await postStatus(reliefDriver, job, 'loaded')).body.code).toBe('proof_required');
  });

  test('sets no weight', async () => {
    const { admin, job } = await createHandInFixture();

    expect((await fetchJob(admin, job)).loadedWeightT).toBeNull();
  });

  test('counts once an admin accepts it', async () => {
    const { admin, reliefDriver, job, proof } = await createHandInFixture();

    await postReview(admin, proof).expect(200);

    expect((await postStatus(reliefDriver, job, 'loaded')).body).toMatchObject({
      status: 'loaded',
      loadedWeightT: 34,
    });
  });

  test('names the driver who would be asked to replace it', async () => {
    const { admin, reliefDriver, proof } = await createHandInFixture();

    expect((await fetchProof(admin, proof)).jobDriverName).toBe(reliefDriver.name);
  });

  test("notifies the transporter's staff", async () => {
    const { transporter } = await createHandInFixture();

    expect(await fetchNotificationTitles(transporter)).toEqual(['Weighbridge bill from the previous driver']);
  });
});

test("drops the relief driver's position from before the hand-over", async () => {
  const { reliefDriver, job, timeBefore } = await createReassignedJobFixture(server);

  const { body } = await WRITES.position(reliefDriver, job, timeBefore);

  expect(body.acceptedCount).toBe(0);
});

test('a change of vehicle does not make the driver a previous driver', async () => {
  const { transporter, driver, job } = await createJobFixture(server, { status: 'at_loading' });
  const { timeBefore } = await reassignLater(server, transporter, job, driver, { vehicleReg: 'JC80PW NW' });

  const proof = await addBill(driver, job, { at: timeBefore });

  expect(await fetchProof(driver, proof)).toMatchObject({
    isHandedIn: false,
    isCounted: true,
    vehicleReg: 'KX42RT MP',
  });
});

describe("a previous driver's issue", () => {
  async function createBreakdownFixture() {
    const fixture = await createReassignedJobFixture(server);
    return { ...fixture, issue: await addIssue(fixture.driver, fixture.job, { at: fixture.timeBefore }) };
  }

  function resolveBreakdown({ transporter, issue }) {
    return transporter.client
      .post(`/issues/${issue.id}/resolve`)
      .send({ note: 'A tow truck is coming.' })
      .expect(200);
  }

  test('shows the driver, phone and vehicle of its own assignment', async () => {
    const { transporter, driver, job } = await createBreakdownFixture();

    expect((await fetchJob(transporter, job)).issues).toMatchObject([
      { driverName: driver.name, driverPhone: driver.phone, vehicleReg: 'KX42RT MP' },
    ]);
  });

  test('sends its resolution note to the reporter', async () => {
    const fixture = await createBreakdownFixture();

    await resolveBreakdown(fixture);

    expect(await fetchNotifications(fixture.driver, 'issue_update')).toMatchObject([
      { body: 'J-000001 · Breakdown · A tow truck is coming.' },
    ]);
  });

  test('sends no resolution to the relief driver', async () => {
    const fixture = await createBreakdownFixture();

    await resolveBreakdown(fixture);

    expect(await fetchNotifications(fixture.reliefDriver, 'issue_update')).toEqual([]);
  });
});
