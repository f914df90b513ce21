import {
  addLoad,
  addOrder,
  buildAllocation,
  buildOrderInput,
  closeDraft,
  END_DATE,
  postNextLoad,
  postReconciliation,
  postStatement,
  postVoiding,
  TICKET_FILE_TEXT,
} from '../support/orderFixtures.js';
import { addBill } from '../support/reviewFixtures.js';
import { NONE } from './permissionTable.js';

const STAFF_OF_RECORD = [200, 200, 403, 403, 404, 404, 401];
const STAFF_OF_LIST = [200, 200, 403, 403, NONE, NONE, 401];
const ADMIN_OF_RECORD = [200, 403, 403, 403, 404, 404, 401];
const ADMIN_OF_JOB = [200, 403, 403, 404, 404, 404, 401];
const ADMIN_OF_LIST = [200, 403, 403, 403, 403, NONE, 401];

/** For an operation that changes nothing, one record serves all callers. */
function createOnce(createRecord) {
  const recordsByFixture = new WeakMap();
  return (fixture) => {
    if (!recordsByFixture.has(fixture)) recordsByFixture.set(fixture, createRecord(fixture));
    return recordsByFixture.get(fixture);
  };
}

function createOrderRecord({ admin, transporter }) {
  return addOrder(admin, [buildAllocation(transporter, { canSelfAssign: true })]);
}

const getOrderRecord = createOnce(createOrderRecord);
const getLoadRecord = createOnce(async (fixture) =>
  addLoad({ ...fixture, order: await getOrderRecord(fixture) }),
);
const getStatementRecord = createOnce((fixture) => getLoadRecord(fixture).then(() => closeDraft(fixture)));
const getBillRecord = createOnce(({ driver, job }) =>
  addBill(driver, job, { ticketNo: '48213', weightT: 34.18 }),
);

function hasItems({ body }) {
  return body.items.length > 0;
}

function buildDraftRow(operationId, path, query) {
  return {
    operationId,
    expected: STAFF_OF_RECORD,
    sendRequest: ({ client }, { job }) =>
      client.get(`/statement-drafts/${job.transporterId}${path}`).query({ endDate: END_DATE, ...query }),
  };
}

function buildStatementRow(operationId, path) {
  return {
    operationId,
    expected: STAFF_OF_RECORD,
    createRecord: getStatementRecord,
    sendRequest: ({ client }, { record }) => client.get(`/statements/${record.id}${path}`),
  };
}

// expected: admin, transporter, driver, other driver, other transporter, other organisation, anonymous
export const ORDER_ROWS = [
  {
    operationId: 'getOfficeSummary',
    expected: STAFF_OF_LIST,
    createRecord: getOrderRecord,
    sendRequest: ({ client }) => client.get('/office-summary'),
    hasAccess: ({ body }) => body.hasOrders,
  },
  {
    operationId: 'listOrders',
    expected: STAFF_OF_LIST,
    createRecord: getOrderRecord,
    sendRequest: ({ client }) => client.get('/orders'),
    hasAccess: hasItems,
  },
  {
    operationId: 'createOrder',
    expected: [201, 403, 403, 403, 403, 404, 401],
    sendRequest: ({ client }, { job }) =>
      client.post('/orders').send(buildOrderInput([buildAllocation(job)])),
  },
  {
    operationId: 'getOrder',
    expected: STAFF_OF_RECORD,
    createRecord: getOrderRecord,
    sendRequest: ({ client }, { record }) => client.get(`/orders/${record.id}`),
  },
  {
    operationId: 'editOrder',
    expected: ADMIN_OF_RECORD,
    createRecord: getOrderRecord,
    sendRequest: ({ client }, { record }) => client.patch(`/orders/${record.id}`).send({ cargo: 'Chrome' }),
  },
  {
    operationId: 'closeOrder',
    expected: ADMIN_OF_RECORD,
    createRecord: createOrderRecord,
    sendRequest: ({ client }, { record }) => client.post(`/orders/${record.id}/close`).send({}),
  },
  {
    operationId: 'reopenOrder',
    expected: ADMIN_OF_RECORD,
    createRecord: getOrderRecord,
    sendRequest: ({ client }, { record }) => client.post(`/orders/${record.id}/reopen`),
  },
  {
    operationId: 'setSelfAssignment',
    expected: [403, 200, 403, 403, 404, 404, 401],
    createRecord: getOrderRecord,
    sendRequest: ({ client }, { record }) =>
      client.put(`/orders/${record.id}/self-assignment`).send({ canSelfAssign: false }),
  },
  {
    operationId: 'exportOrderTickets',
    expected: STAFF_OF_RECORD,
    createRecord: getOrderRecord,
    sendRequest: ({ client }, { record }) => client.get(`/orders/${record.id}/tickets.zip`),
  },
  {
    operationId: 'linkJobToOrder',
    expected: ADMIN_OF_JOB,
    createRecord: createOrderRecord,
    sendRequest: ({ client }, { job, record }) =>
      client.put(`/jobs/${job.id}/order`).send({ orderId: record.id }),
  },
  {
    operationId: 'listLinkableOrders',
    expected: ADMIN_OF_JOB,
    sendRequest: ({ client }, { job }) => client.get(`/jobs/${job.id}/linkable-orders`),
  },
  {
    operationId: 'takeNextLoad',
    expected: [403, 403, 201, 404, 404, 404, 401],
    createRecord: getLoadRecord,
    sendRequest: (caller, { record }) => postNextLoad(caller, record),
  },
  {
    operationId: 'getNextLoadOffer',
    expected: [403, 403, 200, NONE, 403, 403, 401],
    createRecord: getLoadRecord,
    sendRequest: ({ client }) => client.get('/next-load-offer'),
    hasAccess: ({ body }) => body.jobId !== null,
  },
  {
    operationId: 'getDriverMonth',
    expected: [403, 403, 200, NONE, 403, 403, 401],
    jobStatus: 'delivered',
    sendRequest: ({ client }) => client.get('/reports/driver-month'),
    hasAccess: ({ body }) => body.jobCount > 0,
  },

  {
    operationId: 'listTicketSites',
    expected: ADMIN_OF_LIST,
    createRecord: getBillRecord,
    sendRequest: ({ client }) => client.get('/ticket-sites'),
    hasAccess: hasItems,
  },
  {
    operationId: 'reconcileTickets',
    expected: ADMIN_OF_LIST,
    createRecord: getBillRecord,
    sendRequest: (caller) => postReconciliation(caller, TICKET_FILE_TEXT),
    hasAccess: ({ text }, { record }) => text.includes(record.id),
  },
  {
    operationId: 'acceptProofs',
    expected: ADMIN_OF_LIST,
    createRecord: getBillRecord,
    sendRequest: ({ client }, { record: { id, ticketNo, weightT } }) =>
      client.post('/proof-acceptances').send({ proofs: [{ id, ticketNo, weightT }] }),
    hasAccess: ({ body }) => body.acceptedIds.length > 0,
  },

  {
    operationId: 'listStatementDrafts',
    expected: STAFF_OF_LIST,
    createRecord: getLoadRecord,
    sendRequest: ({ client }) => client.get('/statement-drafts'),
    hasAccess: hasItems,
  },
  buildDraftRow('getStatementDraft', ''),
  buildDraftRow('listDraftLines', '/lines'),
  buildDraftRow('listExcludedJobs', '/excluded-jobs', { reason: 'no_rate' }),
  {
    operationId: 'setStandingWaiver',
    expected: [204, 403, 403, 404, 404, 404, 401],
    sendRequest: ({ client }, { job }) =>
      client.put(`/jobs/${job.id}/standing-waiver`).send({ site: 'loading', isWaived: true }),
  },
  {
    operationId: 'closeStatement',
    expected: [201, 403, 403, 403, 404, 404, 401],
    createRecord: getLoadRecord,
    sendRequest: (caller, { transporter }) => postStatement({ admin: caller, transporter }, '13940.00'),
  },
  {
    operationId: 'listStatements',
    expected: STAFF_OF_LIST,
    createRecord: getStatementRecord,
    sendRequest: ({ client }) => client.get('/statements'),
    hasAccess: hasItems,
  },
  {
    operationId: 'voidStatement',
    expected: ADMIN_OF_RECORD,
    createRecord: getStatementRecord,
    sendRequest: (caller, { record }) => postVoiding(caller, record),
  },
  buildStatementRow('getStatement', ''),
  buildStatementRow('listStatementLines', '/lines'),
  buildStatementRow('exportStatementPdf', '/statement.pdf'),
  buildStatementRow('exportStatementCsv', '/statement.csv'),
  buildStatementRow('exportStatementTickets', '/tickets.zip'),
];
