import { useStore } from 'zustand';
import { getTextStyles } from '../theme/typography';
import { useRuntime } from './useRuntime';

/** Like `useState`, for one key of the settings store. */
export function useSetting(settingName) {
  const { settingsStore } = useRuntime();
  const value = useStore(settingsStore, (settings) => settings[settingName]);

  function setValue(newValue) {
    settingsStore.setState({
      [settingName]: newValue,
      ...(settingName === 'language' && { isLanguageChosen: true }),
    });
  }

  return [value, setValue];
}

/** The current language code. It re-renders the component when the language changes. */
export function useLanguage() {
  const [language] = useSetting('language');
  return language;
}

export function useTextStyles() {
  return getTextStyles(useLanguage());
}
