import { createOrderFixture } from '../../../server/test/support/orderFixtures.js';

/** An order fixture with long names, weights and amounts. */
export async function createLongOrderFixture(server) {
  const fixture = await createOrderFixture(
    server,
    { targetWeightT: 1_250_000.5, ratePerT: '123456.789' },
    {
      cargo: 'Washed low-sulphur thermal coal, 0–50 mm, export grade',
      customerName: 'KwaZulu-Natal Consolidated Energy and Minerals Holdings',
      targetWeightT: 2_500_000,
    },
  );
  await fixture.admin.client
    .patch(`/transporters/${fixture.transporter.transporterId}`)
    .send({ name: 'Greater Mpumalanga Bulk Commodity Carriers' })
    .expect(200);
  return fixture;
}
