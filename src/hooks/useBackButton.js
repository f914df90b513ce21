import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Makes Android's back button call `onPress` in place of navigating, while `isEnabled`. */
export function useBackButton(onPress, isEnabled = true) {
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress, isEnabled]);
}
