import { act, screen, waitFor } from '@testing-library/react-native';
import { buildSite } from '../../../../test/builders';
import { buildPage } from '../../../../test/fakeServer';
import { ORDER, ORDER_RESPONSES } from '../../../../test/orderFixtures';
import { fillField, pressButton } from '../../../../test/renderApp';
import { renderStaffApp } from '../../../../test/renderStaffApp';

const ORDER_PATH = `/orders/${ORDER.id}`;

function renderRoute(name, params, responses) {
  return renderStaffApp({
    role: 'admin',
    route: { name, params },
    responses: { ...ORDER_RESPONSES, ...responses },
  });
}

test('invites an admin with no orders to create one', async () => {
  const summary = { ...ORDER_RESPONSES['GET /office-summary'], hasOrders: false, openOrders: [] };

  await renderRoute('Tabs', { screen: 'Office' }, { 'GET /office-summary': summary });

  expect(await screen.findByRole('button', { name: 'New order' })).toBeOnTheScreen();
});

test("keeps the Office's tiles when its figures cannot be loaded", async () => {
  await renderStaffApp({ route: { name: 'Tabs', params: { screen: 'Office' } } });

  expect(await screen.findByText('Drivers and staff')).toBeOnTheScreen();
});

test('shows a change to an order that a colleague made', async () => {
  const { server, socket } = await renderRoute('Order', { orderId: ORDER.id });
  await screen.findByText('left of 100 t');
  server.setData(`GET ${ORDER_PATH}`, { ...ORDER, targetWeightT: 200 });

  await act(async () => socket.receiveEvent('orders:updated'));

  expect(await screen.findByText('left of 200 t')).toBeOnTheScreen();
});

test('offers to cancel the jobs that have not left when it closes an order', async () => {
  const { server } = await renderRoute(
    'Order',
    { orderId: ORDER.id },
    { [`POST ${ORDER_PATH}/close`]: ORDER },
  );
  await pressButton('More actions');
  await pressButton('Close order');
  await screen.findByText('Cancel the job that has not left');

  await pressButton('Close order');

  expect(server.listRequests(`POST ${ORDER_PATH}/close`)[0].body).toEqual({ isCancellationRequested: true });
});

test("clears a site's error in the order form once the site is added", async () => {
  await renderRoute('OrderForm', undefined, {
    'GET /sites': buildPage([buildSite({ name: 'North Shaft' })]),
    'GET /geocode': buildPage([]),
  });
  await pressButton('Create order');
  await screen.findByText('Add the loading site.');

  await pressButton(/^Loading site/);
  await pressButton(/^North Shaft/);
  await pressButton('Use this site');

  await screen.findByText('North Shaft');
  expect(screen.queryByText('Add the loading site.')).toBeNull();
});

test('edits the stored order when a create is retried after a lost response', async () => {
  const { server } = await renderRoute('OrderForm', { repeatOrderId: ORDER.id });
  await pressButton('Create order');
  const { id } = server.listRequests('POST /orders')[0].body;
  server.setData('POST /orders', ORDER);
  await fillField('Total tonnes', '3,000');

  await pressButton('Create order');

  expect(server.listRequests('POST /orders')[1].body.id).toBe(id);
  expect(server.listRequests(`PATCH /orders/${id}`)[0].body.targetWeightT).toBe(3000);
});

test("replaces a colleague's value only on a second save", async () => {
  const { server } = await renderRoute('OrderForm', { orderId: ORDER.id });
  await fillField('Total tonnes', '150');
  server.setData(`GET ${ORDER_PATH}`, { ...ORDER, targetWeightT: 120 });
  server.setError(`PATCH ${ORDER_PATH}`, 409, 'edit_conflict', { errors: [{ path: 'targetWeightT' }] });
  await pressButton('Save changes');
  await screen.findByText(/changed this order: Total tonnes/);
  await waitFor(() => expect(server.listRequests(`GET ${ORDER_PATH}`)).toHaveLength(2));

  await pressButton('Save my version');

  const bodies = server.listRequests(`PATCH ${ORDER_PATH}`).map(({ body }) => body);
  expect(bodies).toMatchObject(
    [100, 120].map((targetWeightT) => ({ targetWeightT: 150, original: { targetWeightT } })),
  );
});
