import { ValidationError } from '../domain/errors.js';
import { assertStorableText } from '../domain/text.js';
import { getSchemaValidator } from '../middleware/contractSchemas.js';

function toFieldError({ instancePath, params, message }) {
  const path = params.missingProperty ?? params.additionalProperty ?? instancePath.slice(1);
  return { path: path || 'payload', message };
}

/** Validates a socket event's payload against a schema of openapi.yaml. */
export function assertPayloadValid(schemaName, payload) {
  const validatePayload = getSchemaValidator(schemaName);
  if (!validatePayload(payload)) throw new ValidationError(...validatePayload.errors.map(toFieldError));
  assertStorableText(payload);
}
