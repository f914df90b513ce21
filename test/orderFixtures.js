import { buildJob } from './builders';
import { buildPage } from './fakeServer';

const STAFF = ['transporter', 'admin'];
const CURRENCY = { currency: 'ZAR', currencySymbol: 'R' };
const { transporterId, loading, offloading } = buildJob();
const TRANSPORTER = { transporterId, transporterName: 'Ridgeway Haulage' };
const TOTALS = {
  targetWeightT: 100,
  deliveredWeightT: 34,
  inTransitWeightT: 0,
  assignedWeightT: 34,
  remainingWeightT: 32,
  deliveredCount: 1,
  inTransitCount: 0,
  assignedCount: 1,
  undepartedCount: 1,
};

function omitWindow({ windowStart, windowEnd, ...site }) {
  return site;
}

export const ORDER = {
  ...CURRENCY,
  ...TOTALS,
  id: 'order-1',
  ref: 'O-000012',
  status: 'open',
  customerName: 'Indlovu Energy',
  customerRef: 'PO 7741',
  cargo: 'Coal',
  plannedWeightT: 34,
  paidWeightBasis: 'delivered',
  startDate: '2027-01-01',
  endDate: '2027-01-15',
  loading: omitWindow(loading),
  offloading: omitWindow(offloading),
  allocations: [
    {
      ...TRANSPORTER,
      ...TOTALS,
      ratePerT: '410.00',
      freeSiteMinutes: 120,
      standingRatePerHour: '360.00',
      canSelfAssign: false,
    },
  ],
  pace: 'on_track',
  estimatedEndDate: '2027-01-14',
  closedAt: null,
};

export const DRAFT = {
  ...CURRENCY,
  ...TRANSPORTER,
  endDate: '2027-01-08',
  loadCount: 1,
  paidWeightT: 34,
  charges: [
    { kind: 'haulage', rate: '410.00', weightT: 34, amount: '13940.00' },
    { kind: 'standing', rate: '360.00', minutes: 30, amount: '180.00' },
  ],
  totalAmount: '14120.00',
  exclusions: [{ reason: 'unreviewed_proof', loadCount: 3, weightT: 101.9 }],
};

export const STATEMENT = {
  ...DRAFT,
  id: 'statement-1',
  ref: 'S-000003',
  status: 'closed',
  closedAt: '2027-01-08T10:00:00Z',
  closedByName: 'Priya Naidoo',
};

export const STATEMENT_LINE = {
  id: 'job-1',
  jobRef: 'J-004790',
  orderRef: ORDER.ref,
  deliveredAt: '2027-01-07T10:00:00Z',
  paidWeightBasis: 'delivered',
  paidWeightT: 34,
  ratePerT: '410.00',
  standingRatePerHour: '360.00',
  loadingStandingMinutes: 30,
  offloadingStandingMinutes: 0,
  isLoadingStandingWaived: false,
  paidStandingMinutes: 30,
  haulageAmount: '13940.00',
  standingAmount: '180.00',
  amount: '14120.00',
};

export const DRAFT_PATH = `/statement-drafts/${transporterId}`;

export const ORDER_RESPONSES = {
  'GET /office-summary': {
    ...CURRENCY,
    date: '2027-01-08',
    deliveredWeightT: 612,
    inTransitWeightT: 748,
    vehicleCount: 23,
    hasOrders: true,
    openOrders: [ORDER],
  },
  'GET /orders': buildPage([ORDER]),
  [`GET /orders/${ORDER.id}`]: ORDER,
  'GET /ticket-sites': buildPage([
    { siteName: loading.name, type: 'weighbridge_bill', pendingCount: 2, firstPendingAt: null },
  ]),
  'GET /statement-drafts': buildPage([]),
  [`GET ${DRAFT_PATH}`]: DRAFT,
  [`GET ${DRAFT_PATH}/lines`]: buildPage([STATEMENT_LINE]),
  [`GET ${DRAFT_PATH}/excluded-jobs`]: buildPage([]),
  'GET /statements': buildPage([STATEMENT]),
  [`GET /statements/${STATEMENT.id}`]: STATEMENT,
};

export const DRAFT_PARAMS = { ...TRANSPORTER, endDate: DRAFT.endDate };

/** Rows of everyRoute.test.js. */
export const ORDER_ROUTE_ROWS = [
  ['OrderList', STAFF, /O-000012/],
  ['Order', STAFF, ORDER.ref, { orderId: ORDER.id }],
  ['OrderForm', ['admin'], TRANSPORTER.transporterName, { orderId: ORDER.id }],
  ['MatchTickets', ['admin'], loading.name],
  ['StatementList', STAFF, /S-000003/],
  ['StatementDraft', STAFF, /14,120\.00/, TRANSPORTER],
  ['Statement', STAFF, /14,120\.00/, { statementId: STATEMENT.id }],
  ['StatementLines', STAFF, STATEMENT_LINE.jobRef, { ...DRAFT_PARAMS, ...CURRENCY }],
  ['ExcludedLoads', STAFF, 'Nothing left to check', { ...DRAFT_PARAMS, reason: 'no_rate' }],
];

export function serveOrders(server) {
  for (const [route, data] of Object.entries(ORDER_RESPONSES)) server.setData(route, data);
}
