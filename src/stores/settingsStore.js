import { DEFAULT_LANGUAGE, LANGUAGE_NAMES } from '../i18n';
import { createPersistedStore } from './persistedStore';

const SETTINGS_FORMAT_VERSION = 1;

/**
 * The phone's own settings, which outlive a session.
 * - `appearance` is 'system', 'light' or 'dark'.
 * - `accountLanguage` is the account's language as last seen, so a different `language` is an unsent choice.
 * - `isLanguageChosen` is true once a language has been picked since the last session ended.
 * - `clockVerifiedAtMs` is the last device time at which a non-zero `clockOffsetMs` was known to apply. It is null
 *   from a possible change of the clock until the next response.
 */
export function createSettingsStore({ keyValueStore, deviceInfo }) {
  const language = deviceInfo.listLanguages().find((code) => code in LANGUAGE_NAMES) ?? DEFAULT_LANGUAGE;

  const initialSettings = {
    appearance: 'system',
    language,
    accountLanguage: null,
    isLanguageChosen: false,
    clockOffsetMs: 0,
    clockVerifiedAtMs: null,
  };
  return createPersistedStore(keyValueStore, 'settings', initialSettings, SETTINGS_FORMAT_VERSION);
}
