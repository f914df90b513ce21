// Runs for every request, so it is a named statement: each connection prepares it once.
const FIND_SESSION_USER_SQL = `
  select users.id, users.org_id, users.transporter_id, users.role, users.name, users.language,
    organisations.country, organisations.time_zone,
    sessions.id as session_id, sessions.last_used_at as session_last_used_at
  from sessions
  join users on users.id = sessions.user_id
  join organisations on organisations.id = users.org_id
  where sessions.token_hash = ? and users.active and sessions.last_used_at > ?`;

export async function insertSession(db, session) {
  await db('sessions').insert(session);
}

/** The active user of a session that was last used after `expiryThreshold`. */
export async function findSessionUser(db, tokenHash, expiryThreshold) {
  const { rows } = await db
    .raw(FIND_SESSION_USER_SQL, [tokenHash, expiryThreshold])
    .options({ name: 'findSessionUser' });
  return rows[0];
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
