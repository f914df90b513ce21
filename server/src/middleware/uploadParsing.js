import { Router } from 'express';
import multer from 'multer';
import { ApiError, ValidationError } from '../domain/errors.js';
import { MAX_FILE_SIZE_BYTES } from '../domain/media.js';

const UPLOAD_PATHS = ['/proofs', '/media', '/documents'];
const MULTIPART_LIMITS = {
  fileSize: MAX_FILE_SIZE_BYTES,
  files: 1,
  fields: 20,
  fieldSize: 16 * 1024,
  fieldNestingDepth: 0,
};

/** A failed system call, such as a write to a full disk, is the server's fault. Any other error is the form's. */
function convertParserError(error) {
  if (error.syscall) return error;
  if (error.code === 'LIMIT_FILE_SIZE') {
    return new ApiError(413, 'file_too_large', `file exceeds ${MAX_FILE_SIZE_BYTES} bytes`);
  }
  return new ValidationError({ path: error.field ?? 'body', message: error.message });
}

/** Streams a form's `file` part to a temporary file, which is removed after the response unless it was stored. */
export function parseUploads({ logger, mediaStorage }) {
  const parseForm = multer({ dest: mediaStorage.uploadDirectory, limits: MULTIPART_LIMITS }).single('file');

  function removeTemporaryFile(file) {
    mediaStorage
      .removeUpload(file.path)
      .catch((error) => logger.warn({ err: error }, 'Cannot remove a temporary upload'));
  }

  return Router().post(UPLOAD_PATHS, (request, response, next) => {
    parseForm(request, response, (error) => {
      if (error) return next(convertParserError(error));

      if (request.file) {
        response.once('close', () => removeTemporaryFile(request.file));
        // The contract declares the part as a required string.
        request.body.file = '';
      }
      next();
    });
  });
}
