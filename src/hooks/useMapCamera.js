import { useMemo, useState } from 'react';
import { fitCamera, getCameraTransform, TOWN_ZOOM } from '../domain/map/camera';

const MAX_COMPACT_HEIGHT_PX = 680;
const MAX_IGNORED_OFFSET_PX = 12;
const MAX_IGNORED_SCALE_CHANGE = 0.05;

function isSimilarCamera(first, second) {
  const { x, y, scale } = getCameraTransform(first, second);
  return Math.hypot(x, y) <= MAX_IGNORED_OFFSET_PX && Math.abs(scale - 1) <= MAX_IGNORED_SCALE_CHANGE;
}

/** Ignores small changes, so that a moving vehicle does not redraw the whole map. It outlives its last position. */
function useFittedCamera(positions, viewport, maxZoom) {
  const [camera, setCamera] = useState(null);
  const exactCamera = viewport && positions.length > 0 ? fitCamera(positions, viewport, maxZoom) : null;
  if (!exactCamera || (camera && isSimilarCamera(camera, exactCamera))) return camera;

  setCamera(exactCamera);
  return exactCamera;
}

function useViewport() {
  const [frame, setFrame] = useState(null);
  const [uncoveredArea, setUncoveredArea] = useState(null);

  const viewport = useMemo(() => {
    if (!frame || !uncoveredArea) return null;
    const bottom = Math.max(frame.height - uncoveredArea.y - uncoveredArea.height, 0);
    return { width: frame.width, height: frame.height, top: uncoveredArea.y, bottom };
  }, [frame, uncoveredArea]);

  // A hidden screen has a width of 0.
  return {
    viewport,
    onFrameLayout: ({ nativeEvent: { layout } }) => layout.width > 0 && setFrame(layout),
    onUncoveredAreaLayout: ({ nativeEvent: { layout } }) => layout.width > 0 && setUncoveredArea(layout),
  };
}

/**
 * The `mapCamera` that MapFrame takes. The camera shows all of `positions`, follows `followedPosition`, or stays
 * where the user moved it. Each `subjectKey` remembers its own choice. `camera` is null until the map is measured.
 * `isCompact` is true on a short screen, where overlays should leave more of the map uncovered.
 */
export function useMapCamera({ subjectKey = 'default', positions, followedPosition, maxZoom }) {
  const { viewport, ...layoutHandlers } = useViewport();
  const [choicesBySubject, setChoicesBySubject] = useState({});
  const choice = choicesBySubject[subjectKey] ?? {};

  const fittedCamera = useFittedCamera(positions, viewport, maxZoom);
  const { lat, lng } = followedPosition ?? {};
  const followingCamera = useMemo(() => ({ lat, lng, zoom: TOWN_ZOOM }), [lat, lng]);
  const isFollowing = Boolean(choice.isFollowing && followedPosition);

  function setChoice(newChoice) {
    setChoicesBySubject((choices) => ({ ...choices, [subjectKey]: newChoice }));
  }

  return {
    ...layoutHandlers,
    viewport,
    camera: isFollowing ? followingCamera : (choice.camera ?? fittedCamera),
    isCompact: Boolean(viewport) && viewport.height <= MAX_COMPACT_HEIGHT_PX,
    isFollowing,
    moveCamera: (camera) => setChoice({ camera }),
    recentreCamera: () => setChoice({ isFollowing: Boolean(followedPosition) }),
    showOverview: () => setChoice({}),
  };
}
