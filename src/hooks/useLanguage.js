import { useStore } from 'zustand';
import { getTextStyles } from '../theme/typography';
import { useRuntime } from './useRuntime';

/** The current language code. It re-renders the component when the language changes. */
export function useLanguage() {
  return useStore(useRuntime().settingsStore, (settings) => settings.language);
}

export function useTextStyles() {
  return getTextStyles(useLanguage());
}
