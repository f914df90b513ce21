import {
  fillField,
  getButton,
  getVisibleText,
  openJob,
  openTab,
  PHOTO_FILE,
  pickFile,
  pressButton,
  pressSheetButton,
} from './actions.js';
import { expect } from './test.js';

/** Goes offline once the phone has stored the job's detail. */
export async function openJobAndGoOffline(page, job) {
  await openJob(page, job);
  await expect(getVisibleText(page, 'Accepted').first()).toBeVisible();
  await page.context().setOffline(true);
}

/** Opens a job of any segment, as staff. */
export async function findJob(page, job) {
  await pressButton(page, /^Search/);
  await openJob(page, job);
}

export async function addPaperProof(page, { rowName, weightLabel, weightText, saveLabel }) {
  await pressSheetButton(page, rowName);
  await pickFile(page, 'Take photo', PHOTO_FILE);
  await expect(getButton(page, 'Retake')).toBeVisible();
  await fillField(page, weightLabel, weightText);
  await pressButton(page, saveLabel);
}

export async function expectAlert(page, title) {
  await openTab(page, 'Alerts');
  await expect(getVisibleText(page, title)).toBeVisible();
}

/** Restarts the app and opens Deliveries, which must show `weightText`. */
export async function expectDeliveredWeight(page, weightText) {
  await page.reload();
  await page.getByRole('tablist').last().getByRole('tab').last().click();
  await pressButton(page, /^Deliveries/);
  await expect(getVisibleText(page, weightText).first()).toBeVisible();
}
