import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

// One subscription for the process, so that a component knows the setting in its first render.
const motionStore = createStore(() => false);
const storeSetting = (isReduced) => motionStore.setState(isReduced);
AccessibilityInfo.isReduceMotionEnabled().then(storeSetting);
AccessibilityInfo.addEventListener('reduceMotionChanged', storeSetting);

/** The phone's "reduce motion" or "remove animations" setting. */
export function useIsMotionReduced() {
  return useStore(motionStore);
}
