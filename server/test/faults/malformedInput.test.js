import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CLIENT_EVENTS } from '../../src/realtime/clientEvents.js';
import { createInvitationFixture, generatePhone } from '../support/accountFixtures.js';
import { buildInputArbitrary, CONTRACT, resolveReference } from '../support/contractArbitraries.js';
import { createDocumentFixture } from '../support/documentFixtures.js';
import { addIssue } from '../support/issueFixtures.js';
import { buildSite, createJobFixture, postProof, TICKET_JPEG } from '../support/jobFixtures.js';
import { addMessage } from '../support/messageFixtures.js';
import { fetchNotifications } from '../support/notificationFixtures.js';
import { connectSocket } from '../support/sockets.js';
import { useTestServer } from '../support/useTestServer.js';

const RUN_OPTIONS = {
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 60),
  endOnFailure: true,
};
// Represents the file part in a generated form.
const FILE_PLACEHOLDER = '<file>';
const OPERATIONS = Object.entries(CONTRACT.paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => ({ path, method, ...operation })),
);

const server = useTestServer({ SIGN_IN_FAILURES_PER_MINUTE: '100000' });

/** Creates one record of each kind. `idsByResource` is keyed by the first segment of a path. */
async function createRecordsFixture() {
  const { admin, transporter, driver, job } = await createJobFixture(server, { status: 'accepted' });
  const { body: proof } = await postProof(driver, job).expect(201);
  const issue = await addIssue(driver, job);
  const { windowStart, windowEnd } = buildSite();
  const idsByResource = {
    jobs: job.id,
    users: driver.id,
    proofs: proof.id,
    issues: issue.id,
    media: proof.objectKey,
    invitations: (await createInvitationFixture(transporter)).id,
    documents: (await createDocumentFixture({ transporter, driver, job }, 'job')).id,
    notifications: (await fetchNotifications(driver, 'assigned'))[0].id,
  };
  const knownValues = {
    jobId: job.id,
    driverId: driver.id,
    transporterId: driver.transporterId,
    issueId: issue.id,
    photoKey: proof.objectKey,
    messageId: (await addMessage(transporter, job)).id,
    file: FILE_PLACEHOLDER,
    phone: generatePhone(),
    contactPhone: generatePhone(),
    at: new Date().toISOString(),
    startDate: '2027-01-01',
    endDate: '2027-01-31',
    windowStart,
    windowEnd,
  };
  return { callers: [driver, admin], idsByResource, knownValues };
}

/** One object schema for the whole request: its query parameters, `pathId` and `body`. */
function buildRequestSchema({ parameters = [], requestBody }) {
  const fields = parameters
    .map(resolveReference)
    .map((parameter) => (parameter.in === 'path' ? { ...parameter, name: 'pathId' } : parameter));
  if (requestBody) fields.push({ name: 'body', required: true, ...Object.values(requestBody.content)[0] });
  return {
    properties: Object.fromEntries(fields.map(({ name, schema }) => [name, schema])),
    required: fields.filter((field) => field.required).map((field) => field.name),
  };
}

function formatValue(value) {
  return typeof value === 'string' ? value.toWellFormed() : String(JSON.stringify(value));
}

/** An array becomes a repeated field. */
function listTextFields(fields) {
  if (typeof fields !== 'object') return [];
  return Object.entries({ ...fields }).flatMap(([name, value]) =>
    [value].flat().map((item) => [name, formatValue(item)]),
  );
}

function encodeBody({ requestBody }, body) {
  if (!requestBody || body === undefined) return undefined;
  if (requestBody.content['application/json']) {
    return new Blob([JSON.stringify(body)], { type: 'application/json' });
  }

  const form = new FormData();
  for (const [name, value] of listTextFields(body)) {
    form.append(name, value === FILE_PLACEHOLDER ? new Blob([TICKET_JPEG]) : value);
  }
  return form;
}

async function sendRequest({ token }, operation, input) {
  const { pathId, body, ...query } = typeof input === 'object' ? { ...input } : {};
  const path = operation.path.replace(/{\w+}/, encodeURIComponent(formatValue(pathId)));
  const response = await fetch(`${server.url}${path}?${new URLSearchParams(listTextFields(query))}`, {
    method: operation.method.toUpperCase(),
    headers: { Authorization: `Bearer ${token}` },
    body: encodeBody(operation, body),
  });
  return { status: response.status, text: await response.text() };
}

test.each(OPERATIONS)('$operationId responds to malformed input without a 5xx', async (operation) => {
  const { callers, idsByResource, knownValues } = await createRecordsFixture();
  const pathId = idsByResource[operation.path.split('/')[1]];
  const inputs = buildInputArbitrary(buildRequestSchema(operation), { ...knownValues, pathId });

  const property = fc.asyncProperty(inputs, async (input) => {
    for (const caller of callers) {
      const { status, text } = await sendRequest(caller, operation, input);
      expect(status, text).toBeLessThan(500);
    }
  });

  await fc.assert(property, RUN_OPTIONS);
});

test.each(CLIENT_EVENTS)('$name acknowledges malformed input without a server error', async (event) => {
  const { callers, knownValues } = await createRecordsFixture();
  const socket = await connectSocket(server, callers[0]);
  const payloads = buildInputArbitrary(CONTRACT.components.schemas[event.schemaName], knownValues);

  const property = fc.asyncProperty(payloads, async (payload) => {
    const { error } = await socket.emitWithAck(event.name, payload);
    expect(error?.code).toBeOneOf([undefined, 'validation_failed', 'not_found', 'id_in_use']);
  });

  await fc.assert(property, RUN_OPTIONS);
});
