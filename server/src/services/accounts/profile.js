import { toUser } from '../../domain/accounts/users.js';
import { UnauthorizedError } from '../../domain/errors.js';
import { getLocalDate, getUtcOffsetMinutes } from '../../domain/expiry.js';
import { findProfile, updateUser } from '../../repositories/accounts/users.js';

export async function getProfile({ db, clock }, user) {
  const row = await findProfile(db, user.id);
  // The user may have been deleted or deactivated since the request was authenticated.
  if (!row.active) throw new UnauthorizedError();

  const currentTime = clock.getCurrentTime();
  return {
    ...toUser(row, getLocalDate(currentTime, row.timeZone)),
    canRequestDeletion: !user.codeIssuedBy,
    utcOffsetMinutes: getUtcOffsetMinutes(currentTime, row.timeZone),
  };
}

/** @param {{ language?: string, pushToken?: string | null }} changes */
export async function editProfile({ db, clock }, user, changes) {
  await updateUser(db, user.id, changes);
  return getProfile({ db, clock }, user);
}
