import { openTab, pressButton } from './actions.js';

export async function openDeliveries(page) {
  await openTab(page, 'Office');
  await pressButton(page, /^Deliveries/);
}

export async function selectPeriod(page, startDate, endDate) {
  await page.getByRole('radio', { name: 'Dates' }).click();
  await page.getByLabel('First day').fill(startDate);
  await page.getByLabel('Last day').fill(endDate);
}
