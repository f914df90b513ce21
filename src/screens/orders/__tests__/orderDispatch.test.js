import { screen } from '@testing-library/react-native';
import { buildUser } from '../../../../test/builders';
import { buildPage } from '../../../../test/fakeServer';
import { ORDER, ORDER_RESPONSES } from '../../../../test/orderFixtures';
import { pressButton } from '../../../../test/renderApp';
import { pressControl, renderStaffApp } from '../../../../test/renderStaffApp';

const DRIVER = buildUser({
  name: 'Zanele Khumalo',
  lastVehicleReg: 'KX42RT MP',
  transporterId: ORDER.allocations[0].transporterId,
});

async function renderOrderDispatch(driver = DRIVER) {
  const runtime = await renderStaffApp({
    role: 'admin',
    route: { name: 'JobForm', params: { orderId: ORDER.id } },
    responses: {
      ...ORDER_RESPONSES,
      'GET /users': buildPage([driver]),
      'POST /job-batches': { items: [{ ref: 'J-000001' }] },
    },
  });
  await pressButton(/Choose drivers/);
  await pressControl('checkbox', new RegExp(driver.name));
  await pressButton('Done');
  return runtime;
}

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
