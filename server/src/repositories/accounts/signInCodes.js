// A phone has at most one code in each table: one sent by SMS, one whose SMS timed out, and one that staff issued.
export const CODE_TABLES = ['signInCodes', 'unconfirmedCodes', 'staffCodes'];

async function replaceCode(db, table, code) {
  await db(table)
    .insert({ ...code, attemptCount: 0 })
    .onConflict('phone')
    .merge();
}

export function replaceSmsCode(db, { phone, codeHash, expiresAt }) {
  return replaceCode(db, 'signInCodes', { phone, codeHash, expiresAt });
}

export function replaceUnconfirmedCode(db, { phone, codeHash, expiresAt }) {
  return replaceCode(db, 'unconfirmedCodes', { phone, codeHash, expiresAt });
}

export function replaceStaffCode(db, { phone, codeHash, expiresAt, accountId, issuedBy }) {
  return replaceCode(db, 'staffCodes', { phone, codeHash, expiresAt, accountId, issuedBy });
}

/**
 * Counts an attempt against each of the phone's codes in one statement, so that the limit holds under concurrent
 * requests.
 * @returns {Promise<object[]>} The unexpired codes that had an attempt left, each with its `table`.
 */
export async function consumeAttempt(db, phone, { maxAttemptCount, currentTime }) {
  const codes = [];
  for (const table of CODE_TABLES) {
    const [code] = await db(table)
      .where({ phone })
      .where('attemptCount', '<', maxAttemptCount)
      .where('expiresAt', '>', currentTime)
      .increment('attemptCount')
      .returning('*');
    if (code) codes.push({ ...code, table });
  }
  return codes;
}

/** @returns {Promise<boolean>} True for exactly one caller with this result of `consumeAttempt`. */
export async function deleteCode(db, { table, phone, codeHash }) {
  return (await db(table).where({ phone, codeHash }).delete()) === 1;
}

/** Deletes the codes that staff issued for the user, and those that the user issued. */
export async function deleteStaffCodes(db, userId) {
  await db('staffCodes').where({ accountId: userId }).orWhere({ issuedBy: userId }).delete();
}

export async function deleteExpiredCodes(db, currentTime) {
  for (const table of CODE_TABLES) await db(table).where('expiresAt', '<=', currentTime).delete();
}
