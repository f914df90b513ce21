// Text is not measured, so a label's width is estimated from a character that is wider than the average.
const CHARACTER_WIDTH_PX = 7.4;
const DOT_WIDTH_PX = 14;
const LABEL_SPACING_PX = { horizontal: 16, vertical: 22 };
// The half width and half height that each kind of marker keeps clear. A dot hides no label.
const MARKER_CLEARANCES_PX = { cluster: [24, 24], site: [44, 40], stop: [72, 12], vehicle: [40, 40] };
const LEGEND_SIZE_PX = { width: 150, height: 36 };
const CONTROLS_SIZE_PX = { width: 64, height: 168 };

export const LABEL_HEIGHT_PX = 16;

export function estimateLabelWidth(name) {
  return DOT_WIDTH_PX + Math.ceil(name.length * CHARACTER_WIDTH_PX);
}

function getLabelBox({ name, x, y }, { horizontal, vertical } = { horizontal: 0, vertical: 0 }) {
  return {
    left: x - horizontal,
    right: x + estimateLabelWidth(name) + horizontal,
    top: y - LABEL_HEIGHT_PX / 2 - vertical,
    bottom: y + LABEL_HEIGHT_PX / 2 + vertical,
  };
}

function getMarkerBox({ kind, x, y }) {
  const [halfWidth, halfHeight] = MARKER_CLEARANCES_PX[kind];
  return { left: x - halfWidth, right: x + halfWidth, top: y - halfHeight, bottom: y + halfHeight };
}

function hasOverlap(box, otherBoxes) {
  return otherBoxes.some(
    (other) =>
      box.left < other.right && box.right > other.left && box.top < other.bottom && box.bottom > other.top,
  );
}

/** Where a label would be cut off: the side edges of the screen, and whatever floats on the map. */
function listObstacleBoxes({ width, height, top, bottom }) {
  const footerTop = height - bottom;
  return [
    { left: 0, right: DOT_WIDTH_PX, top: 0, bottom: height },
    { left: width, right: width, top: 0, bottom: height },
    { left: 0, right: width, top: 0, bottom: top },
    { left: 0, right: width, top: footerTop, bottom: height },
    { left: 0, right: LEGEND_SIZE_PX.width, top: footerTop - LEGEND_SIZE_PX.height, bottom: footerTop },
    {
      left: width - CONTROLS_SIZE_PX.width,
      right: width,
      top: footerTop - CONTROLS_SIZE_PX.height,
      bottom: footerTop,
    },
  ];
}

/** The projected towns that get a label. Of two that would be too close, the larger one does. */
export function selectLabelledTowns(towns, viewport) {
  const labelledTowns = [];
  const occupiedBoxes = listObstacleBoxes(viewport);
  for (const town of [...towns].sort((first, second) => second.population - first.population)) {
    if (hasOverlap(getLabelBox(town), occupiedBoxes)) continue;
    labelledTowns.push(town);
    occupiedBoxes.push(getLabelBox(town, LABEL_SPACING_PX));
  }
  return labelledTowns;
}

export function omitCoveredTowns(towns, markers) {
  const markerBoxes = markers.filter(({ kind }) => MARKER_CLEARANCES_PX[kind]).map(getMarkerBox);
  return towns.filter((town) => !hasOverlap(getLabelBox(town), markerBoxes));
}
