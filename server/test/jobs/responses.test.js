import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  createReassignedJobFixture,
  DECLINE,
  postReassignment,
  postResponse,
} from '../support/assignmentFixtures.js';
import { createJobFixture, fetchJob, postStatus } from '../support/jobFixtures.js';
import { fetchNotificationTitles } from '../support/notificationFixtures.js';
import { buildPosition, postPositions } from '../support/trackingFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

describe('a job in progress that is reassigned', () => {
  test('awaits its new driver', async () => {
    const { transporter, job } = await createReassignedJobFixture(server);

    expect(await fetchJob(transporter, job)).toMatchObject({
      status: 'at_loading',
      isAwaitingTakeover: true,
    });
  });

  test.each([
    ['a response', (driver, job) => postResponse(driver, job)],
    ['a step', (driver, job) => postStatus(driver, job, 'en_route_to_load')],
    ['a position', (driver, job) => postPositions(driver, job, [buildPosition(server)])],
  ])('is confirmed by %s', async (description, sendRequest) => {
    const { transporter, reliefDriver, job } = await createReassignedJobFixture(server, 'accepted');

    await sendRequest(reliefDriver, job).expect(200);

    expect((await fetchJob(transporter, job)).isAwaitingTakeover).toBe(false);
  });

  test("is not confirmed by the backlog of the driver's earlier assignment", async () => {
    const { transporter, driver, job, timeBefore } = await createReassignedJobFixture(server);
    await postReassignment(transporter, job, driver).expect(200);

    await postPositions(driver, job, [buildPosition(server, { at: timeBefore })]).expect(200);

    expect((await fetchJob(transporter, job)).isAwaitingTakeover).toBe(true);
  });
});

test('a change of vehicle starts an assignment that needs no confirmation', async () => {
  const { transporter, driver, job } = await createJobFixture(server, { status: 'accepted' });

  const { body } = await postReassignment(transporter, job, driver, { vehicleReg: 'JC80PW NW' });

  expect(body).toMatchObject({
    isAwaitingTakeover: false,
    assignments: [{ vehicleReg: 'KX42RT MP' }, { vehicleReg: 'JC80PW NW' }],
  });
});

test('accepting a job with status "assigned" records that step', async () => {
  const { driver, job } = await createJobFixture(server);

  expect((await postResponse(driver, job)).body).toMatchObject({
    status: 'accepted',
    events: [{ to: 'accepted' }],
  });
});

describe('a decline', () => {
  test('keeps the status', async () => {
    const { reliefDriver, job } = await createReassignedJobFixture(server);

    const { body } = await postResponse(reliefDriver, job, DECLINE);

    expect(body).toMatchObject({ status: 'at_loading', declineReason: DECLINE.reason });
  });

  test('that is sent twice notifies staff once', async () => {
    const { transporter, driver, job } = await createJobFixture(server);

    await Promise.all([1, 2].map(() => postResponse(driver, job, DECLINE).expect(200)));

    expect(await fetchNotificationTitles(transporter)).toEqual(['Sipho Mahlangu declined a job']);
  });

  test('adds the job to the filter "declined"', async () => {
    const { transporter, driver, job } = await createJobFixture(server);

    await postResponse(driver, job, DECLINE).expect(200);

    expect((await transporter.client.get('/job-counts')).body.filterCounts.declined).toBe(1);
  });

  test('ends with the assignment', async () => {
    const { transporter, driver, reliefDriver, job } = await createReassignedJobFixture(server);
    await postResponse(reliefDriver, job, DECLINE).expect(200);

    expect((await postReassignment(transporter, job, driver)).body.declinedAt).toBeNull();
  });

  test('has no effect when it is replayed after accepting', async () => {
    const { driver, job } = await createJobFixture(server);
    const decline = { ...DECLINE, id: randomUUID() };
    await postResponse(driver, job, decline).expect(200);
    await postStatus(driver, job, 'accepted').expect(200);

    expect((await postResponse(driver, job, decline)).body).toMatchObject({
      status: 'accepted',
      declinedAt: null,
    });
  });

  test.each([
    ['accepted', DECLINE, 'assignment_confirmed'],
    ['cancelled', DECLINE, 'job_cancelled'],
    ['assigned', { ...DECLINE, reason: ' ' }, 'validation_failed'],
  ])('for status "%s" with %j is refused with %s', async (status, fields, expectedCode) => {
    const { driver, job } = await createJobFixture(server, { status });

    expect((await postResponse(driver, job, fields)).body.code).toBe(expectedCode);
  });
});
