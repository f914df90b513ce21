import { logUnexpectedError } from '../utils/logging';

const USER_STORAGE_KEY = 'session/user';

/**
 * Begins and ends sessions, and runs the session services. A session service has any of these methods:
 * - `start(user)` loads local state. It never waits on the network, because the first screen waits for it.
 * - `synchronize()` catches up with the server: after start, on reconnect, in the foreground and in background tasks.
 * - `poll()` does the little that cannot wait while the app is in the background. The location task calls it.
 * - `stop()` releases whatever belongs to the user.
 */
export function createSessionController({ sessionStore, keyValueStore, tokenStore }) {
  const services = [];
  let restoration;
  let teardown;

  /** Throws while the phone is locked and the token unreadable, so that no request goes out without it. */
  async function getToken() {
    const { user, token } = sessionStore.getState();
    if (user && !token) sessionStore.setState({ token: await tokenStore.getToken() });
    return sessionStore.getState().token;
  }

  async function runOnServices(callService) {
    if (sessionStore.getState().status !== 'signedIn') return;
    await getToken().catch(logUnexpectedError);
    const results = await Promise.allSettled(services.map(async (service) => callService(service)));
    for (const { reason } of results) if (reason) logUnexpectedError(reason);
  }

  function synchronizeServices() {
    return runOnServices((service) => service.synchronize?.());
  }

  function pollServices() {
    return runOnServices((service) => service.poll?.());
  }

  async function startServices(user, token) {
    sessionStore.setState({ user, token, hasExpired: false });
    for (const service of services) await service.start?.(user);
    sessionStore.setState({ status: 'signedIn' });
    synchronizeServices();
  }

  async function loadStoredSession() {
    const user = JSON.parse(await keyValueStore.getItem(USER_STORAGE_KEY));
    if (user) await startServices(user, null);
    else sessionStore.setState({ status: 'signedOut' });
  }

  /** Safe to call from every entry point: the stored session is loaded once. */
  function restoreSession() {
    restoration ??= loadStoredSession();
    return restoration;
  }

  async function beginSession({ user, token }) {
    await teardown;
    await tokenStore.setToken(token);
    await keyValueStore.setItem(USER_STORAGE_KEY, JSON.stringify(user));
    await startServices(user, token);
  }

  async function updateUser(user) {
    if (user.id !== sessionStore.getState().user?.id) return;
    sessionStore.setState({ user });
    await keyValueStore.setItem(USER_STORAGE_KEY, JSON.stringify(user));
  }

  function endSession({ hasExpired = false } = {}) {
    sessionStore.setState({ status: 'signedOut', user: null, token: null, hasExpired });
    teardown = Promise.all([
      keyValueStore.removeItem(USER_STORAGE_KEY),
      tokenStore.removeToken(),
      ...services.map(async (service) => service.stop?.()),
    ]).catch(logUnexpectedError);
    return teardown;
  }

  /** A late 401 for an earlier session's token must not end the current session. */
  function expireToken(token) {
    const session = sessionStore.getState();
    if (session.user && token === session.token) endSession({ hasExpired: true });
  }

  return {
    addServices: (newServices) => services.push(...newServices),
    getToken,
    restoreSession,
    beginSession,
    updateUser,
    synchronizeServices,
    pollServices,
    endSession,
    expireToken,
  };
}
