import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/**
 * Intercepts leaving a form that has unsaved input. Pass the result to DiscardSheet, and call `allowExit()`
 * before navigating away after a save.
 */
export function useDiscardGuard(hasUnsavedInput) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const isExitAllowed = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isExitAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isAsking: blockedAction !== null,
    cancelExit: () => setBlockedAction(null),
    confirmExit() {
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    },
    allowExit() {
      isExitAllowed.current = true;
    },
  };
}
