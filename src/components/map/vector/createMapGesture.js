import { Animated } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { getCameraTransform, panCamera, zoomCameraAround } from '../../../domain/map/camera';

/** How far the map is drawn beyond each edge of the viewport. */
export const OVERSCAN_PX = 160;
const MIN_SCALE = 0.75;
const MAX_SCALE = 1.6;
const MIN_FLING_SPEED_PX_PER_S = 300;
const FLING_DECELERATION = 0.994;

function isRedrawNeeded({ x, y, scale }) {
  return Math.max(Math.abs(x), Math.abs(y)) > OVERSCAN_PX || scale < MIN_SCALE || scale > MAX_SCALE;
}

/**
 * Drag, fling, pinch and double tap. Projecting the map for every frame is too slow, so a gesture transforms the
 * drawn map, and calls `onCameraChange` only when it ends or has used up the overscan. Call `setDrawnMap` after
 * each redraw.
 */
export function createMapGesture() {
  const animatedOffset = new Animated.ValueXY();
  const animatedScale = new Animated.Value(1);
  let drawnMap = null;
  let currentCamera = null;
  let reportedCamera = null;
  let flingAnimation = null;

  function reportCamera() {
    reportedCamera = currentCamera;
    drawnMap.onCameraChange(currentCamera);
  }

  function applyTransform() {
    const transform = getCameraTransform(drawnMap.camera, currentCamera);
    animatedOffset.setValue(transform);
    animatedScale.setValue(transform.scale);
    return transform;
  }

  function moveCamera(camera) {
    currentCamera = camera;
    if (isRedrawNeeded(applyTransform())) reportCamera();
  }

  function zoomAt(zoomChange, x, y) {
    const [centerX, centerY] = drawnMap.center;
    moveCamera(zoomCameraAround(currentCamera, zoomChange, x - centerX, y - centerY));
  }

  function startFling({ velocityX, velocityY }) {
    const flingOffset = new Animated.ValueXY();
    let previousOffset = { x: 0, y: 0 };
    flingOffset.addListener((offset) => {
      moveCamera(panCamera(currentCamera, offset.x - previousOffset.x, offset.y - previousOffset.y));
      previousOffset = offset;
    });
    flingAnimation = Animated.decay(flingOffset, {
      velocity: { x: velocityX / 1000, y: velocityY / 1000 },
      deceleration: FLING_DECELERATION,
      useNativeDriver: false,
    });
    flingAnimation.start(() => {
      flingAnimation = null;
      if (currentCamera !== drawnMap.camera) reportCamera();
    });
  }

  function stopFling() {
    flingAnimation?.stop();
  }

  function endDrag(event) {
    reportCamera();
    if (Math.hypot(event.velocityX, event.velocityY) >= MIN_FLING_SPEED_PX_PER_S) startFling(event);
  }

  /** @param {{ camera: object, center: [number, number], onCameraChange: Function }} map */
  function setDrawnMap(map) {
    const isExternalMove = map.camera !== drawnMap?.camera && map.camera !== reportedCamera;
    drawnMap = map;
    if (isExternalMove) {
      currentCamera = map.camera;
      reportedCamera = null;
      stopFling();
    }
    applyTransform();
  }

  // Reporting at the start stops the camera from following a vehicle during the gesture.
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onBegin(stopFling)
    .onStart(reportCamera)
    .onChange((event) => moveCamera(panCamera(currentCamera, event.changeX, event.changeY)))
    .onEnd(endDrag);
  const pinch = Gesture.Pinch()
    .onStart(reportCamera)
    .onChange((event) => zoomAt(Math.log2(event.scaleChange), event.focalX, event.focalY))
    .onEnd(reportCamera);
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart((event) => zoomAt(1, event.x, event.y))
    .onEnd(reportCamera);

  return {
    gesture: Gesture.Simultaneous(
      pan.withTestId('map-pan').runOnJS(true),
      pinch.withTestId('map-pinch').runOnJS(true),
      doubleTap.runOnJS(true),
    ),
    transform: [...animatedOffset.getTranslateTransform(), { scale: animatedScale }],
    inverseScale: Animated.divide(1, animatedScale),
    setDrawnMap,
    stopFling,
  };
}
