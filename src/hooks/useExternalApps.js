import { useFeedback } from './useFeedback';
import { useRuntime } from './useRuntime';

/** Opens the phone's maps, dialler, SMS app, browser, share sheet or settings, and says so when there is none. */
export function useExternalApps() {
  const { linkOpener } = useRuntime();
  const { showError } = useFeedback();

  return {
    openMaps: (site) => linkOpener.openMaps(site).catch(showError),
    callPhone: (phone) => linkOpener.callPhone(phone).catch(showError),
    openSettings: () => linkOpener.openSettings().catch(showError),
    openUrl: (url) => linkOpener.openUrl(url).catch(showError),
    shareText: (text) => linkOpener.shareText(text).catch(showError),
    composeSms: (phone, text) => linkOpener.composeSms(phone, text).catch(showError),
  };
}
