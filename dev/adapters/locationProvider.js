export const locationProvider = {
  async getCurrentPosition() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    if (state !== 'granted') return null;

    const { coords } = await new Promise((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(resolve, reject),
    );
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
