import { waitFor } from '@testing-library/react-native';
import { buildJob, buildMessage, buildUser } from '../../../test/builders';
import { createTestRuntime, signInUser } from '../../../test/createTestRuntime';
import { restartRuntime } from '../../../test/queueFixtures';
import { listEmittedPayloads, simulateConnect } from '../../../test/socketEvents';
import { jobKeys } from '../../queries/jobs';
import { getThreadQuery } from '../../queries/messages';
import { flattenPages } from '../../queries/pagination';

const JOB_ID = 'job-1';

async function createSignedInRuntime() {
  const runtime = createTestRuntime();
  await signInUser(runtime, buildUser({ id: 'driver-1' }));
  return runtime;
}

function listCachedMessages({ api, queryClient }) {
  return flattenPages(queryClient.getQueryData(getThreadQuery(api, JOB_ID).queryKey));
}

describe('rooms', () => {
  test('joins the open thread again after a reconnect', async () => {
    const { chatService, socket } = await createSignedInRuntime();
    simulateConnect(socket);
    chatService.subscribeToThread(JOB_ID);

    simulateConnect(socket);

    expect(listEmittedPayloads(socket, 'job:join')).toEqual([{ jobId: JOB_ID }, { jobId: JOB_ID }]);
  });

  test('does not join a thread that was closed while disconnected', async () => {
    const { chatService, socket } = await createSignedInRuntime();
    const unsubscribe = chatService.subscribeToThread(JOB_ID);
    unsubscribe();

    simulateConnect(socket);

    expect(listEmittedPayloads(socket, 'job:join')).toEqual([]);
  });

  test('stays in the room when a second screen has subscribed to the same thread', async () => {
    const { chatService, socket } = await createSignedInRuntime();
    simulateConnect(socket);
    const unsubscribeFirstScreen = chatService.subscribeToThread(JOB_ID);
    chatService.subscribeToThread(JOB_ID);

    unsubscribeFirstScreen();

    expect(listEmittedPayloads(socket, 'job:leave')).toEqual([]);
  });
});

describe('received events', () => {
  test('stores a repeated message once', async () => {
    const runtime = await createSignedInRuntime();
    const message = buildMessage();

    runtime.socket.receiveEvent('message:new', message);
    runtime.socket.receiveEvent('message:new', message);

    expect(listCachedMessages(runtime)).toEqual([message]);
  });

  test('orders messages by sequence number', async () => {
    const runtime = await createSignedInRuntime();

    for (const sequenceNumber of [1, 3, 2]) {
      runtime.socket.receiveEvent('message:new', buildMessage({ sequenceNumber }));
    }

    expect(listCachedMessages(runtime).map(({ sequenceNumber }) => sequenceNumber)).toEqual([3, 2, 1]);
  });

  test('applies a read receipt up to its sequence number', async () => {
    const runtime = await createSignedInRuntime();
    for (const sequenceNumber of [1, 2, 3]) {
      runtime.socket.receiveEvent('message:new', buildMessage({ sequenceNumber }));
    }

    runtime.socket.receiveEvent('message:read', { jobId: JOB_ID, sequenceNumber: 2, userId: 'admin-1' });

    expect(listCachedMessages(runtime).map(({ readBy }) => readBy)).toEqual([[], ['admin-1'], ['admin-1']]);
  });
});

describe('unread count', () => {
  test.each([
    ["another user's message", 'thread:updated', { senderId: 'manager-1' }, 4],
    ["the user's own message", 'thread:updated', { senderId: 'driver-1' }, 3],
    ["the user's own receipt", 'message:read', { userId: 'driver-1', unreadMessageCount: 1 }, 1],
    ["another user's receipt", 'message:read', { userId: 'manager-1', unreadMessageCount: 1 }, 3],
  ])('follows %s', async (description, eventName, payload, expectedCount) => {
    const { queryClient, socket } = await createSignedInRuntime();
    queryClient.setQueryData(jobKeys.detail(JOB_ID), buildJob({ id: JOB_ID, unreadMessageCount: 3 }));

    socket.receiveEvent(eventName, { jobId: JOB_ID, ...payload });

    expect(queryClient.getQueryData(jobKeys.detail(JOB_ID)).unreadMessageCount).toBe(expectedCount);
  });
});

describe('reading while disconnected', () => {
  test('sends the receipt on the first connection after a restart', async () => {
    const runtime = await createSignedInRuntime();
    const message = buildMessage();
    await runtime.chatService.markThreadRead(message);

    const { socket } = await restartRuntime(runtime);
    simulateConnect(socket);

    await waitFor(() =>
      expect(listEmittedPayloads(socket, 'message:read')).toEqual([{ jobId: JOB_ID, messageId: message.id }]),
    );
  });

  test("lowers the job's unread count by the messages read", async () => {
    const { chatService, queryClient, socket } = await createSignedInRuntime();
    const message = buildMessage();
    queryClient.setQueryData(jobKeys.detail(JOB_ID), buildJob({ id: JOB_ID, unreadMessageCount: 3 }));
    socket.receiveEvent('message:new', message);

    await chatService.markThreadRead(message);

    expect(queryClient.getQueryData(jobKeys.detail(JOB_ID)).unreadMessageCount).toBe(2);
  });
});

describe('drafts', () => {
  test('restores a draft after a restart', async () => {
    const runtime = await createSignedInRuntime();
    runtime.chatService.chatStore.getState().saveDraft(JOB_ID, 'At Gate');

    const { chatService } = await restartRuntime(runtime);

    expect(chatService.chatStore.getState().drafts).toEqual({ [JOB_ID]: 'At Gate' });
  });

  test('gives the next user no draft', async () => {
    const runtime = await createSignedInRuntime();
    runtime.chatService.chatStore.getState().saveDraft(JOB_ID, 'At Gate');

    await runtime.session.endSession();
    await signInUser(runtime, buildUser());

    expect(runtime.chatService.chatStore.getState().drafts).toEqual({});
  });
});
