import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { linkOpener } from '../linkOpener';

jest.mock('expo-linking', () => ({ openSettings: jest.fn(), openURL: jest.fn(), sendIntent: jest.fn() }));

test("opens a labelled pin in the platform's maps app", async () => {
  await linkOpener.openMaps({ name: 'Coal & Ore (Gate 3)', lat: -25.87, lng: 29.23 });

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'maps:?ll=-25.87,29.23&q=Coal%20%26%20Ore%20Gate%203',
      android: 'geo:0,0?q=-25.87,29.23(Coal%20%26%20Ore%20Gate%203)',
    }),
  );
});

test("opens the app's settings on a phone that has no battery page", async () => {
  Linking.sendIntent.mockRejectedValueOnce(new Error('Could not launch Intent'));

  await linkOpener.openBatterySettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

test("passes an SMS body with the platform's separator", async () => {
  await linkOpener.composeSms('+27825550110', 'Tyre & rim');

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'sms:+27825550110&body=Tyre%20%26%20rim',
      android: 'sms:+27825550110?body=Tyre%20%26%20rim',
    }),
  );
});

test('rejects with no_app when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

  await expect(linkOpener.callPhone('+27825550110')).rejects.toMatchObject({ code: 'no_app' });
});
