import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/**
 * Intercepts leaving a form that has unsaved input or `isSaving`. Pass the result to DiscardSheet, and call
 * `allowExit()` before navigating away after a save. `saveError` is the error of the last save, and `onExit` is
 * called after a save or a discard.
 */
export function useDiscardGuard(hasUnsavedInput, { isSaving = false, saveError, onExit } = {}) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const isExitAllowed = useRef(false);
  const isGuarded = hasUnsavedInput || isSaving;
  // A save has ended and left no input to discard.
  if (blockedAction && !isGuarded) setBlockedAction(null);

  usePreventRemove(isGuarded, ({ data }) => {
    if (isExitAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isConfirmationVisible: blockedAction !== null,
    isSaving,
    // The server may have stored a request whose response was lost.
    isSaveUnconfirmed: saveError?.code === 'unreachable',
    cancelExit: () => setBlockedAction(null),
    confirmExit() {
      setBlockedAction(null);
      onExit?.();
      navigation.dispatch(blockedAction);
    },
    allowExit() {
      isExitAllowed.current = true;
      setBlockedAction(null);
      onExit?.();
    },
  };
}
