import dayjs from 'dayjs';
import { beforeAll, describe, expect, test } from 'vitest';
import { getProfile } from '../../src/services/accounts/profile.js';
import { sendExpiryNotices } from '../../src/services/documents/expiryNotices.js';
import { createOrganisationFixture, createUserFixture } from '../support/accountFixtures.js';
import { findColumnsContaining } from '../support/databaseSearch.js';
import {
  createDriverHistoryFixture,
  deleteAccount,
  getNationalNumber,
  LICENCE_NO,
} from '../support/deletionFixtures.js';
import { createDocumentFixture } from '../support/documentFixtures.js';
import { addIssue } from '../support/issueFixtures.js';
import { addJob, buildSite, createJobFixture, fetchJob } from '../support/jobFixtures.js';
import { listMediaFileNames } from '../support/mediaFiles.js';
import { addMessage, fetchMessages } from '../support/messageFixtures.js';
import { fetchNotifications } from '../support/notificationFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

describe('the database', () => {
  test("keeps a deleted driver's name only in text that another user typed", async () => {
    const { transporter, driver, job } = await createDriverHistoryFixture(server, 'Zanele Khumalo');
    await addIssue(transporter, job, { text: 'Zanele Khumalo is late' });
    expect(await findColumnsContaining(server, driver.name)).toContain('notifications.parameters');

    await deleteAccount(server, driver);

    expect(await findColumnsContaining(server, driver.name)).toEqual(['issues.text']);
  });

  test("keeps no part of a deleted driver's name, phone or licence number", async () => {
    const { driver } = await createDriverHistoryFixture(server, 'Sibusiso Radebe');

    await deleteAccount(server, driver);

    for (const text of ['Sibusiso', 'Radebe', getNationalNumber(driver), LICENCE_NO]) {
      expect(await findColumnsContaining(server, text)).toEqual([]);
    }
  });

  test("keeps no copy of a deleted admin's signed rejection reason", async () => {
    const { admin, job } = await createJobFixture(server, { status: 'loaded' });
    const reviewer = await createUserFixture(server, admin, { role: 'admin', name: 'Ayesha Essop' });
    const review = { review: 'rejected', rejectReason: 'Blurred. Ayesha Essop' };
    await reviewer.client.post(`/proofs/${job.proofs[0].id}/review`).send(review).expect(200);

    await deleteAccount(server, reviewer);

    expect(await findColumnsContaining(server, 'Essop')).toEqual([]);
  });

  test("keeps no expiry notice that quotes a deleted admin's name in a document title", async () => {
    const { admin, driver } = await createOrganisationFixture(server);
    const uploader = await createUserFixture(server, admin, { role: 'admin', name: 'Karin Joubert' });
    await createDocumentFixture({ transporter: uploader, driver }, 'company', {
      transporterId: driver.transporterId,
      title: 'Proxy for Karin Joubert',
      expiresOn: dayjs().add(20, 'day').format('YYYY-MM-DD'),
    });
    await sendExpiryNotices(server.dependencies);
    expect(await findColumnsContaining(server, uploader.name)).toContain('notifications.parameters');

    await deleteAccount(server, uploader);

    expect(await findColumnsContaining(server, uploader.name)).toEqual([]);
  });

  test('keeps no deleted staff member as the contact of a site', async () => {
    const { admin, driver } = await createOrganisationFixture(server);
    const dispatcher = await createUserFixture(server, admin, { role: 'admin', name: 'Farida Parker' });
    const loading = buildSite({ contactPhone: dispatcher.phone, instructions: 'Ask for Farida Parker.' });
    await addJob({ transporter: dispatcher, driver }, { loading });

    await deleteAccount(server, dispatcher);

    expect(await findColumnsContaining(server, dispatcher.name)).toEqual([]);
    expect(await findColumnsContaining(server, getNationalNumber(dispatcher))).toEqual([]);
  });
});

describe("after a driver's deletion", () => {
  let transporter, driver, job, document;
  beforeAll(async () => {
    ({ transporter, driver, job, document } = await createDriverHistoryFixture(server, 'Musa Sithole'));
    await deleteAccount(server, driver);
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

  test('a profile request that was already authenticated fails with 401', async () => {
    await expect(getProfile(server.dependencies, driver)).rejects.toMatchObject({ status: 401 });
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

    await deleteAccount(server, driver);

    expect(await fetchMessages(transporter, job)).toMatchObject([{ text: expectedText }]);
  });
});
