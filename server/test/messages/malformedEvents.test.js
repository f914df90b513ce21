import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createAdminFixture } from '../support/accountFixtures.js';
import { connectSocket } from '../support/sockets.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();
const jobId = randomUUID();

async function connectAdmin() {
  return connectSocket(server, await createAdminFixture(server));
}

describe.each(['job:join', 'job:leave', 'message:send', 'message:read'])('%s', (eventName) => {
  test.each([
    ['no payload', []],
    ['null', [null]],
    ['a string', ['text']],
    ['binary data', [Buffer.from('text')]],
    ['an object as jobId', [{ jobId: { id: jobId } }]],
  ])('acknowledges %s with validation_failed', async (description, eventArguments) => {
    const socket = await connectAdmin();

    const acknowledgement = await socket.emitWithAck(eventName, ...eventArguments);

    expect(acknowledgement.error.code).toBe('validation_failed');
  });

  test('keeps serving a socket after malformed events without a callback', async () => {
    const socket = await connectAdmin();

    socket.emit(eventName);
    socket.emit(eventName, null, 'not a callback');

    expect(await socket.emitWithAck('job:leave', { jobId })).toEqual({ data: { jobId } });
  });
});

test.each([
  ['blank text', 'text', { text: ' \n' }],
  ['2001 characters', 'text', { text: 'a'.repeat(2001) }],
  ['a NUL character', 'text', { text: 'a\0' }],
  ['an impossible date', 'sentAt', { sentAt: '2027-02-30T10:00:00Z' }],
  ['an unknown field', 'senderId', { senderId: randomUUID() }],
])('names the field of a message with %s', async (description, path, fields) => {
  const socket = await connectAdmin();

  const acknowledgement = await socket.emitWithAck('message:send', { jobId, text: 'Hello', ...fields });

  expect(acknowledgement.error.errors).toMatchObject([{ path }]);
});

test.each(['message:new', 'error', 'constructor', 7])(
  'acknowledges event %j with not_found',
  async (eventName) => {
    const socket = await connectAdmin();

    const acknowledgement = await socket.emitWithAck(eventName, {});

    expect(acknowledgement.error.code).toBe('not_found');
  },
);
