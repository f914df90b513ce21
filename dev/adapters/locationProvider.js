const UPDATE_INTERVAL_MS = 5000;
const ACCESS_BY_PERMISSION_STATE = { granted: 'granted', prompt: 'undetermined', denied: 'blocked' };

async function getAccess() {
  // Tests set the values that they cannot produce in a browser, such as 'approximate'.
  if (window.locationAccess) return window.locationAccess;
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return ACCESS_BY_PERMISSION_STATE[state];
}

/** The browser's geolocation, which end-to-end tests control. `onFixes` represents the location task. */
export function createBrowserLocationProvider(onFixes) {
  let watchId = null;
  let intervalId;
  let latestCoords = null;

  function emitFix() {
    if (!latestCoords) return;
    const { latitude: lat, longitude: lng, heading, accuracy: accuracyM } = latestCoords;
    onFixes([{ lat, lng, speedKmh: null, heading, accuracyM, timestampMs: Date.now() }]);
  }

  function updateCoords(coords) {
    latestCoords = coords;
    emitFix();
  }

  function requestCoords() {
    return new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve(coords),
        () => resolve(null),
      );
    });
  }

  async function getCurrentPosition() {
    if ((await getAccess()) !== 'granted') return null;
    // During a watch, Chromium responds to a new request only after the position changes.
    const coords = latestCoords ?? (await requestCoords());
    return coords && { lat: coords.latitude, lng: coords.longitude };
  }

  async function stopUpdates() {
    if (watchId !== null) navigator.geolocation.clearWatch(watchId);
    clearInterval(intervalId);
    watchId = null;
    latestCoords = null;
  }

  async function startUpdates() {
    await stopUpdates();
    watchId = navigator.geolocation.watchPosition(
      ({ coords }) => updateCoords(coords),
      () => updateCoords(null),
    );
    // A browser reports only changes. A phone also reports while it stands still.
    intervalId = setInterval(emitFix, UPDATE_INTERVAL_MS);
  }

  return { getCurrentPosition, getAccess, requestAccess: requestCoords, startUpdates, stopUpdates };
}
