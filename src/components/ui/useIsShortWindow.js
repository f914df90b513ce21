import { useWindowDimensions } from 'react-native';

const MIN_FULL_HEIGHT = 700;

/** True on a small phone, where an illustration would move the main action out of the viewport. */
export function useIsShortWindow() {
  return useWindowDimensions().height < MIN_FULL_HEIGHT;
}
