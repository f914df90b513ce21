import { expect, test } from 'vitest';
import { fetchNotifications } from '../support/notificationFixtures.js';
import { createReviewFixture, postReview, REJECTION } from '../support/reviewFixtures.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

test("undoing a rejection clears its notification on the driver's devices", async () => {
  const { admin, driver, proof } = await createReviewFixture(server);
  await postReview(admin, proof, REJECTION).expect(200);
  const [{ id }] = await fetchNotifications(driver, 'proof_rejected');
  const event = waitForEvent(await connectSocket(server, driver), 'notifications:cleared');

  await postReview(admin, proof, { review: 'pending' }).expect(200);

  expect(await event).toMatchObject({ items: [{ id }] });
});

test.each([
  ['a preset reason in Hindi', 'It is not readable.', /^J-\d+ · [^a-z]+$/],
  ['a typed reason as it is', 'The stamp is missing.', /The stamp is missing\.$/],
])('a Hindi driver gets %s', async (description, rejectReason, expectedBody) => {
  const { admin, driver, proof } = await createReviewFixture(server);
  await driver.client.patch('/me').send({ language: 'hi' }).expect(200);

  await postReview(admin, proof, { review: 'rejected', rejectReason }).expect(200);

  expect((await fetchNotifications(driver, 'proof_rejected'))[0].body).toMatch(expectedBody);
});
