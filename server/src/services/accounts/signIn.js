import { acquireAdvisoryLock } from '../../database/transactions.js';
import { generateSignInCode, hashWithSecret } from '../../domain/accounts/credentials.js';
import { ApiError } from '../../domain/errors.js';
import { normalizePhone } from '../../domain/phoneNumbers.js';
import { translateText } from '../../i18n/index.js';
import { closePendingInvitation, findPendingInvitation } from '../../repositories/accounts/invitations.js';
import {
  consumeAttempt,
  deleteMatchingCode,
  replaceSignInCode,
} from '../../repositories/accounts/signInCodes.js';
import { findActiveUserByPhone, insertUser } from '../../repositories/accounts/users.js';
import { getProfile } from './profile.js';
import { createSession } from './sessions.js';
import { consumeCodeQuota, releaseCodeQuota, resetCodeQuota } from './signInLimits.js';

const CODE_LIFETIME_MS = 10 * 60 * 1000;
const MAX_ATTEMPT_COUNT = 5;

function createNoAccountError() {
  return new ApiError(403, 'no_account', 'phone has no active user and no pending invitation');
}

function hashCode(config, phone, code) {
  return hashWithSecret(config.authSecret, `${phone}:${code.replace(/\D/g, '')}`);
}

export async function requestSignInCode(dependencies, input) {
  const { db, clock, config, smsGateway } = dependencies;
  const phone = normalizePhone(input.phone, input.country);
  const account = (await findActiveUserByPhone(db, phone)) ?? (await findPendingInvitation(db, phone));
  if (!account) throw createNoAccountError();

  await consumeCodeQuota(dependencies, phone);
  const code = generateSignInCode();
  try {
    await smsGateway.sendSms({
      to: phone,
      text: translateText(input.language ?? account.language, 'sms.signInCode', { code }),
    });
  } catch (error) {
    await releaseCodeQuota(dependencies, phone);
    throw error;
  }

  // Stored only once sent: a failed request is not counted, so it must not grant new attempts.
  const expiresAt = new Date(clock.getCurrentTime().getTime() + CODE_LIFETIME_MS);
  await replaceSignInCode(db, { phone, codeHash: hashCode(config, phone, code), expiresAt });
}

async function acceptInvitation(transaction, phone, createdAt) {
  await acquireAdvisoryLock(transaction, phone);
  const invitation = await closePendingInvitation(transaction, { phone }, 'accepted');
  if (!invitation) throw createNoAccountError();

  const { orgId, transporterId, role, name } = invitation;
  return insertUser(transaction, { orgId, transporterId, role, name, phone, createdAt });
}

export async function verifySignInCode(dependencies, input) {
  const { db, clock, config } = dependencies;
  const phone = normalizePhone(input.phone, input.country);
  const currentTime = clock.getCurrentTime();

  // Outside the transaction, so that a failed attempt stays counted.
  const canAttempt = await consumeAttempt(db, phone, { maxAttemptCount: MAX_ATTEMPT_COUNT, currentTime });
  const session = await db.transaction(async (transaction) => {
    if (!canAttempt || !(await deleteMatchingCode(transaction, phone, hashCode(config, phone, input.code)))) {
      throw new ApiError(400, 'invalid_code', 'code is incorrect, expired or has no attempts left');
    }
    const user =
      (await findActiveUserByPhone(transaction, phone)) ??
      (await acceptInvitation(transaction, phone, currentTime));
    const token = await createSession(transaction, user.id, currentTime);
    return { token, user: await getProfile({ db: transaction, clock }, user) };
  });

  await resetCodeQuota(dependencies, phone);
  return session;
}
