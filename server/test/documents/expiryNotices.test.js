import { beforeEach, describe, expect, test } from 'vitest';
import { sendExpiryNotices } from '../../src/services/documents/expiryNotices.js';
import { createOrganisationFixture } from '../support/accountFixtures.js';
import { createDocumentFixture } from '../support/documentFixtures.js';
import { createJobFixture } from '../support/jobFixtures.js';
import { fetchNotifications } from '../support/notificationFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();
const EXPIRES_ON = '2027-03-31';

beforeEach(() => server.dependencies.clock.setCurrentTime('2027-02-20T08:00:00Z'));

/** Runs the task just after midnight in Johannesburg, when the UTC date is still the previous one. */
async function runTaskOnDates(dates) {
  for (const date of dates) {
    server.dependencies.clock.setCurrentTime(`${date}T00:07:00+02:00`);
    await sendExpiryNotices(server.dependencies);
  }
}

/** Oldest first. */
async function fetchNotices(user) {
  return (await fetchNotifications(user, 'doc_expiring')).reverse();
}

async function fetchNoticeTitles(user) {
  return (await fetchNotices(user)).map((notice) => notice.title);
}

async function createExpiryFixture(scope, jobFields) {
  const fixture = await createJobFixture(server, jobFields);
  const document = await createDocumentFixture(fixture, scope, { title: 'Permit', expiresOn: EXPIRES_ON });
  return { ...fixture, document };
}

function setLicenceExpiry({ transporter, driver }, licenceExpiry) {
  return transporter.client.patch(`/users/${driver.id}`).send({ licenceExpiry }).expect(200);
}

describe(`a document that expires on ${EXPIRES_ON}`, () => {
  test.each([
    [['2027-02-28'], []],
    [['2027-03-01', '2027-03-01', '2027-03-23'], ['Permit expires in 30 days']],
    [
      ['2027-03-01', '2027-03-24', '2027-04-01'],
      ['Permit expires in 30 days', 'Permit expires in 7 days'],
    ],
    [['2027-03-10'], ['Permit expires in 21 days']],
    [['2027-03-30'], ['Permit expires tomorrow']],
    [['2027-03-31'], ['Permit expires today']],
    [['2027-04-02'], ['Permit has expired']],
  ])('after runs on %j has the notices %j', async (dates, expectedTitles) => {
    const { driver } = await createExpiryFixture('driver');

    await runTaskOnDates(dates);

    expect(await fetchNoticeTitles(driver)).toEqual(expectedTitles);
  });

  test('gets one notice from concurrent runs', async () => {
    const { driver, document } = await createExpiryFixture('driver');

    await Promise.all([1, 2, 3].map(() => runTaskOnDates(['2027-03-01'])));

    expect(await fetchNotices(driver)).toMatchObject([{ target: { type: 'document', id: document.id } }]);
  });

  test.each([
    ['driver', 'transporter', ['Sipho Mahlangu']],
    ['driver', 'admin', []],
    ['company', 'transporter', ['Ridgeway Haulage']],
    ['company', 'driver', []],
    ['job', 'transporter', ['J-000001']],
    ['job', 'driver', ['J-000001']],
  ])('with scope "%s" gives the %s notices about %j', async (scope, recipient, expectedBodies) => {
    const fixture = await createExpiryFixture(scope);

    await runTaskOnDates(['2027-03-01']);

    expect((await fetchNotices(fixture[recipient])).map((notice) => notice.body)).toEqual(expectedBodies);
  });

  test('gets no notice once its job is completed', async () => {
    const { transporter } = await createExpiryFixture('job', { status: 'cancelled' });

    await runTaskOnDates(['2027-03-01']);

    expect(await fetchNotices(transporter)).toEqual([]);
  });

  test('gets no notice while its driver is deactivated', async () => {
    const { transporter, driver } = await createExpiryFixture('driver');
    await transporter.client.post(`/users/${driver.id}/deactivate`).expect(200);

    await runTaskOnDates(['2027-03-01']);

    expect(await fetchNotices(transporter)).toEqual([]);
  });
});

describe('a licence', () => {
  test.each(['driver', 'transporter'])('notifies the %s once', async (recipient) => {
    const accounts = await createOrganisationFixture(server);
    await setLicenceExpiry(accounts, EXPIRES_ON);

    await runTaskOnDates(['2027-03-01', '2027-03-02']);

    const expectedTarget = { type: 'licence', id: accounts.driver.id };
    expect(await fetchNotices(accounts[recipient])).toMatchObject([{ target: expectedTarget }]);
  });

  test('starts its notices again after a renewal', async () => {
    const accounts = await createOrganisationFixture(server);
    await setLicenceExpiry(accounts, EXPIRES_ON);
    await runTaskOnDates(['2027-03-24']);

    await setLicenceExpiry(accounts, '2027-05-01');
    await runTaskOnDates(['2027-03-31', '2027-04-01']);

    expect(await fetchNoticeTitles(accounts.driver)).toEqual([
      'Driving licence expires in 7 days',
      'Driving licence expires in 30 days',
    ]);
  });
});
