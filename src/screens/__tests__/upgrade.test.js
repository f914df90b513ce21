import { screen } from '@testing-library/react-native';
import { buildJob, buildMessage } from '../../../test/builders';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { createFakeDevice } from '../../../test/fakeAdapters';
import { serveJobWrites } from '../../../test/fakeJobServer';
import releasedStorage from '../../../test/fixtures/releasedPhoneStorage.json';
import { listQueueItems } from '../../../test/queueFixtures';
import { renderApp } from '../../../test/renderApp';
import { acceptPositions } from '../../../test/trackingFixtures';

// The fixture is the storage of a driver's phone after release 1.0.0 has worked offline. Never regenerate it.
const RELEASED_ITEMS = Object.entries(releasedStorage.storedValues)
  .filter(([key]) => key.startsWith('queue/'))
  .map(([, value]) => JSON.parse(value));
const JOB_ID = RELEASED_ITEMS[0].jobId;
const ROUTE_BY_KIND = {
  proof: 'POST /proofs',
  status: `POST /jobs/${JOB_ID}/status`,
  issue: `POST /jobs/${JOB_ID}/issues`,
  issuePhoto: 'POST /media',
  message: `POST /jobs/${JOB_ID}/messages`,
};

function createUpgradedRuntime() {
  const device = {
    ...createFakeDevice(),
    token: releasedStorage.token,
    storedValues: new Map(Object.entries(releasedStorage.storedValues)),
    files: new Map(Object.entries(releasedStorage.files)),
  };
  return createTestRuntime({ device });
}

async function startOffline() {
  const runtime = createUpgradedRuntime();
  await runtime.session.restoreSession();
  return runtime;
}

/** Resolves once the proof draft has reopened. */
async function renderOffline() {
  const runtime = createUpgradedRuntime();
  runtime.locationProvider.getCurrentPosition.mockReturnValue(new Promise(() => {}));
  await renderApp({ runtime, user: null });
  await screen.findByText('Save receipt', { includeHiddenElements: true });
}

async function startOnline() {
  const runtime = createUpgradedRuntime();
  const { server, session } = runtime;
  const job = buildJob({ id: JOB_ID, status: 'at_loading' });
  serveJobWrites(server, [job]);
  acceptPositions(server, job);
  server.setHandler(ROUTE_BY_KIND.issue, ({ body }) => ({ data: { ...body, photoKeys: [] } }));
  server.setHandler(ROUTE_BY_KIND.issuePhoto, ({ body }) => ({ data: { objectKey: body.id } }));
  server.setHandler(ROUTE_BY_KIND.message, ({ body }) => ({
    data: buildMessage({ ...body, jobId: JOB_ID }),
  }));
  await session.restoreSession();
  await session.synchronizeServices();
  return runtime;
}

test.each(RELEASED_ITEMS)(
  'sends queue item $sequenceNumber, of kind $kind',
  async ({ id, kind, payload }) => {
    const expectedFields = Object.entries({ id, ...payload }).map(([name, value]) => `${name}=${value}`);

    const { server } = await startOnline();

    const { body } = server.listRequests(ROUTE_BY_KIND[kind]).find((request) => request.body.id === id);
    const fields = Object.entries(body).map(([name, value]) => `${name}=${value}`);
    expect(fields).toEqual(expect.arrayContaining(expectedFields));
  },
);

test('uploads each queued file', async () => {
  const { device, server } = await startOnline();

  const uploads = [...server.listRequests('POST /proofs'), ...server.listRequests('POST /media')];
  expect(uploads.map(({ body }) => body.file)).toEqual(
    RELEASED_ITEMS.filter(({ file }) => file).map(({ file }) => device.documentDirectory + file.relativePath),
  );
});

test('empties the queue', async () => {
  expect(listQueueItems(await startOnline())).toEqual([]);
});

test('sends the buffered positions', async () => {
  const { server } = await startOnline();

  const requests = server.listRequests(`POST /jobs/${JOB_ID}/positions`);
  expect(requests.flatMap(({ body }) => body.positions)).toHaveLength(3);
});

test('restores the settings', async () => {
  const { settingsStore } = await startOffline();

  expect(settingsStore.getState()).toMatchObject({ appearance: 'dark', clockOffsetMs: 180_000 });
});

test('restores the chat state', async () => {
  const { chatService } = await startOffline();

  expect(chatService.chatStore.getState()).toMatchObject(
    JSON.parse(releasedStorage.storedValues['session/chat']),
  );
});

test('reopens the proof draft from the cached job while offline', async () => {
  await renderOffline();

  expect(await screen.findByDisplayValue('33,97', { includeHiddenElements: true })).toBeTruthy();
});

test('shows a cancellation that the driver has not seen', async () => {
  await renderOffline();

  expect(await screen.findByText('Job was cancelled')).toBeOnTheScreen();
});
