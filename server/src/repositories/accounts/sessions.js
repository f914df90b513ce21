// Runs for every request, so it is a named statement: each connection prepares it once.
// The subquery hides the number of hashes from the planner, which would otherwise plan each execution again.
const FIND_SESSION_USER_SQL = `
  select users.id, users.org_id, users.transporter_id, users.role, users.name, users.language,
    organisations.country, organisations.time_zone,
    sessions.id as session_id, sessions.last_used_at as session_last_used_at, sessions.token_hash,
    sessions.code_issued_by
  from sessions
  join users on users.id = sessions.user_id
  join organisations on organisations.id = users.org_id
  where sessions.token_hash = any(array(select unnest(?::text[]))) and users.active`;

const SELECT_ENDED_SESSION_IDS_SQL = `
  select candidate_id
  from unnest(cast(:sessionIds as uuid[])) as candidate_id
  where not exists (
    select from sessions
    join users on users.id = sessions.user_id
    where sessions.id = candidate_id and sessions.last_used_at > :expiryThreshold and users.active
  )`;

export async function insertSession(db, session) {
  await db('sessions').insert(session);
}

/** For each hash, the session's active user, or undefined. The caller checks whether the session has expired. */
export async function findSessionUserBatch(db, tokenHashes) {
  const { rows } = await db.raw(FIND_SESSION_USER_SQL, [tokenHashes]).options({ name: 'findSessionUser' });
  const usersByTokenHash = new Map(rows.map(({ tokenHash, ...user }) => [tokenHash, user]));
  return tokenHashes.map((tokenHash) => usersByTokenHash.get(tokenHash));
}

/** Those of `sessionIds` that are deleted, have expired or belong to an inactive user. */
export async function selectEndedSessionIds(db, sessionIds, expiryThreshold) {
  const { rows } = await db.raw(SELECT_ENDED_SESSION_IDS_SQL, { sessionIds, expiryThreshold });
  return rows.map(({ candidateId }) => candidateId);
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
