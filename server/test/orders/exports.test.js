import { statSync } from 'node:fs';
import { buffer, text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { createPdfDocument } from '../../src/exports/pdfLayout.js';
import { streamStatementCsv } from '../../src/exports/statementCsv.js';
import { drawTableRow } from '../../src/exports/statementTable.js';
import { createTicketsArchive } from '../../src/exports/ticketsArchive.js';
import {
  fetchArchiveFiles,
  fetchStatementCsvRows,
  fetchStatementPdfTexts,
  parseCsv,
} from '../support/orderExports.js';
import {
  addLoad,
  addOrderJob,
  addTicket,
  closeDraft,
  createOrderFixture,
  createSharedOrderFixture,
  createStatementFixture,
  generateTicketFile,
  postVoiding,
} from '../support/orderFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

const TICKETS = { bill: { ticketNo: 'wb/0048213' }, receipt: { ticketNo: '../77120' } };

function measureRateRow(rateText) {
  const document = createPdfDocument('Statement');
  const top = document.y;
  drawTableRow(document, [{ width: 46, align: 'right' }], [rateText]);
  return document.y - top;
}

test('renders a statement in the worker thread', async () => {
  const { transporter, statement } = await createStatementFixture(server);

  const { body } = await transporter.client.get(`/statements/${statement.id}/statement.pdf`).expect(200);

  expect(body.toString('latin1', 0, 5)).toBe('%PDF-');
});

test("prints the statement's content", async () => {
  const { admin, statement } = await createStatementFixture(server, TICKETS);

  expect(await fetchStatementPdfTexts(server, admin, statement)).toEqual(
    expect.arrayContaining(['Highveld Minerals', 'Ridgeway Haulage', 'wb/0048213', '34.000', 'R 13,940.00']),
  );
});

test.each(['WB/2027/01/000048213-A', 'पर्ची 48213'])('prints the ticket number "%s"', async (ticketNo) => {
  const { admin, statement } = await createStatementFixture(server, { bill: { ticketNo } });

  expect(await fetchStatementPdfTexts(server, admin, statement)).toContain(ticketNo);
});

test.each(['450,000.00', '999,999,999.9999'])('prints the figure %s on one line', (rateText) => {
  expect(measureRateRow(rateText)).toBe(measureRateRow('410.00'));
});

test('prints that a statement is void', async () => {
  const { admin, statement } = await createStatementFixture(server);
  await postVoiding(admin, statement).expect(200);

  expect(await fetchStatementPdfTexts(server, admin, statement)).toEqual(
    expect.arrayContaining(['Void', 'Wrong rate.']),
  );
});

test("keeps a customer's name from becoming a formula", async () => {
  const fixture = await createOrderFixture(server, {}, { customerName: '=1+1' });
  await addLoad(fixture);

  const [row] = await fetchStatementCsvRows(fixture.admin, await closeDraft(fixture));

  expect(row.Customer).toBe("'=1+1");
});

test('writes the header once in a CSV of several chunks', async () => {
  const lines = Array.from({ length: 1001 }, (_, index) => ({
    jobRef: `J-${index}`,
    deliveredAt: new Date(),
  }));

  const csv = await text(streamStatementCsv({ statement: { status: 'closed' }, lines, timeZone: 'UTC' }));

  expect(parseCsv(csv).map((row) => row.Reference)).toEqual(lines.map(({ jobRef }) => jobRef));
});

test('archives each ticket unchanged under a safe name', async () => {
  const file = generateTicketFile();
  const { admin, statement } = await createStatementFixture(server, {
    ...TICKETS,
    bill: { ...TICKETS.bill, file },
  });

  const files = await fetchArchiveFiles(admin, `/statements/${statement.id}/tickets.zip`);

  expect(Object.keys(files)).toEqual([
    'index.csv',
    'J-000001-loading-WB0048213.jpg',
    'J-000001-offloading-77120.jpg',
  ]);
  expect(files['J-000001-loading-WB0048213.jpg'].equals(file)).toBe(true);
});

test('numbers the tickets of a job that would have one name', async () => {
  const fixture = await createOrderFixture(server);
  const job = await addOrderJob(fixture, { status: 'loaded' });
  await addTicket(fixture, job);

  const files = await fetchArchiveFiles(fixture.admin, `/orders/${fixture.order.id}/tickets.zip`);

  expect(Object.keys(files)).toEqual(['index.csv', 'J-000001-loading.jpg', 'J-000001-loading (2).jpg']);
});

test('archives every accepted page of a ticket, not only the counted one', async () => {
  const fixture = await createOrderFixture(server);
  const load = await addLoad(fixture);
  await addTicket(fixture, load, { type: 'offloading_receipt', weightT: '' });
  const statement = await closeDraft(fixture);

  const files = await fetchArchiveFiles(fixture.admin, `/statements/${statement.id}/tickets.zip`);

  expect(parseCsv(files['index.csv'].toString()).map((row) => [row.File, row.Counted])).toEqual([
    ['J-000001-loading.jpg', 'Yes'],
    ['J-000001-offloading.jpg', 'Yes'],
    ['J-000001-offloading (2).jpg', 'No'],
  ]);
});

test('notes a missing file in the index', async () => {
  const { admin, load, statement } = await createStatementFixture(server);
  await server.dependencies.mediaStorage.removeFile(load.bill.objectKey);

  const files = await fetchArchiveFiles(admin, `/statements/${statement.id}/tickets.zip`);

  expect(parseCsv(files['index.csv'].toString()).map((row) => row.File)).toEqual([
    'File missing on the server',
    'J-000001-offloading.jpg',
  ]);
});

test("leaves another transporter's tickets out of an order's archive", async () => {
  const { other, ...fixture } = await createSharedOrderFixture(server);
  await addLoad(fixture);

  const files = await fetchArchiveFiles(other.transporter, `/orders/${fixture.order.id}/tickets.zip`);

  expect(Object.keys(files)).toEqual(['index.csv']);
  expect(parseCsv(files['index.csv'].toString())).toEqual([]);
});

test.each([399, 1000])('announces the exact size of an archive of %i tickets', async (ticketCount) => {
  const ticket = {
    jobRef: 'J-10000000',
    type: 'offloading_receipt',
    ticketNo: '9'.repeat(40),
    review: 'accepted',
    mime: 'image/webp',
    createdAt: new Date(),
    filePath: import.meta.filename,
    sizeBytes: statSync(import.meta.filename).size,
  };

  const { content, sizeBytes } = await createTicketsArchive(
    Array(ticketCount).fill(ticket),
    'UTC',
    new AbortController().signal,
  );

  expect((await buffer(content)).length).toBe(sizeBytes);
});
