import { createJobFixture } from '../server/test/support/jobFixtures.js';
import { getButton, getVisibleText, pressButton } from './support/actions.js';
import {
  addChatMessage,
  getMessageList,
  openChat,
  scrollMessageList,
  sendChatMessage,
} from './support/chatActions.js';
import { expect, test } from './support/test.js';

const JUMP_BUTTON_NAME = 'Go to the latest message';

/** Opens a thread of several pages, "Update 1" to "Update 60", as its driver. */
async function openLongThread(server, openApp) {
  const { driver, transporter, job } = await createJobFixture(server);
  for (let number = 1; number <= 60; number += 1) await addChatMessage(transporter, job, `Update ${number}`);
  const page = await openApp(driver);
  await openChat(page, job);
  return page;
}

/** The list renders and loads earlier messages only as they come near the viewport. */
async function scrollBackUntilRendered(page, locator) {
  let offset = 0;
  async function scrollBack() {
    offset += 400;
    await scrollMessageList(page, offset);
    return locator.count();
  }

  await expect.poll(scrollBack, { intervals: [200], timeout: 60_000 }).toBe(1);
}

test('scrolling back reaches the first message', async ({ server, openApp }) => {
  const page = await openLongThread(server, openApp);
  const firstMessage = getVisibleText(page, 'Update 1');

  await scrollBackUntilRendered(page, firstMessage);

  await expect(firstMessage).toBeVisible();
});

test('the jump button returns to the latest message', async ({ server, openApp }) => {
  const page = await openLongThread(server, openApp);
  await scrollBackUntilRendered(page, getButton(page, JUMP_BUTTON_NAME));

  await pressButton(page, JUMP_BUTTON_NAME);

  await expect(getVisibleText(page, 'Update 60')).toBeInViewport();
});

test('sending a message while scrolled back brings it into view', async ({ server, openApp }) => {
  const page = await openLongThread(server, openApp);
  await scrollBackUntilRendered(page, getButton(page, JUMP_BUTTON_NAME));

  await sendChatMessage(page, 'At Gate 3 now.');

  await expect(getVisibleText(getMessageList(page), 'At Gate 3 now.')).toBeInViewport();
});

test('the unread button scrolls to the first unread message in an earlier page', async ({
  server,
  openApp,
}) => {
  const page = await openLongThread(server, openApp);

  await pressButton(page, '60 unread messages');

  await expect(getVisibleText(page, 'Unread messages')).toBeInViewport();
  await expect(getVisibleText(page, 'Update 1')).toBeInViewport();
});
