import { act, screen, waitFor } from '@testing-library/react-native';
import { ORDER_RESPONSES } from '../../../../test/orderFixtures';
import { pressButton } from '../../../../test/renderApp';
import { renderStaffApp } from '../../../../test/renderStaffApp';

const ACCEPTANCE_ROUTE = 'POST /proof-acceptances';
const COLUMNS = { ticketNo: 'Slip No', weightT: 'Nett' };

function buildRow(index, fields) {
  const ticket = { ticketNo: String(48000 + index), weightT: 34.18 };
  const proof = {
    ...ticket,
    jobId: `job-${index}`,
    jobRef: 'J-004821',
    review: 'pending',
    mime: 'application/pdf',
  };
  return { ...ticket, rowNumber: index + 2, status: 'matched', proofId: `proof-${index}`, proof, ...fields };
}

function acceptAll({ body }) {
  return { data: { acceptedIds: body.proofs.map(({ id }) => id) } };
}

async function renderMatch(rows, columns = COLUMNS) {
  const runtime = await renderStaffApp({
    role: 'admin',
    route: { name: 'MatchTickets' },
    responses: {
      ...ORDER_RESPONSES,
      'POST /ticket-reconciliations': { headers: ['Slip No', 'Nett'], columns, rows },
    },
  });
  runtime.mediaPicker.pickSpreadsheet.mockResolvedValue({
    uri: 'file:///weighbridge.csv',
    name: 'weighbridge.csv',
    mime: 'text/csv',
    sizeBytes: 100,
  });
  await pressButton('Choose the file');
  return runtime;
}

test('accepts only the pending matches', async () => {
  const acceptedRow = buildRow(1);
  acceptedRow.proof.review = 'accepted';
  const { server } = await renderMatch([
    buildRow(0),
    acceptedRow,
    buildRow(2, { status: 'different', difference: 'vehicle' }),
  ]);
  server.setHandler(ACCEPTANCE_ROUTE, acceptAll);

  await pressButton('Accept 1 match');

  await screen.findByText('1 ticket accepted');
  expect(server.listRequests(ACCEPTANCE_ROUTE)[0].body.proofs).toEqual([
    { id: 'proof-0', ticketNo: '48000', weightT: 34.18 },
  ]);
});

test('counts the matches that are already accepted', async () => {
  const acceptedRow = buildRow(1);
  acceptedRow.proof.review = 'accepted';

  await renderMatch([buildRow(0), acceptedRow]);

  expect(await screen.findByText(/1 already accepted/)).toBeOnTheScreen();
});

test('offers the remaining matches after a batch has failed', async () => {
  const { server } = await renderMatch(Array.from({ length: 130 }, (value, index) => buildRow(index)));
  server.setHandler(ACCEPTANCE_ROUTE, jest.fn().mockImplementationOnce(acceptAll));

  await pressButton('Accept 130 matches');

  expect(await screen.findByText('Accept 30 matches')).toBeOnTheScreen();
});

test('stays open while matches are being accepted', async () => {
  const { server } = await renderMatch([buildRow(0)]);
  server.setHandler(ACCEPTANCE_ROUTE, () => new Promise(() => {}));
  await pressButton('Accept 1 match');
  await screen.findByRole('button', { name: 'Accept 1 match', busy: true });

  await pressButton('Close');

  expect(await screen.findByText('Still saving')).toBeOnTheScreen();
});

test('offers no Discard once the awaited matches are accepted', async () => {
  const { server } = await renderMatch([buildRow(0)]);
  let resolveResponse;
  server.setHandler(ACCEPTANCE_ROUTE, () => new Promise((resolve) => (resolveResponse = resolve)));
  await pressButton('Accept 1 match');
  await screen.findByRole('button', { name: 'Accept 1 match', busy: true });
  await pressButton('Close');

  await act(async () => resolveResponse({ data: { acceptedIds: ['proof-0'] } }));

  await waitFor(() => expect(screen.queryByText('Still saving')).toBeNull());
  expect(screen.queryByText('Discard')).toBeNull();
});

test("turns a row into a match with the weighbridge's weight", async () => {
  const { server } = await renderMatch([
    buildRow(0, { status: 'different', difference: 'weight', weightT: 31.48 }),
  ]);
  server.setHandler('POST /proofs/proof-0/review', ({ body }) => ({
    data: { ...body, id: 'proof-0', jobId: 'job-0' },
  }));

  await pressButton('Use 31.48 t');

  expect(await screen.findByText('Accept 1 match')).toBeOnTheScreen();
});

test('asks for the net column when none was found', async () => {
  await renderMatch([], { ticketNo: 'Slip No', weightT: null });

  expect(await screen.findByText(/No column was found for: Net weight/)).toBeOnTheScreen();
});
