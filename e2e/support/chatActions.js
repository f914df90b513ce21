import { fillField, openJob, pressButton } from './actions.js';

/** Context options of a phone that allows notifications. By default they are refused, and no banner covers a screen. */
export const NOTIFIED_PHONE = { permissions: ['geolocation', 'notifications'] };

export function getNotificationBanner(page) {
  return page.locator('.notification-banner');
}

export function getMessageList(page) {
  return page.getByTestId('message-list');
}

export async function openChat(page, job) {
  await openJob(page, job);
  await page.getByRole('button', { name: /^Chat/ }).click();
}

export async function sendChatMessage(page, text) {
  await fillField(page, 'Message', text);
  await pressButton(page, 'Send message');
}

/** Sends a message through the API. */
export async function addChatMessage(user, job, text) {
  await user.client.post(`/jobs/${job.id}/messages`).send({ text }).expect(201);
}

/** The list is inverted: `offset` is the distance from the latest message. */
export async function scrollMessageList(page, offset) {
  await getMessageList(page).evaluate((list, scrollTop) => Object.assign(list, { scrollTop }), offset);
}
