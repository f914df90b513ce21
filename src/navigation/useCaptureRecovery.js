import { useEffect } from 'react';
import { useFeedback } from '../hooks/useFeedback';
import { useRuntime } from '../hooks/useRuntime';
import { navigationRef } from './navigationRef';

/** Reopens the form that was open when the app's process or the session ended. */
export function useCaptureRecovery() {
  const { captureRecovery } = useRuntime();
  const { showError } = useFeedback();

  useEffect(() => {
    captureRecovery
      .recoverRoute()
      .then((route) => route && navigationRef.navigate(route.name, route.params))
      .catch(showError);
  }, [captureRecovery, showError]);
}
