import { beforeAll, describe, expect, test } from 'vitest';
import {
  createAdminFixture,
  createOrganisationFixture,
  createTransporterFixture,
  createUserFixture,
} from '../support/accountFixtures.js';
import { postReassignment } from '../support/assignmentFixtures.js';
import { createDocumentFixture, postDocument } from '../support/documentFixtures.js';
import { createJobFixture } from '../support/jobFixtures.js';
import { fetchAllPages } from '../support/pages.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();
const ALL_SCOPES = ['company', 'driver', 'job'];

async function createScopesFixture(jobFields) {
  const fixture = await createJobFixture(server, jobFields);
  const documents = await Promise.all(ALL_SCOPES.map((scope) => createDocumentFixture(fixture, scope)));
  return { ...fixture, documents };
}

async function fetchScopes(user, query) {
  return (await fetchAllPages(user, '/documents', query)).map((document) => document.scope).sort();
}

describe('visibility', () => {
  let fixture;
  beforeAll(async () => {
    fixture = await createScopesFixture();
    fixture.otherDriver = await createUserFixture(server, fixture.transporter);
    fixture.otherTransporter = (
      await createTransporterFixture(server, fixture.admin, 'Karoo Bulk')
    ).transporter;
    fixture.otherAdmin = await createAdminFixture(server);
  });

  describe.each([
    ['admin', ALL_SCOPES],
    ['transporter', ALL_SCOPES],
    ['driver', ALL_SCOPES],
    ['otherDriver', ['company']],
    ['otherTransporter', []],
    ['otherAdmin', []],
  ])('for the %s is %j', (caller, expectedScopes) => {
    test('in the list', async () => {
      expect(await fetchScopes(fixture[caller], { limit: 2 })).toEqual(expectedScopes);
    });

    test('for the files', async () => {
      const responses = await Promise.all(
        fixture.documents.map(({ objectKey }) => fixture[caller].client.get(`/media/${objectKey}`)),
      );

      expect(ALL_SCOPES.filter((scope, index) => responses[index].ok)).toEqual(expectedScopes);
    });
  });

  test.each(['driver', 'transporter'])("of an admin's job document moves to the new %s", async (role) => {
    const { admin, job, ...previousFixture } = await createJobFixture(server);
    await postDocument(admin, { scope: 'job', jobId: job.id }).expect(201);
    const newFixture = await createTransporterFixture(server, admin, 'Karoo Bulk');

    await postReassignment(admin, job, newFixture.driver).expect(200);

    expect(await fetchScopes(previousFixture[role])).toEqual([]);
    expect(await fetchScopes(newFixture[role])).toEqual(['job']);
  });
});

describe('filters', () => {
  test.each([
    ['scope', 'driver', () => 'driver'],
    ['jobId', 'job', ({ job }) => job.id],
    ['driverId', 'driver', ({ driver }) => driver.id],
    ['transporterId', 'company', ({ driver }) => driver.transporterId],
  ])('%s selects the %s document', async (field, expectedScope, getValue) => {
    const fixture = await createScopesFixture();

    expect(await fetchScopes(fixture.admin, { [field]: getValue(fixture) })).toEqual([expectedScope]);
  });

  test.each([
    ['accepted', ALL_SCOPES],
    ['cancelled', ['company', 'driver']],
  ])('excludeCompletedJobs with a job at "%s" selects %j', async (status, expectedScopes) => {
    const { driver } = await createScopesFixture({ status });

    expect(await fetchScopes(driver, { excludeCompletedJobs: true })).toEqual(expectedScopes);
  });
});

describe('expiry', () => {
  test("sorts a driver's documents, with those that never expire last", async () => {
    const accounts = await createOrganisationFixture(server);
    for (const expiresOn of ['2030-03-14', '', '2020-01-07']) {
      await createDocumentFixture(accounts, 'driver', { expiresOn });
    }

    const documents = await fetchAllPages(accounts.driver, '/documents', { scope: 'driver', limit: 1 });

    expect(documents.map((document) => document.expiresOn)).toEqual(['2020-01-07', '2030-03-14', null]);
  });

  test.each([
    ['Asia/Kolkata', '2027-01-07T18:00:00Z', { isExpired: false, daysUntilExpiry: 0 }],
    ['Asia/Kolkata', '2027-01-07T18:30:00Z', { isExpired: true, daysUntilExpiry: -1 }],
    ['America/Denver', '2027-01-08T06:00:00Z', { isExpired: false, daysUntilExpiry: 0 }],
    ['America/Denver', '2026-10-07T18:00:00Z', { isExpired: false, daysUntilExpiry: 92 }],
  ])('on 2027-01-07 in %s at %s gives %j', async (timeZone, currentTime, expectedState) => {
    server.dependencies.clock.setCurrentTime(currentTime);
    const accounts = await createTransporterFixture(server, await createAdminFixture(server, { timeZone }));

    const document = await createDocumentFixture(accounts, 'driver', { expiresOn: '2027-01-07' });

    expect(document).toMatchObject(expectedState);
  });

  test('of driver documents and of the licence adds up to expiredDocumentCount', async () => {
    const accounts = await createOrganisationFixture(server);
    await createDocumentFixture(accounts, 'driver', { expiresOn: '2020-01-07' });
    await createDocumentFixture(accounts, 'driver', { expiresOn: '2999-01-07' });
    await createDocumentFixture(accounts, 'driver');
    await createDocumentFixture(accounts, 'company', { expiresOn: '2020-01-07' });
    await accounts.admin.client.patch(`/users/${accounts.driver.id}`).send({ licenceExpiry: '2020-01-07' });

    const drivers = await fetchAllPages(accounts.transporter, '/users', { role: 'driver' });

    expect(drivers).toMatchObject([{ expiredDocumentCount: 2 }]);
  });
});
