import { Appearance } from 'react-native';

/** Makes what the system draws, such as dialogs and pickers, follow each change of the `appearance` setting. */
export function applyAppearanceSetting(settingsStore) {
  // The stored settings load asynchronously, so a stored appearance also arrives as a change.
  settingsStore.subscribe(({ appearance }, previousSettings) => {
    if (appearance === previousSettings.appearance) return;
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  });
}
