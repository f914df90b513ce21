import { createAdminFixture } from '../../server/test/support/accountFixtures.js';
import { fillField, getButton, pressButton } from '../support/actions.js';
import { stallRequests } from './support/apiStates.js';
import { captureScreen } from './support/captureScreen.js';
import { captureVariants } from './support/captureVariants.js';
import { test } from './support/test.js';

test('sign-in', async ({ server, openApp }) => {
  const admin = await createAdminFixture(server);
  const page = await openApp();
  await captureVariants(page, 'auth-sign-in', 'Sign in with your phone');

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
  await captureVariants(page, 'auth-code', 'Enter your code');

  await fillField(page, '6-digit code', '000 000');
  await captureVariants(page, 'auth-wrong-code', /That code is wrong/);
});

test('sign-in when no SMS can be sent', async ({ openApp }) => {
  const page = await openApp();
  await page.route(/request-code$/, (route) =>
    route.fulfill({ status: 503, json: { code: 'sms_unavailable' } }),
  );
  await fillField(page, 'Phone number', '082 555 0142');
  await pressButton(page, 'Send code');
  await captureVariants(page, 'auth-sms-unavailable', getButton(page, /I have a code/));

  await pressButton(page, /I have a code/);
  await stallRequests(page, /verify$/);
  await fillField(page, '6-digit code', '079412');
  await captureScreen(
    page,
    'auth-code-verifying',
    page.getByRole('button', { name: 'Sign in', disabled: true }),
  );
});
