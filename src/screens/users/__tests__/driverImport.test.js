import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/renderApp';
import { pressControl, renderStaffApp } from '../../../../test/renderStaffApp';

const BATCH_ROUTE = 'POST /invitation-batches';

function buildRows(rowCount, fields) {
  return Array.from({ length: rowCount }, (_, index) => ({
    rowNumber: index + 2,
    name: 'Abel Khoza',
    phone: `+${27825550000 + index}`,
    transporterId: 'transporter-1',
    transporterName: 'Karoo Bulk',
    status: 'new',
    ...fields,
  }));
}

async function renderPreview(rows) {
  const preview = { headers: ['Driver', 'Cell', 'Home'], columns: { name: 'Driver', phone: 'Cell' }, rows };
  const runtime = await renderStaffApp({
    role: 'admin',
    jobs: [],
    route: { name: 'ImportDrivers' },
    responses: { 'POST /driver-imports': preview },
  });
  await pressButton('Choose a file');
  return runtime;
}

test('says why a row is left out', async () => {
  await renderPreview(buildRows(1, { status: 'invalid', errorCode: 'missing_value', errorField: 'phone' }));

  expect(await screen.findByText('Phone is empty')).toBeOnTheScreen();
});

test('says how to save a file that cannot be read', async () => {
  const { server } = await renderPreview([]);
  server.setError('POST /driver-imports', 415, 'unsupported_file');

  await pressButton('Choose another file');

  expect(await screen.findByText(/Save it as CSV UTF-8 or XLSX/)).toBeOnTheScreen();
});

test('reads the file again with a changed column', async () => {
  const { server } = await renderPreview(buildRows(1));
  await pressButton('Change columns');
  await pressButton(/^Phone/);
  await pressControl('radio', /Home/);

  await pressButton('Done');

  expect(server.listRequests('POST /driver-imports')[1].body.columns).toBe(
    '{"name":"Driver","phone":"Home"}',
  );
});

test('cannot invite before a new transporter is confirmed', async () => {
  await renderPreview(buildRows(2, { transporterId: null }));

  expect(await screen.findByRole('button', { name: 'Invite 2 drivers' })).toBeDisabled();
});

test('invites a long list in batches', async () => {
  const { server } = await renderPreview(buildRows(120));
  server.setHandler(BATCH_ROUTE, ({ body }) => ({ data: { items: body.invitations } }));

  await pressButton('Invite 120 drivers');

  await screen.findByText('120 drivers invited');
  expect(server.listRequests(BATCH_ROUTE).map(({ body }) => body.invitations.length)).toEqual([100, 20]);
});

test('offers no other file while the invitations are being sent', async () => {
  const { server } = await renderPreview(buildRows(2));
  server.setHandler(BATCH_ROUTE, () => new Promise(() => {}));

  await pressButton('Invite 2 drivers');

  await screen.findByRole('button', { name: 'Invite 2 drivers', busy: true });
  expect(screen.queryByText('Choose another file')).toBeNull();
});

test('repeats the IDs when a batch is retried', async () => {
  const { server } = await renderPreview(buildRows(2));
  await pressButton('Invite 2 drivers');
  await screen.findByText(/Cannot reach Haulnote/);

  await pressButton('Invite 2 drivers');

  const [firstRequest, secondRequest] = server.listRequests(BATCH_ROUTE);
  expect(secondRequest.body).toEqual(firstRequest.body);
});
