import { canReadLocation } from '../domain/locationSharing';
import { i18n } from '../i18n';
import { log, logUnexpectedError } from '../utils/logging';
import { serializeRuns } from '../utils/promises';
import { getElapsedMs } from '../utils/timing';
import { FIX_TIMEOUT_MS } from './trackingStore';

// Switching location off in Android's quick settings raises no event in the app.
const CHECK_INTERVAL_MS = 10_000;

/**
 * Keeps the system's location updates running while a job is active, and while an ended job has unsent records:
 * nothing else keeps the app running in the background.
 */
export function createUpdateSupervisor({
  appStateMonitor,
  locationProvider,
  resumeReminder,
  serverClock,
  trackingStore,
}) {
  // Null in a new process: a task that the system restored in the background has no foreground service.
  let startedPurpose = null;
  let lastActivityTimeMs = 0;
  let checkTimeoutId;

  /** @returns {'sharing' | 'sending' | null} */
  function getRequiredPurpose() {
    const { activeJobs, isSendingAfterJob } = trackingStore.getState();
    if (activeJobs.length > 0) return 'sharing';
    return isSendingAfterJob ? 'sending' : null;
  }

  async function stopUpdates() {
    if (startedPurpose) log.info('Location updates stopped');
    startedPurpose = null;
    await locationProvider.stopUpdates();
  }

  /** Updates that are already running get the notification of the new `purpose`. */
  async function startUpdates(purpose) {
    await locationProvider.startUpdates({
      title: i18n.t(`tracking.notification.${purpose}.title`),
      body: i18n.t(`tracking.notification.${purpose}.body`),
    });
    log.info(`Location updates started for ${purpose}`);
    startedPurpose = purpose;
    recordActivity();
    if (getRequiredPurpose() !== 'sharing') return;
    trackingStore.setState(({ searchStartedAt }) => ({
      searchStartedAt: searchStartedAt ?? serverClock.getTimestamp(),
    }));
    await resumeReminder.postponeReminder();
  }

  function recordActivity() {
    lastActivityTimeMs = Date.now();
  }

  async function reconcileUpdates() {
    if (!getRequiredPurpose()) await stopUpdates();

    const access = await locationProvider.getAccess();
    trackingStore.setState({ access });
    // The task stays registered without access, because Android cannot start it again in the background.
    if (!canReadLocation(access)) {
      startedPurpose = null;
      trackingStore.setState({ searchStartedAt: null });
      return;
    }

    const purpose = getRequiredPurpose();
    if (!purpose) return;
    if (!appStateMonitor.isForeground()) {
      if (purpose === 'sharing') await resumeReminder.remindIfNotStarted();
      return;
    }
    if (startedPurpose && getElapsedMs(lastActivityTimeMs) > FIX_TIMEOUT_MS) await stopUpdates();
    if (startedPurpose !== purpose) await startUpdates(purpose);
  }

  const requestReconciliation = serializeRuns(() => reconcileUpdates().catch(logUnexpectedError));

  /** Reads the access again, then starts, restarts or stops the updates. */
  function checkUpdates() {
    clearTimeout(checkTimeoutId);
    if (getRequiredPurpose()) checkTimeoutId = setTimeout(checkUpdates, CHECK_INTERVAL_MS);
    return requestReconciliation();
  }

  return { checkUpdates, recordActivity };
}
