import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';
import { MAX_ISSUE_PHOTO_COUNT } from '../issues';
import { JOB_SEGMENTS, JOB_STEPS, MAX_STEP_DISTANCE_M } from '../jobs';
import {
  MAX_FILE_SIZE_BYTES,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PERIOD_DAYS,
  MAX_WEIGHT_T,
} from '../limits';
import { MAX_TICKET_LENGTH, PROOF_TYPES } from '../proofs';
import { DUE_SITE_BY_STATUS, NO_SIGNAL_TIMEOUT_MS, ROAD_DISTANCE_FACTOR } from '../tracking';

const { schemas } = parse(
  readFileSync(path.join(__dirname, '../../../server/openapi.yaml'), 'utf8'),
).components;

const gatedSteps = JOB_STEPS.filter((step) => step.requiredProofType);

test.each([
  [
    'status order',
    ['assigned', ...JOB_STEPS.map((step) => step.status), 'cancelled'],
    schemas.JobStatus.enum,
  ],
  [
    'proof gates',
    Object.fromEntries(gatedSteps.map((step) => [step.status, step.requiredProofType])),
    schemas.JobStatus['x-required-proofs'],
  ],
  ['segments', JOB_SEGMENTS, schemas.JobSegment.enum],
  ['proof types', PROOF_TYPES, schemas.ProofType.enum],
  ['file size limit', MAX_FILE_SIZE_BYTES, schemas.File['x-max-size-bytes']],
  ['weight limit', MAX_WEIGHT_T, schemas.WeightT.maximum],
  ['name length limit', MAX_NAME_LENGTH, schemas.Name.maxLength],
  ['note length limit', MAX_NOTE_LENGTH, schemas.Note.maxLength],
  ['signal timeout', NO_SIGNAL_TIMEOUT_MS, schemas.TrackingState['x-no-signal-timeout-ms']],
  ['lateness rule', DUE_SITE_BY_STATUS, schemas.TrackingState['x-due-site-by-status']],
  ['road distance factor', ROAD_DISTANCE_FACTOR, schemas.TrackingState['x-road-distance-factor']],
  ['issue photo limit', MAX_ISSUE_PHOTO_COUNT, schemas.Issue.properties.photoKeys.maxItems],
  [
    'step distance limit',
    MAX_STEP_DISTANCE_M,
    schemas.StatusEvent.properties.siteDistanceM['x-warning-threshold'],
  ],
  ['ticket length limit', MAX_TICKET_LENGTH, schemas.TicketNo.maxLength],
  ['report period limit', MAX_PERIOD_DAYS, schemas.DeliveryReport['x-max-period-days']],
])('the app has the %s of openapi.yaml', (description, appValue, contractValue) => {
  expect(appValue).toEqual(contractValue);
});
