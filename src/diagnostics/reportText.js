function formatInstant(timeMs) {
  return timeMs ? new Date(timeMs).toISOString() : 'never';
}

function formatEntry({ level, text, firstTimeMs, lastTimeMs, count }) {
  const repeats = count > 1 ? ` [${count} times, last ${formatInstant(lastTimeMs)}]` : '';
  return `${formatInstant(firstTimeMs)} ${level.toUpperCase()}${repeats} ${text}`;
}

// A payload holds the user's text and location, and is left out.
function formatQueueItem({ kind, at, failedAttemptCount, rejectionCode }) {
  return `${at ?? 'unknown time'} ${kind}, failed attempts: ${failedAttemptCount ?? 0}, rejection: ${rejectionCode ?? 'none'}`;
}

/** The file that "Send report" shares. Developers read it, so it is in English. Times are by the phone's clock. */
export function formatReport(facts) {
  return [
    `Haulnote ${facts.appVersion}, ${facts.system}`,
    `Created: ${formatInstant(Date.now())}`,
    `Role: ${facts.role}`,
    `Clock offset: ${Math.round(facts.clockOffsetMs / 1000)} s`,
    `Location access: ${facts.access}`,
    `Notifications allowed: ${facts.hasNotificationPermission}`,
    `Free storage: ${facts.freeSpaceBytes} bytes`,
    `Last API response: ${formatInstant(facts.lastContactTimeMs)}`,
    `Active jobs: ${facts.activeJobCount}`,
    `Last fix: ${facts.lastFixAt ?? 'none'}`,
    `Unsent positions: ${facts.unsentPositionCount}`,
    `Unsent items: ${facts.queueItems.length}`,
    ...facts.queueItems.map(formatQueueItem),
    '',
    'Log',
    ...facts.entries.map(formatEntry),
    '',
  ].join('\n');
}
