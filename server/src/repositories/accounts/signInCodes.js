export async function replaceSignInCode(db, { phone, codeHash, expiresAt }) {
  await db('signInCodes').insert({ phone, codeHash, expiresAt, attemptCount: 0 }).onConflict('phone').merge();
}

/**
 * Counts an attempt in one statement, so that the limit holds under concurrent requests.
 * @returns {Promise<boolean>} False when there is no unexpired code with attempts left.
 */
export async function consumeAttempt(db, phone, { maxAttemptCount, currentTime }) {
  const rowCount = await db('signInCodes')
    .where({ phone })
    .where('attemptCount', '<', maxAttemptCount)
    .where('expiresAt', '>', currentTime)
    .increment('attemptCount');
  return rowCount === 1;
}

/** @returns {Promise<boolean>} True for exactly one caller with the correct `codeHash`. */
export async function deleteMatchingCode(db, phone, codeHash) {
  return (await db('signInCodes').where({ phone, codeHash }).delete()) === 1;
}

export async function deleteExpiredCodes(db, currentTime) {
  await db('signInCodes').where('expiresAt', '<=', currentTime).delete();
}
