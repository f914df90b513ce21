import { pressButton } from './actions.js';

export async function selectSeverity(page, label) {
  await page.getByRole('combobox', { name: 'How serious?' }).selectOption({ label });
}

/** From Job detail. */
export async function reportCriticalBreakdown(page) {
  await pressButton(page, 'Problem');
  await selectSeverity(page, 'Critical');
  await pressButton(page, 'Send report');
}
