import { act, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { buildJob, buildMessage, buildUser } from '../../../../test/builders';
import { createTestRuntime } from '../../../../test/createTestRuntime';
import { buildPage } from '../../../../test/fakeServer';
import { fillField, pressButton, renderApp } from '../../../../test/renderApp';
import { listEmittedPayloads } from '../../../../test/socketEvents';
import { navigationRef } from '../../../navigation/navigationRef';

const DRIVER = buildUser({ id: 'driver-1' });
const JOB = buildJob({ id: 'job-1', status: 'at_loading' });
const THREAD_ROUTE = 'GET /jobs/job-1/messages';

async function renderChat({ messages = [], nextCursor = null, user = DRIVER } = {}) {
  const runtime = createTestRuntime();
  runtime.server.setData(THREAD_ROUTE, buildPage(messages, { nextCursor }));
  await renderApp({ runtime, user, jobs: [JOB], route: { name: 'Chat', params: { jobId: JOB.id } } });
  await screen.findByText(messages[0]?.text ?? 'No messages yet');
  return runtime;
}

// Jest lays nothing out, so the list never computes viewability itself.
async function setVisibleMessages(messages) {
  const list = screen.UNSAFE_getAllByType(FlatList).find(({ props }) => props.testID === 'message-list');
  const viewableItems = messages.map((item) => ({ item }));
  await act(async () => list.props.onViewableItemsChanged({ viewableItems }));
}

async function setForeground({ appStateMonitor }, isForeground) {
  appStateMonitor.isForeground = () => isForeground;
  await act(async () => appStateMonitor.emitChange(isForeground));
}

function listQueuedTexts({ offlineQueue }) {
  return offlineQueue.queueStore.getState().items.map(({ payload }) => payload.text);
}

describe('thread', () => {
  test("labels a received message with its sender's role", async () => {
    await renderChat({ messages: [buildMessage({ senderName: 'Priya Naidoo', senderRole: 'admin' })] });

    expect(screen.getByText('Priya Naidoo · Operations')).toBeOnTheScreen();
  });

  test('shows "Read" when a receipt arrives', async () => {
    const { socket } = await renderChat({ messages: [buildMessage({ senderId: DRIVER.id })] });

    await act(async () =>
      socket.receiveEvent('message:read', { jobId: JOB.id, sequenceNumber: 1, userId: 'manager-1' }),
    );

    expect(await screen.findByText('Read')).toBeOnTheScreen();
  });

  test('keeps the unread marker after its message has been read', async () => {
    const message = buildMessage();
    await renderChat({ messages: [message] });

    await setVisibleMessages([message]);

    expect(screen.getByText('Unread messages')).toBeOnTheScreen();
  });

  test('adds no unread marker for a message that arrives in the open thread', async () => {
    const { socket } = await renderChat();
    const message = buildMessage();

    await act(async () => socket.receiveEvent('message:new', message));

    await screen.findByText(message.text);
    expect(screen.queryByText('Unread messages')).toBeNull();
  });

  test('invites a message when it is first opened offline', async () => {
    const runtime = await renderApp({
      user: DRIVER,
      jobs: [JOB],
      route: { name: 'Chat', params: { jobId: JOB.id } },
    });
    await screen.findByText('Could not load this');

    await act(async () => runtime.connectionStore.getState().recordNetworkState(false));

    expect(screen.getByText(/^You can still write/)).toBeOnTheScreen();
  });

  test('loads earlier messages', async () => {
    const { server } = await renderChat({
      messages: [buildMessage({ sequenceNumber: 2 })],
      nextCursor: 'page-2',
    });
    server.setData(THREAD_ROUTE, buildPage([buildMessage({ text: 'Good morning' })]));

    await pressButton('Show earlier messages');

    expect(await screen.findByText('Good morning')).toBeOnTheScreen();
  });

  test("loads a message that did not arrive through the job's room", async () => {
    const { server, socket } = await renderChat();
    const { id, senderId, text } = buildMessage();
    server.setData(THREAD_ROUTE, buildPage([buildMessage({ id })]));

    await act(async () => socket.receiveEvent('thread:updated', { jobId: JOB.id, messageId: id, senderId }));

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  test('removes the messages when the driver is reassigned', async () => {
    const message = buildMessage();
    const { server, socket } = await renderChat({ messages: [message] });
    server.setError('GET /jobs/job-1', 404, 'not_found');
    server.setError(THREAD_ROUTE, 404, 'not_found');

    await act(async () => socket.receiveEvent('job:updated', { jobId: JOB.id }));

    await screen.findByText('This job is no longer yours');
    expect(screen.queryByText(message.text)).toBeNull();
  });

  test.each([
    { role: 'driver', label: 'Call Ridgeway Haulage', phone: JOB.transporterPhone },
    { role: 'transporter', label: 'Call Sipho Mahlangu', phone: JOB.driverPhone },
  ])('calls the other party for role $role', async ({ role, label, phone }) => {
    const { linkOpener } = await renderChat({ user: buildUser({ role }) });

    await pressButton(label);

    expect(linkOpener.callPhone).toHaveBeenCalledWith(phone);
  });
});

describe('read receipts', () => {
  const newerMessage = buildMessage({ sequenceNumber: 2, text: 'Gate 1 is closed.' });
  const olderMessage = buildMessage({ sequenceNumber: 1 });

  async function renderConnectedChat() {
    const runtime = await renderChat({ messages: [newerMessage, olderMessage] });
    runtime.socket.connected = true;
    return runtime;
  }

  function listReadIds({ socket }) {
    return listEmittedPayloads(socket, 'message:read').map(({ messageId }) => messageId);
  }

  test('sends none for a message below the viewport', async () => {
    const runtime = await renderConnectedChat();

    await setVisibleMessages([olderMessage]);

    await waitFor(() => expect(listReadIds(runtime)).toEqual([olderMessage.id]));
  });

  test('sends none while the app is in the background', async () => {
    const runtime = await renderConnectedChat();
    await setForeground(runtime, false);

    await setVisibleMessages([newerMessage]);

    expect(listReadIds(runtime)).toEqual([]);
  });

  test('sends none while another screen covers the chat', async () => {
    const runtime = await renderConnectedChat();
    await pressButton('J-004821 · At loading site');

    await setVisibleMessages([newerMessage]);

    expect(listReadIds(runtime)).toEqual([]);
  });
});

describe('composer', () => {
  test('shows a message as queued offline', async () => {
    const { networkMonitor } = await renderChat();
    await act(async () => networkMonitor.emitChange(false));

    await fillField('Message', 'Six trucks ahead of me');
    await pressButton('Send message');

    expect(await screen.findByText('Queued')).toBeOnTheScreen();
  });

  test('sends a one-tap reply once on a double tap', async () => {
    const runtime = await renderChat();
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });

    await pressButton('In the queue');
    await pressButton('In the queue');
    jest.useRealTimers();

    expect(listQueuedTexts(runtime)).toEqual(['In the queue']);
  });

  test('offers staff no one-tap replies', async () => {
    await renderChat({ user: buildUser({ role: 'transporter' }) });

    expect(screen.queryByText('In the queue')).toBeNull();
  });

  test('restores the draft when the chat is reopened', async () => {
    await renderChat();
    await fillField('Message', 'At Gate');

    await pressButton('Back');
    await act(async () => navigationRef.navigate('Chat', { jobId: JOB.id }));

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('At Gate');
  });

  test('keeps the draft when the message cannot be stored', async () => {
    const { fileStore } = await renderChat();
    fileStore.saveFile = () => Promise.reject(new Error('ENOSPC'));
    await pressButton('Add a photo');
    await pressButton('Take photo');
    await fillField('Message', 'The ticket');

    await pressButton('Send message');

    await screen.findByText(/out of space/);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('The ticket');
  });

  test.each([
    ['only white space', ' \n '],
    ['2,001 characters', 'a'.repeat(2001)],
  ])('disables Send for %s', async (description, text) => {
    await renderChat();

    await fillField('Message', text);

    expect(screen.getByRole('button', { name: 'Send message' })).toBeDisabled();
  });

  test('asks before an attached photo is discarded', async () => {
    await renderChat();
    await pressButton('Add a photo');
    await pressButton('Take photo');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
