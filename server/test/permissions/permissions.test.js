import { describe } from 'vitest';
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
