import { act } from '@testing-library/react-native';
import { fillField, pressButton, renderApp } from '../../../../test/renderApp';

const REQUEST_CODE_ROUTE = 'POST /auth/request-code';

jest.useFakeTimers();

test('resends a code after 30 seconds', async () => {
  const { server } = await renderApp({ user: null });
  server.setHandler(REQUEST_CODE_ROUTE, () => ({ status: 204 }));
  await fillField('Phone number', '082 555 0142');
  await pressButton('Send code');
  await act(() => jest.advanceTimersByTimeAsync(30_000));

  await pressButton('Send a new code');

  expect(server.listRequests(REQUEST_CODE_ROUTE)).toHaveLength(2);
});
