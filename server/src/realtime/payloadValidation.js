import { readFileSync } from 'node:fs';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import YAML from 'yaml';
import { ValidationError } from '../domain/errors.js';
import { assertStorableText } from '../domain/text.js';
import { CONTRACT_PATH } from '../middleware/contractValidation.js';

const { components } = YAML.parse(readFileSync(CONTRACT_PATH, 'utf8'));
// Strict mode rejects OpenAPI's own keywords, such as `components`.
const ajv = addFormats(new Ajv({ strict: false })).addSchema({ components }, 'contract');

function toFieldError({ instancePath, params, message }) {
  const path = params.missingProperty ?? params.additionalProperty ?? instancePath.slice(1);
  return { path: path || 'payload', message };
}

/** Validates a socket event's payload against a schema of openapi.yaml. */
export function assertPayloadValid(schemaName, payload) {
  const validatePayload = ajv.getSchema(`contract#/components/schemas/${schemaName}`);
  if (!validatePayload(payload)) throw new ValidationError(...validatePayload.errors.map(toFieldError));
  assertStorableText(payload);
}
