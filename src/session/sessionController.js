import { logUnexpectedError } from '../utils/logging';

/** A failure is logged, so that one service prevents neither the others nor the first screen. */
async function callService(service, methodName, ...methodArguments) {
  try {
    await service[methodName]?.(...methodArguments);
  } catch (error) {
    logUnexpectedError(error);
  }
}

/**
 * Begins and ends sessions, and runs the session services. A session service has any of these methods:
 * - `start(user)` loads local state. It never waits on the network, because the first screen waits for it.
 * - `synchronize()` sends and refetches: in the foreground after start and on reconnect, and hourly otherwise.
 * - `poll()` only sends, and fetches missed notifications. It takes the place of `synchronize` in the background.
 * - `stop()` releases whatever belongs to the user.
 */
export function createSessionController({ appStateMonitor, sessionStore, sessionStorage, settingsStore }) {
  const services = [];
  let restoration = null;
  let teardown = null;

  function isCurrentUser(user) {
    return user.id === sessionStore.getState().user?.id;
  }

  /** Throws while the phone is locked and the token unreadable, so that no request goes out without it. */
  async function getToken() {
    const { user, token } = sessionStore.getState();
    if (!user || token) return token;

    const storedToken = await sessionStorage.loadToken();
    if (!isCurrentUser(user)) return null;
    sessionStore.setState({ token: storedToken });
    return storedToken;
  }

  async function callRunningServices(methodName) {
    await getToken().catch(logUnexpectedError);
    if (sessionStore.getState().status !== 'signedIn') return;
    await Promise.all(services.map((service) => callService(service, methodName)));
  }

  async function startServices(user, token) {
    sessionStore.setState({ user, token, hasExpired: false });
    for (const service of services) {
      await callService(service, 'start', user);
      if (!isCurrentUser(user)) return;
    }
    sessionStore.setState({ status: 'signedIn' });
    // Android can start a new runtime for every location update.
    if (appStateMonitor.isForeground()) callRunningServices('synchronize');
  }

  async function loadStoredSession() {
    // Services read the language and the clock offset, and would store their defaults over them.
    await settingsStore.persist.rehydrate();
    const user = await sessionStorage.loadUser();
    if (user) await startServices(user, null);
    else sessionStore.setState({ status: 'signedOut' });
  }

  /**
   * Safe to call from every entry point: the stored session is loaded once. After a read error the next call
   * tries again, because iOS can launch the app before the first unlock, when no storage is readable.
   */
  function restoreSession() {
    restoration ??= loadStoredSession().catch((error) => {
      logUnexpectedError(error);
      restoration = null;
      sessionStore.setState({ status: 'signedOut' });
    });
    return restoration;
  }

  async function beginSession({ user, token }) {
    restoration = Promise.resolve();
    await teardown;
    // A full phone still signs in, because sending its queue is what frees space.
    await sessionStorage.saveSession({ user, token }).catch(logUnexpectedError);
    await startServices(user, token);
  }

  async function updateUser(user) {
    if (!isCurrentUser(user)) return;
    sessionStore.setState({ user });
    await sessionStorage.saveUser(user).catch(logUnexpectedError);
  }

  function endSession({ hasExpired = false } = {}) {
    sessionStore.setState({ status: 'signedOut', user: null, token: null, hasExpired });
    teardown = Promise.all([
      sessionStorage.removeSession().catch(logUnexpectedError),
      ...services.map((service) => callService(service, 'stop')),
    ]);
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
    synchronizeServices: () => callRunningServices('synchronize'),
    pollServices: () => callRunningServices('poll'),
    endSession,
    expireToken,
  };
}
