import { useCallback, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { getErrorText } from '../utils/errors';
import { logUnexpectedError } from '../utils/logging';
import { useRuntime } from './useRuntime';

/** Reports the outcome of an action with a haptic and a toast. `action` is `{ label, onPress }`. */
export function useFeedback() {
  const { haptics, toastStore } = useRuntime();

  return useMemo(
    () => ({
      showSuccess(text, action) {
        haptics.signalSuccess();
        toastStore.setState({ toast: { text, action } });
      },
      /** For an action whose next screen is its confirmation. */
      signalSuccess() {
        haptics.signalSuccess();
        toastStore.setState({ toast: null });
      },
      showError(error) {
        logUnexpectedError(error);
        haptics.signalError();
        toastStore.setState({ toast: { text: getErrorText(error), isError: true } });
      },
    }),
    [haptics, toastStore],
  );
}

/** Moves toasts to the top while `isActive`, for a screen whose buttons are where a toast would appear. */
export function useToastsAtTop(isActive) {
  const { toastStore } = useRuntime();

  useEffect(() => {
    toastStore.setState({ isAtTop: isActive });
    return () => toastStore.setState({ isAtTop: false });
  }, [isActive, toastStore]);
}

/** The current toast, for ToastHost. */
export function useToast() {
  const { toastStore } = useRuntime();
  const dismissToast = useCallback(() => toastStore.setState({ toast: null }), [toastStore]);
  return { ...useStore(toastStore), dismissToast };
}
