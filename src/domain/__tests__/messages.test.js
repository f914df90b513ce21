import { buildMessage, buildUser } from '../../../test/builders';
import { addQueuedMessages, convertToChatMessages } from '../messages';

const THREAD = { jobId: 'job-1', user: buildUser() };

function buildMessageItem(fields) {
  return { kind: 'message', jobId: 'job-1', payload: { text: 'OK' }, file: null, ...fields };
}

test('puts queued messages after the sent ones, newest first', () => {
  const queueItems = [buildMessageItem({ id: 'second' }), buildMessageItem({ id: 'third' })];

  const messages = addQueuedMessages([buildMessage({ id: 'first' })], queueItems, THREAD);

  expect(messages.map(({ id }) => id)).toEqual(['third', 'second', 'first']);
});

test.each([
  ['the server already has', { id: 'sent' }],
  ['belongs to another job', { id: 'queued', jobId: 'job-2' }],
  ['is not a message', { id: 'queued', kind: 'proof' }],
])('omits a queue item that %s', (description, fields) => {
  const messages = [buildMessage({ id: 'sent' })];

  expect(addQueuedMessages(messages, [buildMessageItem(fields)], THREAD)).toEqual(messages);
});

test('marks the first message of each local day', () => {
  const messages = ['2027-01-08T15:00', '2027-01-08T00:01', '2027-01-07T23:59'].map((sentAt) =>
    buildMessage({ sentAt }),
  );

  expect(convertToChatMessages(messages).map(({ isFirstOfDay }) => isFirstOfDay)).toEqual([
    false,
    true,
    true,
  ]);
});

test('distinguishes deleted senders by their placeholder names', () => {
  const messages = ['Former driver', 'Former driver', 'Former staff member'].map((senderName) =>
    buildMessage({ senderId: null, senderName }),
  );

  expect(convertToChatMessages(messages).map(({ isFirstOfSender }) => isFirstOfSender)).toEqual([
    false,
    true,
    true,
  ]);
});

test('starts no earlier day for a message that was written last night', () => {
  const messages = ['2027-01-08T09:00', '2027-01-07T23:00', '2027-01-08T08:00'].map((sentAt) =>
    buildMessage({ sentAt }),
  );

  expect(convertToChatMessages(messages).filter(({ isFirstOfDay }) => isFirstOfDay)).toHaveLength(1);
});

test.each([
  ['joins one from the same sender', {}, false],
  ['separates one from another sender', { senderId: 'admin-1' }, true],
  ['separates one that is 6 minutes later', { sentAt: '2027-01-08T06:06:00.000Z' }, true],
  ['separates one that is still queued', { queueItem: { uploadState: 'queued' } }, true],
])('a group %s', (description, fields, isLastOfGroup) => {
  const [, olderMessage] = convertToChatMessages([buildMessage(fields), buildMessage()], {
    userId: 'manager-1',
  });

  expect(olderMessage).toMatchObject({ isLastOfGroup });
});

test.each([
  ['manager-1', 'admin-1', 'sent'],
  ['manager-1', 'driver-1', 'read'],
  ['driver-1', 'admin-1', 'read'],
])('a message from %s that %s has opened is "%s"', (senderId, readerId, deliveryState) => {
  const messages = [buildMessage({ senderId, readBy: [readerId] })];

  expect(convertToChatMessages(messages, { userId: senderId, driverId: 'driver-1' })).toMatchObject([
    { deliveryState },
  ]);
});
