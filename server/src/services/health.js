import { pingDatabase } from '../database/connection.js';
import { UnavailableError } from '../domain/errors.js';

export async function checkHealth({ db }) {
  await pingDatabase(db).catch((error) => {
    throw new UnavailableError('database_unavailable', 'The database is unavailable', error);
  });
  return { status: 'ok' };
}
