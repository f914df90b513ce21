import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useFeedback } from '../../../hooks/useFeedback';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRuntime } from '../../../hooks/useRuntime';
import { useIsDriver } from '../../../hooks/useSession';
import { useLocationAccess, useSharingStatus } from '../../../hooks/useTracking';
import { useUnsentWork } from '../../../hooks/useUnsentWork';
import { logUnexpectedError } from '../../../utils/logging';
import { listChecks } from './checks';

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
  const [hasRequestFailed, setHasRequestFailed] = useState(false);

  const { mutate, mutateAsync, isPending } = useMutation({
    mutationFn() {
      phoneCheck.synchronize().catch(logUnexpectedError);
      tracker.synchronize();
      return api.profile.getProfile();
    },
    onSettled: (profile, error) => setHasRequestFailed(Boolean(error)),
  });
  useEffect(() => mutate(), [mutate]);

  const isLoaded = access !== null && deviceState.hasNotificationPermission !== null;
  const isReachable = isOnline && !hasRequestFailed;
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
    runChecks: () => mutateAsync().catch(logUnexpectedError),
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
