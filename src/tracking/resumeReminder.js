import { NO_SIGNAL_TIMEOUT_MS } from '../domain/tracking';
import { i18n } from '../i18n';
import { log, logUnexpectedError } from '../utils/logging';
import { getElapsedMs } from '../utils/timing';

const RESCHEDULE_INTERVAL_MS = 60_000;
const STALL_TIMEOUT_MS = 5 * 60_000;
// A system prompt also takes the app out of the foreground, and updates start when it closes.
const START_TIMEOUT_MS = 15_000;

/**
 * Asks the driver to open the app when location updates have stopped during a job. Neither platform lets the app
 * start them again in the background, after a reboot or after the system has ended it.
 */
export function createResumeReminder({ appStateMonitor, progressStore, pushGateway }) {
  function scheduleReminder(delayMs) {
    const content = { title: i18n.t('tracking.reminder.title'), body: i18n.t('tracking.reminder.body') };
    return pushGateway.scheduleReminder(content, delayMs).catch(logUnexpectedError);
  }

  /** Call it while updates run. The system presents the reminder if the app does not get to postpone it again. */
  async function postponeReminder() {
    const { reminder } = progressStore.getState();
    const isPostponed = reminder && !reminder.isPresented;
    if (isPostponed && getElapsedMs(reminder.scheduleTimeMs) < RESCHEDULE_INTERVAL_MS) return;
    progressStore.setState({ reminder: { scheduleTimeMs: Date.now(), isPresented: false } });
    await scheduleReminder(NO_SIGNAL_TIMEOUT_MS);
  }

  /** Android drops a scheduled notification that became due while the phone was off. */
  async function remindIfStalled() {
    const { reminder } = progressStore.getState();
    if (!reminder || reminder.isPresented || appStateMonitor.isForeground()) return;
    if (getElapsedMs(reminder.scheduleTimeMs) < STALL_TIMEOUT_MS) return;
    log.warn('Location updates have stopped during a job');
    progressStore.setState({ reminder: { ...reminder, isPresented: true } });
    await scheduleReminder(0);
  }

  /** Call it in the background during a job. Updates that have run for that job have left a reminder. */
  async function remindIfNotStarted() {
    if (progressStore.getState().reminder) return;
    log.warn('Location updates cannot start in the background');
    progressStore.setState({ reminder: { scheduleTimeMs: Date.now(), isPresented: true } });
    await scheduleReminder(START_TIMEOUT_MS);
  }

  async function cancelReminder() {
    progressStore.setState({ reminder: null });
    await pushGateway.cancelReminder().catch(logUnexpectedError);
  }

  return { postponeReminder, remindIfStalled, remindIfNotStarted, cancelReminder };
}
