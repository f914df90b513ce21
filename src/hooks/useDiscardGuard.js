import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/**
 * Intercepts leaving a form that has unsaved input. Pass the result to DiscardSheet, and call `allowExit()`
 * before navigating away after a save. `onExit` is called after a save or a discard.
 */
export function useDiscardGuard(hasUnsavedInput, onExit) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const isExitAllowed = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isExitAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isConfirmationVisible: blockedAction !== null,
    cancelExit: () => setBlockedAction(null),
    confirmExit() {
      setBlockedAction(null);
      onExit?.();
      navigation.dispatch(blockedAction);
    },
    allowExit() {
      isExitAllowed.current = true;
      onExit?.();
    },
  };
}
