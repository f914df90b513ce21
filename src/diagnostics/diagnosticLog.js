import { createPersistedStore } from '../stores/persistedStore';
import { setLogWriter } from '../utils/logging';
import { getElapsedMs } from '../utils/timing';
import { redactText } from './redaction';

const STORAGE_KEY = 'diagnostics';
// Errors have their own limit, so that a day offline does not displace a crash.
const MAX_ERROR_COUNT = 20;
const MAX_EVENT_COUNT = 200;
const MAX_TEXT_LENGTH = 1500;
const REPEAT_WINDOW_MS = 5 * 60_000;
const CONTACT_RESOLUTION_MS = 30_000;

function limitEntries(entries) {
  const errors = entries.filter(({ level }) => level === 'error').slice(-MAX_ERROR_COUNT);
  const events = entries.filter(({ level }) => level !== 'error').slice(-MAX_EVENT_COUNT);
  const keptEntries = new Set([...errors, ...events]);
  return entries.filter((entry) => keptEntries.has(entry));
}

/** A repeat extends its earlier entry, so a gap in a task's runs shows as the start of a new one. */
function addEntry(entries, { level, text, timeMs }) {
  const repeatedEntry = entries.findLast(
    (entry) => entry.text === text && Math.abs(timeMs - entry.lastTimeMs) < REPEAT_WINDOW_MS,
  );
  if (!repeatedEntry) {
    return limitEntries([...entries, { level, text, firstTimeMs: timeMs, lastTimeMs: timeMs, count: 1 }]);
  }
  return entries.map((entry) =>
    entry === repeatedEntry ? { ...entry, lastTimeMs: timeMs, count: entry.count + 1 } : entry,
  );
}

/** Stores what `log` receives. It holds no personal data, and outlives sessions so that it can explain a sign-out. */
export function createDiagnosticLog({ keyValueStore }) {
  const store = createPersistedStore(keyValueStore, STORAGE_KEY, {
    entries: [],
    lastContactTimeMs: null,
    permissions: {},
  });
  let lastWrite = Promise.resolve(store.persist.rehydrate());

  /** `getChanges(state)` runs once the stored log has loaded, and returns null to change nothing. */
  function updateState(getChanges) {
    lastWrite = lastWrite
      .then(() => {
        const changes = getChanges(store.getState());
        return changes && store.setState(changes);
      })
      .catch(console.warn);
  }

  function writeEntry(level, text) {
    const entry = { level, text: redactText(text.slice(0, MAX_TEXT_LENGTH)), timeMs: Date.now() };
    updateState(({ entries }) => ({ entries: addEntry(entries, entry) }));
  }

  function recordContact() {
    updateState(({ lastContactTimeMs }) =>
      getElapsedMs(lastContactTimeMs) < CONTACT_RESOLUTION_MS ? null : { lastContactTimeMs: Date.now() },
    );
  }

  /** Logs `value` when it differs from the stored one. Revoking a permission ends the process, so memory would not do. */
  function recordPermission(name, value) {
    updateState(({ entries, permissions }) => {
      if (permissions[name] === value) return null;
      const text = `Permission ${name} changed from ${permissions[name] ?? 'unknown'} to ${value}`;
      return {
        entries: addEntry(entries, { level: 'info', text, timeMs: Date.now() }),
        permissions: { ...permissions, [name]: value },
      };
    });
  }

  setLogWriter(writeEntry);

  return { store, recordContact, recordPermission, waitUntilWritten: () => lastWrite };
}
