import { failRequests, getLoadingIndicator, restartWithoutCache, stallRequests } from './apiStates.js';
import { captureVariants } from './captureVariants.js';

/** Captures `<name>-loading` and `<name>-error` of the screen that `openScreen()` leads to after a restart. */
export async function captureRequestStates(page, name, urlPattern, openScreen) {
  await stallRequests(page, urlPattern);
  await restartWithoutCache(page);
  await openScreen();
  await captureVariants(page, `${name}-loading`, getLoadingIndicator(page));

  await failRequests(page, urlPattern);
  await restartWithoutCache(page);
  await openScreen();
  await captureVariants(page, `${name}-error`, 'Could not load this');
}
