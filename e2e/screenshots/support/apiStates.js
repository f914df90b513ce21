/** Leaves the requests whose URL matches `urlPattern` pending, which shows a loading state. */
export function stallRequests(page, urlPattern) {
  return page.route(urlPattern, () => {});
}

/** Fails the requests whose URL matches `urlPattern`, which shows an error state. */
export function failRequests(page, urlPattern) {
  return page.route(urlPattern, (route) => route.abort());
}

/** Restarts the app with no cached server data. */
export async function restartWithoutCache(page) {
  await page.addInitScript(() => {
    for (const key of Object.keys(localStorage)) if (key.startsWith('cache/')) localStorage.removeItem(key);
  });
  await page.reload();
}

export function getLoadingIndicator(page) {
  return page.getByRole('progressbar', { name: 'Loading' });
}
