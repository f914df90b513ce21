import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildJob, buildUser, PHOTO_FILE } from '../../../../test/builders';
import { pressButton, renderApp } from '../../../../test/renderApp';

function renderProfile(fields) {
  const user = buildUser(fields);
  const route =
    user.role === 'driver' ? { name: 'Tabs', params: { screen: 'Profile' } } : { name: 'StaffProfile' };
  return renderApp({ user, route, jobs: [] });
}

test.each(['+27 82 555 0142', '4029 0001 7KDP', '14 Mar 2090', 'Location sharing', 'Haulnote 1.0.0'])(
  'shows "%s" to a driver',
  async (text) => {
    await renderProfile({ licenceNo: '4029 0001 7KDP', licenceExpiry: '2090-03-14' });

    expect(await screen.findByText(text)).toBeOnTheScreen();
  },
);

test.each(['Licence number', 'Location sharing'])('shows no "%s" to staff', async (text) => {
  await renderProfile({ role: 'admin' });
  await screen.findByText('Admin · Highveld Minerals');

  expect(screen.queryByText(text)).toBeNull();
});

test('marks an expired licence', async () => {
  await renderProfile({ licenceExpiry: '2020-03-14' });

  expect(await screen.findByText('Expired')).toBeOnTheScreen();
});

test('stores the chosen appearance', async () => {
  const { settingsStore } = await renderProfile();
  await pressButton(/Appearance/);

  await act(async () => fireEvent.press(screen.getByRole('radio', { name: /Dark/ })));

  expect(settingsStore.getState().appearance).toBe('dark');
});

test('counts the unsent items in the sign-out confirmation', async () => {
  const { offlineQueue } = await renderProfile();
  const write = { kind: 'proof', job: buildJob(), payload: { type: 'seal_photo' }, sourceFile: PHOTO_FILE };
  await act(() => offlineQueue.enqueueWrite(write));
  await act(() => offlineQueue.enqueueWrite(write));

  await pressButton('Sign out');

  expect(await screen.findByText(/2 items have not been sent. They stay on this phone/)).toBeOnTheScreen();
});

test('explains why the last admin cannot request deletion', async () => {
  const { server } = await renderApp({
    user: buildUser({ role: 'admin' }),
    jobs: [],
    route: { name: 'DataDeletion' },
  });
  server.setError('POST /me/deletion-request', 409, 'last_admin');
  await pressButton('Request data deletion');

  await pressButton('Request deletion');

  expect(await screen.findByText(/needs at least one admin/)).toBeOnTheScreen();
});
