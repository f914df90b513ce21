import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { renderSamplePdf } from '../../dev/sampleFiles.js';
import { removePendingFiles } from '../../src/services/media/cleanup.js';
import { createOrganisationFixture, createTransporterFixture } from '../support/accountFixtures.js';
import { createDocumentFixture, postDocument } from '../support/documentFixtures.js';
import { buildFieldError } from '../support/fieldErrors.js';
import { createJobFixture } from '../support/jobFixtures.js';
import { listMediaFileNames } from '../support/mediaFiles.js';
import { fetchAllPages } from '../support/pages.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

describe('uploading', () => {
  test.each([
    ['job', { jobRef: 'J-000001', jobStatus: 'assigned' }],
    ['company', { transporterName: 'Ridgeway Haulage' }],
    ['driver', { driverName: 'Sipho Mahlangu' }],
  ])('labels a %s document with %j', async (scope, expectedLabels) => {
    const document = await createDocumentFixture(await createJobFixture(server), scope);

    expect(document).toMatchObject(expectedLabels);
  });

  test('accepts a PDF with a free-text type', async () => {
    const fields = { type: ' Cross-border  permit ', file: await renderSamplePdf() };

    const document = await createDocumentFixture(await createOrganisationFixture(server), 'company', fields);

    expect(document).toMatchObject({ type: 'Cross-border permit', mime: 'application/pdf' });
  });

  test('stores one document for concurrent requests with the same id', async () => {
    const accounts = await createOrganisationFixture(server);
    const id = randomUUID();

    await Promise.all([1, 2, 3].map(() => createDocumentFixture(accounts, 'company', { id })));

    expect(await fetchAllPages(accounts.admin, '/documents')).toMatchObject([{ id }]);
  });

  test.each(['job', 'company', 'driver'])('a %s document publishes documents:updated', async (scope) => {
    const fixture = await createJobFixture(server);
    const eventPromise = waitForEvent(await connectSocket(server, fixture.driver), 'documents:updated');

    await createDocumentFixture(fixture, scope);

    await expect(eventPromise).resolves.toBeUndefined();
  });

  test.each([
    ['jobId', { scope: 'job' }],
    ['transporterId', { scope: 'company' }],
    ['jobId', { scope: 'driver', driverId: randomUUID(), jobId: randomUUID() }],
    ['scope', { scope: 'vehicle' }],
    ['title', { scope: 'company', title: ' ' }],
    ['expiresOn', { scope: 'company', expiresOn: '2027-02-30' }],
    ['expiresOn', { scope: 'company', expiresOn: '03/04/2027' }],
  ])('names "%s" for the invalid input %j', async (path, fields) => {
    const { admin } = await createOrganisationFixture(server);

    const { body } = await postDocument(admin, fields).expect(400);

    expect(body.errors[0].path).toBe(path);
  });

  test('refuses a driver document for a staff member', async () => {
    const { admin, transporter } = await createOrganisationFixture(server);

    const response = await postDocument(admin, { scope: 'driver', driverId: transporter.id });

    expect(response).toMatchObject(buildFieldError('driverId'));
  });

  test.each([
    ['company', (driver) => ({ transporterId: driver.transporterId })],
    ['driver', (driver) => ({ driverId: driver.id })],
  ])("returns 404 for another transporter's %s", async (scope, getOwner) => {
    const { admin, transporter } = await createOrganisationFixture(server);
    const { driver } = await createTransporterFixture(server, admin, 'Karoo Bulk');

    expect(await postDocument(transporter, { scope, ...getOwner(driver) })).toMatchObject({ status: 404 });
  });
});

describe('deleting', () => {
  test('removes the file', async () => {
    const accounts = await createOrganisationFixture(server);
    const { id, objectKey } = await createDocumentFixture(accounts, 'driver');

    await accounts.transporter.client.delete(`/documents/${id}`).expect(204);

    expect(await listMediaFileNames(server)).not.toContain(objectKey);
  });

  test('ends access to the media', async () => {
    const fixture = await createJobFixture(server);
    const { id, objectKey } = await createDocumentFixture(fixture, 'job');

    await fixture.transporter.client.delete(`/documents/${id}`).expect(204);

    expect(await fixture.driver.client.get(`/media/${objectKey}`)).toMatchObject({ status: 404 });
  });

  test('leaves a file that cannot be removed to the scheduled task', async () => {
    const accounts = await createOrganisationFixture(server);
    const { id, objectKey } = await createDocumentFixture(accounts, 'driver');
    vi.spyOn(server.dependencies.mediaStorage, 'removeFile').mockRejectedValueOnce(new Error('I/O error'));
    await accounts.transporter.client.delete(`/documents/${id}`).expect(204);

    await removePendingFiles(server.dependencies);

    expect(await listMediaFileNames(server)).not.toContain(objectKey);
  });
});
