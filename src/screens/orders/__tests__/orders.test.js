import { act, screen, waitFor } from '@testing-library/react-native';
import { buildJob, buildUser } from '../../../../test/builders';
import { createTestRuntime } from '../../../../test/createTestRuntime';
import { buildPage } from '../../../../test/fakeServer';
import { ORDER, ORDER_RESPONSES } from '../../../../test/orderFixtures';
import { fillField, pressButton, renderApp } from '../../../../test/renderApp';
import { pressControl, renderStaffApp } from '../../../../test/renderStaffApp';

const ORDER_PATH = `/orders/${ORDER.id}`;
const DRIVER = buildUser({
  name: 'Zanele Khumalo',
  lastVehicleReg: 'KX42RT MP',
  transporterId: ORDER.allocations[0].transporterId,
});

function renderRoute(name, params, responses) {
  return renderStaffApp({
    role: 'admin',
    route: { name, params },
    responses: { ...ORDER_RESPONSES, ...responses },
  });
}

async function renderOrderDispatch(driver = DRIVER) {
  const runtime = await renderRoute(
    'JobForm',
    { orderId: ORDER.id },
    { 'GET /users': buildPage([driver]), 'POST /job-batches': { items: [{ ref: 'J-000001' }] } },
  );
  await pressButton(/Choose drivers/);
  await pressControl('checkbox', new RegExp(driver.name));
  await pressButton('Done');
  return runtime;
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

test("assigns a job with the order's load", async () => {
  const { server } = await renderOrderDispatch();

  await pressButton('Assign job');

  expect(server.listRequests('POST /job-batches')[0].body).toMatchObject({
    orderId: ORDER.id,
    cargo: 'Coal',
    plannedWeightT: 34,
    loading: ORDER.loading,
  });
});

test('warns before a job exceeds the allocation', async () => {
  await renderOrderDispatch();

  expect(await screen.findByText('This is 2 t more than Ridgeway Haulage has left.')).toBeOnTheScreen();
});

test('names a driver whose transporter has no allocation', async () => {
  await renderOrderDispatch({ ...DRIVER, transporterId: 'other-transporter' });

  await pressButton('Assign job');

  expect(
    await screen.findByText('The company of Zanele Khumalo has no tonnes on O-000012.'),
  ).toBeOnTheScreen();
});

test('sends no orderId once the order is removed from the form', async () => {
  const { server } = await renderOrderDispatch({ ...DRIVER, transporterId: 'other-transporter' });
  await pressButton('Assign job');
  await pressButton('Leave off this order');

  await pressButton('Assign job');

  expect(server.listRequests('POST /job-batches')[0].body).not.toHaveProperty('orderId');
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

describe('the next load', () => {
  const job = buildJob({ status: 'delivered' });
  const nextJob = buildJob({ ref: 'J-004822' });
  const route = `POST /jobs/${job.id}/next-load`;

  function renderDeliveryComplete() {
    const runtime = createTestRuntime();
    runtime.server.setData('GET /next-load-offer', { jobId: job.id });
    return renderApp({
      runtime,
      jobs: [job, nextJob],
      route: { name: 'DeliveryComplete', params: { jobId: job.id } },
    });
  }

  test('keeps its ID when it is taken again after a lost response', async () => {
    const { server } = await renderDeliveryComplete();
    await pressButton('Take the next load');
    await screen.findByText(/Cannot reach Haulnote/);
    server.setData(route, nextJob);

    await pressButton('Take the next load');

    await screen.findByText('J-004822 is yours');
    const [firstRequest, secondRequest] = server.listRequests(route);
    expect(secondRequest.body).toEqual(firstRequest.body);
  });

  test('says so when another driver took the last one', async () => {
    const { server } = await renderDeliveryComplete();
    server.setError(route, 409, 'order_filled');

    await pressButton('Take the next load');

    expect(await screen.findByText('No whole load is left on this order.')).toBeOnTheScreen();
  });
});
