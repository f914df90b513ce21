import { readFile } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';
import YAML from 'yaml';
import { useTestServer } from '../support/useTestServer.js';
import { testPermissions } from './permissionTable.js';

// Each module exports one array of rows.
const ROW_MODULES = import.meta.glob('./*Rows.js', { eager: true });
const ROWS = Object.values(ROW_MODULES).flatMap((rowModule) => Object.values(rowModule).flat());
const server = useTestServer();

describe('each caller gets the expected outcome from', () => testPermissions(server, ROWS));

test('every operation of openapi.yaml has a row', async () => {
  const contract = YAML.parse(await readFile(new URL('../../openapi.yaml', import.meta.url), 'utf8'));
  const operations = Object.values(contract.paths).flatMap((pathItem) => Object.values(pathItem));

  const testedIds = new Set(ROWS.map((row) => row.operationId));

  expect(testedIds).toEqual(new Set(operations.map((operation) => operation.operationId)));
});
