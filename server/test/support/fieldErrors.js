/** What a response matches when it refuses the field at `path`. */
export function buildFieldError(path) {
  return { status: 400, body: { code: 'validation_failed', errors: [{ path }] } };
}
