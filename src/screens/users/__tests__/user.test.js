import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildJob, buildUser } from '../../../../test/builders';
import { createTestRuntime } from '../../../../test/createTestRuntime';
import { buildDocument, serveDocuments } from '../../../../test/documentBuilders';
import { serveAccounts } from '../../../../test/fakeAccountServer';
import { fillField, pressButton, renderApp } from '../../../../test/renderApp';

const TRANSPORTER = buildUser({ role: 'transporter', name: 'Lerato Mokoena' });

function renderUser(listedUser, { jobs = [], documents = [] } = {}) {
  const runtime = createTestRuntime();
  serveAccounts(runtime.server, { users: [listedUser] });
  serveDocuments(runtime.server, documents);
  return renderApp({
    runtime,
    user: TRANSPORTER,
    jobs,
    route: { name: 'User', params: { userId: listedUser.id } },
  });
}

test('calls the user', async () => {
  const { linkOpener } = await renderUser(buildUser({ phone: '+27725550119' }));

  await pressButton('Call');

  expect(linkOpener.callPhone).toHaveBeenCalledWith('+27725550119');
});

test("lists a driver's documents", async () => {
  await renderUser(buildUser(), { documents: [buildDocument()] });

  expect(await screen.findByText('Driving permit')).toBeOnTheScreen();
});

test('shows the date of a requested deletion', async () => {
  await renderUser(buildUser({ deletionScheduledAt: '2027-01-22T11:00:00.000Z' }));

  expect(await screen.findByText(/The account is removed on 22 Jan 2027/)).toBeOnTheScreen();
});

test('sends only the edited fields, with their original values', async () => {
  const driver = buildUser();
  const { server } = await renderUser(driver);
  await pressButton('Edit');
  await fillField('Licence number', '4029 0001 7KDP');
  await act(async () => fireEvent(screen.getByLabelText('Licence expires'), 'change', new Date(2030, 2, 14)));

  await pressButton('Save changes');

  expect(server.listRequests(`PATCH /users/${driver.id}`)[0].body).toEqual({
    licenceNo: '4029 0001 7KDP',
    licenceExpiry: '2030-03-14',
    original: { licenceNo: null, licenceExpiry: null },
  });
});

test('offers reassignment for the open job of a deactivated driver', async () => {
  await renderUser(buildUser({ active: false }), { jobs: [buildJob()] });

  expect(await screen.findByRole('button', { name: 'Reassign J-004821' })).toBeOnTheScreen();
});

test('reactivates a deactivated driver', async () => {
  const driver = buildUser({ active: false });
  const { server } = await renderUser(driver);
  server.setData(`POST /users/${driver.id}/reactivate`, { ...driver, active: true });

  await pressButton('Reactivate');

  expect(await screen.findByText('Sipho Mahlangu can sign in again')).toBeOnTheScreen();
});

test.each(['Edit', 'Deactivate'])('offers a transporter no "%s" for a colleague', async (name) => {
  await renderUser(buildUser({ role: 'transporter', name: 'Marike van Wyk' }));
  await screen.findByText('Marike van Wyk');

  expect(screen.queryByRole('button', { name })).toBeNull();
});

test('says that a deleted user is no longer listed', async () => {
  const runtime = createTestRuntime();
  runtime.server.setError('GET /users/user-1', 404, 'not_found');

  await renderApp({
    runtime,
    user: TRANSPORTER,
    jobs: [],
    route: { name: 'User', params: { userId: 'user-1' } },
  });

  expect(await screen.findByText('This person is no longer listed')).toBeOnTheScreen();
});

describe("after a colleague's change to the same field", () => {
  async function submitConflictingName() {
    const driver = buildUser();
    const { server } = await renderUser(driver);
    await pressButton('Edit');
    await fillField('Full name', 'Sipho Dlamini');
    server.setData(`GET /users/${driver.id}`, { ...driver, name: 'S. Mahlangu' });
    server.setError(`PATCH /users/${driver.id}`, 409, 'edit_conflict', { errors: [{ path: 'name' }] });
    await pressButton('Save changes');
    return () => server.listRequests(`PATCH /users/${driver.id}`);
  }

  test("shows the colleague's value", async () => {
    await submitConflictingName();

    expect(await screen.findByText(/A colleague has just saved Full name: S\. Mahlangu/)).toBeOnTheScreen();
  });

  test('a second save replaces it', async () => {
    const listEdits = await submitConflictingName();
    await screen.findByText(/S\. Mahlangu\. Save again/);

    await pressButton('Save changes');

    expect(listEdits()[1].body).toEqual({ name: 'Sipho Dlamini', original: { name: 'S. Mahlangu' } });
  });
});

test('warns that a new phone signs the driver out', async () => {
  await renderUser(buildUser());
  await pressButton('Edit');

  await fillField('Phone number', '083 555 0190');

  expect(screen.getByText(/They will be signed out/)).toBeOnTheScreen();
});
