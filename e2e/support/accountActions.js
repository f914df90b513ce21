import { addDays, getLocalDate } from '../../server/src/domain/expiry.js';
import { fillField, openTab, pressButton } from './actions.js';

/** Presses the row whose text contains `text`. */
export async function openRow(page, text) {
  await page.getByRole('button', { name: text }).click();
}

export async function openFromOffice(page, title) {
  await openTab(page, 'Office');
  await pressButton(page, new RegExp(`^${title}`));
}

export async function openUser(page, invitee) {
  await openFromOffice(page, 'People');
  await openRow(page, invitee.name);
}

export async function fillInvitation(page, name, phoneText) {
  await fillField(page, 'Full name', name);
  await fillField(page, 'Phone number', phoneText);
}

/** The date `dayCount` days from today in the user's organisation. */
export function getRelativeDate(user, dayCount) {
  return addDays(getLocalDate(new Date(), user.timeZone), dayCount);
}
