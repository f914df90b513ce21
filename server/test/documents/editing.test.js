import dayjs from 'dayjs';
import { describe, expect, test } from 'vitest';
import { sendExpiryNotices } from '../../src/services/documents/expiryNotices.js';
import { createOrganisationFixture } from '../support/accountFixtures.js';
import { createDocumentFixture, postDocument } from '../support/documentFixtures.js';
import { fetchNotifications } from '../support/notificationFixtures.js';
import { fetchAllPages } from '../support/pages.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

async function createPermitFixture(fields) {
  const users = await createOrganisationFixture(server);
  return { ...users, document: await createDocumentFixture(users, 'company', fields) };
}

function patchDocument({ transporter, document }, changes) {
  return transporter.client.patch(`/documents/${document.id}`).send(changes);
}

async function fetchTitles(user, criteria) {
  return (await fetchAllPages(user, '/documents', criteria)).map(({ title }) => title);
}

describe('PATCH /documents/{id}', () => {
  test('changes only the given fields', async () => {
    const fixture = await createPermitFixture({ expiresOn: '2030-01-01' });

    const { body } = await patchDocument(fixture, { vehicleReg: 'kx42rt mp' });

    expect(body).toMatchObject({ title: 'Driving permit', expiresOn: '2030-01-01', vehicleReg: 'KX42RT MP' });
  });

  test('returns 409 for a field that another user has changed', async () => {
    const fixture = await createPermitFixture();
    await patchDocument(fixture, { title: 'Operator card' }).expect(200);

    const { body } = await patchDocument(fixture, { title: 'Permit', original: { title: 'Driving permit' } });

    expect(body.code).toBe('edit_conflict');
  });
});

describe('a renewal', () => {
  test('leaves one document after two concurrent renewals', async () => {
    const { transporter, document } = await createPermitFixture();
    const renewal = { scope: 'company', title: 'New permit', replacedDocumentId: document.id };

    await Promise.all([postDocument(transporter, renewal), postDocument(transporter, renewal)]);

    expect(await fetchTitles(transporter)).toEqual(['New permit']);
  });

  test("cannot replace another owner's document", async () => {
    const { transporter, driver, document } = await createPermitFixture();

    const response = await postDocument(transporter, {
      scope: 'driver',
      driverId: driver.id,
      replacedDocumentId: document.id,
    });

    expect(response.status).toBe(404);
  });
});

describe('GET /documents', () => {
  test.each([{ query: 'ridgeway ROADWORTHY' }, { query: 'kx 42' }, { vehicleReg: 'kx-42-rt mp' }])(
    'finds a document by %j',
    async (criteria) => {
      const fixture = await createPermitFixture();
      await createDocumentFixture(fixture, 'company', { title: 'Roadworthy', vehicleReg: 'KX42RT MP' });

      expect(await fetchTitles(fixture.admin, criteria)).toEqual(['Roadworthy']);
    },
  );

  test('orders documents with one expiry date by title, across pages', async () => {
    const users = await createOrganisationFixture(server);
    for (const title of ['Permit', 'insurance', 'Roadworthy', 'Carrier card']) {
      await createDocumentFixture(users, 'company', { title, expiresOn: '2030-01-01' });
    }

    expect(await fetchTitles(users.admin, { scope: 'company', limit: 2 })).toEqual([
      'Carrier card',
      'insurance',
      'Permit',
      'Roadworthy',
    ]);
  });
});

test('an admin gets the expiry notice of a document that they added', async () => {
  const { admin, driver } = await createOrganisationFixture(server);
  const expiresOn = dayjs().add(20, 'day').format('YYYY-MM-DD');
  await postDocument(admin, { scope: 'driver', driverId: driver.id, expiresOn }).expect(201);

  await sendExpiryNotices(server.dependencies);

  expect(await fetchNotifications(admin, 'doc_expiring')).toHaveLength(1);
});
