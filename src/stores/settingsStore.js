import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { DEFAULT_LANGUAGE, LANGUAGE_NAMES } from '../i18n';

/**
 * The phone's own settings, which outlive a session.
 * - `appearance` is 'system', 'light' or 'dark'.
 * - `accountLanguage` is the account's language as last seen, so a different `language` is an unsent choice.
 * - `isLanguageChosen` is true once a language has been picked since the last session ended.
 */
export function createSettingsStore({ keyValueStore, deviceInfo }) {
  const language = deviceInfo.listLanguages().find((code) => code in LANGUAGE_NAMES) ?? DEFAULT_LANGUAGE;

  return createStore(
    persist(
      () => ({
        appearance: 'system',
        language,
        accountLanguage: null,
        isLanguageChosen: false,
        clockOffsetMs: 0,
      }),
      {
        name: 'settings',
        version: 1,
        // The session controller loads them, and waits for the result.
        skipHydration: true,
        storage: createJSONStorage(() => keyValueStore),
      },
    ),
  );
}
