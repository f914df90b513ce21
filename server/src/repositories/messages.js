import { selectPage } from '../database/pagination.js';

const ARRIVAL_SORT = { table: 'messages', field: 'sequenceNumber', direction: 'desc', type: 'integer' };

/** Selects rows in the shape of the contract's `Message`. */
function selectMessages(db, jobId) {
  const readerIds = db('readCursors')
    .where('readCursors.jobId', db.ref('messages.jobId'))
    .where('readCursors.sequenceNumber', '>=', db.ref('messages.sequenceNumber'))
    .whereRaw('read_cursors.user_id is distinct from messages.sender_id')
    .select('readCursors.userId');
  return db('messages')
    .leftJoin('users as senders', 'senders.id', 'messages.senderId')
    .where('messages.jobId', jobId)
    .select('messages.*')
    .select({ senderName: 'senders.name', readBy: db.raw('array?', [readerIds]) });
}

export function selectMessagePage(db, jobId, page) {
  return selectPage(selectMessages(db, jobId), ARRIVAL_SORT, page);
}

export function findMessage(db, jobId, messageId) {
  return selectMessages(db, jobId).where('messages.id', messageId).first();
}

/** Appends a message to its thread. The caller has locked the job, which keeps the numbers in order. */
export async function insertMessage(transaction, message) {
  const sequenceNumber = transaction('messages')
    .where({ jobId: message.jobId })
    .select(transaction.raw('coalesce(max(sequence_number), 0) + 1'));
  await transaction('messages').insert({ ...message, sequenceNumber });
}

/** Other users' messages after the user's read cursor. `jobId` is a value or a column reference. */
export function queryUnreadMessages(db, userId, jobId) {
  const readCursor = db('readCursors')
    .where({ 'readCursors.jobId': jobId, 'readCursors.userId': userId })
    .select('readCursors.sequenceNumber');
  return db('messages')
    .where('messages.jobId', jobId)
    .whereRaw('messages.sequence_number > coalesce(?, 0)', [readCursor])
    .whereRaw('messages.sender_id is distinct from ?', [userId]);
}

export async function countUnreadMessages(db, userId, jobId) {
  const { count } = await queryUnreadMessages(db, userId, jobId).count().first();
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
