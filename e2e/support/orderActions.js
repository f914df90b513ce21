import { fillField, pickFile, pressButton, pressSheetButton } from './actions.js';
import { pressRow, searchSite } from './dispatchActions.js';

export async function addOrderSite(page, rowTitle, { name, lat, lng }) {
  await searchSite(page, rowTitle, `${lat}, ${lng}`);
  await page.getByRole('button', { name: 'South Africa' }).first().click();
  await fillField(page, 'Site name', name);
  await pressButton(page, 'Use this site');
}

export async function addOrderAllocation(page, { name, tonnesText, rateText }) {
  await pressRow(page, 'Add a transporter');
  await pressRow(page, 'Transporter:');
  await pressSheetButton(page, name);
  await fillField(page, 'Their tonnes', tonnesText);
  await fillField(page, 'Rate a tonne (optional)', rateText);
  await pressButton(page, 'Done');
}

/** From the first step of Match tickets to its result. */
export async function matchWeighbridgeFile(page, siteName, text) {
  await page.getByRole('button', { name: /(Loading|Offloading) site( · .* to review)?$/ }).click();
  await page.getByRole('radio', { name: siteName }).first().click();
  await pickFile(page, 'Choose the file', {
    name: 'weighbridge.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  });
}
