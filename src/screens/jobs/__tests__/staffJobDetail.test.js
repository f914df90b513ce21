import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildJob, buildProof, buildSite, buildUser } from '../../../../test/builders';
import { fillField, pressButton, renderJobDetail } from '../../../../test/renderApp';

const RECEIPT = buildProof({ type: 'offloading_receipt' });

function renderStaffJob(fields, role = 'transporter') {
  return renderJobDetail(buildJob({ id: 'job-1', ...fields }), { user: buildUser({ role }) });
}

test.each([
  ['accepted', ['Edit job', 'Reassign', 'Repeat job', 'Share tracking link', 'Cancel job']],
  ['en_route_to_load', ['Reassign', 'Repeat job', 'Share tracking link', 'Cancel job']],
  ['delivered', ['Repeat job', 'Share tracking link']],
  ['cancelled', ['Repeat job', 'Share tracking link']],
])('the menu for status "%s" offers %j', async (status, expectedLabels) => {
  await renderStaffJob({ status });

  await pressButton('More actions');

  expect(
    screen.getAllByText(/^(\w+ job|Reassign|Share tracking link)$/).map(({ props }) => props.children),
  ).toEqual(expectedLabels);
});

test.each([
  ['Share tracking link', 'transporter', { status: 'loaded' }],
  ['Reassign', 'transporter', { declinedAt: '2027-01-08T07:00:00.000Z' }],
  ['Reassign', 'transporter', { status: 'loaded', isDriverActive: false }],
  ['Count as delivered', 'admin', { status: 'cancelled', proofs: [RECEIPT] }],
  ['Repeat job', 'transporter', { status: 'cancelled', proofs: [RECEIPT] }],
])('the footer offers "%s" to the %s in case %#', async (label, role, fields) => {
  await renderStaffJob(fields, role);

  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

test("a site's row opens its instructions", async () => {
  await renderStaffJob({ loading: buildSite({ instructions: 'Weigh empty first.' }) });

  await pressButton(/^Highveld Colliery/);

  expect(screen.getByText('Weigh empty first.')).toBeOnTheScreen();
});

test('labels an unreviewed proof "To review"', async () => {
  await renderStaffJob({ status: 'loaded', proofs: [buildProof()] });

  expect(await screen.findByText('To review')).toBeOnTheScreen();
});

test("says that a deactivated driver's job needs a driver", async () => {
  await renderStaffJob({ isDriverActive: false });

  expect(await screen.findByText(/^Needs a driver: Sipho/)).toBeOnTheScreen();
});

test('says as of when the job is after a failed refetch', async () => {
  const { server, socket } = await renderStaffJob({});
  await screen.findByTestId('job-status');
  server.setError('GET /jobs/job-1', 503, 'database_unavailable');

  await act(async () => {
    socket.receiveEvent('job:updated', { jobId: 'job-1' });
  });

  expect(await screen.findByText(/^Could not refresh. This is as of/)).toBeOnTheScreen();
});

test('keeps the note of a manual delivery when the footer reopens its sheet', async () => {
  await renderStaffJob({ status: 'cancelled', proofs: [buildProof(), RECEIPT] }, 'admin');
  await pressButton(/^For a load/);
  await fillField('What happened', 'His phone died.');
  await pressButton('Not now');

  fireEvent.press(screen.getByLabelText('Count as delivered'));

  expect(screen.getByDisplayValue('His phone died.')).toBeOnTheScreen();
});
