import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect } from 'vitest';
import { STATUS_ORDER } from '../../src/domain/jobs/status.js';
import { createAdminFixture, createUserFixture } from '../support/accountFixtures.js';
import { postReassignment } from '../support/assignmentFixtures.js';
import { postManualDelivery } from '../support/deliveryFixtures.js';
import { postIssue } from '../support/issueFixtures.js';
import { addJob, fetchJob, postProof, postStatus } from '../support/jobFixtures.js';
import { postMessage } from '../support/messageFixtures.js';
import { postReview } from '../support/reviewFixtures.js';
import { getServerTime } from '../support/trackingFixtures.js';

const IMAGE = await sharp({ create: { width: 64, height: 64, channels: 3, background: 'white' } })
  .jpeg()
  .toBuffer();

/** Each text that a transporter's users write, their names and their vehicles contain its marker. */
export const MARKERS = ['ALPHA', 'BRAVO'];

/** One organisation with two transporters, each with `staff`, two `drivers` and a `marker`. */
export async function createSimulationAccounts(server) {
  const admin = await createAdminFixture(server);
  const transporters = [];
  for (const marker of MARKERS) {
    const staff = await createUserFixture(server, admin, {
      name: `Staff ${marker}`,
      role: 'transporter',
      transporterName: marker,
    });
    const drivers = [];
    for (const number of [1, 2]) {
      drivers.push({
        ...(await createUserFixture(server, staff, { name: `Driver ${marker} ${number}` })),
        marker,
      });
    }
    transporters.push({ marker, staff, drivers });
  }
  return { admin, transporters };
}

/**
 * Runs `actions` on one new job. A driver's phone captures into its own queue, and learns that the job was
 * reassigned only when it sends. Returns the job and the IDs of the captured proofs and issues.
 * @param {Function} checkInvariants Receives the admin's view of the job after each action that reaches the server.
 */
export async function simulateTrip(server, { admin, transporters }, actions, checkInvariants) {
  const drivers = transporters.flatMap((transporter) => transporter.drivers);
  const phones = drivers.map((driver, index) => ({
    driver,
    hasJob: index === 0,
    queue: [],
    status: 'assigned',
  }));
  const capturedIds = { proofs: [], issues: [] };
  let job = await addJob({ transporter: admin, driver: drivers[0] }, { vehicleReg: MARKERS[0] });

  async function sendRequest(request) {
    const response = await request;
    expect(response.status, response.text).toBeLessThan(500);
  }

  const captures = {
    proof({ driver }, { id, at }, { type, weightT }) {
      capturedIds.proofs.push(id);
      return () => postProof(driver, job, { id, at, type, weightT, note: driver.marker, file: IMAGE });
    },
    issue({ driver }, { id, at }) {
      capturedIds.issues.push(id);
      return () => postIssue(driver, job, { id, at, severity: 'high', text: driver.marker });
    },
    message:
      ({ driver }, { id, at }) =>
      () =>
        postMessage(driver, job, { id, sentAt: at, text: driver.marker }),
    step(phone, { id, at }) {
      const to = STATUS_ORDER[STATUS_ORDER.indexOf(phone.status) + 1] ?? 'delivered';
      phone.status = to;
      return () => postStatus(phone.driver, job, to, { id, at });
    },
  };

  function captureWrites({ driverIndex, kind, count = 1, ...fields }) {
    const activePhones = phones.filter(({ hasJob }) => hasJob);
    const phone = activePhones[driverIndex % activePhones.length];
    for (let index = 0; index < count; index += 1) {
      phone.queue.push(
        captures[kind](phone, { id: randomUUID(), at: getServerTime(server).toISOString() }, fields),
      );
    }
  }

  const requests = {
    async send({ driverIndex, copyCount }) {
      const phone = phones[driverIndex];
      for (const createRequest of phone.queue.splice(0)) {
        await Promise.all(Array.from({ length: copyCount }, () => sendRequest(createRequest())));
      }
      phone.hasJob = job.driverId === phone.driver.id;
    },
    async reassign({ driverIndex }) {
      const phone = phones[driverIndex];
      const vehicleReg = `${phone.driver.marker} ${job.assignments.length}`;
      const { ok, body } = await postReassignment(admin, job, phone.driver, { vehicleReg });
      if (ok && !phone.hasJob) Object.assign(phone, { hasJob: true, status: body.status });
    },
    edit: ({ weightT }) =>
      sendRequest(admin.client.patch(`/jobs/${job.id}`).send({ plannedWeightT: weightT })),
    cancel: () => sendRequest(postStatus(admin, job, 'cancelled')),
    async review({ proofIndex, review }) {
      const proof = job.proofs[proofIndex % job.proofs.length];
      if (proof) await sendRequest(postReview(admin, proof, { review, rejectReason: proof.note }));
    },
    count: ({ copyCount }) =>
      Promise.all(Array.from({ length: copyCount }, () => sendRequest(postManualDelivery(admin, job)))),
    withdraw: () => sendRequest(admin.client.delete(`/jobs/${job.id}/manual-delivery`)),
  };

  for (const { name, ...fields } of actions) {
    server.dependencies.clock.advanceTime(1000);
    if (name === 'capture') {
      captureWrites(fields);
      continue;
    }
    await requests[name](fields);
    job = await fetchJob(admin, job);
    await checkInvariants(job);
  }
  return { job, capturedIds };
}
