import { useEffect } from 'react';
import { useFeedback } from '../hooks/useFeedback';
import { useRuntime } from '../hooks/useRuntime';
import { navigationRef } from './navigationRef';

/** Reopens the form whose camera was open when Android killed the app. */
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
