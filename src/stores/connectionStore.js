import { createStore } from 'zustand/vanilla';

/**
 * `isOnline` follows the network monitor, except that an API response overrules it: the monitor can report
 * offline on a working connection. It changes what screens say, and never prevents a request.
 */
export function createConnectionStore() {
  return createStore((set) => ({
    isOnline: true,
    isReportedOnline: true,
    recordNetworkState: (isReportedOnline) => set({ isReportedOnline, isOnline: isReportedOnline }),
    recordApiResponse: () => set({ isOnline: true }),
    recordRequestFailure: () => set((state) => ({ isOnline: state.isReportedOnline })),
  }));
}
