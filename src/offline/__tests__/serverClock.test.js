import {
  createOfflineFixture,
  enqueueStep,
  listQueueItems,
  restartRuntime,
} from '../../../test/queueFixtures';

const DEVICE_TIME = '2027-01-08T08:00:00.000Z';

async function receiveServerDate({ api, server }, serverTime) {
  server.setHandler('GET /me', () => ({ data: {}, headers: { date: new Date(serverTime).toUTCString() } }));
  await api.profile.getProfile();
}

beforeEach(() => jest.useFakeTimers({ now: new Date(DEVICE_TIME) }));

test.each([
  ['2027-01-08T08:02:00.000Z', DEVICE_TIME],
  ['2027-01-08T08:02:01.000Z', '2027-01-08T08:02:01.000Z'],
  ['2027-01-07T08:00:00.000Z', '2027-01-07T08:00:00.000Z'],
])('with the server at %s captures a write at %s', async (serverTime, expectedTime) => {
  const { runtime, job } = await createOfflineFixture();
  await receiveServerDate(runtime, serverTime);

  await enqueueStep(runtime, job, 'accepted');

  expect(listQueueItems(runtime)[0].at).toBe(expectedTime);
});

test('ignores the date of a response that may come from the HTTP cache', async () => {
  const { runtime } = await createOfflineFixture();
  const headers = { date: 'Thu, 07 Jan 2027 20:00:00 GMT', 'cache-control': 'private, max-age=86400' };
  runtime.server.setHandler('GET /basemap', () => ({ data: {}, headers }));

  await runtime.httpClient.get('/basemap');

  expect(runtime.serverClock.getTimestamp()).toBe(DEVICE_TIME);
});

test('never rewrites the time of a queued item', async () => {
  const { runtime, job } = await createOfflineFixture();
  await enqueueStep(runtime, job, 'accepted');

  await receiveServerDate(runtime, '2027-01-08T11:00:00.000Z');

  expect(listQueueItems(runtime)[0].at).toBe(DEVICE_TIME);
});

test('keeps the offset across a restart', async () => {
  const { runtime } = await createOfflineFixture();
  await receiveServerDate(runtime, '2027-01-08T11:00:00.000Z');

  const restartedRuntime = await restartRuntime(runtime);

  expect(restartedRuntime.serverClock.getTimestamp()).toBe('2027-01-08T11:00:00.000Z');
});

test('ignores the Date header of a response that waited while the app was suspended', async () => {
  const { runtime } = await createOfflineFixture();
  const resumeTime = '2027-01-08T08:20:00.000Z';
  await jest.advanceTimersByTimeAsync(0);
  runtime.server.setHandler('GET /me', () => {
    jest.setSystemTime(new Date(resumeTime));
    return { data: {}, headers: { date: new Date(DEVICE_TIME).toUTCString() } };
  });

  await runtime.api.profile.getProfile();

  expect(runtime.serverClock.getTimestamp()).toBe(resumeTime);
});
