import { enqueueTasks, TASK_PRIORITIES } from '../../database/tasks.js';
import { assertInvitationUsable } from '../../domain/accounts/invitations.js';
import { ConflictError, SmsTimeoutError } from '../../domain/errors.js';
import { translateText } from '../../i18n/index.js';
import {
  findInvitationForSms,
  hasInvitationSmsSince,
  updatePendingInvitation,
} from '../../repositories/accounts/invitations.js';
import { lockPhones } from '../../repositories/accounts/phones.js';
import { getInvitation, getManagedInvitation } from './invitations.js';

const SMS_INTERVAL_MS = 24 * 60 * 60 * 1000;

// With graphile-worker's exponential backoff, the last attempt is about 10 hours after the first.
const MAX_ATTEMPT_COUNT = 11;

export function scheduleInvitationSms(transaction, invitationIds) {
  const options = { maxAttempts: MAX_ATTEMPT_COUNT, priority: TASK_PRIORITIES.low };
  const tasks = invitationIds.map((invitationId) => ({ payload: { invitationId }, ...options }));
  return enqueueTasks(transaction, 'sendScheduledInvitationSms', tasks);
}

/** True for one caller a day for each phone. */
function claimSms(db, { id, phone }, currentTime) {
  return db.transaction(async (transaction) => {
    await lockPhones(transaction, [phone]);
    if (await hasInvitationSmsSince(transaction, phone, new Date(currentTime - SMS_INTERVAL_MS))) {
      return false;
    }
    await updatePendingInvitation(transaction, id, { smsSentAt: currentTime });
    return true;
  });
}

/** Returns false when the phone has had its SMS for the day. */
async function sendDailySms({ db, clock, config, smsGateway }, invitation) {
  if (!(await claimSms(db, invitation, clock.getCurrentTime()))) return false;

  const { id, phone, language, senderName } = invitation;
  const url = config.appDownloadUrl;
  const text = translateText(language, url ? 'sms.invitationWithLink' : 'sms.invitation', {
    senderName,
    url,
  });
  try {
    await smsGateway.sendSms({ to: phone, text });
  } catch (error) {
    // After a timeout the gateway may still deliver the SMS.
    if (!(error instanceof SmsTimeoutError)) {
      await updatePendingInvitation(db, id, { smsSentAt: invitation.smsSentAt });
    }
    throw error;
  }
  return true;
}

/** A gateway error makes the task retry. An SMS that timed out counts as sent, so it is not repeated. */
export async function sendScheduledInvitationSms(dependencies, { invitationId }) {
  const invitation = await findInvitationForSms(dependencies.db, invitationId);
  if (invitation?.status === 'pending' && !invitation.smsSentAt) await sendDailySms(dependencies, invitation);
}

export async function sendInvitationSms(dependencies, user, invitationId) {
  const { db, clock } = dependencies;
  assertInvitationUsable(await getManagedInvitation(db, user, invitationId), clock.getCurrentTime());
  if (!(await sendDailySms(dependencies, await findInvitationForSms(db, invitationId)))) {
    throw new ConflictError('sms_already_sent', 'phone was sent an invitation within the last 24 hours');
  }
  return getInvitation(dependencies, user, invitationId);
}
