import { buildUser } from '../../../test/builders';
import { createTestRuntime, signInUser } from '../../../test/createTestRuntime';
import { restartRuntime } from '../../../test/queueFixtures';

async function createSignedInFixture() {
  const runtime = createTestRuntime();
  const user = buildUser();
  await signInUser(runtime, user);
  return { runtime, user, device: runtime.device };
}

function getSessionStatus({ sessionStore }) {
  return sessionStore.getState().status;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

test('starts signed out when the stored user is corrupt', async () => {
  const { runtime, device } = await createSignedInFixture();
  device.storedValues.set('session/user', '{"id":');

  expect(getSessionStatus(await restartRuntime(runtime))).toBe('signedOut');
});

test.each(['settings', 'session/chat', 'session/presentedNotificationIds', 'cache/:id', 'cancellations/:id'])(
  'starts signed in when the entry "%s" is corrupt',
  async (key) => {
    const { runtime, user, device } = await createSignedInFixture();
    await jest.advanceTimersByTimeAsync(5000);
    device.storedValues.set(key.replace(':id', user.id), '{"id":');

    expect(getSessionStatus(await restartRuntime(runtime))).toBe('signedIn');
  },
);

test('restores the session in the foreground after storage was unreadable at launch', async () => {
  const { device } = await createSignedInFixture();
  const runtime = createTestRuntime({ device });
  const getItem = jest.spyOn(runtime.keyValueStore, 'getItem').mockRejectedValue(new Error('EPERM'));
  await runtime.session.restoreSession();
  getItem.mockRestore();

  runtime.appStateMonitor.emitChange(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(getSessionStatus(runtime)).toBe('signedIn');
});

test('signs in when the session cannot be stored', async () => {
  const runtime = createTestRuntime();
  jest.spyOn(runtime.keyValueStore, 'setItem').mockRejectedValue(new Error('ENOSPC'));

  await signInUser(runtime, buildUser());

  expect(getSessionStatus(runtime)).toBe('signedIn');
});

test('loads slow settings before it restores the session', async () => {
  const { runtime, device } = await createSignedInFixture();
  runtime.settingsStore.setState({ clockOffsetMs: 3_600_000 });
  const { keyValueStore, session, settingsStore } = createTestRuntime({ device });
  jest.spyOn(keyValueStore, 'getItem').mockImplementation(async (key) => {
    if (key === 'settings') await jest.advanceTimersByTimeAsync(100);
    return device.storedValues.get(key) ?? null;
  });

  await session.restoreSession();

  expect(settingsStore.getState().clockOffsetMs).toBe(3_600_000);
});

test('does not keep a token that is read after sign-out', async () => {
  const { runtime } = await createSignedInFixture();
  runtime.sessionStore.setState({ token: null });
  const tokenRequest = runtime.session.getToken();

  await Promise.all([runtime.session.endSession(), tokenRequest]);

  expect(runtime.sessionStore.getState().token).toBeNull();
});

test("ignores a late 401 for the previous user's token", async () => {
  const { runtime, user } = await createSignedInFixture();
  runtime.session.endSession();
  await signInUser(runtime, buildUser());

  runtime.session.expireToken(`token-${user.id}`);

  expect(getSessionStatus(runtime)).toBe('signedIn');
});
