import { readFile } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';
import YAML from 'yaml';
import { useTestServer } from '../support/useTestServer.js';
import { ACCOUNT_ROWS } from './accountRows.js';
import { COMMUNICATION_ROWS } from './communicationRows.js';
import { DOCUMENT_ROWS } from './documentRows.js';
import { JOB_ROWS } from './jobRows.js';
import { MAP_ROWS } from './mapRows.js';
import { OFFICE_ROWS } from './officeRows.js';
import { testPermissions } from './permissionTable.js';

const ROWS = [
  ...ACCOUNT_ROWS,
  ...JOB_ROWS,
  ...MAP_ROWS,
  ...COMMUNICATION_ROWS,
  ...DOCUMENT_ROWS,
  ...OFFICE_ROWS,
];
const server = useTestServer();

describe('each caller gets the expected outcome from', () => testPermissions(server, ROWS));

test('every operation of openapi.yaml has a row', async () => {
  const contract = YAML.parse(await readFile(new URL('../../openapi.yaml', import.meta.url), 'utf8'));
  const operations = Object.values(contract.paths).flatMap((pathItem) => Object.values(pathItem));

  const testedIds = new Set(ROWS.map((row) => row.operationId));

  expect(testedIds).toEqual(new Set(operations.map((operation) => operation.operationId)));
});
