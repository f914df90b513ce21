/** A clock that runs at normal speed from whatever time it was last set to. */
export function createAdjustableClock() {
  let offsetMs = 0;

  return {
    getCurrentTime: () => new Date(Date.now() + offsetMs),
    setCurrentTime(time) {
      offsetMs = new Date(time) - Date.now();
    },
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
  };
}
