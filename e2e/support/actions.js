import { expect } from '@playwright/test';
import { renderSamplePdf } from '../../server/dev/sampleFiles.js';
import { TICKET_JPEG } from '../../server/test/support/jobFixtures.js';

export const PHOTO_FILE = { name: 'ticket.jpg', mimeType: 'image/jpeg', buffer: TICKET_JPEG };
export const PDF_FILE = { name: 'receipt.pdf', mimeType: 'application/pdf', buffer: await renderSamplePdf() };

/** Text on the screen in front. Screens behind it stay in the document. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getJobStatus(page) {
  return page.getByTestId('job-status').filter({ visible: true });
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export async function pressButton(page, name) {
  await getButton(page, name).click();
}

export async function pressSheetButton(page, name) {
  await pressButton(page.getByRole('dialog'), name);
}

/** A tab of the tab bar or a segment, whatever count follows its name. */
export async function openTab(page, name) {
  await page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
}

export async function fillField(page, name, text) {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function openJob(page, job) {
  // The arrival banner's name has a colon after the reference.
  await page.getByRole('button', { name: new RegExp(`${job.ref}(?!:)`) }).click();
}

/** Presses a button that opens the camera or a picker, and selects `file`. */
export async function pickFile(page, buttonName, file) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, buttonName)]);
  await fileChooser.setFiles(file);
}

export async function confirmSheet(page) {
  await pressSheetButton(page, 'Confirm');
  await expect(getButton(page, 'Confirm')).toBeHidden();
}

export async function completeStep(page, buttonName) {
  await pressButton(page, buttonName);
  await confirmSheet(page);
}

/** From an open proof gate to the step's confirmation. */
export async function captureWeighbridgeBill(page, weightText = '34.18') {
  await pickFile(page, 'Take photo', PHOTO_FILE);
  await fillField(page, 'Net weight', weightText);
  await pressButton(page, 'Save bill');
}

/** From an open proof gate to the step's confirmation. */
export async function attachReceiptPdf(page) {
  await pickFile(page, 'Choose file', PDF_FILE);
  await pressButton(page, 'Save receipt');
}

export async function signInWithCode(page, server, phone, typedPhone = phone) {
  await fillField(page, 'Phone number', typedPhone);
  await pressButton(page, 'Send code');
  await expect(getVisibleText(page, 'Enter your code')).toBeVisible();
  await fillField(page, '6-digit code', server.dependencies.smsGateway.getLatestCode(phone));
}
