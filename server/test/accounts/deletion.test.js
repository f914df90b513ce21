import dayjs from 'dayjs';
import { beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { enqueueTask } from '../../src/repositories/tasks.js';
import { deleteDueUsers } from '../../src/services/deletion.js';
import { sendExpiryNotices } from '../../src/services/expiryNotices.js';
import { removePendingFiles } from '../../src/services/fileRemovals.js';
import { startTaskRunner } from '../../src/tasks/taskRunner.js';
import { createOrganisationFixture, createUserFixture, requestCode } from '../support/accountFixtures.js';
import { addMessage, fetchMessages } from '../support/chatFixtures.js';
import { findColumnsContaining } from '../support/databaseSearch.js';
import { createDocumentFixture } from '../support/documentFixtures.js';
import { addIssue } from '../support/issueFixtures.js';
import {
  addJob,
  buildSite,
  createJobFixture,
  fetchJob,
  postProof,
  postStatus,
} from '../support/jobFixtures.js';
import { listMediaFileNames } from '../support/mediaFiles.js';
import { fetchNotifications } from '../support/notificationFixtures.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();
const LICENCE_NO = '4029 0001 7KDP';

async function runTaskAfterDays(dayCount) {
  server.dependencies.clock.advanceTime(dayCount * 24 * 60 * 60 * 1000);
  await deleteDueUsers(server.dependencies);
}

async function deleteAccount(user) {
  await user.client.post('/me/deletion-request').expect(200);
  await runTaskAfterDays(14);
}

function getNationalNumber({ phone }) {
  return phone.replace('+27', '');
}

/** A driver who has used every feature, and has typed their own name and phone wherever they could. */
async function createDriverHistoryFixture(name) {
  const { transporter } = await createOrganisationFixture(server);
  const driver = await createUserFixture(server, transporter, { name });
  const job = await addJob({ transporter, driver }, { status: 'at_loading' });
  const text = `This is ${name}, call 0${getNationalNumber(driver)}`;
  const expiresOn = dayjs().add(20, 'day').format('YYYY-MM-DD');
  const position = { lat: -25.9, lng: 29.2, at: server.dependencies.clock.getCurrentTime() };

  await transporter.client
    .patch(`/users/${driver.id}`)
    .send({ licenceNo: LICENCE_NO, licenceExpiry: expiresOn })
    .expect(200);
  await driver.client
    .put('/me/push-token')
    .send({ pushToken: `Phone of ${name}` })
    .expect(200);
  await driver.client
    .post(`/jobs/${job.id}/positions`)
    .send({ positions: [position] })
    .expect(200);
  await postProof(driver, job, { note: text }).expect(201);
  await postStatus(driver, job, 'loaded', { note: text }).expect(200);
  await addIssue(driver, job, { text });
  await addMessage(driver, job, { text });
  await requestCode(server, driver.phone);
  const document = await createDocumentFixture({ transporter, driver }, 'driver', { title: name, expiresOn });
  await sendExpiryNotices(server.dependencies);
  return { transporter, driver, job: await fetchJob(transporter, job), document };
}

describe('the database', () => {
  test("keeps a deleted driver's name only in text that another user typed", async () => {
    const { transporter, driver, job } = await createDriverHistoryFixture('Zanele Khumalo');
    await addIssue(transporter, job, { text: 'Zanele Khumalo is late' });
    expect(await findColumnsContaining(server, driver.name)).toContain('notifications.parameters');

    await deleteAccount(driver);

    expect(await findColumnsContaining(server, driver.name)).toEqual(['issues.text']);
  });

  test("keeps no part of a deleted driver's name, phone or licence number", async () => {
    const { driver } = await createDriverHistoryFixture('Sibusiso Radebe');

    await deleteAccount(driver);

    for (const text of ['Sibusiso', 'Radebe', getNationalNumber(driver), LICENCE_NO]) {
      expect(await findColumnsContaining(server, text)).toEqual([]);
    }
  });

  test("keeps no copy of a deleted admin's signed rejection reason", async () => {
    const { admin, job } = await createJobFixture(server, { status: 'loaded' });
    const reviewer = await createUserFixture(server, admin, { role: 'admin', name: 'Ayesha Essop' });
    const review = { review: 'rejected', rejectReason: 'Blurred. Ayesha Essop' };
    await reviewer.client.post(`/proofs/${job.proofs[0].id}/review`).send(review).expect(200);

    await deleteAccount(reviewer);

    expect(await findColumnsContaining(server, 'Essop')).toEqual([]);
  });

  test('keeps no deleted staff member as the contact of a site', async () => {
    const { admin, driver } = await createOrganisationFixture(server);
    const dispatcher = await createUserFixture(server, admin, { role: 'admin', name: 'Farida Parker' });
    const loading = buildSite({ contactPhone: dispatcher.phone, instructions: 'Ask for Farida Parker.' });
    await addJob({ transporter: dispatcher, driver }, { loading });

    await deleteAccount(dispatcher);

    expect(await findColumnsContaining(server, dispatcher.name)).toEqual([]);
    expect(await findColumnsContaining(server, getNationalNumber(dispatcher))).toEqual([]);
  });
});

describe("after a driver's deletion", () => {
  let transporter, driver, job, document;
  beforeAll(async () => {
    ({ transporter, driver, job, document } = await createDriverHistoryFixture('Musa Sithole'));
    await deleteAccount(driver);
  });

  test('the job record remains under "Former driver"', async () => {
    expect(await fetchJob(transporter, job)).toMatchObject({
      driverName: 'Former driver',
      proofs: [{ uploadedByName: 'Former driver' }],
      events: job.events.map(({ id }) => ({ id, byUserName: 'Former driver' })),
    });
  });

  test('their messages have no sender', async () => {
    expect(await fetchMessages(transporter, job)).toMatchObject([{ senderId: null }]);
  });

  test('their positions are deleted', async () => {
    const { body } = await transporter.client.get(`/jobs/${job.id}/route`);

    expect(job.lastPosition).toMatchObject({ lat: -25.9 });
    expect(body).toMatchObject({ positionCount: 0, lastPosition: null });
  });

  test("their document's file is removed", async () => {
    expect(await listMediaFileNames(server)).not.toContain(document.objectKey);
  });

  test("their proof's file remains", async () => {
    expect(await transporter.client.get(`/media/${job.proofs[0].objectKey}`)).toMatchObject({ status: 200 });
  });

  test('the transporter is asked to reassign their open job', async () => {
    expect(await fetchNotifications(transporter, 'job_changed')).toMatchObject([{ jobId: job.id }]);
  });

  test('they cannot be reactivated', async () => {
    expect(await transporter.client.post(`/users/${driver.id}/reactivate`)).toMatchObject({ status: 404 });
  });

  test('their phone can join as a new user', async () => {
    const newDriver = await createUserFixture(server, transporter, { phone: driver.phone });

    expect(newDriver.id).not.toBe(driver.id);
  });
});

describe('redaction', () => {
  test.each([
    ['J. (Jo) Smit', 'j. (jo)  SMIT here', '… here'],
    ['Al', 'Al says all is well', '… says all is well'],
    ['राम शर्मा', 'मैं राम शर्मा हूँ', 'मैं … हूँ'],
    ['Jo', 'Call 082-765 4321 or +27 (0)82 765 4321', 'Call … or …'],
  ])('for a driver named "%s" turns "%s" into "%s"', async (name, text, expectedText) => {
    const { transporter } = await createOrganisationFixture(server);
    const driver = await createUserFixture(server, transporter, { name, phone: '+27827654321' });
    const job = await addJob({ transporter, driver });
    await addMessage(driver, job, { text });

    await deleteAccount(driver);

    expect(await fetchMessages(transporter, job)).toMatchObject([{ text: expectedText }]);
  });
});

describe('the task', () => {
  test('runs in the task runner', async () => {
    const { driver } = await createOrganisationFixture(server);
    await driver.client.post('/me/deletion-request').expect(200);
    server.dependencies.clock.setCurrentTime(dayjs().add(15, 'day'));
    const taskRunner = await startTaskRunner(server.dependencies);
    onTestFinished(taskRunner.stop);

    await enqueueTask(server.dependencies.db, 'deleteDueUsers', {});

    await expect.poll(() => driver.client.get('/me'), { timeout: 30_000 }).toMatchObject({ status: 401 });
  });

  test('deletes nobody before 14 days have passed', async () => {
    const { driver } = await createOrganisationFixture(server);
    await driver.client.post('/me/deletion-request').expect(200);

    await runTaskAfterDays(13.9);

    expect(await driver.client.get('/me')).toMatchObject({ status: 200 });
  });

  test('skips a withdrawn request', async () => {
    const { driver } = await createOrganisationFixture(server);
    await driver.client.post('/me/deletion-request').expect(200);
    await driver.client.delete('/me/deletion-request').expect(200);

    await runTaskAfterDays(14);

    expect(await driver.client.get('/me')).toMatchObject({ status: 200 });
  });

  test('carries out a request once in concurrent runs', async () => {
    const { transporter, driver } = await createJobFixture(server);
    await driver.client.post('/me/deletion-request').expect(200);

    await Promise.all([runTaskAfterDays(14), deleteDueUsers(server.dependencies)]);

    expect(await fetchNotifications(transporter, 'job_changed')).toHaveLength(1);
  });

  test('names a deleted transporter "Former staff member"', async () => {
    const { admin, transporter, job } = await createJobFixture(server, { status: 'cancelled' });

    await deleteAccount(transporter);

    expect((await fetchJob(admin, job)).events).toMatchObject([{ byUserName: 'Former staff member' }]);
  });

  test("disconnects the user's socket", async () => {
    const { driver } = await createOrganisationFixture(server);
    const socket = await connectSocket(server, driver);
    const disconnection = waitForEvent(socket, 'disconnect');

    await deleteAccount(driver);

    await disconnection;
    expect(socket.connected).toBe(false);
  });

  test('leaves the files to the next run when it fails after the commit', async () => {
    const company = await createOrganisationFixture(server);
    const { objectKey } = await createDocumentFixture(company, 'driver');
    vi.spyOn(server.dependencies.mediaStorage, 'removeFile').mockRejectedValueOnce(new Error('I/O error'));
    await deleteAccount(company.driver);
    expect(await listMediaFileNames(server)).toContain(objectKey);

    await removePendingFiles(server.dependencies);

    expect(await listMediaFileNames(server)).not.toContain(objectKey);
  });
});
