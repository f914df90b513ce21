import { postPhoto } from '../../server/test/support/issueFixtures.js';
import { createJobFixture } from '../../server/test/support/jobFixtures.js';
import { fillField, getButton, openJob, PHOTO_FILE, pickFile, pressButton } from '../support/actions.js';
import { addChatMessage, openChat, scrollMessageList } from '../support/chatActions.js';
import {
  failRequests,
  getLoadingIndicator,
  restartWithoutCache,
  stallRequests,
} from './support/apiStates.js';
import { captureScreen } from './support/captureScreen.js';
import { captureVariants } from './support/captureVariants.js';
import { test } from './support/test.js';
import { createTripFixture } from './support/tripFixtures.js';

const MESSAGES_URL = /\/messages/;

async function createThreadFixture(server) {
  const fixture = await createTripFixture(server, 'at_loading');
  const { admin, driver, transporter, job } = fixture;
  await addChatMessage(transporter, job, 'Use Gate 3 today.');
  await addChatMessage(transporter, job, 'Gate 1 is closed for repairs.');
  await addChatMessage(driver, job, 'At Gate 3 now. Six trucks ahead of me.');
  const { body: photo } = await postPhoto(driver, job);
  await driver.client.post(`/jobs/${job.id}/messages`).send({ photoKey: photo.objectKey });
  await addChatMessage(admin, job, 'Ticket received, the weight is fine.');
  return fixture;
}

test('chat', async ({ server, openApp }) => {
  const { driver, job } = await createThreadFixture(server);
  const page = await openApp(driver);
  await captureVariants(page, 'chat-unread-card', job.ref);

  await openJob(page, job);
  await captureVariants(page, 'chat-unread-detail', getButton(page, 'Chat, 3 unread'));

  await pressButton(page, 'Chat, 3 unread');
  await captureVariants(page, 'chat', 'Sent');
});

test('chat for staff', async ({ server, openApp }) => {
  const { driver, transporter, job } = await createThreadFixture(server);
  await openChat(await openApp(driver), job);
  const page = await openApp(transporter);
  await page.getByRole('tab', { name: /^In progress/ }).click();
  await openChat(page, job);
  await captureScreen(page, 'chat-staff', 'Read');

  await pressButton(page, 'Photo');
  await captureScreen(page, 'chat-photo', page.getByRole('img', { name: 'Photo', exact: true }));
});

test('chat photo offline', async ({ server, openApp }) => {
  const { driver, job } = await createTripFixture(server, 'at_loading');
  const page = await openApp(driver);
  await openChat(page, job);
  await captureVariants(page, 'chat-empty', 'No messages yet');

  await page.context().setOffline(true);
  await pressButton(page, 'In the queue');
  await pressButton(page, 'Add a photo');
  await captureScreen(page, 'chat-photo-source', 'Gallery');

  await pickFile(page, 'Take photo', PHOTO_FILE);
  await captureScreen(page, 'chat-photo-attached', getButton(page, 'Remove photo'));

  await fillField(page, 'Message', 'The clerk says the tare is from last week.');
  await pressButton(page, 'Send message');
  await captureVariants(page, 'chat-offline', getButton(page, 'Photo'));

  await page.route(/\/media$/, (route) => route.fulfill({ status: 415, json: { code: 'unsupported_file' } }));
  await page.context().setOffline(false);
  await captureVariants(page, 'chat-failed', 'Not sent');
});

test('chat with long text', async ({ server, openApp }) => {
  const { driver, transporter, job } = await createThreadFixture(server);
  const directions = 'The N2 is closed after Piet Retief, so take the R33 through Paulpietersburg. ';
  await addChatMessage(transporter, job, `${directions.repeat(3)}Booking ${'4821'.repeat(12)}`);
  const page = await openApp(driver);
  await openChat(page, job);
  await fillField(page, 'Message', directions.repeat(27));
  await captureVariants(page, 'chat-long', /^Too long/);

  await fillField(page, 'Message', '');
  await scrollMessageList(page, 400);
  await captureScreen(page, 'chat-scrolled-back', getButton(page, 'Go to the latest message'));
});

test('chat while loading', async ({ server, openApp }) => {
  const { driver, job } = await createJobFixture(server);
  const page = await openApp(driver);
  await stallRequests(page, MESSAGES_URL);
  await openChat(page, job);
  await captureVariants(page, 'chat-loading', getLoadingIndicator(page));

  await failRequests(page, MESSAGES_URL);
  await restartWithoutCache(page);
  await openChat(page, job);
  await captureVariants(page, 'chat-error', 'Could not load this');

  await page.context().setOffline(true);
  await captureVariants(page, 'chat-not-downloaded', 'Messages are not on this phone yet');
});
