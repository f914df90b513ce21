import { canReadLocation } from '../domain/locationSharing';
import { i18n } from '../i18n';
import { logUnexpectedError } from '../utils/logging';
import { serializeRuns } from '../utils/promises';
import { FIX_TIMEOUT_MS } from './trackingStore';

// Switching location off in Android's quick settings raises no event in the app.
const CHECK_INTERVAL_MS = 10_000;

/** Keeps the system's location updates running while a job is active, and at no other time. */
export function createUpdateSupervisor({ appStateMonitor, locationProvider, trackingStore }) {
  // False in a new process: a task that the system restored in the background has no foreground service.
  let hasStarted = false;
  let lastActivityTimeMs = 0;
  let checkTimeoutId;

  async function stopUpdates() {
    hasStarted = false;
    await locationProvider.stopUpdates();
  }

  async function startUpdates() {
    await locationProvider.startUpdates({
      title: i18n.t('tracking.notification.title'),
      body: i18n.t('tracking.notification.body'),
    });
    hasStarted = true;
    recordActivity();
  }

  function recordActivity() {
    lastActivityTimeMs = Date.now();
  }

  function hasActiveJob() {
    return trackingStore.getState().activeJobs.length > 0;
  }

  async function reconcileUpdates() {
    if (!hasActiveJob()) await stopUpdates();

    const access = await locationProvider.getAccess();
    trackingStore.setState({ access });
    // The task stays registered without access, because Android cannot start it again in the background.
    if (!canReadLocation(access)) hasStarted = false;
    if (!hasActiveJob() || !canReadLocation(access) || !appStateMonitor.isForeground()) return;

    if (hasStarted && Date.now() - lastActivityTimeMs > FIX_TIMEOUT_MS) await stopUpdates();
    if (!hasStarted) await startUpdates();
  }

  const requestReconciliation = serializeRuns(() => reconcileUpdates().catch(logUnexpectedError));

  /** Reads the access again, then starts, restarts or stops the updates. */
  function checkUpdates() {
    clearTimeout(checkTimeoutId);
    if (hasActiveJob()) checkTimeoutId = setTimeout(checkUpdates, CHECK_INTERVAL_MS);
    return requestReconciliation();
  }

  return { checkUpdates, recordActivity };
}
