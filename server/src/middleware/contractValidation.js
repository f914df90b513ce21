import path from 'node:path';
import OpenApiValidator from 'express-openapi-validator';
import { assertStorableText } from '../domain/text.js';

export const CONTRACT_PATH = path.join(import.meta.dirname, '../../openapi.yaml');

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
export function validateContract({ config }) {
  const validators = OpenApiValidator.middleware({
    apiSpec: CONTRACT_PATH,
    ajvFormats: { mode: 'full' },
    validateSecurity: false,
    validateResponses: Boolean(config.shouldValidateResponses),
    // The validator's own uploader drops the `code` and `field` of an error, so `parseUploads` replaces it.
    fileUploader: false,
  });
  const responseMiddleware = config.shouldValidateResponses ? [serializeBeforeValidation] : [];
  return [...validators, rejectUnstorableText, ...responseMiddleware];
}
