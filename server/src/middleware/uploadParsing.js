import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { Router } from 'express';
import multer from 'multer';
import { ApiError, ValidationError } from '../domain/errors.js';
import { MAX_FILE_SIZE_BYTES } from '../domain/media.js';
import { MAX_SPREADSHEET_SIZE_BYTES } from '../domain/spreadsheets/limits.js';

const MEDIA_PATHS = ['/proofs', '/media', '/documents'];
const SPREADSHEET_PATHS = ['/driver-imports', '/ticket-reconciliations'];
const MULTIPART_LIMITS = {
  files: 1,
  fields: 20,
  fieldSize: 16 * 1024,
  fieldNestingDepth: 0,
};

/** A failed system call, such as a write to a full disk, is the server's fault. Any other error is the form's. */
function convertParserError(error, maxSizeBytes) {
  if (error.syscall) return error;
  if (error.code === 'LIMIT_FILE_SIZE') {
    return new ApiError(413, 'file_too_large', `file exceeds ${maxSizeBytes} bytes`);
  }
  return new ValidationError({ path: error.field ?? 'body', message: error.message });
}

/** multer keeps a partly written file after a write error, so the removal is arranged before the file exists. */
function createTemporaryStorage({ logger, mediaStorage }) {
  function assignFileName(request, file, callback) {
    const fileName = randomUUID();
    request.res.once('close', () => {
      mediaStorage
        .removeUpload(path.join(mediaStorage.uploadDirectory, fileName))
        .catch((error) => logger.warn({ err: error }, 'Cannot remove a temporary upload'));
    });
    callback(null, fileName);
  }

  return multer.diskStorage({ destination: mediaStorage.uploadDirectory, filename: assignFileName });
}

function createFormParser(dependencies, maxSizeBytes) {
  const parseForm = multer({
    storage: createTemporaryStorage(dependencies),
    limits: { ...MULTIPART_LIMITS, fileSize: maxSizeBytes },
  }).single('file');

  return (request, response, next) => {
    parseForm(request, response, (error) => {
      if (error) return next(convertParserError(error, maxSizeBytes));

      // The contract declares the part as a required string.
      if (request.file) request.body.file = '';
      next();
    });
  };
}

/** Streams a form's `file` part to a temporary file, which is removed after the response unless it was stored. */
export function parseUploads(dependencies) {
  return Router()
    .post(MEDIA_PATHS, createFormParser(dependencies, MAX_FILE_SIZE_BYTES))
    .post(SPREADSHEET_PATHS, createFormParser(dependencies, MAX_SPREADSHEET_SIZE_BYTES));
}
