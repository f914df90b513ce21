import { act, screen, waitFor } from '@testing-library/react-native';
import { buildUser } from '../../../../test/builders';
import { createTestRuntime } from '../../../../test/createTestRuntime';
import { buildInvitation, serveAccounts } from '../../../../test/fakeAccountServer';
import { buildPage } from '../../../../test/fakeServer';
import { fillField, pressButton, renderApp } from '../../../../test/renderApp';
import { accountKeys } from '../../../queries/accounts';

const TRANSPORTER = buildUser({ role: 'transporter', name: 'Lerato Mokoena' });
const RENDER_OPTIONS = { user: TRANSPORTER, jobs: [], route: { name: 'UserList' } };

function renderUserList(users) {
  const runtime = createTestRuntime();
  serveAccounts(runtime.server, users);
  return renderApp({ runtime, ...RENDER_OPTIONS });
}

test.each([
  ['Free', {}],
  ['Assigned', { openJobCount: 1 }],
  ['On a job', { openJobCount: 1, isOnJob: true }],
  ['Deactivated', { active: false, isOnJob: true }],
  ['Deletion due', { deletionScheduledAt: '2027-01-22T06:00:00.000Z' }],
])('marks a driver as "%s"', async (expectedLabel, fields) => {
  await renderUserList({ users: [buildUser(fields)] });

  expect(await screen.findByRole('button', { name: /Sipho Mahlangu/ })).toHaveTextContent(expectedLabel, {
    exact: false,
  });
});

test('suggests an invitation when the user is the only user', async () => {
  await renderUserList({ users: [TRANSPORTER] });

  expect(await screen.findByText(/It is only you so far/)).toBeOnTheScreen();
});

test('shows the empty state for a search with no match', async () => {
  await renderUserList({ users: [buildUser()] });

  await fillField('Name or phone', 'Xolani');

  expect(await screen.findByText('Nobody found')).toBeOnTheScreen();
});

test('shows the error state when the API is unreachable', async () => {
  await renderApp(RENDER_OPTIONS);

  expect(await screen.findByText('Could not load this')).toBeOnTheScreen();
});

test('says as of when the list is after a failed refetch', async () => {
  const { queryClient, server } = await renderUserList({ users: [buildUser()] });
  await screen.findByText('Sipho Mahlangu');
  server.setError('GET /users', 429, 'rate_limited');

  await act(() => queryClient.refetchQueries());

  expect(await screen.findByText(/as of/i)).toBeOnTheScreen();
});

test("loads a group's next page on request", async () => {
  const runtime = createTestRuntime();
  serveAccounts(runtime.server, {});
  const firstPage = buildPage([buildInvitation()], { nextCursor: 'page-2' });
  const secondPage = buildPage([buildInvitation({ name: 'Musa Sithole' })]);
  runtime.server.setHandler('GET /invitations', ({ params }) => ({
    data: params.cursor ? secondPage : firstPage,
  }));
  await renderApp({ runtime, ...RENDER_OPTIONS });

  await pressButton('Show more');

  expect(await screen.findByText('Musa Sithole')).toBeOnTheScreen();
});

test('revokes an invitation after confirmation', async () => {
  const invitation = buildInvitation();
  const { server } = await renderUserList({ invitations: [invitation] });
  server.setData(`POST /invitations/${invitation.id}/revoke`, { ...invitation, status: 'revoked' });
  await pressButton(/Zanele Khumalo/);
  await pressButton('Revoke invitation');
  await screen.findByText('Revoke this invitation?');

  await pressButton('Revoke invitation');

  expect(await screen.findByText('Invitation revoked')).toBeOnTheScreen();
});

test("offers a transporter no revocation of a colleague's invitation", async () => {
  await renderUserList({ invitations: [buildInvitation({ role: 'transporter' })] });

  await pressButton(/Zanele Khumalo/);

  expect(screen.getByRole('button', { name: 'Text from my phone' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Revoke invitation' })).toBeNull();
});

test('offers a sign-in code once an expired invitation is renewed', async () => {
  const invitation = buildInvitation({ isExpired: true });
  const { server } = await renderUserList({ invitations: [invitation] });
  server.setData(`POST /invitations/${invitation.id}/renew`, { ...invitation, isExpired: false });
  await pressButton(/Zanele Khumalo/);

  await pressButton('Renew for 30 days');

  expect(await screen.findByRole('button', { name: 'Give a sign-in code' })).toBeOnTheScreen();
});

test('evicts the cached record of a user who is deleted', async () => {
  const driver = buildUser();
  const { queryClient, server, socket } = await renderUserList({});
  queryClient.setQueryData(accountKeys.user(driver.id), driver);
  server.setData('GET /me', { ...TRANSPORTER, lastDeletionAt: '2027-01-22T06:00:00.000Z' });

  await act(async () => socket.receiveEvent('user:deleted'));

  await waitFor(() => expect(queryClient.getQueryData(accountKeys.user(driver.id))).toBeUndefined());
});
