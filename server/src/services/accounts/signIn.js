import { createSignInCode, hashSignInCode } from '../../domain/accounts/credentials.js';
import { isInvitationExpired } from '../../domain/accounts/invitations.js';
import { ApiError, SmsTimeoutError } from '../../domain/errors.js';
import { normalizePhone } from '../../domain/phoneNumbers.js';
import { translateText } from '../../i18n/index.js';
import { findPendingInvitation, updatePendingInvitation } from '../../repositories/accounts/invitations.js';
import { lockPhones } from '../../repositories/accounts/phones.js';
import {
  consumeAttempt,
  deleteCode,
  replaceSmsCode,
  replaceUnconfirmedCode,
} from '../../repositories/accounts/signInCodes.js';
import {
  findActiveUserByPhone,
  findProfile,
  insertUser,
  lockActiveUserByPhone,
} from '../../repositories/accounts/users.js';
import { notifyAboutAccount } from './notifications.js';
import { getProfile } from './profile.js';
import { createSession } from './sessions.js';
import { consumeCodeQuota, releaseCodeQuota, resetCodeQuota } from './signInLimits.js';

const MAX_ATTEMPT_COUNT = 5;

function createNoAccountError() {
  return new ApiError(403, 'no_account', 'phone has no active user and no pending invitation');
}

function createInvalidCodeError() {
  return new ApiError(400, 'invalid_code', 'code is incorrect, expired or has no attempts left');
}

async function getUsableInvitation(db, phone, currentTime) {
  const invitation = await findPendingInvitation(db, phone);
  if (!invitation || isInvitationExpired(invitation, currentTime)) throw createNoAccountError();
  return invitation;
}

export async function requestSignInCode(dependencies, input) {
  const { db, clock, config, smsGateway } = dependencies;
  const phone = normalizePhone(input.phone, input.country);
  const currentTime = clock.getCurrentTime();
  const account =
    (await findActiveUserByPhone(db, phone)) ?? (await getUsableInvitation(db, phone, currentTime));

  await consumeCodeQuota(dependencies, phone);
  const { code, ...storedFields } = createSignInCode(config.authSecret, phone, currentTime);
  // A code grants new attempts, so it is stored exactly when it stays counted.
  try {
    await smsGateway.sendSms({
      to: phone,
      text: translateText(input.language ?? account.language, 'sms.signInCode', { code }),
    });
  } catch (error) {
    // After a timeout the gateway may still deliver the SMS.
    if (error instanceof SmsTimeoutError) await replaceUnconfirmedCode(db, storedFields);
    else await releaseCodeQuota(dependencies, phone);
    throw error;
  }
  await replaceSmsCode(db, storedFields);
}

async function acceptInvitation(dependencies, transaction, invitation, language) {
  const {
    orgId,
    transporterId,
    role,
    name,
    phone,
    licenceNo,
    licenceExpiry,
    lastCodeIssuedBy,
    lastCodeIssuedAt,
  } = invitation;
  await updatePendingInvitation(transaction, invitation.id, { status: 'accepted' });
  const user = await insertUser(transaction, {
    orgId,
    transporterId,
    role,
    name,
    phone,
    language,
    licenceNo,
    licenceExpiry,
    lastCodeIssuedBy,
    lastCodeIssuedAt,
    firstVehicleReg: invitation.vehicleReg,
    firstTrailerReg: invitation.trailerReg,
    createdAt: dependencies.clock.getCurrentTime(),
  });

  if (lastCodeIssuedBy) {
    const staffUser = await findProfile(transaction, lastCodeIssuedBy);
    await notifyAboutAccount(dependencies, transaction, user.id, { template: 'staffCodeIssued', staffUser });
  }
  return user;
}

/** The user who signs in with `code`, created from their invitation if need be. */
async function redeemCode(dependencies, transaction, code, language) {
  await lockPhones(transaction, [code.phone]);
  // The row lock orders this before or after a deactivation or change of number, which ends all sessions.
  const user = await lockActiveUserByPhone(transaction, code.phone);
  if (!(await deleteCode(transaction, code))) throw createInvalidCodeError();

  const account =
    user ?? (await getUsableInvitation(transaction, code.phone, dependencies.clock.getCurrentTime()));
  if (code.accountId && code.accountId !== account.id) throw createInvalidCodeError();
  return user ?? acceptInvitation(dependencies, transaction, account, language);
}

export async function verifySignInCode(dependencies, input) {
  const { db, clock, config } = dependencies;
  const phone = normalizePhone(input.phone, input.country);
  const currentTime = clock.getCurrentTime();

  // Outside the transaction, so that a failed attempt stays counted.
  const validCodes = await consumeAttempt(db, phone, { maxAttemptCount: MAX_ATTEMPT_COUNT, currentTime });
  const code = validCodes.find(
    ({ codeHash }) => codeHash === hashSignInCode(config.authSecret, phone, input.code),
  );
  if (!code) throw createInvalidCodeError();

  const session = await db.transaction(async (transaction) => {
    const { id } = await redeemCode(dependencies, transaction, code, input.language);
    const codeIssuedBy = code.issuedBy ?? null;
    const token = await createSession(transaction, id, currentTime, codeIssuedBy);
    return { token, user: await getProfile({ db: transaction, clock }, { id, codeIssuedBy }) };
  });

  await resetCodeQuota(dependencies, phone);
  return session;
}
