import { expect, test } from 'vitest';
import { renderSamplePdf } from '../../dev/sampleFiles.js';
import { addReceipt, postReview, REJECTION } from '../support/reviewFixtures.js';
import { createSharedJobFixture, requestPage, revokeLink } from '../support/trackingLinkFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

async function createReceiptFixture(status, review) {
  const fixture = await createSharedJobFixture(server, { status });
  const file = await renderSamplePdf();
  const receipt = await addReceipt(fixture.driver, fixture.job, { file, weightT: 33.9, ticketNo: '0048213' });
  if (review) await postReview(fixture.admin, receipt, review).expect(200);
  return { ...fixture, file, receiptPath: `${fixture.path}/receipt` };
}

test('links the accepted receipt of a delivered load', async () => {
  const { path, receiptPath } = await createReceiptFixture('delivered', { review: 'accepted' });

  const { text } = await requestPage(server, path);

  expect(text).toContain(`href="${receiptPath}"`);
});

test('serves the accepted receipt without a session', async () => {
  const { file, receiptPath } = await createReceiptFixture('delivered', { review: 'accepted' });

  const { body } = await requestPage(server, receiptPath).expect(200).expect('Cache-Control', 'no-store');

  expect(body.equals(file)).toBe(true);
});

test.each([
  ['is pending', 'delivered', undefined],
  ['is rejected', 'delivered', REJECTION],
  ['precedes the delivery', 'at_offloading', { review: 'accepted' }],
])('returns 404 for a receipt that %s', async (description, status, review) => {
  const { receiptPath } = await createReceiptFixture(status, review);

  expect((await requestPage(server, receiptPath)).status).toBe(404);
});

test('returns 404 for the receipt of a revoked link', async () => {
  const { admin, job, receiptPath } = await createReceiptFixture('delivered', { review: 'accepted' });

  await revokeLink(admin, job);

  expect((await requestPage(server, receiptPath)).status).toBe(404);
});
