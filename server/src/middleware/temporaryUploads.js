/** Removes a request's uploaded file when the response ends, unless a service has stored it. */
export function removeTemporaryUploads({ mediaStorage }) {
  return (request, response, next) => {
    response.on('close', () => {
      for (const file of request.files ?? []) {
        mediaStorage
          .removeUpload(file.path)
          .catch((error) => request.log.warn({ err: error }, 'Cannot remove a temporary upload'));
      }
    });
    next();
  };
}
