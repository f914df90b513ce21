import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useFeedback } from '../../../hooks/useFeedback';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRuntime } from '../../../hooks/useRuntime';
import { useIsDriver } from '../../../hooks/useSession';
import { useLocationAccess, useSharingStatus } from '../../../hooks/useTracking';
import { useUnsentWork } from '../../../hooks/useUnsentWork';
import { listChecks } from './checks';

// Opening the screen makes a request, so an older contact means that it has had no response.
const MAX_CONTACT_AGE_MS = 60_000;

/** `checks` is undefined until the phone's state has been read. It is read again on each return to the foreground. */
export function usePhoneCheck() {
  const { api, diagnosticLog, phoneCheck, tracker } = useRuntime();
  const deviceState = useStore(phoneCheck.store);
  const lastContactTimeMs = useStore(diagnosticLog.store, (state) => state.lastContactTimeMs);
  const isDriver = useIsDriver();
  const isOnline = useIsOnline();
  const access = useLocationAccess();
  const sharingStatus = useSharingStatus();
  const unsentWork = useUnsentWork();

  const {
    mutateAsync: runChecks,
    isPending,
    submittedAt,
  } = useMutation({
    mutationFn: () =>
      Promise.allSettled([phoneCheck.synchronize(), tracker.synchronize(), api.profile.getProfile()]),
  });
  useEffect(() => {
    runChecks();
  }, [runChecks]);

  const isLoaded = access !== null && deviceState.hasNotificationPermission !== null;
  const isReachable = isOnline && lastContactTimeMs > submittedAt - MAX_CONTACT_AGE_MS;
  const state = {
    ...deviceState,
    access,
    isDriver,
    isReachable,
    lastContactTimeMs,
    sharingStatus,
    unsentWork,
  };
  return {
    checks: isLoaded ? listChecks(state) : undefined,
    runChecks: () => runChecks(),
    isChecking: isPending,
  };
}

export function useSendReport() {
  const { showError } = useFeedback();
  return useMutation({ mutationFn: useRuntime().phoneCheck.shareReport, onError: showError });
}

export function useOpenBatterySettings() {
  const { linkOpener } = useRuntime();
  const { showError } = useFeedback();
  return () => linkOpener.openBatterySettings().catch(showError);
}
