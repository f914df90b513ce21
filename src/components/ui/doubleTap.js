import { createStore } from 'zustand/vanilla';

const DOUBLE_TAP_TIMEOUT_MS = 500;
export const DOUBLE_TAP_RADIUS = 32;

/** `point` is the `{ x, y }` of the last tap, until DOUBLE_TAP_TIMEOUT_MS has passed. */
export const recentTapStore = createStore(() => ({ point: null }));
let timeoutId;

function recordTap(point) {
  clearTimeout(timeoutId);
  timeoutId = setTimeout(() => recentTapStore.setState({ point: null }), DOUBLE_TAP_TIMEOUT_MS);
  recentTapStore.setState({ point });
}

function isNearRecentTap({ x, y }) {
  const { point } = recentTapStore.getState();
  return point !== null && Math.hypot(x - point.x, y - point.y) < DOUBLE_TAP_RADIUS;
}

/** Wraps a press handler so that it ignores the second tap of a double tap. A tap elsewhere is never ignored. */
export function preventDoubleTap(onPress) {
  return function handlePress(event) {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    // A press from a keyboard or a screen reader has no coordinates.
    if (x || y) {
      if (isNearRecentTap({ x, y })) return undefined;
      recordTap({ x, y });
    }
    return onPress?.(event);
  };
}
