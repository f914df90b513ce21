import { screen } from '@testing-library/react-native';
import { buildUser } from '../../../../test/builders';
import { createTestRuntime } from '../../../../test/createTestRuntime';
import { serveAccounts } from '../../../../test/fakeAccountServer';
import { buildPage } from '../../../../test/fakeServer';
import { fillField, pressButton, renderApp } from '../../../../test/renderApp';
import { pressControl } from '../../../../test/renderStaffApp';

const TRANSPORTER = { id: 'transporter-2', name: 'Karoo Bulk', registrationNo: '' };

function renderInvite({ userRole = 'transporter', role, transporters = [TRANSPORTER] } = {}) {
  const runtime = createTestRuntime();
  serveAccounts(runtime.server, { transporters });
  return renderApp({
    runtime,
    user: buildUser({ role: userRole }),
    jobs: [],
    route: { name: 'Invite', params: { role } },
  });
}

async function submitInvitation(phoneText = '082 123 4567') {
  await fillField('Full name', 'Zanele Khumalo');
  await fillField('Phone number', phoneText);
  await pressButton(/^Invite (driver|transporter|admin)$/);
}

function getSentInvitation({ server }) {
  return server.listRequests('POST /invitations')[0]?.body;
}

test.each(['082 123 4567', '(082) 123-4567', '+27 82 123 4567', '0027821234567'])(
  'sends the phone "%s" as E.164',
  async (phoneText) => {
    const runtime = await renderInvite();

    await submitInvitation(phoneText);

    expect(getSentInvitation(runtime).phone).toBe('+27821234567');
  },
);

test('shows a field error for an incomplete phone', async () => {
  await renderInvite();

  await submitInvitation('082');

  expect(await screen.findByText('Check the number and its country code.')).toBeOnTheScreen();
});

test('shows a field error for "phone_in_use"', async () => {
  const { server } = await renderInvite();
  server.setError('POST /invitations', 409, 'phone_in_use');

  await submitInvitation();

  expect(await screen.findByText('This number already has an account or an invitation.')).toBeOnTheScreen();
});

test('shows a field error for a phone that only the API refuses', async () => {
  const { server } = await renderInvite();
  server.setError('POST /invitations', 400, 'validation_failed', { errors: [{ path: 'phone' }] });

  await submitInvitation('082 123 456');

  expect(await screen.findByText('Check the number and its country code.')).toBeOnTheScreen();
});

test('ignores the role param for a transporter', async () => {
  const runtime = await renderInvite({ role: 'admin' });

  await submitInvitation();

  expect(getSentInvitation(runtime).role).toBe('driver');
});

test("requires a transporter for an admin's driver", async () => {
  await renderInvite({ userRole: 'admin', role: 'driver' });

  await submitInvitation();

  expect(await screen.findByText('Choose their company.')).toBeOnTheScreen();
});

test('sends the ID of the transporter that an admin chose', async () => {
  const runtime = await renderInvite({ userRole: 'admin', role: 'driver' });
  await pressButton('Company: Choose');
  await pressButton(/Karoo Bulk/);

  await submitInvitation();

  expect(getSentInvitation(runtime).transporterId).toBe(TRANSPORTER.id);
});

test('asks for a transporter name when the organisation has no transporter', async () => {
  const runtime = await renderInvite({ userRole: 'admin', role: 'driver', transporters: [] });
  await fillField('Company name', 'Umvoti Carriers');

  await submitInvitation();

  expect(getSentInvitation(runtime).transporterName).toBe('Umvoti Carriers');
});

test('sends no transporter for an invited admin', async () => {
  const runtime = await renderInvite({ userRole: 'admin', role: 'admin' });

  await submitInvitation();

  expect(Object.keys(getSentInvitation(runtime))).toEqual(['id', 'name', 'phone', 'role']);
});

test('asks before discarding typed input', async () => {
  await renderInvite();
  await fillField('Full name', 'Zanele Khumalo');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

describe("a new transporter with an existing one's name", () => {
  async function submitExistingName() {
    const runtime = await renderInvite({ userRole: 'admin', role: 'driver' });
    await pressControl('radio', 'New company');
    await fillField('Company name', 'karoo  BULK');
    await submitInvitation();
    await screen.findByText('Karoo Bulk is already here');
    return runtime;
  }

  test('is not sent without confirmation', async () => {
    expect(getSentInvitation(await submitExistingName())).toBeUndefined();
  });

  test('is sent as the existing one after confirmation', async () => {
    const runtime = await submitExistingName();

    await pressButton('Join this company');

    expect(getSentInvitation(runtime).transporterId).toBe(TRANSPORTER.id);
  });
});

test("offers Reactivate for the phone of the transporter's deactivated driver", async () => {
  const { server } = await renderInvite();
  server.setData('GET /users', buildPage([buildUser({ phone: '+27821234567', active: false })]));
  server.setError('POST /invitations', 409, 'phone_in_use');

  await submitInvitation();

  expect(await screen.findByRole('button', { name: /Reactivate/ })).toBeOnTheScreen();
});
