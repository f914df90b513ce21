import { useStore } from 'zustand';
import { useRuntime } from './useRuntime';

export function useIsOnline() {
  return useStore(useRuntime().connectionStore, (connection) => connection.isOnline);
}
