import { screen } from '@testing-library/react-native';
import { ORDER, ORDER_RESPONSES } from '../../../test/orderFixtures';
import { pressButton } from '../../../test/renderApp';
import { renderStaffApp } from '../../../test/renderStaffApp';

const SHEET_TEXT = 'Cancel the job that has not left';

async function confirmOrderClosure(handleRequest) {
  const { server } = await renderStaffApp({
    role: 'admin',
    route: { name: 'Order', params: { orderId: ORDER.id } },
    responses: ORDER_RESPONSES,
  });
  server.setHandler(`POST /orders/${ORDER.id}/close`, handleRequest);
  await pressButton('More actions');
  await pressButton('Close order');
  await screen.findByText(SHEET_TEXT);
  await pressButton('Close order');
}

test('disables the cancel button while the request is pending', async () => {
  await confirmOrderClosure(() => new Promise(() => {}));

  expect(await screen.findByRole('button', { name: 'Not now', disabled: true })).toBeOnTheScreen();
});

test('ignores the scrim while the request is pending', async () => {
  await confirmOrderClosure(() => new Promise(() => {}));
  await screen.findByRole('button', { name: 'Close order', busy: true });

  await pressButton('Close');

  expect(screen.getByText(SHEET_TEXT)).toBeOnTheScreen();
});

test('closes on the scrim once the request has failed', async () => {
  await confirmOrderClosure(() => null);
  await screen.findByText(/^Cannot reach Haulnote\. Check/);

  await pressButton('Close');

  expect(screen.queryByText(SHEET_TEXT)).toBeNull();
});
