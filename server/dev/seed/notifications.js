import dayjs from 'dayjs';

const UNREAD_PERIOD_HOURS = 2;

/** Runs last. Leaves only recent alerts unread, and acknowledges all of them, so that none is sent by SMS. */
export async function seedNotificationStates({ db }) {
  await db('notifications').update({ acknowledgedAt: db.ref('createdAt') });
  await db('notifications')
    .where('createdAt', '<', dayjs().subtract(UNREAD_PERIOD_HOURS, 'hour').toDate())
    .update({ read: true });
}
