import { expect, test } from 'vitest';
import {
  createAdminFixture,
  createClient,
  createTransporterFixture,
  createUserFixture,
} from '../support/accountFixtures.js';
import { createJobFixture } from '../support/jobFixtures.js';

/** The columns of a row's `expected`. `otherDriver` works for the same transporter as the job's `driver`. */
const CALLERS = [
  'admin',
  'transporter',
  'driver',
  'otherDriver',
  'otherTransporter',
  'otherOrganisation',
  'anonymous',
];

/** The outcome of a successful request that neither shows nor changes the fixture's record. */
export const NONE = 'none';

export function hasItem(response, { id }) {
  return response.body.items.some((item) => item.id === id);
}

async function createCallersFixture(server, jobStatus) {
  const fixture = await createJobFixture(server, { status: jobStatus });
  return {
    ...fixture,
    otherDriver: await createUserFixture(server, fixture.transporter),
    otherTransporter: (await createTransporterFixture(server, fixture.admin, 'Karoo Bulk')).transporter,
    otherOrganisation: await createAdminFixture(server),
    anonymous: { client: createClient(server) },
  };
}

async function getOutcome(row, caller, fixture) {
  const response = await row.sendRequest(caller, fixture);
  if (response.ok && row.hasAccess && !(await row.hasAccess(response, fixture))) return NONE;
  return response.status;
}

/**
 * @typedef {object} PermissionRow
 * @property {string} operationId From openapi.yaml.
 * @property {string} [variant] Distinguishes several rows of one operation.
 * @property {Array<number | 'none'>} expected The outcome for each of CALLERS.
 * @property {Function} sendRequest Receives the caller and the fixture: the callers, `job` and `record`.
 * @property {string} [jobStatus] The status of `job`.
 * @property {Function} [createRecord] Creates `record` anew for each caller, from the fixture and the server.
 * @property {Function} [hasAccess] Whether a successful response reached the fixture's record.
 */

/** @param {PermissionRow[]} rows */
export function testPermissions(server, rows) {
  for (const row of rows) {
    test([row.operationId, row.variant].filter(Boolean).join(' '), async () => {
      const fixture = await createCallersFixture(server, row.jobStatus);

      const outcomes = [];
      for (const callerName of CALLERS) {
        const record = await row.createRecord?.(fixture, server);
        outcomes.push([callerName, await getOutcome(row, fixture[callerName], { ...fixture, record })]);
      }

      expect(outcomes).toEqual(CALLERS.map((callerName, index) => [callerName, row.expected[index]]));
    });
  }
}
