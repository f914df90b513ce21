import { runAfterCommit } from '../../database/transactions.js';
import { generateSessionToken, hashSessionToken } from '../../domain/accounts/credentials.js';
import { UnauthorizedError } from '../../domain/errors.js';
import { deleteExpiredRateLimits } from '../../repositories/accounts/rateLimits.js';
import {
  deleteExpiredSessions,
  deleteSession,
  insertSession,
  selectEndedSessionIds,
  updateSessionLastUse,
} from '../../repositories/accounts/sessions.js';
import { deleteExpiredCodes } from '../../repositories/accounts/signInCodes.js';
import { updateUser } from '../../repositories/accounts/users.js';

const SESSION_IDLE_TIMEOUT_MS = 90 * 24 * 60 * 60 * 1000;
// Recording every use would add a write to every request.
const LAST_USE_RESOLUTION_MS = 60 * 60 * 1000;

function getExpiryThreshold(currentTime) {
  return new Date(currentTime - SESSION_IDLE_TIMEOUT_MS);
}

/** Returns the session token. Only its hash is stored. */
export async function createSession(db, userId, currentTime, codeIssuedBy = null) {
  const token = generateSessionToken();
  await insertSession(db, {
    userId,
    codeIssuedBy,
    tokenHash: hashSessionToken(token),
    lastUsedAt: currentTime,
  });
  return token;
}

/** Returns the `user` that services take: identity, role, language, `sessionId`, `codeIssuedBy`, `country` and `timeZone`. */
export async function authenticateToken({ db, batchedQueries, clock }, token) {
  if (typeof token !== 'string') throw new UnauthorizedError();

  const currentTime = clock.getCurrentTime();
  const user = await batchedQueries.findSessionUser(hashSessionToken(token));
  if (!user || user.sessionLastUsedAt <= getExpiryThreshold(currentTime)) throw new UnauthorizedError();

  if (currentTime - user.sessionLastUsedAt > LAST_USE_RESOLUTION_MS) {
    await updateSessionLastUse(db, user.sessionId, currentTime);
  }
  return user;
}

/** Unlike `authenticateToken`, this does not count as a use of the sessions. */
export function listEndedSessionIds({ db, clock }, sessionIds) {
  return selectEndedSessionIds(db, sessionIds, getExpiryThreshold(clock.getCurrentTime()));
}

export async function endSession({ db, eventPublisher }, user) {
  await db.transaction(async (transaction) => {
    await deleteSession(transaction, user.sessionId);
    await updateUser(transaction, user.id, { pushToken: null });
    runAfterCommit(transaction, () => eventPublisher.disconnectSession(user.sessionId));
  });
}

export async function purgeExpiredCredentials({ db, clock }) {
  const currentTime = clock.getCurrentTime();
  await deleteExpiredCodes(db, currentTime);
  await deleteExpiredSessions(db, getExpiryThreshold(currentTime));
  await deleteExpiredRateLimits(db, currentTime);
}
