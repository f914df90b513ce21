import { serializeRuns } from '../utils/promises';

/** A session service that requests notification permission, and stores the push token on the server. */
export function createPushRegistration({ api, appStateMonitor, pushGateway }) {
  let hasRequestedPermission = false;
  let isTokenStored = false;

  const registerDevice = serializeRuns(async () => {
    if (isTokenStored || !appStateMonitor.isForeground()) return;
    // Closing the system prompt returns the app to the foreground, which must not open the prompt again.
    if (hasRequestedPermission && !(await pushGateway.hasPermission())) return;
    hasRequestedPermission = true;

    const pushToken = await pushGateway.register();
    if (!pushToken) return;
    await api.notifications.setPushToken(pushToken);
    isTokenStored = true;
  });

  function resetRegistration() {
    hasRequestedPermission = false;
    isTokenStored = false;
  }

  return { synchronize: registerDevice, stop: resetRegistration };
}
