import path from 'node:path';
import { expect } from '@playwright/test';
import { getVisibleText } from '../../support/actions.js';
import { listAccessibilityViolations } from './accessibility.js';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../../screenshots');

/** Resolves once every image has loaded and the layout, spinners aside, has been the same for 20 frames. */
export function waitForStableLayout(page) {
  return page.evaluate(async () => {
    let previousLayout;
    let stableFrameCount = 0;
    while (stableFrameCount < 20) {
      await new Promise(requestAnimationFrame);
      const layout = [...document.querySelectorAll('div:not([role=progressbar] *), img')]
        .map((element) => Math.round(element.getBoundingClientRect().top))
        .join();
      const areImagesLoaded = [...document.images].every(
        (image) => image.complete || !image.checkVisibility(),
      );
      stableFrameCount = layout === previousLayout && areImagesLoaded ? stableFrameCount + 1 : 0;
      previousLayout = layout;
    }
  });
}

/** Writes screenshots/<name>.png, and checks accessibility. */
export async function saveScreenshot(page, name) {
  await waitForStableLayout(page);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) });
  expect.soft(await listAccessibilityViolations(page), `Accessibility of ${name}`).toEqual([]);
}

/** Saves a screenshot once `expectedContent`, a text or a locator, is visible. */
export async function captureScreen(page, name, expectedContent) {
  const isText = typeof expectedContent === 'string' || expectedContent instanceof RegExp;
  await expect((isText ? getVisibleText(page, expectedContent) : expectedContent).first()).toBeVisible();
  await saveScreenshot(page, name);
}
