import { expect } from '@playwright/test';
import { fillField, getButton, pressButton, pressSheetButton } from './actions.js';

const LOADING_SITE = {
  query: 'R555, eMalahleni',
  name: 'Highveld Colliery',
  windowStart: '2040-03-05T08:00',
};
const OFFLOADING_SITE = { query: '-28.8, 32.05', name: 'Dry Bulk Terminal', windowStart: '2040-03-05T16:00' };

/** Presses a row whose text starts with `title`. */
export async function pressRow(page, title) {
  await page
    .getByRole('button', { name: new RegExp(`^${title}`) })
    .first()
    .click();
}

export async function searchSite(page, rowTitle, query) {
  await pressRow(page, rowTitle);
  await fillField(page, 'Site, address or map link', query);
}

async function addSite(page, rowTitle, { query, name, windowStart }) {
  await searchSite(page, rowTitle, query);
  await page.getByRole('button', { name: 'South Africa' }).first().click();
  await fillField(page, 'Site name', name);
  await page.getByLabel('Window starts').fill(windowStart);
  await fillField(page, 'Contact role (optional)', 'Gate controller');
  await pressButton(page, 'Use this site');
}

export async function chooseDrivers(page, names) {
  await pressRow(page, 'Choose drivers');
  for (const name of names) await page.getByRole('checkbox', { name }).click();
  await pressButton(page, 'Done');
}

/** Fills in an empty New job form. */
export async function fillJobForm(page, driverName) {
  await fillField(page, 'Cargo', 'Coal');
  await fillField(page, 'Weight (t)', '34,5');
  await addSite(page, 'Loading site', LOADING_SITE);
  await addSite(page, 'Offloading site', OFFLOADING_SITE);
  await chooseDrivers(page, [driverName]);
  await fillField(page, 'Vehicle', 'kx42rt mp');
}

/** Submits New job, and waits for the return to Jobs. */
export async function assignJobs(page) {
  await page.getByRole('button', { name: /^Assign (job|\d+ jobs)$/ }).click();
  await expect(getButton(page, 'Search jobs')).toBeVisible();
}

/** The number of taps that the page receives while `performTask` runs. */
export async function countTaps(page, performTask) {
  const tapCounter = await page.evaluateHandle(() => {
    const counter = { count: 0 };
    document.addEventListener('pointerdown', () => (counter.count += 1), { capture: true });
    return counter;
  });
  await performTask();
  return tapCounter.evaluate(({ count }) => count);
}

/** Chooses an action from the menu of a staff Job detail. */
export async function chooseJobAction(page, name) {
  await pressButton(page, 'More actions');
  await pressSheetButton(page, name);
}
