import path from 'node:path';

export const PREVIEW_ORIGIN = 'http://preview.localhost';
const PREVIEW_DIRECTORY = path.join(import.meta.dirname, '../../dev/dist');

const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-ZA',
  timezoneId: 'Africa/Johannesburg',
};
// The loading site of the server's job fixtures.
const DEFAULT_GEOLOCATION = { latitude: -25.87, longitude: 29.23 };

function getStoredSession({ token, client, geolocation, ...user }) {
  const localStorage = [
    { name: 'sessionToken', value: token },
    { name: 'session/user', value: JSON.stringify(user) },
  ];
  return { cookies: [], origins: [{ origin: PREVIEW_ORIGIN, localStorage }] };
}

/** A browser context that represents one phone, signed in as `user` and at `user.geolocation` when given. */
export async function createPhoneContext(
  browser,
  apiUrl,
  user,
  { permissions = ['geolocation'], ...options } = {},
) {
  const context = await browser.newContext({
    ...PHONE_OPTIONS,
    geolocation: user?.geolocation ?? DEFAULT_GEOLOCATION,
    permissions: [...permissions, 'local-network-access'],
    storageState: user ? getStoredSession(user) : undefined,
    ...options,
  });
  // Like an installed app, the bundle loads from disk, so the page can reload while the context is offline.
  await context.route(`${PREVIEW_ORIGIN}/**`, (route) => {
    const { pathname } = new URL(route.request().url());
    return route.fulfill({ path: path.join(PREVIEW_DIRECTORY, pathname === '/' ? 'index.html' : pathname) });
  });
  await context.addInitScript((config) => Object.assign(window, { previewConfig: config }), { apiUrl });
  return context;
}
