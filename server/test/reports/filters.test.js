import dayjs from 'dayjs';
import { beforeAll, describe, expect, test } from 'vitest';
import { CURRENT_PERIOD } from '../support/deliveryFixtures.js';
import { parseCsv } from '../support/orderExports.js';
import { addLoad, createSharedOrderFixture } from '../support/orderFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();
const DATE_FORMAT = 'YYYY-MM-DD';

describe('with one load on an order and one of another transporter without', () => {
  let fixture;
  beforeAll(async () => {
    fixture = await createSharedOrderFixture(server);
    await addLoad(fixture, { bill: { ticketNo: 'WB-0048213' } });
    await addLoad(fixture.other, { orderId: null });
  });

  describe.each([
    ['orderId', ({ order }) => order.id],
    ['transporterId', ({ driver }) => driver.transporterId],
    ['driverId', ({ driver }) => driver.id],
    ['query', () => 'wb 48213'],
  ])('%s', (name, getValue) => {
    const sendRequest = (path) =>
      fixture.admin.client
        .get(path)
        .query({ ...CURRENT_PERIOD, [name]: getValue(fixture) })
        .expect(200);

    test.each(['/jobs', '/reports/deliveries/jobs'])('filters %s', async (path) => {
      expect((await sendRequest(path)).body.items.map(({ ref }) => ref)).toEqual(['J-000001']);
    });

    test('filters the report', async () => {
      expect((await sendRequest('/reports/deliveries')).body.jobCount).toBe(1);
    });

    test('filters the CSV', async () => {
      const { text } = await sendRequest('/reports/deliveries.csv');

      expect(parseCsv(text)).toMatchObject([
        { Reference: 'J-000001', Order: 'O-000001', 'Customer reference': 'PO 7741' },
      ]);
    });
  });

  test("breaks one transporter's report down by driver", async () => {
    const { body } = await fixture.admin.client
      .get('/reports/deliveries')
      .query({ ...CURRENT_PERIOD, transporterId: fixture.driver.transporterId });

    expect(body.breakdownBy).toBe('driver');
  });

  test.each([
    { startDate: dayjs().add(3, 'day').format(DATE_FORMAT) },
    { endDate: dayjs().subtract(2, 'day').format(DATE_FORMAT) },
  ])('lists no job whose pickup is outside %j', async (period) => {
    expect((await fixture.admin.client.get('/jobs').query(period)).body.items).toEqual([]);
  });

  test("totals a driver's own month", async () => {
    const { body } = await fixture.driver.client.get('/reports/driver-month').expect(200);

    expect(body).toMatchObject({ jobCount: 1, deliveredWeightT: 34, onTimeShare: 1 });
  });
});
