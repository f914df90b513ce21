import { useSyncExternalStore } from 'react';
import { useRuntime } from './useRuntime';

export function useIsForeground() {
  const { appStateMonitor } = useRuntime();
  return useSyncExternalStore(appStateMonitor.subscribe, appStateMonitor.isForeground);
}
