import { linkOpener as nativeLinkOpener } from '../../src/adapters/linkOpener';

export const linkOpener = {
  ...nativeLinkOpener,
  openMaps: async ({ name, lat, lng }) =>
    window.alert(`A phone opens its maps app at ${name} (${lat}, ${lng}).`),
  shareText: async (text) => window.prompt('A phone opens its share sheet with this text.', text),
  openSettings: async () => window.alert("A phone opens Haulnote's page in its settings."),
  openBatterySettings: async () => window.alert('An Android phone opens its battery settings.'),
};
