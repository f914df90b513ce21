import { captureScreen, saveScreenshot, waitForStableLayout } from './captureScreen.js';
import { enlargeText } from './enlargeText.js';
import { SMALL_PHONE } from './test.js';

/** Setting `accountLanguage` too keeps the app from sending the language to the account. */
function setLanguage(page, languageCode) {
  return page.evaluate(
    (language) => window.settingsStore.setState({ language, accountLanguage: language }),
    languageCode,
  );
}

/**
 * Like `captureScreen`, and from the same page load also `<name>-dark` and, at 320 px, `<name>-hindi` and
 * `<name>-large-text`. Each variant is scrolled to the optional locator `scrollTarget`.
 */
export async function captureVariants(page, name, expectedContent, scrollTarget) {
  const defaultViewport = page.viewportSize();
  // A locator that matches English text would not find its element in Hindi.
  const targetElement = await scrollTarget?.elementHandle();

  async function saveVariant(suffix) {
    if (targetElement) {
      await waitForStableLayout(page);
      await targetElement.scrollIntoViewIfNeeded();
    }
    await saveScreenshot(page, `${name}-${suffix}`);
  }

  await targetElement?.scrollIntoViewIfNeeded();
  await captureScreen(page, name, expectedContent);

  await page.emulateMedia({ colorScheme: 'dark' });
  await saveVariant('dark');
  await page.emulateMedia({ colorScheme: 'light' });

  await page.setViewportSize(SMALL_PHONE.viewport);
  await setLanguage(page, 'hi');
  await saveVariant('hindi');
  await setLanguage(page, 'en');

  const styleElement = await enlargeText(page);
  await saveVariant('large-text');
  await styleElement.evaluate((element) => element.remove());
  await page.setViewportSize(defaultViewport);
}
