import { notifyUsers } from '../notifications/notifications.js';

/** Tells a user what `staffUser` has done to their account. */
export function notifyAboutAccount(dependencies, transaction, userId, { template, staffUser }) {
  return notifyUsers(dependencies, transaction, [userId], {
    kind: 'job_changed',
    target: { type: 'profile', id: userId },
    template,
    parameters: { staffName: staffUser.name },
    subjectUserId: staffUser.id,
  });
}
