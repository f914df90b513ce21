import { createAdminFixture } from '../../server/test/support/accountFixtures.js';
import { fillField, pressButton } from '../support/actions.js';
import { captureScreen } from './support/captureScreen.js';
import { DARK_PHONE, SMALL_PHONE, test } from './support/test.js';

test('sign-in', async ({ server, openApp }) => {
  const admin = await createAdminFixture(server);
  const page = await openApp();
  await captureScreen(page, 'auth-sign-in', 'Sign in with your phone');

  await fillField(page, 'Phone number', '082');
  await pressButton(page, 'Send code');
  await captureScreen(page, 'auth-invalid-phone', /Check the number/);

  await fillField(page, 'Phone number', '082 000 1111');
  await pressButton(page, 'Send code');
  await captureScreen(page, 'auth-no-account', /No account for this number/);

  await pressButton(page, /Country/);
  await captureScreen(page, 'auth-country', 'Choose your country');
  await pressButton(page, /^South Africa/);

  await fillField(page, 'Phone number', admin.phone);
  await pressButton(page, 'Send code');
  await captureScreen(page, 'auth-code', 'Enter your code');

  await fillField(page, '6-digit code', '000 000');
  await captureScreen(page, 'auth-wrong-code', /That code is wrong/);
});

test('sign-in on a small phone in the dark theme', async ({ openApp }) => {
  const page = await openApp(null, { ...SMALL_PHONE, ...DARK_PHONE });
  await captureScreen(page, 'auth-sign-in-small-dark', 'Sign in with your phone');
});
