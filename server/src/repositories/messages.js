import { selectPage } from '../database/pagination.js';
import { getRecordFilter } from '../domain/visibility.js';

const ARRIVAL_SORT = { table: 'messages', field: 'sequenceNumber', direction: 'desc', type: 'integer' };

/** Selects rows in the shape of the contract's `Message`. */
function selectMessages(db, user, jobId) {
  const readerIds = db('readCursors')
    .where('readCursors.jobId', db.ref('messages.jobId'))
    .where('readCursors.sequenceNumber', '>=', db.ref('messages.sequenceNumber'))
    .whereRaw('read_cursors.user_id is distinct from messages.sender_id')
    .join('users as readers', 'readers.id', 'readCursors.userId')
    // A read cursor also passes the messages of other transporters, which its user cannot see.
    .whereRaw("(readers.role = 'admin' or readers.transporter_id = messages.transporter_id)")
    .select('readCursors.userId');
  return db('messages')
    .leftJoin('users as senders', 'senders.id', 'messages.senderId')
    .where({ 'messages.jobId': jobId, ...getRecordFilter(user, 'messages') })
    .select('messages.*')
    .select({ senderName: 'senders.name', readBy: db.raw('array?', [readerIds]) });
}

export function selectMessagePage(db, user, jobId, page) {
  return selectPage(selectMessages(db, user, jobId), ARRIVAL_SORT, page);
}

export function findMessage(db, user, jobId, messageId) {
  return selectMessages(db, user, jobId).where('messages.id', messageId).first();
}

/** Appends a message to its thread. The caller has locked the job, which keeps the numbers in order. */
export async function insertMessage(transaction, message) {
  const sequenceNumber = transaction('messages')
    .where({ jobId: message.jobId })
    .select(transaction.raw('coalesce(max(sequence_number), 0) + 1'));
  await transaction('messages').insert({ ...message, sequenceNumber });
}

/** Other users' messages after the user's read cursor. `jobId` is a value or a column reference. */
export function queryUnreadMessages(db, user, jobId) {
  const readCursor = db('readCursors')
    .where({ 'readCursors.jobId': jobId, 'readCursors.userId': user.id })
    .select('readCursors.sequenceNumber');
  return db('messages')
    .where({ 'messages.jobId': jobId, ...getRecordFilter(user, 'messages') })
    .whereRaw('messages.sequence_number > coalesce(?, 0)', [readCursor])
    .whereRaw('messages.sender_id is distinct from ?', [user.id]);
}

export async function countUnreadMessages(db, user, jobId) {
  const { count } = await queryUnreadMessages(db, user, jobId).count().first();
  return count;
}

/** Moves the user's read cursor to `message`, never backwards. Returns whether it moved. */
export async function advanceReadCursor(db, userId, { jobId, sequenceNumber }) {
  const rows = await db('readCursors')
    .insert({ jobId, userId, sequenceNumber })
    .onConflict(['jobId', 'userId'])
    .merge(['sequenceNumber'])
    .where('readCursors.sequenceNumber', '<', sequenceNumber)
    .returning('userId');
  return rows.length > 0;
}
