import { act, screen } from '@testing-library/react-native';
import {
  DRAFT,
  DRAFT_PARAMS,
  DRAFT_PATH,
  ORDER_RESPONSES,
  STATEMENT,
  STATEMENT_LINE,
} from '../../../../test/orderFixtures';
import { pressButton } from '../../../../test/renderApp';
import { renderStaffApp } from '../../../../test/renderStaffApp';

function renderRoute(name, params, role = 'admin') {
  return renderStaffApp({
    role,
    route: { name, params },
    responses: { ...ORDER_RESPONSES, 'POST /statements': STATEMENT },
  });
}

test('shows a transporter what is left out of their draft', async () => {
  await renderRoute('StatementDraft', DRAFT_PARAMS, 'transporter');

  expect(await screen.findByText('3 loads · 101.9 t')).toBeOnTheScreen();
  expect(screen.queryByText('Close statement')).toBeNull();
});

test('closes at the total that the admin confirmed, even after a refetch', async () => {
  const { server, socket } = await renderRoute('StatementDraft', DRAFT_PARAMS);
  await screen.findByText(/14,120\.00/);
  await pressButton('Close statement');
  server.setData(`GET ${DRAFT_PATH}`, { ...DRAFT, totalAmount: '99.00' });
  await act(async () => socket.receiveEvent('orders:updated'));
  await screen.findByText(/99\.00/, { includeHiddenElements: true });

  await pressButton('Close and send');

  expect(server.listRequests('POST /statements')[0].body.expectedTotalAmount).toBe('14120.00');
});

test('says that nothing was closed when the total has changed', async () => {
  const { server } = await renderRoute('StatementDraft', DRAFT_PARAMS);
  server.setError('POST /statements', 409, 'statement_changed');
  await screen.findByText(/14,120\.00/);
  await pressButton('Close statement');

  await pressButton('Close and send');

  expect(await screen.findByText(/so nothing was closed/)).toBeOnTheScreen();
});

test("waives a load's standing time at one site", async () => {
  const { server } = await renderRoute('StatementLines', {
    ...DRAFT_PARAMS,
    currency: 'ZAR',
    currencySymbol: 'R',
  });
  await pressButton(new RegExp(STATEMENT_LINE.jobRef));

  await pressButton('Waive: 30 min at loading');

  expect(server.listRequests(`PUT /jobs/${STATEMENT_LINE.id}/standing-waiver`)[0].body).toEqual({
    site: 'loading',
    isWaived: true,
  });
});

test('requires a reason to void a statement', async () => {
  await renderRoute('Statement', { statementId: STATEMENT.id });
  await pressButton('Void statement');

  await pressButton('Void it');

  expect(await screen.findByText('Say why it is void.')).toBeOnTheScreen();
});
