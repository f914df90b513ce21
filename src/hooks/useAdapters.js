import { useRuntime } from './useRuntime';

/** The components that the entry point supplies, because they wrap native views. */
export function useAdapterViews() {
  const { DateTimeInput, MapView, PdfView } = useRuntime();
  return { DateTimeInput, MapView, PdfView };
}

export function useDeviceInfo() {
  return useRuntime().deviceInfo;
}

/** The platform's map has satellite imagery. The one that is drawn from the API's basemap has none. */
export function useHasSatelliteView() {
  return !useRuntime().isBasemapRequired;
}
