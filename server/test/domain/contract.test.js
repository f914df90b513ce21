import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import YAML from 'yaml';
import { buildContract } from '../../scripts/buildContract.js';
import { MAX_ISSUE_PHOTO_COUNT } from '../../src/domain/issues.js';
import { HAND_IN_PERIOD_MS } from '../../src/domain/jobs/assignments.js';
import { MAX_STEP_DISTANCE_M } from '../../src/domain/jobs/status.js';
import { MAX_FILE_SIZE_BYTES } from '../../src/domain/media.js';
import { MAX_WEIGHT_T, REQUIRED_PROOF_BY_STATUS } from '../../src/domain/proofs/proofs.js';
import { MAX_PERIOD_DAYS } from '../../src/domain/reports.js';
import { DUE_SITE_BY_STATUS, NO_SIGNAL_TIMEOUT_MS } from '../../src/domain/tracking/alerts.js';
import { ROAD_DISTANCE_FACTOR } from '../../src/domain/tracking/routes.js';

const CONTRACT_TEXT = readFileSync(new URL('../../openapi.yaml', import.meta.url), 'utf8');
const { schemas } = YAML.parse(CONTRACT_TEXT).components;

test('openapi.yaml is generated from the current files of contract/', () => {
  expect(CONTRACT_TEXT).toBe(buildContract());
});

// The app compares its own copies of these values with the same contract.
test.each([
  ['proof gates', REQUIRED_PROOF_BY_STATUS, schemas.JobStatus['x-required-proofs']],
  ['file size limit', MAX_FILE_SIZE_BYTES, schemas.File['x-max-size-bytes']],
  ['weight limit', MAX_WEIGHT_T, schemas.WeightT.maximum],
  ['signal timeout', NO_SIGNAL_TIMEOUT_MS, schemas.TrackingState['x-no-signal-timeout-ms']],
  ['lateness rule', DUE_SITE_BY_STATUS, schemas.TrackingState['x-due-site-by-status']],
  ['road distance factor', ROAD_DISTANCE_FACTOR, schemas.TrackingState['x-road-distance-factor']],
  ['issue photo limit', MAX_ISSUE_PHOTO_COUNT, schemas.Issue.properties.photoKeys.maxItems],
  ['hand-in period', HAND_IN_PERIOD_MS, schemas.Assignment['x-hand-in-period-ms']],
  [
    'step distance limit',
    MAX_STEP_DISTANCE_M,
    schemas.StatusEvent.properties.siteDistanceM['x-warning-threshold'],
  ],
  ['report period limit', MAX_PERIOD_DAYS, schemas.DeliveryReport['x-max-period-days']],
])('the server has the %s of openapi.yaml', (description, serverValue, contractValue) => {
  expect(serverValue).toEqual(contractValue);
});
