import { Animated } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { clampValue } from '../../utils/numbers';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

/** Pinch, drag and double tap for one view. Returns the `gesture`, the `transform` and the view's `onLayout`. */
export function createZoomGesture() {
  const animatedScale = new Animated.Value(1);
  const animatedOffset = new Animated.ValueXY();
  let viewSize = { width: 0, height: 0 };
  let scale = 1;
  let offset = { x: 0, y: 0 };

  function moveTo(x, y) {
    const maxX = (viewSize.width * (scale - 1)) / 2;
    const maxY = (viewSize.height * (scale - 1)) / 2;
    offset = { x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY) };
    animatedOffset.setValue(offset);
  }

  /** Scales around a point of the view, which stays under the finger. */
  function zoomTo(requestedScale, focusX, focusY) {
    const ratio = clampValue(requestedScale, 1, MAX_SCALE) / scale;
    const focus = { x: focusX - viewSize.width / 2, y: focusY - viewSize.height / 2 };
    scale *= ratio;
    animatedScale.setValue(scale);
    moveTo(focus.x + (offset.x - focus.x) * ratio, focus.y + (offset.y - focus.y) * ratio);
  }

  const pinch = Gesture.Pinch().onChange((event) =>
    zoomTo(scale * event.scaleChange, event.focalX, event.focalY),
  );
  const pan = Gesture.Pan().onChange((event) => moveTo(offset.x + event.changeX, offset.y + event.changeY));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart((event) => zoomTo(scale > 1 ? 1 : DOUBLE_TAP_SCALE, event.x, event.y));

  return {
    gesture: Gesture.Simultaneous(pinch.runOnJS(true), pan.runOnJS(true), doubleTap.runOnJS(true)),
    transform: [...animatedOffset.getTranslateTransform(), { scale: animatedScale }],
    onLayout(event) {
      viewSize = event.nativeEvent.layout;
    },
  };
}
