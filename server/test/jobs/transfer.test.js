import { beforeAll, describe, expect, test } from 'vitest';
import { createTransferFixture, postReassignment } from '../support/assignmentFixtures.js';
import { createDocumentFixture } from '../support/documentFixtures.js';
import { addIssue, postPhoto } from '../support/issueFixtures.js';
import { addJob, buildSite, fetchJob } from '../support/jobFixtures.js';
import { addMessage, connectToThread } from '../support/messageFixtures.js';
import { fetchNotificationTitles } from '../support/notificationFixtures.js';
import { addBill, addReceipt, postReview, REJECTION } from '../support/reviewFixtures.js';
import { waitForEvent } from '../support/sockets.js';
import { buildPosition, postPositions } from '../support/trackingFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

describe('after a change of transporter', () => {
  const PRIVATE_TEXT = 'confidential';
  const PRIVATE_PATTERN = /confidential|Sipho|Lerato|Ridgeway|KX42RT|LT09VB|33\.333|-24\.97/;
  let fixture;

  beforeAll(async () => {
    fixture = await createTransferFixture(server);
    const { admin, transporter, driver, job } = fixture;
    fixture.proof = await addBill(driver, job, { weightT: 33.333, ticketNo: '77001', note: PRIVATE_TEXT });
    fixture.issue = await addIssue(driver, job, { text: PRIVATE_TEXT });
    fixture.photo = (await postPhoto(driver, job, { issueId: fixture.issue.id })).body;
    fixture.document = await createDocumentFixture(fixture, 'job', { title: PRIVATE_TEXT });
    for (const sender of [admin, transporter, driver]) await addMessage(sender, job, { text: PRIVATE_TEXT });
    await postPositions(driver, job, [buildPosition(server)]).expect(200);

    const { timeBefore } = await fixture.transferJob();
    await addIssue(driver, job, { text: PRIVATE_TEXT, at: timeBefore });
    await addMessage(driver, job, { text: PRIVATE_TEXT, sentAt: timeBefore });
    await postReview(admin, fixture.proof).expect(200);
    await postReview(admin, await addReceipt(driver, job, { at: timeBefore }), {
      ...REJECTION,
      rejectReason: PRIVATE_TEXT,
    }).expect(200);
  });

  describe.each(['nextTransporter', 'nextDriver'])('%s', (userName) => {
    test.each([
      '/jobs',
      '/jobs/:id',
      '/jobs/:id/messages',
      '/jobs/:id/route',
      '/documents',
      '/notifications',
    ])('finds nothing of the previous one in %s', async (path) => {
      const { text } = await fixture[userName].client.get(path.replace(':id', fixture.job.id)).expect(200);

      expect(text.replace(/"\d{4}-\d\d-\d\dT.*?"/g, '')).not.toMatch(PRIVATE_PATTERN);
    });

    test.each([
      ['proof', ({ proof }) => `/proofs/${proof.id}`],
      ['proof file', ({ proof }) => `/media/${proof.objectKey}`],
      ['issue', ({ issue }) => `/issues/${issue.id}`],
      ['issue photo', ({ photo }) => `/media/${photo.objectKey}/thumbnail`],
      ['document', ({ document }) => `/documents/${document.id}`],
      ['document file', ({ document }) => `/media/${document.objectKey}`],
    ])("gets 404 for the previous one's %s", async (description, getPath) => {
      expect((await fixture[userName].client.get(getPath(fixture))).status).toBe(404);
    });

    test("sees no count, flag or weight from the previous one's records", async () => {
      expect(await fetchJob(fixture[userName], fixture.job)).toMatchObject({
        loadedWeightT: null,
        openIssue: null,
        hasRejectedProof: false,
        unreadMessageCount: 0,
      });
    });
  });

  test('earlier steps have no author', async () => {
    const { events } = await fetchJob(fixture.nextTransporter, fixture.job);

    expect(events[0]).toMatchObject({ to: 'accepted', byUserId: null, byUserName: null, vehicleReg: null });
  });

  test.each(['77001', 'KX42RT', 'Sipho'])('the search "%s" finds no job', async (query) => {
    const { body } = await fixture.nextTransporter.client.get('/jobs').query({ query });

    expect(body.items).toEqual([]);
  });

  test.each([
    ['transporter', 2],
    ['admin', 2],
    ['nextTransporter', 0],
  ])('%s has %i unresolved issues', async (userName, unresolvedCount) => {
    const { body } = await fixture[userName].client.get('/issues');

    expect([body.unresolvedCount, body.items.length]).toEqual([unresolvedCount, unresolvedCount]);
  });

  test("the previous transporter opens its issue's photo", async () => {
    expect((await fixture.transporter.client.get(`/media/${fixture.photo.objectKey}`)).status).toBe(200);
  });

  test("the next transporter cannot delete the previous one's document", async () => {
    expect((await fixture.nextTransporter.client.delete(`/documents/${fixture.document.id}`)).status).toBe(
      404,
    );
  });

  test('an admin sees the records of both', async () => {
    const { proofs, issues, assignments } = await fetchJob(fixture.admin, fixture.job);

    expect([proofs, issues, assignments].map(({ length }) => length)).toEqual([2, 2, 2]);
  });

  test.each([
    ['transporter', 'Job moved to another company'],
    ['nextTransporter', 'Job moved from another company'],
  ])('%s is notified with "%s"', async (userName, title) => {
    expect(await fetchNotificationTitles(fixture[userName])).toContain(title);
  });
});

test("a previous driver's late message reaches no socket of the next transporter", async () => {
  const { driver, nextDriver, nextTransporter, job, transferJob } = await createTransferFixture(server);
  const { timeBefore } = await transferJob();
  const socket = await connectToThread(server, nextTransporter, job);
  const firstEvents = Promise.all([
    waitForEvent(socket, 'message:new'),
    waitForEvent(socket, 'thread:updated'),
  ]);

  await addMessage(driver, job, { sentAt: timeBefore });
  await addMessage(nextDriver, job);

  expect(await firstEvents).toMatchObject([{ senderId: nextDriver.id }, { senderId: nextDriver.id }]);
});

test('the previous transporter resolves its own issue', async () => {
  const { transporter, driver, job, transferJob } = await createTransferFixture(server);
  const issue = await addIssue(driver, job);
  await transferJob();

  const { body } = await transporter.client.post(`/issues/${issue.id}/resolve`).send({});

  expect(body.status).toBe('resolved');
});

describe('after a later edit of a site, an issue of the previous transporter', () => {
  const ORIGINAL_TOWNS = { loadingTown: 'eMalahleni', offloadingTown: 'Richards Bay' };
  const SITE_CHANGES = { offloading: buildSite({ town: 'Durban' }) };

  test('keeps its towns', async () => {
    const { admin, transporter, driver, job, transferJob } = await createTransferFixture(server);
    const issue = await addIssue(driver, job);
    await transferJob();

    await admin.client.patch(`/jobs/${job.id}`).send(SITE_CHANGES).expect(200);

    expect((await transporter.client.get(`/issues/${issue.id}`)).body).toMatchObject(ORIGINAL_TOWNS);
  });

  test('is handed in with the towns from before the edit that moved the job', async () => {
    const { admin, driver, nextDriver, job } = await createTransferFixture(server);
    await admin.client
      .patch(`/jobs/${job.id}`)
      .send({ ...SITE_CHANGES, driverId: nextDriver.id })
      .expect(200);

    const issue = await addIssue(driver, job, { at: job.updatedAt });

    expect(issue).toMatchObject(ORIGINAL_TOWNS);
  });
});

test('the previous transporter deletes its own document', async () => {
  const fixture = await createTransferFixture(server);
  const document = await createDocumentFixture(fixture, 'job');
  await fixture.transferJob();

  expect((await fixture.transporter.client.delete(`/documents/${document.id}`)).status).toBe(204);
});

test("a transfer with no vehicle takes the new driver's last one", async () => {
  const { nextTransporter, nextDriver, job, transferJob } = await createTransferFixture(server);
  await addJob({ transporter: nextTransporter, driver: nextDriver }, { vehicleReg: 'HB17LM MP' });

  await transferJob();

  expect(await fetchJob(nextDriver, job)).toMatchObject({ vehicleReg: 'HB17LM MP', trailerReg: null });
});

test('a job that returns to its first transporter has their weight again', async () => {
  const { admin, driver, job, transferJob } = await createTransferFixture(server);
  await addBill(driver, job);
  await transferJob();

  const { body } = await postReassignment(admin, job, driver);

  expect(body.loadedWeightT).toBe(34);
});

test("marks for an admin which proofs are a previous transporter's", async () => {
  const { admin, driver, nextDriver, job, transferJob } = await createTransferFixture(server);
  await addBill(driver, job);
  await transferJob();
  await addBill(nextDriver, job);

  const { proofs } = await fetchJob(admin, job);

  expect(proofs.map((proof) => proof.isFromPreviousTransporter)).toEqual([true, false]);
});
