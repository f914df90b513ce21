import { Router } from 'express';
import OpenApiValidator from 'express-openapi-validator';
import { assertStorableText } from '../domain/text.js';
import { CONTRACT_PATH, getSchemaValidator } from './contractSchemas.js';
import { isPositionRequest, skipWhen } from './positionRequests.js';

const validateId = getSchemaValidator('Id');
const validatePositionBatch = getSchemaValidator('PositionBatch');

function rejectUnstorableText(request, response, next) {
  assertStorableText(request.query);
  assertStorableText(request.body);
  next();
}

// The response validator rejects a Date in a nullable `date-time`, so it must see the serialised body.
function serializeBeforeValidation(request, response, next) {
  const sendJson = response.json.bind(response);
  response.json = (body) => sendJson(JSON.parse(JSON.stringify(body)));
  next();
}

/** Applies the same schemas as the general validator, at a fraction of its cost. That one words the errors. */
function isValidPositionRequest(request) {
  return (
    isPositionRequest(request) &&
    !request.url.includes('?') &&
    validateId(request.positionJobId) &&
    validatePositionBatch(request.body)
  );
}

/** Validates requests against openapi.yaml, and responses too when `config.shouldValidateResponses`. */
export function validateContract({ config }) {
  const validators = OpenApiValidator.middleware({
    apiSpec: CONTRACT_PATH,
    ajvFormats: { mode: 'full' },
    validateSecurity: false,
    validateResponses: Boolean(config.shouldValidateResponses),
    // The validator's own uploader drops the `code` and `field` of an error, so `parseUploads` replaces it.
    fileUploader: false,
  });
  if (config.shouldValidateResponses) return [...validators, rejectUnstorableText, serializeBeforeValidation];
  return [skipWhen(isValidPositionRequest, Router().use(validators)), rejectUnstorableText];
}
