import dayjs from 'dayjs';
import { addDays, getLocalDate } from '../../src/domain/expiry.js';
import { getStatementDraft } from '../../src/services/orders/drafts.js';
import { createOrder } from '../../src/services/orders/editing.js';
import { linkJobToOrder } from '../../src/services/orders/links.js';
import { closeStatement } from '../../src/services/orders/statements.js';
import { getTicketNo, renderTicketImage } from '../sampleFiles.js';
import { ROUTES } from './routes.js';
import { seedTrip } from './trips.js';
import { MISTYPED_WEIGHT } from './weighbridgeFile.js';

const START_DAYS_AGO = 10;
const STATEMENT_DAYS_AGO = 4;

function getRelativeDate({ timeZone }, dayCount) {
  return addDays(getLocalDate(new Date(), timeZone), dayCount);
}

function listOrders({ admin, drivers }) {
  const [ridgewayId, karooId] = [drivers.Sipho.transporterId, drivers.Kagiso.transporterId];
  const getLoad = ({ cargo, plannedWeightT, loading, offloading }) => ({
    cargo,
    plannedWeightT,
    loading,
    offloading,
  });
  const startDate = getRelativeDate(admin, -START_DAYS_AGO);
  return [
    {
      ...getLoad(ROUTES.coal),
      customerName: 'Indlovu Energy',
      customerRef: 'PO 7741',
      targetWeightT: 1000,
      startDate,
      endDate: getRelativeDate(admin, 12),
      allocations: [
        {
          transporterId: ridgewayId,
          targetWeightT: 750,
          ratePerT: '410',
          freeSiteMinutes: 45,
          standingRatePerHour: '350',
          canSelfAssign: true,
        },
        { transporterId: karooId, targetWeightT: 250, ratePerT: '395.50' },
      ],
    },
    {
      ...getLoad(ROUTES.chrome),
      customerName: 'Lebombo Alloys',
      customerRef: 'LA-2210',
      targetWeightT: 360,
      startDate,
      endDate: getRelativeDate(admin, 14),
      allocations: [{ transporterId: ridgewayId, targetWeightT: 360, ratePerT: '520' }],
    },
  ];
}

/** The second transporter's coal loads. The newer ones await review, for trying Match tickets. */
async function seedSharedLoads(dependencies, { admin, drivers }) {
  const printedAt = dayjs().subtract(20, 'hour');
  const image = await renderTicketImage({
    siteName: ROUTES.coal.offloading.name,
    vehicleReg: drivers.Yusuf.vehicleReg,
    weightT: MISTYPED_WEIGHT.printedWeightT,
    printedAt,
  });
  const receipt = { image, ticketNo: getTicketNo(printedAt), weightT: MISTYPED_WEIGHT.typedWeightT };
  const trips = [
    { driver: drivers.Yusuf, pickupHours: -55, loadFactor: 0.992, isAccepted: true },
    { driver: drivers.Tendai, pickupHours: -33, loadFactor: 1.009 },
    { driver: drivers.Dawid, pickupHours: -32, loadFactor: 1.002 },
    { driver: drivers.Yusuf, pickupHours: -30.5, loadFactor: 0.992, receipt },
  ];
  for (const trip of trips) {
    await seedTrip(dependencies, { ...trip, admin, route: ROUTES.coal, status: 'delivered' });
  }
}

async function seedStatement(dependencies, admin, transporterId) {
  dependencies.clock.setCurrentTime(dayjs().subtract(STATEMENT_DAYS_AGO - 1, 'day'));
  const draft = { transporterId, endDate: getRelativeDate(admin, -STATEMENT_DAYS_AGO) };
  const { totalAmount } = await getStatementDraft(dependencies, admin, draft);
  await closeStatement(dependencies, admin, { ...draft, expectedTotalAmount: totalAmount });
}

/** Adds two open orders, links the jobs of their routes to them, and closes one statement. */
export async function seedOrders(dependencies, users) {
  const { db, clock } = dependencies;
  const { admin, drivers } = users;
  await seedSharedLoads(dependencies, users);

  for (const input of listOrders(users)) {
    clock.setCurrentTime(dayjs().subtract(START_DAYS_AGO + 1, 'day'));
    const order = await createOrder(dependencies, admin, input);
    clock.setCurrentTime(new Date());
    const jobIds = await db('jobs')
      .where({ orgId: admin.orgId, cargo: order.cargo })
      .where('pickupAt', '>', order.createdAt)
      .whereIn(
        'transporterId',
        order.allocations.map(({ transporterId }) => transporterId),
      )
      .pluck('id');
    for (const jobId of jobIds) await linkJobToOrder(dependencies, admin, jobId, { orderId: order.id });
  }

  await seedStatement(dependencies, admin, drivers.Sipho.transporterId);
  clock.setCurrentTime(new Date());
}
