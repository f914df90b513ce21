import { Appearance } from 'react-native';
import { createSettingsStore } from '../../stores/settingsStore';
import { applyAppearanceSetting } from '../systemAppearance';

const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

async function launchWithAppearance(appearance) {
  const settingsStore = createSettingsStore({
    deviceInfo: { listLanguages: () => ['en'] },
    keyValueStore: {
      getItem: async () => JSON.stringify({ state: { appearance } }),
      setItem: async () => {},
    },
  });
  applyAppearanceSetting(settingsStore);
  await settingsStore.persist.rehydrate();
  return settingsStore;
}

test('applies the stored appearance at launch', async () => {
  await launchWithAppearance('dark');

  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('removes the override for appearance "system"', async () => {
  const settingsStore = await launchWithAppearance('dark');

  settingsStore.setState({ appearance: 'system' });

  expect(setColorScheme).toHaveBeenLastCalledWith('unspecified');
});
