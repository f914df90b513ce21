export async function insertSession(db, session) {
  await db('sessions').insert(session);
}

/** The active user of a session that was last used after `expiryThreshold`. */
export function findSessionUser(db, tokenHash, expiryThreshold) {
  return db('sessions')
    .join('users', 'users.id', 'sessions.userId')
    .join('organisations', 'organisations.id', 'users.orgId')
    .where({ 'sessions.tokenHash': tokenHash, 'users.active': true })
    .where('sessions.lastUsedAt', '>', expiryThreshold)
    .select('users.id', 'users.orgId', 'users.transporterId', 'users.role', 'users.name', 'users.language')
    .select('organisations.country', 'organisations.timeZone')
    .select({ sessionId: 'sessions.id', sessionLastUsedAt: 'sessions.lastUsedAt' })
    .first();
}

export async function updateSessionLastUse(db, sessionId, lastUsedAt) {
  await db('sessions').where({ id: sessionId }).update({ lastUsedAt });
}

export async function deleteSession(db, sessionId) {
  await db('sessions').where({ id: sessionId }).delete();
}

export async function deleteUserSessions(db, userId) {
  await db('sessions').where({ userId }).delete();
}

export async function deleteExpiredSessions(db, expiryThreshold) {
  await db('sessions').where('lastUsedAt', '<=', expiryThreshold).delete();
}
