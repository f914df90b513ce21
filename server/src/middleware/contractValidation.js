import { Router } from 'express';
import OpenApiValidator from 'express-openapi-validator';
import { assertStorableText } from '../domain/text.js';
import { CONTRACT_PATH, getSchemaValidator } from './contractSchemas.js';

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

/** Validates requests against openapi.yaml, and responses too when `config.shouldValidateResponses`. */
export function validateContract(config) {
  const validators = OpenApiValidator.middleware({
    apiSpec: CONTRACT_PATH,
    ajvFormats: { mode: 'full' },
    validateSecurity: false,
    validateResponses: Boolean(config.shouldValidateResponses),
    // The validator's own uploader drops the `code` and `field` of an error, so `parseUploads` replaces it.
    fileUploader: false,
  });
  const router = Router().use(validators, rejectUnstorableText);
  return config.shouldValidateResponses ? router.use(serializeBeforeValidation) : router;
}

function isValidPositionRequest({ url, params, body }) {
  return !url.includes('?') && validateId(params.id) && validatePositionBatch(body);
}

/** Applies the same schemas as `validateRequest`, at a fraction of its cost. An invalid request goes to that one. */
export function validatePositionRequests(config, validateRequest) {
  if (config.shouldValidateResponses) return validateRequest;
  return (request, response, next) =>
    isValidPositionRequest(request) ? next() : validateRequest(request, response, next);
}
