import path from 'node:path';
import OpenApiValidator from 'express-openapi-validator';
import { MAX_FILE_SIZE_BYTES } from '../domain/media.js';
import { assertStorableText } from '../domain/text.js';

export const CONTRACT_PATH = path.join(import.meta.dirname, '../../openapi.yaml');
const MULTIPART_LIMITS = { fileSize: MAX_FILE_SIZE_BYTES, files: 1, fields: 20, fieldSize: 16 * 1024 };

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
export function validateContract({ config, mediaStorage }) {
  const validators = OpenApiValidator.middleware({
    apiSpec: CONTRACT_PATH,
    ajvFormats: { mode: 'full' },
    validateSecurity: false,
    validateResponses: Boolean(config.shouldValidateResponses),
    fileUploader: { dest: mediaStorage.uploadDirectory, limits: MULTIPART_LIMITS },
  });
  const responseMiddleware = config.shouldValidateResponses ? [serializeBeforeValidation] : [];
  return [...validators, rejectUnstorableText, ...responseMiddleware];
}
