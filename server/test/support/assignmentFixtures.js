import { createUserFixture } from './accountFixtures.js';
import { createJobFixture } from './jobFixtures.js';
import { getServerTime, MINUTE_MS } from './trackingFixtures.js';

export const DECLINE = { decision: 'declined', reason: 'My truck is in the workshop.' };

export function postReassignment(staffUser, job, driver, fields) {
  return staffUser.client.post(`/jobs/${job.id}/reassign`).send({ driverId: driver.id, ...fields });
}

export function postResponse(driver, job, fields) {
  return driver.client.post(`/jobs/${job.id}/assignment-response`).send({ decision: 'accepted', ...fields });
}

/** Reassigns the job 10 minutes from now, then moves the clock 10 more. Returns a device time on each side. */
export async function reassignLater(server, staffUser, job, driver, fields) {
  const { clock } = server.dependencies;
  clock.advanceTime(10 * MINUTE_MS);
  await postReassignment(staffUser, job, driver, fields).expect(200);
  clock.advanceTime(10 * MINUTE_MS);
  return {
    timeBefore: getServerTime(server, -15).toISOString(),
    timeAfter: getServerTime(server, -5).toISOString(),
  };
}

/** A job fixture whose job has moved from `driver` to `reliefDriver`, of the same transporter. */
export async function createReassignedJobFixture(server, status = 'at_loading') {
  const fixture = await createJobFixture(server, { status });
  const reliefDriver = await createUserFixture(server, fixture.transporter, { name: 'Anele Dube' });
  const times = await reassignLater(server, fixture.transporter, fixture.job, reliefDriver, {
    vehicleReg: 'JC80PW NW',
  });
  return { ...fixture, ...times, reliefDriver };
}

/** An accepted job, and the users of a second transporter. `transferJob()` moves the job to `nextDriver`. */
export async function createTransferFixture(server) {
  const fixture = await createJobFixture(server, { status: 'accepted', trailerReg: 'LT09VB MP' });
  const { admin, job } = fixture;
  const nextTransporter = await createUserFixture(server, admin, {
    name: 'Pieter Venter',
    role: 'transporter',
    transporterName: 'Karoo Bulk',
  });
  const nextDriver = await createUserFixture(server, nextTransporter, { name: 'Thabo Nkosi' });
  return {
    ...fixture,
    nextTransporter,
    nextDriver,
    transferJob: () => reassignLater(server, admin, job, nextDriver),
  };
}
