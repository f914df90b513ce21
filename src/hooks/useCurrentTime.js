import { useEffect, useState } from 'react';
import { useRuntime } from './useRuntime';

/** Epoch milliseconds by the server's clock, refreshed every `intervalMs`. */
export function useCurrentTime(intervalMs = 30_000) {
  const { serverClock } = useRuntime();
  const [deviceTimeMs, setDeviceTimeMs] = useState(Date.now);

  useEffect(() => {
    const intervalId = setInterval(() => setDeviceTimeMs(Date.now()), intervalMs);
    return () => clearInterval(intervalId);
  }, [intervalMs]);

  return Date.parse(serverClock.getTimestamp(deviceTimeMs));
}
