import { screen, waitFor } from '@testing-library/react-native';
import { buildUser } from '../../../../test/builders';
import { fillField, pressButton, renderApp } from '../../../../test/renderApp';

const REQUEST_CODE_ROUTE = 'POST /auth/request-code';

async function submitPhone(text = '082 555 0142') {
  await fillField('Phone number', text);
  await pressButton('Send code');
}

async function renderCodeScreen() {
  const runtime = await renderApp({ user: null, jobs: [] });
  runtime.server.setHandler(REQUEST_CODE_ROUTE, () => ({ status: 204 }));
  await submitPhone();
  return runtime;
}

test.each(['082 555 0142', '+27 (0)82 555-0142', '0027825550142', '27825550142'])(
  'requests a code for "%s" in E.164',
  async (text) => {
    const { server } = await renderApp({ user: null });

    await submitPhone(text);

    expect(server.listRequests(REQUEST_CODE_ROUTE)).toMatchObject([{ body: { phone: '+27825550142' } }]);
  },
);

test('reads a national number in the chosen country', async () => {
  const { server } = await renderApp({ user: null });
  await pressButton(/^Country/);
  await fillField('Country or dialling code', ' botsw');
  await pressButton(/^Botswana/);

  await submitPhone('71 123 456');

  expect(server.listRequests(REQUEST_CODE_ROUTE)).toMatchObject([{ body: { phone: '+26771123456' } }]);
});

test('reports an incomplete number', async () => {
  await renderApp({ user: null });

  await submitPhone('082');

  expect(await screen.findByText('Check the number and its country code.')).toBeOnTheScreen();
});

test('says when a number has no account', async () => {
  const { server } = await renderApp({ user: null });
  server.setError(REQUEST_CODE_ROUTE, 403, 'no_account');

  await submitPhone();

  expect(await screen.findByText('No account for this number; ask your transporter.')).toBeOnTheScreen();
});

test('offers a retry when the server is unreachable', async () => {
  await renderApp({ user: null });

  await submitPhone();

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('stores the session token once six digits are pasted', async () => {
  const { server, device } = await renderCodeScreen();
  server.setData('POST /auth/verify', { token: 'new-token', user: buildUser() });

  await fillField('6-digit code', '123 456');

  await waitFor(() => expect(device.token).toBe('new-token'));
});

test('reports a wrong code', async () => {
  const { server } = await renderCodeScreen();
  server.setError('POST /auth/verify', 400, 'invalid_code');

  await fillField('6-digit code', '000000');

  expect(await screen.findByText(/That code is wrong/)).toBeOnTheScreen();
});

test.each([
  [429, 'rate_limited'],
  [503, 'sms_unavailable'],
])('offers the code input after %i "%s"', async (status, errorCode) => {
  const { server } = await renderApp({ user: null });
  server.setError(REQUEST_CODE_ROUTE, status, errorCode);
  await submitPhone();

  await pressButton(/I have a code/);

  expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
});
