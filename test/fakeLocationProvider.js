/** A test sets `access`, reads `isUpdating`, and delivers fixes with `runtime.tracker.handleFixes`. */
export function createFakeLocationProvider() {
  const locationProvider = {
    access: 'granted',
    isUpdating: false,
    getCurrentPosition: jest.fn(async () => ({ lat: -25.87, lng: 29.23 })),
    getAccess: async () => locationProvider.access,
    requestAccess: jest.fn(async () => Object.assign(locationProvider, { access: 'granted' })),
    startUpdates: jest.fn(async () => Object.assign(locationProvider, { isUpdating: true })),
    stopUpdates: jest.fn(async () => Object.assign(locationProvider, { isUpdating: false })),
  };
  return locationProvider;
}
