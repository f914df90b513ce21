import { useEffect, useRef } from 'react';
import { useIsLocationExplanationDue } from '../hooks/useTracking';
import { navigationRef } from './navigationRef';

/**
 * Explains location sharing when a job first needs it, at most once a launch. It is a screen, because iOS cannot
 * present a sheet while the step's confirmation is closing.
 */
export function useLocationExplanation() {
  const isDue = useIsLocationExplanationDue();
  const hasOpened = useRef(false);

  useEffect(() => {
    if (!isDue || hasOpened.current) return;
    hasOpened.current = true;
    navigationRef.navigate('LocationAccess');
  }, [isDue]);
}
